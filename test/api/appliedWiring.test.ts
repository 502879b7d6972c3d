import { createPairCheck } from '../../src/api/pair/createPairCheck';
import { DEFAULT_PRESET } from '../../src/api/presets/Preset';
import { DEFAULT_STATE } from '../../src/api/processor/ProcessorState';
import { flushPromises, launchApp } from '../support/launchApp';

const WIRING = { areLeadsCrossed: true, isReversed: true };

let app;
beforeEach(async () => {
  app = await launchApp();
});

const isUndoneByPreset = () => app.appliedWiring.isUndoneByPreset.getState();

test('Apply selects Decode, corrects the wiring and keeps the gains', () => {
  app.parameters.setParameters({
    bypass: true,
    midMute: true,
    sideMute: true,
    midInvert: true,
    sideGainDb: -3,
  });
  app.appliedWiring.apply(WIRING);
  expect(app.script.params).toEqual({
    ...DEFAULT_STATE,
    mode: 'decode',
    swapLR: true,
    sideInvert: true,
    sideGainDb: -3,
  });
});

test('a preset that undoes the verdict is flagged until the verdict is restored', () => {
  app.appliedWiring.apply(WIRING);
  app.presets.load(DEFAULT_PRESET);
  expect(isUndoneByPreset()).toBe(true);
  app.appliedWiring.apply(WIRING);
  expect(isUndoneByPreset()).toBe(false);
});

test('the verdict outlasts a relaunch', async () => {
  app.appliedWiring.apply(WIRING);
  await flushPromises();
  app = await launchApp({ storage: app.storage });
  app.presets.load(DEFAULT_PRESET);
  expect(isUndoneByPreset()).toBe(true);
});

test('a deliberate edit is not flagged', () => {
  app.appliedWiring.apply(WIRING);
  app.parameters.setParameters({ sideInvert: false });
  expect(isUndoneByPreset()).toBe(false);
});

test('the verdict is forgotten when the input changes', async () => {
  app.appliedWiring.apply(WIRING);
  await app.monitor.changeSetup({ inputChannelPair: 1 });
  app.presets.load(DEFAULT_PRESET);
  expect(isUndoneByPreset()).toBe(false);
});

test('listening mutes the output', () => {
  app.monitor.setOutputMuted(false);
  createPairCheck(app.services.engine, app.monitor).listen();
  expect(app.script.isOutputMuted).toBe(true);
});

test('a device loss ends the check without a verdict', () => {
  const check = createPairCheck(app.services.engine, app.monitor);
  check.listen();
  app.script.loseStream('disconnected');
  expect(check.state.getState()).toEqual({ phase: 'undecided', reason: 'noStream' });
  expect(app.script.isPairAnalysisEnabled).toBe(false);
});
