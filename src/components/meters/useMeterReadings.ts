import { useEffectEvent, useLayoutEffect } from 'react';
import type { MeterReadings, Meters } from '../../api/meters/createMeters';

/** Calls `draw` now and for every later reading, without rendering the component. */
export function useMeterReadings(meters: Meters, draw: (readings: MeterReadings) => void): void {
  const drawReadings = useEffectEvent(draw);
  useLayoutEffect(() => {
    drawReadings(meters.readings.getState());
    return meters.readings.subscribe(readings => drawReadings(readings));
  }, [meters]);
}
