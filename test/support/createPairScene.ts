// A room with a talker, as a mid/side pair hears it, generated block by block from a seed.
import { MID_PATTERNS } from '../../src/api/pair/pickup';
import { createNoise, createRandom, toLinear } from './signals';

export const SCENE_SAMPLE_RATE = 8000;
const SCENE_BLOCK_FRAMES = 200;
const BLOCK_SECONDS = SCENE_BLOCK_FRAMES / SCENE_SAMPLE_RATE;
const TABLE_LENGTH = 1 << 20;
/** The share of its energy that a room with a reverberation time of 0.5 s keeps for one block. */
const ROOM_RETENTION = 10 ** ((-6 * BLOCK_SECONDS) / 0.5);

/** Noise with an RMS of 1 after `poleCount` low-pass poles at `cutoffHz`. */
function createNoiseTable(cutoffHz, poleCount) {
  const coefficient = 1 - Math.exp((-2 * Math.PI * cutoffHz) / SCENE_SAMPLE_RATE);
  let samples = createNoise(TABLE_LENGTH, 1, cutoffHz);
  for (let pole = 0; pole < poleCount; pole++) {
    let state = 0;
    samples = samples.map(sample => (state += coefficient * (sample - state)));
  }
  const rms = Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / TABLE_LENGTH);
  return samples.map(sample => sample / rms);
}

/** The median level in the mid and in the side, against the talker. Gusts vary it by about 5 dB. */
const WIND_LEVELS = { wind: [1, 1], strongWind: [1, 2] };
const VOICE_TABLE = createNoiseTable(800, 1);
const WIND_TABLE = createNoiseTable(60, 1);

/** Returns a function that adds the next block of an independent noise, gliding to new gains. */
function createNoiseSource(table, getRandom) {
  let position = Math.floor(getRandom(0, TABLE_LENGTH));
  let previousGains = [0, 0];
  return (channels, gains) => {
    channels.forEach((samples, channel) => {
      const startGain = previousGains[channel];
      const slope = (gains[channel] - startGain) / SCENE_BLOCK_FRAMES;
      for (let index = 0; (startGain !== 0 || slope !== 0) && index < SCENE_BLOCK_FRAMES; index++) {
        samples[index] += (startGain + slope * index) * table[(position + index) % TABLE_LENGTH];
      }
    });
    previousGains = gains;
    position += SCENE_BLOCK_FRAMES;
  };
}

/** Returns a function that gives each block's level: syllables, gaps and an occasional pause. */
function createSpeechEnvelope(getRandom) {
  let level = 0;
  let secondsLeft = 0;
  return () => {
    secondsLeft -= BLOCK_SECONDS;
    if (secondsLeft <= 0) {
      level = level === 0 ? toLinear(getRandom(-5, 5)) : 0;
      secondsLeft =
        level > 0 ? getRandom(0.1, 0.3) : getRandom(0.03, getRandom() < 0.15 ? 0.6 : 0.12);
    }
    return level;
  };
}

/**
 * Returns a function that takes the talker's angle in degrees, or null while the talker is silent,
 * and gives the next block of both inputs. Room sound is 6 dB under the direct sound in the mid.
 */
export function createPairScene({
  seed = 1,
  midPattern = 'cardioid',
  talkerLevel = 0.03,
  sideSensitivityDb = 0,
  areLeadsCrossed = false,
  isMidInverted = false,
  isSideInverted = false,
  disturbance = 'none',
}) {
  const getRandom = createRandom(seed);
  const { omniShare } = MID_PATTERNS[midPattern];
  const getDirectGains = (level, degrees) => {
    const radians = (degrees * Math.PI) / 180;
    return [level * (omniShare + (1 - omniShare) * Math.cos(radians)), level * Math.sin(radians)];
  };
  const diffuseSideRatio = Math.sqrt(1 / (3 * omniShare ** 2 + (1 - omniShare) ** 2));
  const [addTalker, addSecondSource, addMidRoom, addSideRoom, addMidWind, addSideWind] = [
    ...Array(4).fill(VOICE_TABLE),
    WIND_TABLE,
    WIND_TABLE,
  ].map(table => createNoiseSource(table, getRandom));
  const getTalkerEnvelope = createSpeechEnvelope(getRandom);
  const getSecondEnvelope = createSpeechEnvelope(getRandom);
  const secondSourceDegrees = getRandom(-180, 180);
  const channels = [new Float32Array(SCENE_BLOCK_FRAMES), new Float32Array(SCENE_BLOCK_FRAMES)];
  const sensitivities = [
    isMidInverted ? -1 : 1,
    (isSideInverted ? -1 : 1) * toLinear(sideSensitivityDb),
  ];
  const mix = (addSource, gains) =>
    addSource(
      channels,
      gains.map((gain, channel) => talkerLevel * sensitivities[channel] * gain),
    );
  let roomEnergy = 0;
  let gustDb = 0;

  return talkerDegrees => {
    const talker = talkerDegrees === null ? 0 : getTalkerEnvelope();
    const second = { steadySource: 1, secondTalker: getSecondEnvelope() }[disturbance] ?? 0;
    roomEnergy =
      ROOM_RETENTION * roomEnergy + (1 - ROOM_RETENTION) * 0.25 * (talker ** 2 + second ** 2);
    const diffuse = Math.sqrt(roomEnergy + toLinear(-35) ** 2);
    gustDb = 0.97 * gustDb + getRandom(-2, 2);
    const wind = (WIND_LEVELS[disturbance] ?? [0, 0]).map(level => level * toLinear(gustDb));

    channels.forEach(samples => samples.fill(0));
    mix(addTalker, getDirectGains(talker, talkerDegrees ?? 0));
    mix(addSecondSource, getDirectGains(second, secondSourceDegrees));
    mix(addMidRoom, [diffuse, 0]);
    mix(addSideRoom, [0, diffuse * diffuseSideRatio]);
    mix(addMidWind, [wind[0], 0]);
    mix(addSideWind, [0, wind[1]]);
    return areLeadsCrossed ? [channels[1], channels[0]] : channels;
  };
}
