/** A line chart's readout snaps to the nearest x value, so `markerValue` must be one of them. */
export function insertMarkerValue<Value extends number>(gridValues: readonly Value[], markerValue: Value): Value[] {
  return [...new Set([...gridValues, markerValue])].sort((a, b) => a - b);
}
