// Runs on the audio thread, so sound continues while the page is busy.
import { ProcessorModule, type StandaloneProcessor } from '../../engine/wasm/ProcessorModule';
import { PROCESSOR_NAME, type WorkletOptions, type WorkletSettings } from './workletMessages';

const SILENT_BLOCK = new Float32Array(128);

class MonitorWorklet extends AudioWorkletProcessor {
  private readonly processor: StandaloneProcessor;

  constructor({ processorOptions }: { processorOptions: WorkletOptions }) {
    super();
    const module = new ProcessorModule(new WebAssembly.Module(processorOptions.wasmBytes));
    this.processor = module.createStandalone(sampleRate, processorOptions.inputChannelCount);
    this.applySettings(processorOptions.settings);
    this.port.onmessage = event => this.applySettings(event.data);
  }

  private applySettings(settings: WorkletSettings): void {
    settings.parameterValues.forEach((value, address) =>
      this.processor.setParameter(address, value),
    );
    this.processor.setOutputMuted(settings.isOutputMuted);
    this.processor.setPairAnalysisEnabled(settings.isPairAnalysisEnabled);
  }

  process(inputs: [Float32Array[]], outputs: [[Float32Array, Float32Array]]): boolean {
    // An input has no channels until its source delivers.
    const inputA = inputs[0][0] ?? SILENT_BLOCK;
    const inputB = inputs[0][1] ?? inputA;
    const meterFrame = this.processor.process(inputA, inputB, outputs[0][0], outputs[0][1]);
    if (meterFrame) {
      this.port.postMessage(meterFrame);
    }
    return true;
  }
}

registerProcessor(PROCESSOR_NAME, MonitorWorklet);
