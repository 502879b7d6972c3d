// Loaded into Chromium through the development server: the real browser engine on fake inputs.
import { createBrowserEngine } from '../../../web/engine/createBrowserEngine';
import { AUDIO_CASES, CONTROL_CASES, runContractCase } from '../../engine/engineContract';

const INTERFACE = { kind: 'audioinput', deviceId: 'interface', groupId: '1', label: 'Interface' };
const MICROPHONE = {
  kind: 'audioinput',
  deviceId: 'microphone',
  groupId: '2',
  label: 'Microphone',
};

function createConstantStream() {
  const context = new AudioContext();
  const merger = new ChannelMergerNode(context, { numberOfInputs: 2 });
  for (const channel of [0, 1]) {
    const source = new ConstantSourceNode(context, { offset: (channel + 1) / 16 });
    source.connect(merger, 0, channel);
    source.start();
  }
  return merger.connect(new MediaStreamAudioDestinationNode(context)).stream;
}

const analysersByNode = new WeakMap();

function readOutput() {
  const { outputNode } = window.audioProbe;
  if (!analysersByNode.has(outputNode)) {
    const splitter = outputNode.connect(new ChannelSplitterNode(outputNode.context));
    analysersByNode.set(
      outputNode,
      [0, 1].map(channel =>
        splitter.connect(new AnalyserNode(outputNode.context, { fftSize: 32 }), channel),
      ),
    );
  }
  return analysersByNode.get(outputNode).map(analyser => {
    const samples = new Float32Array(32);
    analyser.getFloatTimeDomainData(samples);
    return samples[31];
  });
}

export function runCase(name) {
  const constantStream = createConstantStream();
  const tracks = [];
  let inputs = [INTERFACE, MICROPHONE];
  const engine = createBrowserEngine({
    addEventListener() {},
    enumerateDevices: async () => [{ ...inputs[0], deviceId: 'default' }, ...inputs],
    async getUserMedia({ audio }) {
      if (!inputs.some(({ deviceId }) => deviceId === audio.deviceId.exact)) {
        throw new DOMException('No such device', 'OverconstrainedError');
      }
      const stream = constantStream.clone();
      tracks.push(...stream.getTracks());
      return stream;
    },
  });
  return runContractCase({ ...CONTROL_CASES, ...AUDIO_CASES }[name], {
    engine,
    readOutput,
    unplugInput: () => (inputs = [MICROPHONE]),
    replugInput: () => (inputs = [INTERFACE, MICROPHONE]),
    getOpenStreamCount: () => tracks.filter(track => track.readyState === 'live').length,
  });
}
