import type { WamEvent, WamParameterDataMap } from '@webaudiomodules/api';
import { WamNode, type WebAudioModule } from '@webaudiomodules/sdk';
import { createStore } from 'zustand/vanilla';
import { createMeters } from '../../src/api/meters/createMeters';
import { decodeMeterFrame } from '../../src/api/meters/decodeMeterFrame';
import type { Notice } from '../../src/api/notices/Notice';
import type {
  ParameterChanges,
  ParameterController,
} from '../../src/api/processor/ParameterController';
import { fromParameterValues, toParameterValue } from '../../src/api/processor/parameters';
import { DEFAULT_STATE, type ProcessorState } from '../../src/api/processor/ProcessorState';
import type { ProcessorReport } from './ProcessorReport';
import { parseHostState } from './parseHostState';

function toDataMap(changes: ParameterChanges): WamParameterDataMap {
  return Object.fromEntries(
    Object.entries(changes).map(([id, value]) => [
      id,
      { id, value: toParameterValue(value), normalized: false },
    ]),
  );
}

/** The main-thread half of the plugin. The worklet owns the parameters; this node mirrors them. */
export class TwolobeNode extends WamNode {
  private readonly state = createStore(() => DEFAULT_STATE);
  /** Edits on their way to the worklet, oldest first. A report sent before they arrive lacks them. */
  private readonly pendingEdits: ParameterChanges[] = [];

  readonly meters = createMeters(this.state);
  /** Why the last restored state was refused, until a view has shown it. */
  readonly restoreProblem = createStore<Notice | null>(() => null);
  // WAM has no calls for the start and end of a gesture.
  readonly parameterController: ParameterController = {
    state: this.state,
    beginEdit() {},
    setParameters: changes => void this.sendEdit(changes),
    endEdit() {},
  };

  constructor(module: WebAudioModule, wasmBytes: ArrayBuffer) {
    super(module, {
      // A mono track then arrives as one channel, and a wider one is mixed down to two.
      channelCount: 2,
      channelCountMode: 'clamped-max',
      outputChannelCount: [2],
      processorOptions: { wasmBytes },
    });
  }

  override async getState(): Promise<ProcessorState> {
    const parameters = Object.values(await this.getParameterValues(false));
    return fromParameterValues(parameters.map(({ value }) => value));
  }

  override async setState(stored: unknown): Promise<void> {
    const { state, problem } = parseHostState(stored);
    const { schemaVersion, ...changes } = state;
    await this.setParameterValues(toDataMap(changes));
    this.restoreProblem.setState(problem, true);
  }

  /** The SDK cannot sort an event without a time, which would wait behind later automation. */
  override scheduleEvents(...events: WamEvent[]): void {
    for (const event of events) {
      super.scheduleEvents({ ...event, time: event.time ?? this.context.currentTime });
    }
  }

  override _onMessage(message: MessageEvent<ProcessorReport>): void {
    const { meterFrame, parameterValues } = message.data;
    if (meterFrame) {
      this.meters.addFrame(decodeMeterFrame(meterFrame));
    } else if (parameterValues) {
      this.state.setState(
        Object.assign(fromParameterValues(parameterValues), ...this.pendingEdits),
      );
    } else {
      super._onMessage(message);
    }
  }

  /** Writes only the edited parameters, and reports each to the host as an automation event. */
  private async sendEdit(changes: ParameterChanges): Promise<void> {
    const dataMap = toDataMap(changes);
    this.pendingEdits.push(changes);
    this.state.setState(changes);
    const applied = this.setParameterValues(dataMap);
    for (const data of Object.values(dataMap)) {
      this._onEvent({ type: 'wam-automation', time: this.context.currentTime, data });
    }
    await applied;
    this.pendingEdits.shift();
  }
}
