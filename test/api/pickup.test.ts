import fc from 'fast-check';
import { getAxisRadians, getPickup, getResponse, MID_PATTERN_IDS } from '../../src/api/pair/pickup';
import { DEFAULT_STATE } from '../../src/api/processor/ProcessorState';
import { toDecibels } from '../support/signals';

function getDecodePickup(changes, midPattern = 'cardioid', sensitivityDb = 0) {
  return getPickup({ ...DEFAULT_STATE, mode: 'decode', ...changes }, midPattern, sensitivityDb);
}

// Eberhard Sengpiel, UdK Berlin, 1996. The omni and figure-8 values are those of equivalent XY pairs.
test.each([
  ['cardioid', -9, 95],
  ['omni', 0, 51],
  ['figure8', 0, 38],
])(
  'a %s mid with side at %i dB has the published half-angle of %i°',
  (midPattern, sideGainDb, halfAngle) => {
    const { recordingAngleDegrees } = getDecodePickup({ sideGainDb }, midPattern);
    expect(Math.abs(recordingAngleDegrees / 2 - halfAngle)).toBeLessThan(1);
  },
);

test('at the edge of the recording angle the channels are 18 dB apart', () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...MID_PATTERN_IDS),
      fc.integer({ min: -2, max: 24 }),
      (midPattern, sideGainDb) => {
        const { outputs, recordingAngleDegrees } = getDecodePickup({ sideGainDb }, midPattern);
        const [left, right] = outputs.map(output =>
          getResponse(output, (recordingAngleDegrees * Math.PI) / 360),
        );
        expect(toDecibels(left / right)).toBeCloseTo(18, 2);
      },
    ),
  );
});

test('two figure-8s at equal gain make virtual microphones 90° apart', () => {
  expect(getDecodePickup({}, 'figure8').microphoneAngleDegrees).toBeCloseTo(90);
});

test('side sensitivity counts like side gain', () => {
  expect(getDecodePickup({}, 'cardioid', -6)).toEqual(getDecodePickup({ sideGainDb: -6 }));
});

test.each([
  [{ sideMute: true }, 'cardioid'],
  [{ midMute: true }, 'cardioid'],
  [{ bypass: true }, 'cardioid'],
  [{ sideGainDb: -6 }, 'omni'],
])('with %j and a %s mid there is no recording angle', (changes, midPattern) => {
  expect(getDecodePickup(changes, midPattern).recordingAngleDegrees).toBeNull();
});

test.each([
  [{}, 'left'],
  [{ sideInvert: true }, 'right'],
  [{ midInvert: true }, 'right'],
  [{ midInvert: true, sideInvert: true }, 'left'],
])('with %j the left output points %s', (changes, direction) => {
  expect(getAxisRadians(getDecodePickup(changes).outputs[0]) > 0 ? 'left' : 'right').toBe(
    direction,
  );
});
