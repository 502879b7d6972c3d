import { DEFAULT_STATE } from '../../src/api/processor/ProcessorState';

/** Returns presets named "Preset 1" to "Preset `count`", oldest first. */
export function createStoredPresets(count) {
  return Array.from({ length: count }, (_, index) => {
    const timestamp = new Date(Date.UTC(2026, 0, 1, 0, index)).toISOString();
    return {
      id: `00000000-0000-4000-8000-${String(index).padStart(12, '0')}`,
      name: `Preset ${index + 1}`,
      createdAt: timestamp,
      updatedAt: timestamp,
      state: { ...DEFAULT_STATE, mode: 'decode', sideGainDb: (index % 13) - 6 },
    };
  });
}
