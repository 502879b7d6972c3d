import { decodeMeterFrame } from '../../../src/api/meters/decodeMeterFrame';
import { compileJob } from '../../processor/support/renderJob';
import { concatenateSignals } from '../../support/signals';
import { runCommand } from './runCommand';

/** Runs a program with float32 samples on its stdin, and returns its stdout as float32. */
export function pipeSamples(program, args, samples, options = {}) {
  const stdout = runCommand(program, args, { input: samples, encoding: 'buffer', ...options });
  return new Float32Array(new Uint8Array(stdout).buffer);
}

/** Returns the equivalent of `renderWithWasm` for a program that speaks RenderJob.h. */
export function createProgramRenderer([program, ...args], options = {}) {
  return job => {
    const { inputs, sampleRate, deviceChannels, commands } = compileJob(job);
    const frameCount = inputs[0].length;
    const header = [sampleRate, deviceChannels, 2 * commands.length, frameCount];
    const result = pipeSamples(
      program,
      args,
      concatenateSignals(header, commands.flat(), ...inputs),
      options,
    );

    const frames = [];
    for (let offset = 2 * frameCount; offset < result.length; offset += 1 + result[offset]) {
      frames.push(decodeMeterFrame(result.slice(offset + 1, offset + 1 + result[offset])));
    }
    return {
      outputs: [result.slice(0, frameCount), result.slice(frameCount, 2 * frameCount)],
      frames,
    };
  };
}
