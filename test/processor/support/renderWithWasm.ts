import { readFileSync } from 'node:fs';
import path from 'node:path';
import { ProcessorModule } from '../../../engine/wasm/ProcessorModule';
import { decodeMeterFrame } from '../../../src/api/meters/decodeMeterFrame';
import { compileJob, OPCODES } from './renderJob';

export const wasmModule = new WebAssembly.Module(
  readFileSync(path.join(__dirname, '../../../engine/wasm/processor.wasm')),
);
export const processorModule = new ProcessorModule(wasmModule);

/** Runs a job (see renderJob.ts) and returns both outputs and the meter frames. */
export function renderWithWasm(job) {
  const { inputs, sampleRate, deviceChannels, commands } = compileJob(job);
  const processor = deviceChannels
    ? processorModule.createStandalone(sampleRate, deviceChannels)
    : processorModule.createPlugin(sampleRate);
  const outputs = inputs.map(input => input.slice());
  const frames = [];
  let offset = 0;

  for (const [opcode, value] of commands) {
    if (opcode === OPCODES.process) {
      const block = outputs.map(output => output.subarray(offset, offset + value));
      const encodedFrame = processor.process(...block, ...block);
      if (encodedFrame) {
        frames.push(decodeMeterFrame(encodedFrame));
      }
      offset += value;
    } else if (opcode === OPCODES.outputMuted) {
      processor.setOutputMuted(value === 1);
    } else if (opcode === OPCODES.pairAnalysis) {
      processor.setPairAnalysisEnabled(value === 1);
    } else {
      processor.setParameter(opcode, value);
    }
  }
  processor.destroy();
  return { outputs, frames };
}
