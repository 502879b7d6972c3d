import { createNanoEvents } from 'nanoevents';
import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';
import type { Notice } from '../notices/Notice';
import { commitEdit, type ParameterController } from '../processor/ParameterController';
import type { ProcessorState } from '../processor/ProcessorState';
import type { ReadonlyStore } from '../state/ReadonlyStore';
import type { Subscribe } from '../state/Subscribe';
import type { KeyValueStorage } from '../storage/KeyValueStorage';
import { DEFAULT_PRESET, type LoadablePreset, type Preset, toPresetState } from './Preset';
import {
  addPreset,
  type ChangeResult,
  deletePreset,
  listPresets,
  overwritePreset,
  parseEntries,
  type PresetEntry,
  renamePreset,
  serializeEntries,
} from './presetEntries';

const READ_FAILED_NOTICE: Notice = {
  title: 'Presets could not be read',
  advice: 'Nothing is lost. Open Presets again to retry.',
};
const READ_ERROR = 'Presets could not be read, so nothing was changed. Try again.';
const WRITE_ERROR = 'That could not be saved. Free some storage space and try again.';

export interface PresetsState {
  /** Newest first. Null until the first successful read. */
  presets: Preset[] | null;
  loadedId: string;
  /** Set if the last read failed or left presets out. */
  readProblem: Notice | null;
}

/** Resolves to null on success, or to a message for the user. */
type Outcome = Promise<string | null>;

/** The stored presets, which tabs and plugin instances share, and the one this instance loaded. */
export interface Presets {
  state: ReadonlyStore<PresetsState>;
  refresh(): Promise<void>;
  load(preset: LoadablePreset): void;
  saveAs(name: string): Outcome;
  rename(id: string, name: string): Outcome;
  overwrite(id: string): Outcome;
  delete(id: string): Outcome;
  onLoaded: Subscribe;
}

/** Returns undefined if the loaded preset has been deleted. */
export function findLoadedPreset({ presets, loadedId }: PresetsState): LoadablePreset | undefined {
  return loadedId === DEFAULT_PRESET.id
    ? DEFAULT_PRESET
    : presets?.find(({ id }) => id === loadedId);
}

export function differsFromPreset(state: ProcessorState, preset: LoadablePreset): boolean {
  return !shallow(toPresetState(state), preset.state);
}

function describeUnreadable(count: number): Notice | null {
  if (count === 0) {
    return null;
  }
  return count === 1
    ? { title: '1 preset could not be read', advice: 'It is kept as it is.' }
    : { title: `${count} presets could not be read`, advice: 'They are kept as they are.' };
}

export function createPresets(
  storage: KeyValueStorage,
  parameters: ParameterController,
  loadedId = DEFAULT_PRESET.id,
): Presets {
  const state = createStore<PresetsState>(() => ({ presets: null, loadedId, readProblem: null }));
  const events = createNanoEvents<{ loaded(): void }>();

  function showEntries(entries: PresetEntry[]) {
    const presets = listPresets(entries);
    state.setState({ presets, readProblem: describeUnreadable(entries.length - presets.length) });
  }

  async function readEntries() {
    const entries = parseEntries(await storage.getItem('presets'));
    showEntries(entries);
    return entries;
  }

  /** Reads again under the lock, so that a change made elsewhere is never overwritten. */
  async function changeEntries(change: (entries: PresetEntry[]) => ChangeResult): Outcome {
    let hasRead = false;
    try {
      return await storage.runExclusive('presets', async () => {
        const result = change(await readEntries());
        hasRead = true;
        if ('error' in result) {
          return result.error;
        }
        await storage.setItem('presets', serializeEntries(result.entries));
        showEntries(result.entries);
        if (result.savedId) {
          state.setState({ loadedId: result.savedId });
        }
        return null;
      });
    } catch {
      return hasRead ? WRITE_ERROR : READ_ERROR;
    }
  }

  return {
    state,
    async refresh() {
      try {
        await storage.runExclusive('presets', readEntries);
      } catch {
        state.setState({ readProblem: READ_FAILED_NOTICE });
      }
    },
    load(preset) {
      const { schemaVersion, ...changes } = preset.state;
      commitEdit(parameters, changes);
      state.setState({ loadedId: preset.id });
      events.emit('loaded');
    },
    saveAs: name => changeEntries(entries => addPreset(entries, name, parameters.state.getState())),
    rename: (id, name) => changeEntries(entries => renamePreset(entries, id, name)),
    overwrite: id =>
      changeEntries(entries => overwritePreset(entries, id, parameters.state.getState())),
    delete: id => changeEntries(entries => deletePreset(entries, id)),
    onLoaded: listener => events.on('loaded', listener),
  };
}
