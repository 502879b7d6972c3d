import fc from 'fast-check';
import { formatDb, parseDb } from '../../src/api/processor/decibels';
import { GAIN_RANGE } from '../../src/api/processor/ProcessorState';
import { arbitraryGainDb } from '../support/arbitraries';

test.each([
  ['3,5', 3.5],
  ['3.5', 3.5],
  [' +3.5 ', 3.5],
  ['-6 dB', -6],
  ['-6DB', -6],
  ['−6', -6],
  ['–6', -6],
  ['- 6', -6],
  ['-6\u00a0dB', -6],
  ['－６．５', -6.5],
  ['.5', 0.5],
  ['6.', 6],
  ['0.25', 0.3],
  ['-0.25', -0.3],
  ['-0.04', 0],
  ['24.04', 24],
])('%j is read as %d dB', (text, valueDb) => {
  expect(parseDb(text, GAIN_RANGE)).toEqual({ valueDb, wasClamped: false });
});

test.each([
  ['30', 24],
  ['-100', -48],
])('%j is clamped to %d dB', (text, valueDb) => {
  expect(parseDb(text, GAIN_RANGE)).toEqual({ valueDb, wasClamped: true });
});

test.each([
  '',
  ' ',
  '-',
  'dB',
  '1e3',
  '0x10',
  '3abc',
  'NaN',
  'Infinity',
  '1.2.3',
  '1,2,3',
  '--6',
  '1 2',
])('%j is refused', text => {
  expect(parseDb(text, GAIN_RANGE)).toBeNull();
});

test.each([
  [3.5, '+3.5 dB'],
  [-6, '−6.0 dB'],
  [0, '0.0 dB'],
  [-0.04, '0.0 dB'],
])('%d is shown as %s', (valueDb, text) => {
  expect(formatDb(valueDb)).toBe(text);
});

test('every shown gain can be typed back', () => {
  fc.assert(
    fc.property(arbitraryGainDb, gainDb => {
      expect(parseDb(formatDb(gainDb), GAIN_RANGE).valueDb).toBe(gainDb);
    }),
  );
});

test('any text is refused or gives a gain in range', () => {
  const arbitraryText = fc.string({
    unit: fc.constantFrom(...'0123456789+-−.,e dB'),
    maxLength: 5,
  });
  fc.assert(
    fc.property(arbitraryText, text => {
      const parsed = parseDb(text, GAIN_RANGE);
      return parsed === null || (parsed.valueDb >= -48 && parsed.valueDb <= 24);
    }),
    { numRuns: 1000 },
  );
});
