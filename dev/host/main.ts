// A small WAM host: stereo through Encode, an effect on the side channel, and Decode.
import { initializeWamHost } from '@webaudiomodules/sdk';
import TwolobeModule from '../../plugin/wam';
import { DEFAULT_STATE, type Mode } from '../../src/api/processor/ProcessorState';
import { createAmbienceBuffer, createMelodyBuffer, startLoop } from '../demo/demoSounds';

const RAMP_SECONDS = 4;
const RAMP_DEPTH_DB = -30;
const RAMP_EVENT_COUNT = 400;

const context = new AudioContext();
await context.suspend();
const [groupId] = await initializeWamHost(context);

function getElement<Type extends HTMLElement>(id: string): Type {
  return document.getElementById(id) as Type;
}

async function createSlot(mode: Mode) {
  const plugin = await TwolobeModule.createInstance(groupId, context, { ...DEFAULT_STATE, mode });
  getElement(mode).append(await plugin.createGui());
  return plugin.audioNode;
}

function createStereoSource(): AudioNode {
  const mix = new GainNode(context);
  const panner = new StereoPannerNode(context);
  const sweep = new OscillatorNode(context, { frequency: 0.1 });
  sweep.connect(panner.pan);
  sweep.start();
  startLoop(context, createMelodyBuffer(context.sampleRate)).connect(panner).connect(mix);
  startLoop(context, createAmbienceBuffer(context.sampleRate)).connect(mix);
  return mix;
}

function addSideEcho(midSide: AudioNode): AudioNode {
  const splitter = midSide.connect(new ChannelSplitterNode(context, { numberOfOutputs: 2 }));
  const merger = new ChannelMergerNode(context, { numberOfInputs: 2 });
  const slider = getElement<HTMLInputElement>('echo');
  const echoLevel = new GainNode(context, { gain: slider.valueAsNumber });
  slider.oninput = () =>
    echoLevel.gain.setTargetAtTime(slider.valueAsNumber, context.currentTime, 0.02);

  splitter.connect(merger, 0, 0);
  splitter.connect(merger, 1, 1);
  splitter
    .connect(new DelayNode(context, { delayTime: 0.27 }), 1)
    .connect(echoLevel)
    .connect(merger, 0, 1);
  return merger;
}

const encoder = await createSlot('encode');
const decoder = await createSlot('decode');
addSideEcho(createStereoSource().connect(encoder)).connect(decoder).connect(context.destination);

const playButton = getElement('play');
playButton.onclick = () => (context.state === 'running' ? context.suspend() : context.resume());
context.onstatechange = () =>
  (playButton.textContent = context.state === 'running' ? 'Pause' : 'Play');

getElement('ramp').onclick = async () => {
  await context.resume();
  for (let index = 0; index <= RAMP_EVENT_COUNT; index++) {
    const progress = index / RAMP_EVENT_COUNT;
    const value = RAMP_DEPTH_DB * (1 - Math.abs(2 * progress - 1));
    decoder.scheduleEvents({
      type: 'wam-automation',
      time: context.currentTime + progress * RAMP_SECONDS,
      data: { id: 'sideGainDb', value, normalized: false },
    });
  }
};
