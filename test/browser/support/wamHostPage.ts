// A small WAM host. It is bundled and run in the page, where tests call it as `window.host`.
import { initializeWamHost } from '@webaudiomodules/sdk';

async function connectHost(context) {
  const { default: Twolobe } = await import(`${location.origin}/wam/index.js`);
  const [groupId] = await initializeWamHost(context);
  return state => Twolobe.createInstance(groupId, context, state);
}

export function createAutomationEvent(id, value, time) {
  return { type: 'wam-automation', time, data: { id, value, normalized: false } };
}

/**
 * Renders `inputs` offline at 48 kHz through one instance for each of `states`, in series. The last
 * one receives `changes`, a list of [frame, { id: value }], as automation.
 */
export async function renderChain({ inputs, states = [undefined], changes = [] }) {
  const context = new OfflineAudioContext(2, inputs[0].length, 48_000);
  const createInstance = await connectHost(context);
  const nodes = (await Promise.all(states.map(createInstance))).map(plugin => plugin.audioNode);
  for (const [frame, values] of changes) {
    nodes
      .at(-1)
      .scheduleEvents(
        ...Object.entries(values).map(([id, value]) =>
          createAutomationEvent(id, value, frame / 48_000),
        ),
      );
  }
  // The reply shows that the events have arrived.
  await nodes.at(-1).getState();

  const buffer = context.createBuffer(inputs.length, context.length, 48_000);
  inputs.forEach((samples, channel) => buffer.getChannelData(channel).set(samples));
  const source = new AudioBufferSourceNode(context, { buffer });
  [...nodes, context.destination].reduce((previous, node) => previous.connect(node), source);
  source.start();
  const rendered = await context.startRendering();
  return [rendered.getChannelData(0), rendered.getChannelData(1)];
}

export const plugins = [];
let liveHost;

/** Adds an instance to a running context. Nothing is connected to its input. */
export async function addPlugin(state) {
  liveHost ??= connectHost(new AudioContext());
  const plugin = await (await liveHost)(state);
  plugin.audioNode.connect(plugin.audioContext.destination);
  plugins.push(plugin);
}

export async function openView(index) {
  const slot = document.body.appendChild(document.createElement('div'));
  slot.id = `slot-${index}`;
  slot.style = 'width: 620px; height: 520px; display: inline-block';
  slot.append(await plugins[index].createGui());
}

export function closeView(index) {
  const slot = document.getElementById(`slot-${index}`);
  plugins[index].destroyGui(slot.firstChild);
  slot.remove();
}
