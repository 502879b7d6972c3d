import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';
import { METER_FLOOR_DB, type MeterFrame, SILENCE_DB } from '../meters/MeterFrame';
import type { ReadonlyStore } from '../state/ReadonlyStore';

const ATTACK_SECONDS = 3;
const RELEASE_SECONDS = 0.5;
// Frame durations are rounded, so their sum can fall just short of a limit that it should reach.
const ROUNDING_SECONDS = 0.002;
// The live input's level falls slowly, so that gaps between syllables do not restart the count.
const LEVEL_FALL_DB_PER_SECOND = 20;

/** Facts about the raw inputs, before Swap. */
export interface InputFaults {
  areInputsIdentical: boolean;
  isInputADead: boolean;
  isInputBDead: boolean;
  isDigitallySilent: boolean;
}

const NO_FAULTS: InputFaults = {
  areInputsIdentical: false,
  isInputADead: false,
  isInputBDead: false,
  isDigitallySilent: false,
};

export interface InputDiagnosis {
  faults: ReadonlyStore<InputFaults>;
  addFrame(frame: MeterFrame): void;
  reset(): void;
}

/** Returns a function that takes one frame's peaks and tells whether the tested input is dead. */
function createDeadInputDetector() {
  let isDead = false;
  let contrarySeconds = 0;
  let otherLevelDb = METER_FLOOR_DB;

  return (testedDb: number, otherDb: number, seconds: number) => {
    if (Math.max(testedDb, otherDb) <= SILENCE_DB) {
      return isDead;
    }
    otherLevelDb = Math.max(otherDb, otherLevelDb - LEVEL_FALL_DB_PER_SECOND * seconds);
    // A dead microphone still leaves the noise of its preamp.
    const deficitDb = otherLevelDb - testedDb;
    const looksDead = deficitDb >= 45 || (deficitDb >= 25 && testedDb < -80);

    contrarySeconds = looksDead === isDead ? 0 : contrarySeconds + seconds;
    if (contrarySeconds + ROUNDING_SECONDS >= (isDead ? RELEASE_SECONDS : ATTACK_SECONDS)) {
      isDead = looksDead;
      contrarySeconds = 0;
    }
    return isDead;
  };
}

function createFaultDetector() {
  const testInputA = createDeadInputDetector();
  const testInputB = createDeadInputDetector();
  let silentSeconds = 0;

  return (frame: MeterFrame): InputFaults => {
    silentSeconds = frame.digitalSilence ? silentSeconds + frame.durationSeconds : 0;
    return {
      areInputsIdentical: frame.identicalInputs,
      isInputADead: testInputA(frame.inPeakA, frame.inPeakB, frame.durationSeconds),
      isInputBDead: testInputB(frame.inPeakB, frame.inPeakA, frame.durationSeconds),
      isDigitallySilent: silentSeconds + ROUNDING_SECONDS >= ATTACK_SECONDS,
    };
  };
}

export function createInputDiagnosis(): InputDiagnosis {
  const faults = createStore(() => NO_FAULTS);
  let detectFaults = createFaultDetector();

  return {
    faults,
    addFrame(frame) {
      const next = detectFaults(frame);
      if (!shallow(faults.getState(), next)) {
        faults.setState(next);
      }
    },
    reset() {
      detectFaults = createFaultDetector();
      faults.setState(NO_FAULTS);
    },
  };
}
