import fc from 'fast-check';
import { createStore } from 'zustand/vanilla';
import { beginGainDrag, getGainChanges } from '../../src/api/processor/gainEdits';
import { DEFAULT_STATE } from '../../src/api/processor/ProcessorState';
import { arbitraryGainDb } from '../support/arbitraries';

const createLinkedState = (midGainDb, sideGainDb) => ({
  ...DEFAULT_STATE,
  link: true,
  midGainDb,
  sideGainDb,
});

test('without Link only the edited gain is written, in steps of 0.1 dB', () => {
  expect(getGainChanges(DEFAULT_STATE, 'sideGainDb', -3.14)).toEqual({ sideGainDb: -3.1 });
});

test('resetting Mid at −20/+10 with Link gives −6/+24', () => {
  expect(getGainChanges(createLinkedState(-20, 10), 'midGainDb', 0)).toEqual({
    midGainDb: -6,
    sideGainDb: 24,
  });
});

test('Link keeps the offset and the range through any sequence of edits', () => {
  const arbitraryEdit = fc.tuple(
    fc.constantFrom('midGainDb', 'sideGainDb'),
    fc.double({ min: -99, max: 99, noNaN: true }),
  );
  fc.assert(
    fc.property(
      arbitraryGainDb,
      arbitraryGainDb,
      fc.array(arbitraryEdit),
      (midDb, sideDb, edits) => {
        const state = createLinkedState(midDb, sideDb);
        for (const [id, targetDb] of edits) {
          Object.assign(state, getGainChanges(state, id, targetDb));
        }
        expect(state.sideGainDb - state.midGainDb).toBeCloseTo(sideDb - midDb, 9);
        expect(Math.min(state.midGainDb, state.sideGainDb)).toBeGreaterThanOrEqual(-48);
        expect(Math.max(state.midGainDb, state.sideGainDb)).toBeLessThanOrEqual(24);
      },
    ),
  );
});

test('a linked drag is one gesture on both gains', () => {
  const calls = [];
  const controller = {
    state: createStore(() => createLinkedState(0, 6)),
    beginEdit: id => calls.push(`begin ${id}`),
    setParameters: changes => calls.push(changes),
    endEdit: id => calls.push(`end ${id}`),
  };
  const drag = beginGainDrag(controller, 'midGainDb');
  drag.moveBy(2);
  drag.end();
  expect(calls).toEqual([
    'begin midGainDb',
    'begin sideGainDb',
    { midGainDb: 2, sideGainDb: 8 },
    'end midGainDb',
    'end sideGainDb',
  ]);
});
