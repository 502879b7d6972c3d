// The stored `presets` array and the changes to it. Each change rewrites one element at most, so
// elements that this version cannot read, and fields that it does not know, pass through untouched.
import { v4 as createUuid } from 'uuid';
import * as v from 'valibot';
import type { ProcessorState } from '../processor/ProcessorState';
import { parseStoredJson } from '../storage/parseStoredJson';
import { type Preset, PresetSchema, toPresetState } from './Preset';
import { parsePresetName } from './presetName';

const MAX_PRESET_COUNT = 1000;

export interface PresetEntry {
  stored: unknown;
  /** Null if `stored` is corrupt or from a newer version. */
  preset: Preset | null;
}

/** `error` is a message for the user. `savedId` is the preset that now holds the current settings. */
export type ChangeResult = { entries: PresetEntry[]; savedId?: string } | { error: string };

function parseEntry(stored: unknown): PresetEntry {
  const result = v.safeParse(PresetSchema, stored);
  return { stored, preset: result.success ? result.output : null };
}

export function parseEntries(text: string | null): PresetEntry[] {
  const value = parseStoredJson(text ?? '[]');
  return (Array.isArray(value) ? value : [value]).map(parseEntry);
}

export function serializeEntries(entries: PresetEntry[]): string {
  return JSON.stringify(entries.map(entry => entry.stored));
}

/** Returns the readable presets, newest first. */
export function listPresets(entries: PresetEntry[]): Preset[] {
  return entries
    .flatMap(entry => entry.preset ?? [])
    .sort((first, second) => Date.parse(second.createdAt) - Date.parse(first.createdAt));
}

function listOtherNames(entries: PresetEntry[], id: string): string[] {
  return entries.flatMap(({ preset }) => (preset && preset.id !== id ? preset.name : []));
}

export function addPreset(
  entries: PresetEntry[],
  text: string,
  state: ProcessorState,
): ChangeResult {
  const id = createUuid();
  const otherNames = listOtherNames(entries, id);
  if (otherNames.length >= MAX_PRESET_COUNT) {
    return { error: 'You have 1,000 presets, which is the limit. Delete one to save another.' };
  }
  const parsed = parsePresetName(text, otherNames);
  if ('error' in parsed) {
    return parsed;
  }
  const now = new Date().toISOString();
  const preset = { id, ...parsed, createdAt: now, updatedAt: now, state: toPresetState(state) };
  return { entries: [parseEntry(preset), ...entries], savedId: id };
}

function updatePreset(entries: PresetEntry[], id: string, changes: Partial<Preset>): ChangeResult {
  const target = entries.find(entry => entry.preset?.id === id);
  if (!target) {
    return { error: 'That preset was deleted in another window.' };
  }
  const updatedAt = new Date().toISOString();
  const updated = parseEntry({ ...(target.stored as Preset), ...changes, updatedAt });
  return { entries: entries.map(entry => (entry === target ? updated : entry)) };
}

export function renamePreset(entries: PresetEntry[], id: string, text: string): ChangeResult {
  const parsed = parsePresetName(text, listOtherNames(entries, id));
  return 'error' in parsed ? parsed : updatePreset(entries, id, parsed);
}

export function overwritePreset(
  entries: PresetEntry[],
  id: string,
  state: ProcessorState,
): ChangeResult {
  const result = updatePreset(entries, id, { state: toPresetState(state) });
  return 'error' in result ? result : { ...result, savedId: id };
}

export function deletePreset(entries: PresetEntry[], id: string): ChangeResult {
  const target = entries.find(entry => entry.preset?.id === id);
  return { entries: entries.filter(entry => entry !== target) };
}
