import { shallow } from 'zustand/shallow';
import { createStore } from 'zustand/vanilla';
import type { ProcessorState } from '../processor/ProcessorState';
import type { ReadonlyStore } from '../state/ReadonlyStore';
import { type CorrelationReading, NO_CORRELATION, updateCorrelation } from './correlation';
import { METER_FLOOR_DB, type MeterFrame } from './MeterFrame';
import { getHeldLevelDb, type PeakHold, updatePeakHold } from './peakHold';

const METER_IDS = ['inPeakA', 'inPeakB', 'outPeakA', 'outPeakB', 'midLevel', 'sideLevel'] as const;
const CLIP_IDS = ['inClipA', 'inClipB', 'outClipA', 'outClipB'] as const;
export type MeterId = (typeof METER_IDS)[number];
export type ClipId = (typeof CLIP_IDS)[number];

const BAR_FALL_DB_PER_SECOND = 60;
const FRAME_TIMEOUT_MS = 200;
const IDLE_UPDATE_INTERVAL_MS = 33;

export interface MeterLevel {
  barDb: number;
  holdDb: number;
  hold: PeakHold;
}

export interface MeterReadings {
  /** Null once frames have stopped. */
  frame: MeterFrame | null;
  levels: Record<MeterId, MeterLevel>;
  correlation: CorrelationReading;
}

type Indicators = Record<ClipId | 'monoDetected', boolean>;

export interface Meters {
  /** Changes with every frame: draw from a subscription, and do not render from it. */
  readings: ReadonlyStore<MeterReadings>;
  /** The latched clip lamps and the mono flag, which change rarely. */
  indicators: ReadonlyStore<Indicators>;
  addFrame(frame: MeterFrame): void;
  clearClips(ids: readonly ClipId[]): void;
  /** While paused, `readings` stands still. Clips still latch. */
  setPaused(paused: boolean): void;
}

function mapKeys<Key extends string, Value>(keys: readonly Key[], getValue: (key: Key) => Value) {
  return Object.fromEntries(keys.map(key => [key, getValue(key)])) as Record<Key, Value>;
}

/** Turns frames into bars, held peaks and clip latches. They outlive any view that shows them. */
export function createMeters(processorState: ReadonlyStore<ProcessorState>): Meters {
  const readings = createStore<MeterReadings>(() => ({
    frame: null,
    correlation: NO_CORRELATION,
    levels: mapKeys(METER_IDS, () => ({
      barDb: METER_FLOOR_DB,
      holdDb: METER_FLOOR_DB,
      hold: { value: METER_FLOOR_DB, heldAt: 0 },
    })),
  }));
  const indicators = createStore<Indicators>(() => ({
    ...mapKeys(CLIP_IDS, () => false),
    monoDetected: false,
  }));
  let isPaused = false;
  let lastUpdateMs = 0;
  let idleTimer: ReturnType<typeof setTimeout> | undefined;

  function updateReadings(frame: MeterFrame | null) {
    const nowMs = Date.now();
    const fallDb = (Math.max(0, nowMs - lastUpdateMs) / 1000) * BAR_FALL_DB_PER_SECOND;
    lastUpdateMs = nowMs;
    const previous = readings.getState().levels;
    const levels = mapKeys(METER_IDS, id => {
      const peakDb = frame?.[id] ?? METER_FLOOR_DB;
      const hold = updatePeakHold(previous[id].hold, peakDb, nowMs);
      const barDb = Math.max(peakDb, previous[id].barDb - fallDb);
      return { barDb, holdDb: getHeldLevelDb(hold, nowMs), hold };
    });
    const correlation = updateCorrelation(readings.getState().correlation, frame);
    readings.setState({ frame, levels, correlation });
  }

  function updateIndicators(frame: MeterFrame | null) {
    const previous = indicators.getState();
    const next = {
      ...mapKeys(CLIP_IDS, id => previous[id] || (frame?.[id] ?? false)),
      monoDetected: frame?.monoDetected ?? false,
    };
    if (!shallow(previous, next)) {
      indicators.setState(next);
    }
  }

  function updateMeters(frame: MeterFrame | null) {
    clearTimeout(idleTimer);
    updateIndicators(frame);
    if (isPaused) {
      return;
    }
    updateReadings(frame);

    // When frames stop, a timer lets the bars and holds fall to the floor.
    const { levels } = readings.getState();
    if (frame || METER_IDS.some(id => levels[id].holdDb > METER_FLOOR_DB)) {
      const delayMs = frame ? FRAME_TIMEOUT_MS : IDLE_UPDATE_INTERVAL_MS;
      idleTimer = setTimeout(() => updateMeters(null), delayMs);
    }
  }

  function clearClips(ids: readonly ClipId[]) {
    indicators.setState(mapKeys(ids, () => false));
  }

  processorState.subscribe((state, previous) => {
    if (state.mode !== previous.mode) {
      clearClips(CLIP_IDS);
    }
  });

  return {
    readings,
    indicators,
    addFrame: updateMeters,
    clearClips,
    setPaused(paused) {
      isPaused = paused;
      updateMeters(null);
    },
  };
}
