// The audio-thread half of the plugin. The SDK's base class splits each block at its automation
// events, so a value applies at its sample.
import type { AudioWorkletGlobalScope, WamEvent, WamParameterData } from '@webaudiomodules/api';
import type { WamSDKBaseModuleScope } from '@webaudiomodules/sdk';
import { type PluginProcessor, ProcessorModule } from '../../engine/wasm/ProcessorModule';
import { clamp } from '../../src/api/processor/decibels';
import { PARAMETERS, toParameterValue } from '../../src/api/processor/parameters';
import { DEFAULT_STATE, MODE_LABELS, MODES } from '../../src/api/processor/ProcessorState';
import { identifier } from './descriptor.json';
import type { ProcessorReport } from './ProcessorReport';

const { webAudioModules } = globalThis as unknown as AudioWorkletGlobalScope;
const { WamProcessor, WamParameterInfo } = webAudioModules.getModuleScope(
  identifier,
) as Required<WamSDKBaseModuleScope>;

const BLOCK_FRAMES = 128;
const SILENT_BLOCK = new Float32Array(BLOCK_FRAMES);
const CONFIGURATIONS = {
  indexed: { type: 'choice' as const, choices: MODES.map(mode => MODE_LABELS[mode]) },
  float: { type: 'float' as const, units: 'dB' },
  bool: { type: 'boolean' as const },
};

type Inputs = [Float32Array[]];
type Outputs = [[Float32Array, Float32Array]];

let sharedModule: ProcessorModule | undefined;

function isSilent(samples: Float32Array): boolean {
  return samples.every(sample => sample === 0);
}

class PluginWorklet extends WamProcessor {
  private readonly processor: PluginProcessor;
  private hasHadSignal = false;
  private hasUnreportedChange = false;

  constructor(options: AudioWorkletNodeOptions) {
    super(options);
    sharedModule ??= new ProcessorModule(
      new WebAssembly.Module(options.processorOptions.wasmBytes),
    );
    this.processor = sharedModule.createPlugin(sampleRate);
  }

  override destroy(): void {
    super.destroy();
    this.processor.destroy();
  }

  override _generateWamParameterInfo() {
    const infos = PARAMETERS.map(
      ({ id, name, kind, min, max }) =>
        new WamParameterInfo(id, {
          ...CONFIGURATIONS[kind],
          label: name,
          minValue: min,
          maxValue: max,
          defaultValue: toParameterValue(DEFAULT_STATE[id]),
        }),
    );
    return Object.fromEntries(infos.map(info => [info.id, info]));
  }

  /** Unlike the SDK's version, this one clamps, and leaves the smoothing to the processor. */
  override _setParameterValue({ id, value, normalized }: WamParameterData): void {
    const address = PARAMETERS.findIndex(parameter => parameter.id === id);
    const parameter = this._parameterState[id];
    if (address < 0 || !parameter || !Number.isFinite(value)) {
      return;
    }
    const { info } = parameter;
    const clamped = clamp(
      normalized ? info.denormalize(value) : value,
      info.minValue,
      info.maxValue,
    );
    parameter.value = info.discreteStep ? Math.round(clamped) : clamped;
    this.processor.setParameter(address, parameter.value);
    this.hasUnreportedChange = true;
  }

  override _interpolateParameterValues(): void {}

  /** The SDK throws on an unknown id and then never answers the host. */
  override _getParameterValues(normalized: boolean, ids: string[] = []) {
    const values = Object.entries(super._getParameterValues(normalized));
    return Object.fromEntries(values.filter(([id]) => ids.length === 0 || ids.includes(id)));
  }

  override _processEvent(event: WamEvent): void {
    if (event.type === 'wam-automation') {
      this._setParameterValue(event.data);
    }
  }

  override async _onMessage(message: MessageEvent): Promise<void> {
    await super._onMessage(message);
    this.reportParameters();
  }

  override process(
    inputs: Inputs,
    outputs: Outputs,
    parameters: Record<string, Float32Array>,
  ): boolean {
    if (this._eventQueue.length > 0 || this._destroyed) {
      super.process(inputs, outputs, parameters);
    } else {
      // This skips the SDK's slicing, which allocates for every block.
      this._process(0, BLOCK_FRAMES, inputs, outputs);
    }
    // Automation is reported at about the rate of the meters.
    if (this.hasUnreportedChange && currentFrame % (sampleRate / 30) < BLOCK_FRAMES) {
      this.reportParameters();
    }
    return !this._destroyed;
  }

  override _process(start: number, end: number, inputs: Inputs, outputs: Outputs): void {
    const inputA = inputs[0][0] ?? SILENT_BLOCK;
    const inputB = inputs[0][1] ?? inputA;
    // The processor starts with the first sound, so that state restored until then does not glide.
    this.hasHadSignal ||= !isSilent(inputA) || !isSilent(inputB);
    if (!this.hasHadSignal) {
      return;
    }
    if (inputs[0].length > 0) {
      this.processor.setMonoInput(inputs[0].length === 1);
    }

    const getSlice = (samples: Float32Array) =>
      end - start === BLOCK_FRAMES ? samples : samples.subarray(start, end);
    const meterFrame = this.processor.process(
      getSlice(inputA),
      getSlice(inputB),
      getSlice(outputs[0][0]),
      getSlice(outputs[0][1]),
    );
    if (meterFrame) {
      this.port.postMessage({ meterFrame } satisfies ProcessorReport);
    }
  }

  private reportParameters(): void {
    if (this.hasUnreportedChange) {
      this.hasUnreportedChange = false;
      const parameterValues = Object.values(this._parameterState).map(({ value }) => value);
      this.port.postMessage({ parameterValues } satisfies ProcessorReport);
    }
  }
}

registerProcessor(identifier, PluginWorklet);
