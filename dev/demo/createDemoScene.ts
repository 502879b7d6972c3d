import { createMidPattern, createSidePattern, getResponse } from '../../src/api/pair/pickup';
import type { DemoSettingsStore } from './DemoSettings';
import { createAmbienceBuffer, createMelodyBuffer, startLoop } from './demoSounds';

const SWEEP_DEGREES = 60;
const SWEEP_PERIOD_SECONDS = 16;
const UPDATE_INTERVAL_MS = 50;
const GLIDE_SECONDS = 0.03;

/** Plays a source and ambience as a cardioid and a figure-8 hear them. Returns the two-channel node. */
export function createDemoScene(context: AudioContext, settings: DemoSettingsStore): AudioNode {
  const melody = startLoop(context, createMelodyBuffer(context.sampleRate));
  const ambience = new ChannelSplitterNode(context, { numberOfOutputs: 2 });
  startLoop(context, createAmbienceBuffer(context.sampleRate)).connect(ambience);
  const inputs = new ChannelMergerNode(context, { numberOfInputs: 2 });

  function createMicrophone(ambienceChannel: number) {
    const pickup = new GainNode(context, { gain: 0 });
    melody.connect(pickup);
    const leads = [0, 1].map(input => {
      const lead = new GainNode(context, { gain: 0 });
      pickup.connect(lead);
      ambience.connect(lead, ambienceChannel).connect(inputs, 0, input);
      return lead;
    });

    return (response: number, input: number, isReversed: boolean, isSilent: boolean) => {
      const glideTo = (node: GainNode, gain: number) =>
        node.gain.setTargetAtTime(gain, context.currentTime, GLIDE_SECONDS);
      const polarity = isReversed ? -1 : 1;
      glideTo(pickup, response);
      leads.forEach((lead, index) => glideTo(lead, index === input && !isSilent ? polarity : 0));
    };
  }

  const updateMid = createMicrophone(0);
  const updateSide = createMicrophone(1);
  setInterval(() => {
    const demo = settings.getState();
    const sweep = Math.cos((2 * Math.PI * context.currentTime) / SWEEP_PERIOD_SECONDS);
    const angle = ((demo.sourceDegrees ?? SWEEP_DEGREES * sweep) * Math.PI) / 180;
    const midInput = demo.areLeadsCrossed ? 1 : 0;
    const midResponse = getResponse(createMidPattern('cardioid', 1), angle);
    const sideResponse = getResponse(createSidePattern(1), angle);
    updateMid(midResponse, midInput, demo.isMidReversed, demo.isMidSilent);
    updateSide(sideResponse, 1 - midInput, demo.isSideReversed, demo.isSideSilent);
  }, UPDATE_INTERVAL_MS);

  return inputs;
}
