// A job describes one run of the processor, so that the same tests drive every build of it:
//
//   inputs         two Float32Arrays of one length
//   deviceChannels 1 or 2 for the standalone processor; omitted for the plugin's
//   blockSizes     repeated until the input ends; a block is also split at each change
//   settings       applied before the first sample: ProcessorState fields, `outputMuted` and
//                  `pairAnalysis`
//   changes        [frame, settings] pairs in order of time
import { PARAMETERS, toParameterValue } from '../../../src/api/processor/parameters';

/** Commands are [opcode, value]. An opcode below these is a parameter address. See RenderJob.h. */
export const OPCODES = { outputMuted: 100, pairAnalysis: 101, process: 102 };

function toCommands(settings) {
  return Object.entries(settings).map(([name, value]) => [
    OPCODES[name] ?? PARAMETERS.findIndex(({ id }) => id === name),
    toParameterValue(value),
  ]);
}

export function compileJob({
  inputs,
  sampleRate = 48_000,
  deviceChannels = 0,
  blockSizes = [128],
  settings = {},
  changes = [],
}) {
  const commands = toCommands(settings);
  let frame = 0;
  let blockIndex = 0;
  for (const [changeFrame, changedSettings] of [...changes, [inputs[0].length, {}]]) {
    while (frame < changeFrame) {
      const frameCount = Math.min(
        blockSizes[blockIndex++ % blockSizes.length],
        changeFrame - frame,
      );
      commands.push([OPCODES.process, frameCount]);
      frame += frameCount;
    }
    commands.push(...toCommands(changedSettings));
  }
  return { inputs, sampleRate, deviceChannels, commands };
}
