export const PROCESSOR_NAME = 'twolobe-monitor';

/** The one message to the worklet. It sends back encoded meter frames, as Float32Array. */
export interface WorkletSettings {
  /** Indexed by parameter address. */
  parameterValues: number[];
  isOutputMuted: boolean;
  isPairAnalysisEnabled: boolean;
}

export interface WorkletOptions {
  wasmBytes: ArrayBuffer;
  inputChannelCount: number;
  settings: WorkletSettings;
}
