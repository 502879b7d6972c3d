// Every release must open these samples whole. Never edit one; a new format adds a new file.
import { parseHostState } from '../../plugin/wam/parseHostState';
import { createMemoryStorage } from '../support/createMemoryStorage';
import { launchApp } from '../support/launchApp';
import format1 from './fixtures/format1.json';

test('presets and a session of format 1 open whole', async () => {
  const storage = createMemoryStorage({
    presets: JSON.stringify(format1.presets),
    session: JSON.stringify(format1.session),
  });
  const { presets, session } = await launchApp({ storage });
  expect(presets.state.getState().presets).toEqual(format1.presets);
  expect(session.state.getState()).toEqual(format1.session);
});

test('host state of format 1 opens whole', () => {
  const { state } = format1.presets[0];
  expect(parseHostState(state)).toEqual({ state, problem: null });
});
