/** The functions of exports.cpp. Pointers are byte offsets into `memory`. */
interface Exports {
  memory: WebAssembly.Memory;
  _initialize(): void;
  getBufferFrames(): number;
  getChannelBuffer(channel: number): number;
  getMeterBuffer(): number;
  destroyInstance(pointer: number): void;
  createPlugin(sampleRate: number): number;
  setPluginParameter(pointer: number, address: number, value: number): void;
  setMonoInput(pointer: number, isMono: boolean): void;
  processPlugin(pointer: number, frameCount: number): number;
  createStandalone(sampleRate: number, inputChannelCount: number): number;
  setStandaloneParameter(pointer: number, address: number, value: number): void;
  setOutputMuted(pointer: number, muted: boolean): void;
  setPairAnalysisEnabled(pointer: number, enabled: boolean): void;
  processStandalone(pointer: number, frameCount: number): number;
}

interface Processor {
  setParameter(address: number, value: number): void;
  /**
   * Processes up to 4,096 frames; all four arrays have one length. About 30 times a second it
   * returns an encoded meter frame, for `decodeMeterFrame`.
   */
  process(
    inputA: Float32Array,
    inputB: Float32Array,
    outputA: Float32Array,
    outputB: Float32Array,
  ): Float32Array | null;
  destroy(): void;
}

export interface PluginProcessor extends Processor {
  /** Declares that both inputs are one channel, which Decode then takes as the mid alone. */
  setMonoInput(isMono: boolean): void;
}

export interface StandaloneProcessor extends Processor {
  setOutputMuted(muted: boolean): void;
  setPairAnalysisEnabled(enabled: boolean): void;
}

/**
 * One instance of processor.wasm. All processors of an audio thread share it, because a browser
 * allows only about a hundred wasm memories in a process.
 */
export class ProcessorModule {
  private readonly exports: Exports;
  private channelA = new Float32Array();
  private channelB = new Float32Array();

  constructor(wasmModule: WebAssembly.Module) {
    this.exports = new WebAssembly.Instance(wasmModule).exports as unknown as Exports;
    this.exports._initialize();
  }

  createPlugin(sampleRate: number): PluginProcessor {
    const { createPlugin, setPluginParameter, processPlugin } = this.exports;
    const pointer = createPlugin(sampleRate);
    return {
      ...this.wrapInstance(pointer, setPluginParameter, processPlugin),
      setMonoInput: isMono => this.exports.setMonoInput(pointer, isMono),
    };
  }

  createStandalone(sampleRate: number, inputChannelCount: number): StandaloneProcessor {
    const { createStandalone, setStandaloneParameter, processStandalone } = this.exports;
    const pointer = createStandalone(sampleRate, inputChannelCount);
    return {
      ...this.wrapInstance(pointer, setStandaloneParameter, processStandalone),
      setOutputMuted: muted => this.exports.setOutputMuted(pointer, muted),
      setPairAnalysisEnabled: enabled => this.exports.setPairAnalysisEnabled(pointer, enabled),
    };
  }

  private wrapInstance(
    pointer: number,
    setParameter: Exports['setPluginParameter'],
    processBuffers: Exports['processPlugin'],
  ): Processor {
    if (pointer === 0) {
      throw new RangeError('sampleRate must be between 8000 and 384000');
    }
    // The allocation may have grown the memory, which detaches the old views.
    this.createChannelViews(0);
    return {
      setParameter: (address, value) => setParameter(pointer, address, value),
      process: (inputA, inputB, outputA, outputB) => {
        if (this.channelA.length !== inputA.length) {
          this.createChannelViews(inputA.length);
        }
        this.channelA.set(inputA);
        this.channelB.set(inputB);
        const meterLength = processBuffers(pointer, inputA.length);
        outputA.set(this.channelA);
        outputB.set(this.channelB);
        return meterLength === 0 ? null : this.copyMeterFrame(meterLength);
      },
      destroy: () => this.exports.destroyInstance(pointer),
    };
  }

  private createChannelViews(frameCount: number): void {
    const { memory, getBufferFrames, getChannelBuffer } = this.exports;
    if (frameCount > getBufferFrames()) {
      throw new RangeError(`frameCount is ${frameCount}; the maximum is ${getBufferFrames()}`);
    }
    this.channelA = new Float32Array(memory.buffer, getChannelBuffer(0), frameCount);
    this.channelB = new Float32Array(memory.buffer, getChannelBuffer(1), frameCount);
  }

  private copyMeterFrame(length: number): Float32Array {
    const { memory, getMeterBuffer } = this.exports;
    return new Float32Array(memory.buffer, getMeterBuffer(), length).slice();
  }
}
