/**
 * Runs in the page before the app. It observes the Web Audio calls, so that a test can count open
 * contexts and record whatever the app connects to the output.
 */
export function installAudioProbe() {
  const probe = { contexts: new Set(), outputNode: null };
  window.audioProbe = probe;

  window.AudioContext = class extends AudioContext {
    constructor(options) {
      super(options);
      probe.contexts.add(this);
    }
    close() {
      probe.contexts.delete(this);
      return super.close();
    }
  };

  const { connect } = AudioNode.prototype;
  AudioNode.prototype.connect = function (target, ...ports) {
    if (target instanceof AudioDestinationNode) {
      probe.outputNode = this;
    }
    return connect.call(this, target, ...ports);
  };
}

/** Returns the next 0.1 s of the app's left and right output. */
export function recordOutput(page) {
  return page.evaluate(async () => {
    const { outputNode } = window.audioProbe;
    const { context } = outputNode;
    const name = `recorder-${performance.now()}`;
    const source = `registerProcessor('${name}', class extends AudioWorkletProcessor {
      channels = [[], []];
      process([input]) {
        input.forEach((samples, channel) => this.channels[channel].push(...samples));
        if (this.channels[0].length < sampleRate / 10) return true;
        this.port.postMessage(this.channels.map(samples => samples.slice(0, sampleRate / 10)));
      }
    })`;
    await context.audioWorklet.addModule(
      URL.createObjectURL(new Blob([source], { type: 'text/javascript' })),
    );
    const recorder = new AudioWorkletNode(context, name, { numberOfOutputs: 0 });
    outputNode.connect(recorder);
    const { data } = await new Promise(resolve => (recorder.port.onmessage = resolve));
    outputNode.disconnect(recorder);
    return data;
  });
}

export function countOpenContexts(page) {
  return page.evaluate(() => window.audioProbe.contexts.size);
}
