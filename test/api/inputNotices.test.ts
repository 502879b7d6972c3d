// Audio goes through the real processor; its frames then go through the diagnosis.
import { createInputDiagnosis } from '../../src/api/notices/createInputDiagnosis';
import { getInputNotice } from '../../src/api/notices/getInputNotice';
import { renderWithWasm } from '../processor/support/renderWithWasm';
import { concatenateSignals, createNoise, toLinear } from '../support/signals';

const SAMPLE_RATE = 9000;
const SILENT = -Infinity;
const STREAM_ON_INPUTS_3_AND_4 = { inputChannelPair: 1, inputChannelCount: 2 };

/** Builds unrelated noise from [seconds, level of input A, level of input B] sections. */
function createInputs(...sections) {
  return [1, 2].map(channel =>
    concatenateSignals(
      ...sections.map(section =>
        createNoise(section[0] * SAMPLE_RATE, toLinear(section[channel]), channel),
      ),
    ),
  );
}

function getNoticeText(inputs, changes = {}) {
  const settings = { mode: 'decode', swapLR: false, ...changes };
  const { frames } = renderWithWasm({
    inputs,
    settings,
    sampleRate: SAMPLE_RATE,
    deviceChannels: 2,
  });
  const diagnosis = createInputDiagnosis();
  frames.forEach(diagnosis.addFrame);
  const notice = getInputNotice(
    STREAM_ON_INPUTS_3_AND_4,
    settings,
    diagnosis.faults.getState(),
    frames.at(-1).monoDetected,
  );
  return notice && `${notice.title}. ${notice.advice}`;
}

test('a side input holding only noise at −85 dBFS under a mid at −20 gets its notice', () => {
  expect(getNoticeText(createInputs([3, -20, -85]))).toMatch(
    /^Input is mono: no side signal.*input 4/,
  );
});

test('the notice waits for 3 s', () => {
  expect(getNoticeText(createInputs([2.9, -20, -85]))).toBeNull();
});

test('a side 25 dB under the mid counts only below −80 dBFS', () => {
  expect(getNoticeText(createInputs([4, -55, -85]))).toMatch(/no side signal/);
  expect(getNoticeText(createInputs([4, -40, -70]))).toBeNull();
});

test('gaps between syllables do not restart the count', () => {
  const syllables = Array(12)
    .fill([
      [0.2, -20, -72],
      [0.1, -50, -72],
    ])
    .flat();
  expect(getNoticeText(createInputs(...syllables))).toMatch(/no side signal/);
});

test('a dead mid input is named without blaming a microphone', () => {
  expect(getNoticeText(createInputs([3, -85, -20]))).toBe(
    'No signal on input 3. Check its cable, gain and phantom power.',
  );
});

test('with Swap the first input is the side', () => {
  expect(getNoticeText(createInputs([3, -85, -20]), { swapLR: true })).toMatch(
    /no side signal.*input 3/,
  );
});

test('the notice holds through silence', () => {
  expect(getNoticeText(createInputs([3, -20, -85], [5, -85, -85]))).toMatch(/no side signal/);
});

test('the notice clears 0.5 s after the side returns', () => {
  expect(getNoticeText(createInputs([3, -20, -85], [0.4, -20, -26]))).toMatch(/no side signal/);
  expect(getNoticeText(createInputs([3, -20, -85], [0.5, -20, -26]))).toBeNull();
});

test('one weak channel is no fault outside Decode', () => {
  expect(getNoticeText(createInputs([4, -20, -85]), { mode: 'inline' })).toBeNull();
});

test.each([-30, -58, -75])('diffuse ambience at %i dBFS gets no notice', levelDb => {
  expect(getNoticeText(createInputs([6, levelDb, levelDb - 3]))).toBeNull();
});

test('one microphone delivered on both inputs gets its notice after 1 s', () => {
  const [microphone] = createInputs([1, -20, SILENT]);
  expect(getNoticeText([microphone, microphone])).toMatch(
    /^Input is mono: both inputs carry the same signal.*3 and 4/,
  );
});

test('exact zeros on both inputs for 3 s give "No signal"', () => {
  expect(getNoticeText(createInputs([3, SILENT, SILENT]))).toMatch(/^No signal\./);
});
