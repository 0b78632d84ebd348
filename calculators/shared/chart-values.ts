import { listIntegers } from '@/engine/numbers';

/** A line chart's readout snaps to the nearest x value, so `markerValue` must be one of them. */
export function insertMarkerValue<Value extends number>(gridValues: readonly Value[], markerValue: Value): Value[] {
  return [...new Set([...gridValues, markerValue])].sort((a, b) => a - b);
}

/** Integers from zero to `max` in `intervalCount` even steps, with `markerValue` among them. */
export function sampleAxis<Value extends number>(max: Value, intervalCount: number, markerValue: Value): Value[] {
  const gridValues = listIntegers(0, intervalCount).map((index) => Math.round((max * index) / intervalCount) as Value);
  return insertMarkerValue(gridValues, markerValue);
}
