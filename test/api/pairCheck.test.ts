import { createStore } from 'zustand/vanilla';
import { decodeMeterFrame } from '../../src/api/meters/decodeMeterFrame';
import { createPairCheck } from '../../src/api/pair/createPairCheck';
import { MID_PATTERN_IDS } from '../../src/api/pair/pickup';
import { processorModule } from '../processor/support/renderWithWasm';
import { createPairScene, SCENE_SAMPLE_RATE } from '../support/createPairScene';
import { createScriptedEngine } from '../support/createScriptedEngine';
import { createRandom } from '../support/signals';

/** Plays a scene through the real processor into the check, and returns the check's final state. */
function runCheck({
  stepDegrees = [0, 45],
  talksEarly = false,
  editInputs = inputs => inputs,
  ...sceneOptions
}) {
  const { engine, script } = createScriptedEngine();
  const monitor = {
    state: createStore(() => ({ stream: { inputChannelCount: 2 } })),
    setOutputMuted: engine.setOutputMuted,
  };
  const check = createPairCheck(engine, monitor);
  const getBlock = createPairScene(sceneOptions);
  const processor = processorModule.createStandalone(SCENE_SAMPLE_RATE, 2);
  const getPhase = () => check.state.getState().phase;

  for (const degrees of stepDegrees) {
    check.listen();
    while (getPhase() === 'countdown' || getPhase() === 'listening') {
      const inputs = editInputs(
        getBlock(talksEarly || getPhase() === 'listening' ? degrees : null),
      );
      processor.setPairAnalysisEnabled(script.isPairAnalysisEnabled);
      const encodedFrame = processor.process(...inputs, ...inputs);
      if (encodedFrame) {
        script.emit('onMeter', decodeMeterFrame(encodedFrame));
      }
    }
  }
  processor.destroy();
  return check.state.getState();
}

/** Runs seeded scenes that cycle through every wiring and mid pattern, and counts the outcomes. */
function countVerdicts(sceneCount, { disturbance = 'none', talkerMoves = true } = {}) {
  const counts = { right: 0, wrong: 0, undecided: 0 };
  for (let seed = 0; seed < sceneCount; seed++) {
    const getRandom = createRandom(1_000_000 + seed);
    const [areLeadsCrossed, isMidInverted, isSideInverted] = [1, 2, 4].map(
      bit => (seed & bit) !== 0,
    );
    const midPattern = MID_PATTERN_IDS[(seed >> 3) % 4];
    const frontDegrees = getRandom(-5, 5);
    const leftDegrees = getRandom(30, midPattern === 'figure8' ? 60 : 90);
    const fixedDegrees = getRandom() < 0.5 ? frontDegrees : leftDegrees;
    const { wiring } = runCheck({
      seed,
      midPattern,
      areLeadsCrossed,
      isMidInverted,
      isSideInverted,
      disturbance,
      talkerLevel: 0.015,
      sideSensitivityDb: getRandom(-12, 12),
      talksEarly: getRandom() < 0.25,
      stepDegrees: talkerMoves ? [frontDegrees, leftDegrees] : [fixedDegrees, fixedDegrees],
    });
    const isRight =
      wiring?.areLeadsCrossed === areLeadsCrossed &&
      wiring.isReversed === (isMidInverted !== isSideInverted);
    counts[wiring ? (isRight ? 'right' : 'wrong') : 'undecided'] += 1;
  }

  return counts;
}

test('1,000 scenes give no wrong verdict and at most 5 % undecided', () => {
  const { wrong, undecided } = countVerdicts(1000);
  expect(wrong).toBe(0);
  expect(undecided).toBeLessThanOrEqual(50);
});

test.each(['wind', 'strongWind', 'steadySource', 'secondTalker'])(
  'a disturbance as loud as the talker or louder (%s) gives no wrong verdict',
  disturbance => {
    expect(countVerdicts(128, { disturbance }).wrong).toBe(0);
  },
);

test.each(['none', 'wind', 'secondTalker'])(
  'a talker who does not move gets no verdict, with disturbance: %s',
  disturbance => {
    expect(countVerdicts(64, { disturbance, talkerMoves: false })).toMatchObject({
      right: 0,
      wrong: 0,
    });
  },
);

test.each([
  ['silence', { stepDegrees: [null, null] }],
  ['clipping', { talkerLevel: 0.5 }],
  ['mono', { editInputs: ([mid]) => [mid, mid.slice()] }],
  ['inputBDead', { sideSensitivityDb: -70 }],
  ['noMovement', { stepDegrees: [0, 0] }],
])('the reason "%s" is reported', (reason, options) => {
  expect(runCheck(options)).toEqual({ phase: 'undecided', reason });
});
