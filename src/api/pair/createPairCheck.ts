import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';
import type { AudioEngine } from '../engine/AudioEngine';
import type { Monitor } from '../engine/createMonitor';
import type { ReadonlyStore } from '../state/ReadonlyStore';
import type { Unsubscribe } from '../state/Subscribe';
import { COUNTDOWN_SECONDS, createStepRecorder, type StepRecording } from './createStepRecorder';
import { hasIdenticalInputs, type JudgementFailure, judgeWiring } from './judgeWiring';
import type { Wiring } from './Wiring';

export type UndecidedReason = JudgementFailure | 'mono' | 'silence' | 'clipping' | 'noStream';

/** In step 1 the user speaks from the front, and in step 2 from the left. */
export type Step = 1 | 2;

export type PairCheckState =
  | { phase: 'ready'; step: Step }
  | { phase: 'countdown'; step: Step; secondsLeft: number }
  | { phase: 'listening'; step: Step; fraction: number }
  | { phase: 'decided'; wiring: Wiring }
  | { phase: 'undecided'; reason: UndecidedReason };

export interface PairCheck {
  state: ReadonlyStore<PairCheckState>;
  /** Mutes the output and records the current step. */
  listen(): void;
  /** Stops listening and returns to step 1. */
  reset(): void;
}

export function createPairCheck(engine: AudioEngine, monitor: Monitor): PairCheck {
  const state = createStore<PairCheckState>(() => ({ phase: 'ready', step: 1 }));
  let frontRecording: StepRecording | null = null;
  let unsubscribeFrames: Unsubscribe | undefined;
  let unsubscribeMonitor: Unsubscribe | undefined;

  function setState(next: PairCheckState) {
    if (!shallow(state.getState(), next)) {
      state.setState(next, true);
    }
  }

  function stopListening() {
    unsubscribeFrames?.();
    engine.setPairAnalysisEnabled(false);
  }

  function endCheck(next: PairCheckState) {
    stopListening();
    unsubscribeMonitor?.();
    frontRecording = null;
    setState(next);
  }

  function failCheck(reason: UndecidedReason) {
    endCheck({ phase: 'undecided', reason });
  }

  function finishStep(recording: StepRecording) {
    if (hasIdenticalInputs(recording)) {
      return failCheck('mono');
    }
    if (!frontRecording) {
      stopListening();
      frontRecording = recording;
      return setState({ phase: 'ready', step: 2 });
    }
    const result = judgeWiring(frontRecording, recording);
    return typeof result === 'string'
      ? failCheck(result)
      : endCheck({ phase: 'decided', wiring: result });
  }

  function recordStep(step: Step) {
    const addFrame = createStepRecorder();
    setState({ phase: 'countdown', step, secondsLeft: COUNTDOWN_SECONDS });
    engine.setPairAnalysisEnabled(true);
    unsubscribeFrames = engine.onMeter(frame => {
      if (!frame.pairStatistics) {
        return;
      }
      const progress = addFrame(frame, frame.pairStatistics);
      if (progress.phase === 'recorded') {
        finishStep(progress.recording);
      } else if (progress.phase === 'undecided') {
        failCheck(progress.reason);
      } else {
        setState({ ...progress, step });
      }
    });
  }

  return {
    state,
    listen() {
      const current = state.getState();
      const { stream } = monitor.state.getState();
      if (current.phase !== 'ready') {
        return;
      }
      if (stream?.inputChannelCount !== 2) {
        return failCheck(stream ? 'mono' : 'noStream');
      }
      if (current.step === 1) {
        // Both steps must come from one stream.
        unsubscribeMonitor = monitor.state.subscribe(next => {
          if (next.stream !== stream) {
            failCheck('noStream');
          }
        });
      }
      monitor.setOutputMuted(true);
      recordStep(current.step);
    },
    reset: () => endCheck({ phase: 'ready', step: 1 }),
  };
}
