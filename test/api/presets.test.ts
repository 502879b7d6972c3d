import fc from 'fast-check';
import { findLoadedPreset } from '../../src/api/presets/createPresets';
import { createMemoryStorage } from '../support/createMemoryStorage';
import { createStoredPresets } from '../support/createStoredPresets';
import { launchApp } from '../support/launchApp';

const [FIRST, SECOND] = createStoredPresets(2);
const launchWithText = presets => launchApp({ storage: createMemoryStorage({ presets }) });
const launchWithEntries = entries => launchWithText(JSON.stringify(entries));
const listNames = presets => presets.state.getState().presets.map(({ name }) => name);
const readStored = storage => JSON.parse(storage.items.get('presets'));

describe('names', () => {
  test.each([
    [' Wide ', 'Wide'],
    ['e\u0301', '\u00e9'],
    ['🎙'.repeat(40), '🎙'.repeat(40)],
    ['<b>x</b>', '<b>x</b>'],
  ])('%j is saved as %j', async (typed, saved) => {
    const { presets } = await launchApp();
    expect(await presets.saveAs(typed)).toBeNull();
    expect(listNames(presets)).toEqual([saved]);
  });

  test.each([
    ['   ', /empty or only spaces/],
    ['\u200b', /empty/],
    ['🎙'.repeat(41), /up to 40.*has 41/],
    ['default', /reserved/],
    [' UNSAVED', /reserved/],
    ['wid\u00e9', /“Widé” already exists/],
    ['Wide\u0301', /already exists/],
  ])('%j is refused with the cause', async (typed, message) => {
    const { presets } = await launchWithEntries([{ ...FIRST, name: 'Wid\u00e9' }]);
    expect(await presets.saveAs(typed)).toMatch(message);
    expect(listNames(presets)).toHaveLength(1);
  });

  test('a preset can be renamed to another case of its own name', async () => {
    const { presets } = await launchWithEntries([{ ...FIRST, name: 'wide' }]);
    await presets.rename(FIRST.id, 'Wide');
    expect(listNames(presets)).toEqual(['Wide']);
  });

  test('any name that is accepted can be read again', async () => {
    await fc.assert(
      fc.asyncProperty(fc.string({ unit: 'binary', maxLength: 45 }), async name => {
        const { presets, storage } = await launchApp();
        const expectedCount = (await presets.saveAs(name)) === null ? 1 : 0;
        expect(listNames((await launchApp({ storage })).presets)).toHaveLength(expectedCount);
      }),
    );
  });
});

describe('nothing saved is lost with', () => {
  test.each([
    ['a corrupt preset', { id: 7, name: null }],
    ['a preset of schemaVersion 2', { ...SECOND, state: { ...SECOND.state, schemaVersion: 2 } }],
  ])('%s among good ones', async (_name, unreadable) => {
    const { presets, storage, notices } = await launchWithEntries([FIRST, unreadable]);
    expect(notices.current.getState().title).toBe('1 preset could not be read');
    await presets.saveAs('New');
    expect(listNames(presets)).toEqual(['New', FIRST.name]);
    expect(readStored(storage).slice(1)).toEqual([FIRST, unreadable]);
  });

  test.each([
    ['[{"id": broken', '[{"id": broken'],
    ['{"version":2}', { version: 2 }],
  ])('the stored value %s', async (text, carried) => {
    const { presets, storage } = await launchWithText(text);
    await presets.saveAs('New');
    expect(readStored(storage)[1]).toEqual(carried);
  });

  test('a field that this version does not know', async () => {
    const { presets, storage } = await launchWithEntries([{ ...FIRST, colour: 'red' }]);
    await presets.rename(FIRST.id, 'Renamed');
    expect(readStored(storage)[0]).toMatchObject({ name: 'Renamed', colour: 'red' });
  });

  test('a failed read, then a save', async () => {
    const { presets, storage } = await launchWithEntries([FIRST]);
    storage.failures.read = true;
    expect(await presets.saveAs('New')).toMatch(/could not be read/);
    expect(readStored(storage)).toEqual([FIRST]);
  });

  test('a failed write, which never looks saved', async () => {
    const { presets, storage } = await launchWithEntries([FIRST]);
    storage.failures.write = true;
    expect(await presets.saveAs('New')).toMatch(/could not be saved/);
    expect(presets.state.getState()).toMatchObject({ presets: [FIRST], loadedId: 'default' });
  });

  test('two instances saving at once', async () => {
    const first = await launchApp();
    const second = await launchApp({ storage: first.storage });
    await Promise.all([first.presets.saveAs('One'), second.presets.saveAs('Two')]);
    expect(listNames(second.presets)).toEqual(['Two', 'One']);
  });
});

test('the 1,001st preset is refused', async () => {
  const { presets } = await launchWithEntries(createStoredPresets(999));
  expect(await presets.saveAs('Last')).toBeNull();
  expect(await presets.saveAs('One more')).toMatch(/1,000 presets/);
});

test('overwriting stores gains in steps of 0.1 dB and keeps the order', async () => {
  const { presets, parameters } = await launchWithEntries([FIRST, SECOND]);
  parameters.setParameters({ midGainDb: -3.333 });
  await presets.overwrite(FIRST.id);
  expect(presets.state.getState().presets).toMatchObject([
    SECOND,
    { id: FIRST.id, state: { midGainDb: -3.3 } },
  ]);
});

test('loading sets the gains as given, despite Link, and leaves the output on', async () => {
  const { presets, parameters, monitor, script } = await launchWithEntries([FIRST]);
  parameters.setParameters({ link: true, midGainDb: 5 });
  monitor.setOutputMuted(false);
  presets.load(FIRST);
  expect(script).toMatchObject({ params: FIRST.state, isOutputMuted: false });
});

test('deleting the loaded preset leaves its settings, unsaved', async () => {
  const { presets, script } = await launchWithEntries([FIRST]);
  presets.load(FIRST);
  await presets.delete(FIRST.id);
  expect(findLoadedPreset(presets.state.getState())).toBeUndefined();
  expect(script.params).toEqual(FIRST.state);
});

test('renaming a preset that another instance deleted says so', async () => {
  const { presets, storage } = await launchWithEntries([FIRST]);
  storage.items.set('presets', '[]');
  expect(await presets.rename(FIRST.id, 'New')).toMatch(/was deleted/);
});
