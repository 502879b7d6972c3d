import { expect } from 'chai';
import { AUDIO_CASES, CONTROL_CASES, recordEvents, waitUntil } from '../../engine/engineContract';

/** The engine contract, plus a case for each remaining type that crosses the bridge. */
export const BRIDGE_CASES = {
  ...CONTROL_CASES,
  ...AUDIO_CASES,

  'capabilities come from the port'({ engine }) {
    expect(engine.capabilities).to.deep.include({
      canSelectOutput: true,
      sampleRates: [44_100, 48_000],
      bufferSizes: [64, 128],
    });
  },

  async 'devices keep their kind and channel count'({ engine }) {
    expect((await engine.listDevices()).outputs).to.deep.equal([
      { id: 'interface-out', name: 'Interface', kind: 'usb', channelCount: 2 },
      { id: 'speaker', name: 'Speaker', kind: 'builtIn', channelCount: null },
    ]);
  },

  async 'the permission request resolves to the answer'({ engine }) {
    expect(await engine.requestPermission()).to.equal('granted');
    expect(await engine.getPermission()).to.equal('granted');
  },

  async 'the requested format reaches the port'({ engine }) {
    const format = { sampleRate: 44_100, bufferFrames: 64 };
    engine.selectFormat(format);
    expect((await engine.start()).stream).to.include(format);
  },

  async 'the hinge arrives with its bounds and direction'({ hinge }) {
    const hinges = recordEvents(hinge.onHingeChanged);
    await waitUntil(() => hinges.length === 2);
    expect(hinges).to.deep.equal([
      null,
      { orientation: 'vertical', x: 400.5, y: 0, width: 20, height: 700 },
    ]);
  },

  'the wake lock reaches the port'({ wakeLock, isWakeLockEnabled }) {
    wakeLock.setEnabled(true);
    expect(isWakeLockEnabled()).to.equal(true);
  },
};
