/* global host */
import { version } from '../../package.json';
import { DEFAULT_STATE } from '../../src/api/processor/ProcessorState';
import { createFadeJob } from '../processor/support/clickMeasurements';
import { renderWithWasm } from '../processor/support/renderWithWasm';
import { getClickDb, getNullDb, getPeakDb } from '../support/measurements';
import { createConstant, createNoise, createSine } from '../support/signals';
import { expect, test } from './support/fixtures';
import { openHostPage } from './support/openHostPage';

const NOISE = [createNoise(4800, 0.9, 1), createNoise(4800, 0.9, 2)];
const createState = changes => ({ ...DEFAULT_STATE, ...changes });

let page;
test.beforeEach(async ({ createPage, server }) => {
  page = await openHostPage(await createPage(), server.origin);
});

const renderChain = job => page.evaluate(argument => host.renderChain(argument), job);

function expectNull(outputs, expected) {
  expect(getNullDb(outputs[0], expected[0])).toBeLessThan(-120);
  expect(getNullDb(outputs[1], expected[1])).toBeLessThan(-120);
}

test('acceptance check 2: Inline mode, all at 0 dB, compared with bypass on: the output matches the input with a null below −120 dB', async () => {
  expectNull(await renderChain({ inputs: NOISE }), NOISE);
  expectNull(await renderChain({ inputs: NOISE, states: [createState({ bypass: true })] }), NOISE);
});

test('acceptance check 4: Encode instance followed by a Decode instance: the output nulls against the source', async () => {
  const states = [createState({ mode: 'encode' }), createState({ mode: 'decode' })];
  expectNull(await renderChain({ inputs: NOISE, states }), NOISE);
});

test('acceptance check 9: host automation, a ramp on Side gain: it plays back with no clicks', async () => {
  const inputs = [createConstant(28_000, 0), createSine(28_000, 1000, 0.5)];
  const [left] = await renderChain({
    inputs,
    states: [createState({ mode: 'decode' })],
    changes: createFadeJob(100).changes,
  });
  expect(getClickDb(left)).toBeLessThan(-130);
  expect(getPeakDb(left.slice(-1000)) - getPeakDb(left.slice(0, 1000))).toBeCloseTo(-20);
});

test('automation applies at its sample', async () => {
  const changes = [
    [1001, { sideGainDb: -20 }],
    [1002, { mode: 2 }],
    [2345, { midInvert: 1 }],
  ];
  expectNull(
    await renderChain({ inputs: NOISE, changes }),
    renderWithWasm({ inputs: NOISE, changes }).outputs,
  );
});

test('a restored mute leaks nothing into the first block', async () => {
  const outputs = await renderChain({
    inputs: NOISE,
    states: [createState({ midMute: true, sideMute: true })],
  });
  expect(outputs.map(getPeakDb)).toEqual([-Infinity, -Infinity]);
});

test('a mono track gives both channels, in Decode too', async () => {
  for (const mode of ['inline', 'decode']) {
    expectNull(await renderChain({ inputs: [NOISE[0]], states: [createState({ mode })] }), [
      NOISE[0],
      NOISE[0],
    ]);
  }
});

test('64 instances run at once, each with its own settings', async () => {
  const states = Array.from({ length: 64 }, (_, index) =>
    createState({ mode: index % 2 ? 'decode' : 'encode', swapLR: index === 0 }),
  );
  expectNull(await renderChain({ inputs: NOISE, states }), [NOISE[1], NOISE[0]]);
});

test('the host sees ten parameters, no latency and no MIDI', async () => {
  const { info, latency, descriptor } = await page.evaluate(async () => {
    await host.addPlugin();
    const [{ audioNode, descriptor }] = host.plugins;
    return {
      info: await audioNode.getParameterInfo(),
      latency: await audioNode.getCompensationDelay(),
      descriptor,
    };
  });
  expect(Object.keys(info).join(' ')).toBe(
    'mode swapLR bypass midGainDb sideGainDb midMute sideMute midInvert sideInvert link',
  );
  expect(info).toMatchObject({
    mode: { choices: ['Inline', 'Decode', 'Encode'] },
    sideGainDb: { minValue: -48, maxValue: 24, units: 'dB' },
  });
  expect(latency).toBe(0);
  expect(descriptor).toMatchObject({ identifier: 'app.twolobe', version, hasMidiInput: false });
});

test('values out of range are clamped, and unknown ids and NaN are ignored', async () => {
  const values = await page.evaluate(async () => {
    await host.addPlugin();
    const node = host.plugins[0].audioNode;
    for (const [id, value] of [
      ['midGainDb', 99],
      ['sideGainDb', NaN],
      ['width', 1],
    ]) {
      await node.setParameterValues({ [id]: { id, value, normalized: false } });
    }
    return Object.values(await node.getParameterValues(false, 'midGainDb', 'sideGainDb', 'width'));
  });
  expect(values.map(({ value }) => value)).toEqual([24, 0]);
});
