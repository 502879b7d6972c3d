// What every AudioEngine must do. The cases use no test runner, so that they run in Jest, in
// Chromium and on a bare JSI runtime alike. Each receives a harness:
//
//   engine                 on a system whose default input, "Interface", carries 1/16 and 2/16
//   unplugInput()          removes that input; another becomes the default
//   replugInput()
//   getOpenStreamCount()
//   readOutput()           the current left and right sample; absent if the engine makes no sound
import { expect } from 'chai';
import { DEFAULT_DEVICE_ID } from '../../src/api/engine/AudioEngine';
import { DEFAULT_STATE } from '../../src/api/processor/ProcessorState';

const DECODE_STATE = { ...DEFAULT_STATE, mode: 'decode' };
const DECODED_OUTPUT = [3 / 16, -1 / 16];
const TIMEOUT_MS = 10_000;

export async function waitUntil(condition) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (!condition()) {
    expect(Date.now(), `timeout waiting for ${condition}`).to.be.below(deadline);
    await new Promise(resolve => setTimeout(resolve, 5));
  }
}

export function recordEvents(subscribe) {
  const payloads = [];
  subscribe(payload => payloads.push(payload));
  return payloads;
}

async function startOnInterface({ engine }) {
  const { inputs } = await engine.listDevices();
  engine.selectDevices(inputs.find(({ name }) => name === 'Interface').id, DEFAULT_DEVICE_ID, 0);
  const result = await engine.start();
  expect(result.status).to.equal('running');
  return result.stream;
}

async function loseInterface({ engine, unplugInput }) {
  const losses = recordEvents(engine.onDeviceLost);
  unplugInput();
  await waitUntil(() => losses.length === 1);
}

async function expectOutput({ readOutput }, [left, right]) {
  await waitUntil(() => readOutput()[0] === left && readOutput()[1] === right);
}

async function expectLastingSilence({ engine, readOutput }) {
  const frames = recordEvents(engine.onMeter);
  await waitUntil(() => {
    expect(readOutput().map(Math.abs)).to.deep.equal([0, 0]);
    return frames.filter(frame => !frame.digitalSilence).length >= 5;
  });
}

export const CONTROL_CASES = {
  async 'start reports the granted stream'(harness) {
    const stream = await startOnInterface(harness);
    expect(stream).to.nested.include({
      'input.name': 'Interface',
      inputChannelPair: 0,
      inputChannelCount: 2,
      outputChannelCount: 2,
    });
    expect(stream.sampleRate).to.be.within(8000, 384_000);
    expect(stream.bufferFrames).to.be.above(0);
    expect(stream.latencySeconds).to.be.within(0.001, 1);
  },

  async 'stop releases the input'(harness) {
    await startOnInterface(harness);
    await harness.engine.stop();
    expect(harness.getOpenStreamCount()).to.equal(0);
  },

  async 'of racing starts the last one wins'({ engine, getOpenStreamCount }) {
    await engine.start();
    const results = await Promise.all([engine.start(), engine.start(), engine.start()]);
    expect(results.map(({ status }) => status)).to.deep.equal([
      'superseded',
      'superseded',
      'running',
    ]);
    expect(getOpenStreamCount()).to.equal(1);
  },

  async 'a missing channel pair fails the start'({ engine }) {
    engine.selectDevices(DEFAULT_DEVICE_ID, DEFAULT_DEVICE_ID, 7);
    expect(await engine.start()).to.deep.equal({ status: 'failed', reason: 'channelsMissing' });
  },

  async 'a loss mutes and closes the stream'(harness) {
    await startOnInterface(harness);
    harness.engine.setOutputMuted(false);
    const selfMutes = recordEvents(harness.engine.onSelfMuted);
    await loseInterface(harness);
    expect(selfMutes).to.have.length(1);
    expect(harness.getOpenStreamCount()).to.equal(0);
  },

  async 'a change of the default device is a loss too'(harness) {
    await harness.engine.start();
    await loseInterface(harness);
    expect(harness.getOpenStreamCount()).to.equal(0);
  },

  async 'a chosen device is never replaced by another'(harness) {
    await startOnInterface(harness);
    await loseInterface(harness);
    expect(await harness.engine.start()).to.deep.equal({
      status: 'failed',
      reason: 'deviceMissing',
    });
  },

  async 'a returning device is announced and not reopened'(harness) {
    await startOnInterface(harness);
    await loseInterface(harness);
    await harness.engine.start();
    const returns = recordEvents(harness.engine.onDeviceBack);
    const listChanges = recordEvents(harness.engine.onDevicesChanged);
    harness.replugInput();
    await waitUntil(() => returns.length > 0 && listChanges.length > 0);
    expect(harness.getOpenStreamCount()).to.equal(0);
  },
};

export const AUDIO_CASES = {
  async 'a stream opens muted, even after an early unmute'(harness) {
    harness.engine.setOutputMuted(false);
    await startOnInterface(harness);
    await expectLastingSilence(harness);
  },

  async 'unmuted Decode gives M + S and M − S'(harness) {
    await startOnInterface(harness);
    harness.engine.setParams(DECODE_STATE);
    harness.engine.setOutputMuted(false);
    await expectOutput(harness, DECODED_OUTPUT);
  },

  async 'a restart mutes and keeps the parameters'(harness) {
    harness.engine.setParams(DECODE_STATE);
    await startOnInterface(harness);
    harness.engine.setOutputMuted(false);
    await startOnInterface(harness);
    await expectLastingSilence(harness);
    harness.engine.setOutputMuted(false);
    await expectOutput(harness, DECODED_OUTPUT);
  },

  async 'meter frames measure the signal'(harness) {
    await startOnInterface(harness);
    const frames = recordEvents(harness.engine.onMeter);
    await waitUntil(() => frames.some(frame => !frame.digitalSilence));
    const frame = frames.find(({ digitalSilence }) => !digitalSilence);
    expect(frame.inPeakB - frame.inPeakA).to.be.closeTo(6.02, 0.01);
    expect(frame.correlation).to.be.closeTo(1, 0.001);
    expect(frame.scopeSamples).to.have.length(512);
    expect(frame).to.include({ inClipA: false, pairStatistics: null });
  },

  async 'pair analysis adds statistics to the frames'(harness) {
    await startOnInterface(harness);
    const frames = recordEvents(harness.engine.onMeter);
    harness.engine.setPairAnalysisEnabled(true);
    await waitUntil(() => frames.at(-1)?.pairStatistics);
    expect(frames.at(-1).pairStatistics.energyA).to.be.within(0, 1);
  },
};

/** Runs one case from a known state. Resolves to 'passed' or to the failure's message. */
export async function runContractCase(runCase, harness) {
  const { engine } = harness;
  harness.replugInput();
  await engine.listDevices();
  engine.selectDevices(DEFAULT_DEVICE_ID, DEFAULT_DEVICE_ID, 0);
  engine.setParams(DEFAULT_STATE);
  engine.setPairAnalysisEnabled(false);
  try {
    await runCase(harness);
    return 'passed';
  } catch (error) {
    return String(error);
  } finally {
    await engine.stop();
  }
}
