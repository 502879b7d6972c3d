import { isLastingNegative } from '../../src/api/meters/correlation';
import { createScopeTracer } from '../../src/api/meters/createScopeTracer';
import { createMeterFrame } from '../support/createMeterFrame';
import { launchApp } from '../support/launchApp';

let app;
beforeEach(async () => {
  app = await launchApp();
});

const getLevel = () => app.meters.readings.getState().levels.inPeakA;
const emitFrame = overrides => app.script.emitFrames(1 / 30, overrides);

test.each([
  [1500, -6],
  [2000, -16],
  [2500, -26],
])('%i ms after a peak of −6 dBFS the hold is at %i dBFS', (elapsedMs, holdDb) => {
  emitFrame({ inPeakA: -6 });
  jest.advanceTimersByTime(elapsedMs);
  emitFrame({ inPeakA: -50 });
  expect(getLevel().holdDb).toBeCloseTo(holdDb);
});

test('when frames stop, bars fall to the floor and the timer ends', () => {
  emitFrame({ inPeakA: 0 });
  jest.advanceTimersByTime(10_000);
  expect(getLevel()).toMatchObject({ barDb: -120, holdDb: -120 });
  expect(jest.getTimerCount()).toBe(0);
});

test('a clip stays latched until the mode changes', () => {
  emitFrame({ outClipB: true });
  emitFrame();
  app.parameters.setParameters({ bypass: true });
  expect(app.meters.indicators.getState().outClipB).toBe(true);
  app.parameters.setParameters({ mode: 'decode' });
  expect(app.meters.indicators.getState().outClipB).toBe(false);
});

test('in the background clips latch and nothing is drawn', () => {
  app.monitor.setOutputMuted(false);
  app.setForeground(false);
  emitFrame({ inPeakA: 0, inClipA: true });
  expect(getLevel().barDb).toBe(-120);
  expect(app.meters.indicators.getState().inClipA).toBe(true);
});

test.each([
  [-0.8, 1, false],
  [-0.8, 3, true],
  [-0.1, 10, false],
])('a correlation of %d for %i s is marked: %s', (correlation, seconds, isMarked) => {
  app.script.emitFrames(seconds, { correlation });
  expect(isLastingNegative(app.meters.readings.getState().correlation)).toBe(isMarked);
});

test.each([
  ['a left source leans left', [0.5, 0], 'M -71 -71'],
  ['a right source leans right', [0, 0.5], 'M 71 -71'],
  ['a centred source points up', [0.5, 0.5], 'M 0 -100'],
  ['a quiet source is enlarged', [0.002, 0.002], 'M 0 -100'],
])('on the scope %s', (_name, scopeSamples, path) => {
  expect(createScopeTracer(100)(createMeterFrame({ scopeSamples }))).toBe(path);
});
