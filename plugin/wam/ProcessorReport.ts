/** What the worklet posts to its node, beside the SDK's own messages. */
export interface ProcessorReport {
  /** The input of `decodeMeterFrame`. */
  meterFrame?: Float32Array;
  /** Indexed by address. Sent after any parameter has changed. */
  parameterValues?: number[];
}
