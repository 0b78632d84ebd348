interface Sample {
  x: number;
  cost: number;
}

/** Bounds the work on a cost with many local minima. */
const MAX_PROBE_COUNT = 40;

/**
 * The `x` with the lowest cost, for a piecewise linear cost. `grid` is ascending and includes both ends of the range.
 * Each local minimum on the grid is refined until its neighbouring samples are within `resolution`.
 */
export function findPiecewiseMinimum(
  getCost: (x: number) => number,
  grid: readonly number[],
  resolution: number,
): number {
  const samples = grid.map((x) => ({ x, cost: getCost(x) }));
  for (let probeCount = 0; probeCount < MAX_PROBE_COUNT; probeCount++) {
    const x = findNextProbe(samples, resolution);
    if (x === null) break;
    const insertionIndex = samples.findIndex((sample) => sample.x > x);
    samples.splice(insertionIndex, 0, { x, cost: getCost(x) });
  }
  return samples.reduce((best, sample) => (sample.cost < best.cost ? sample : best)).x;
}

/** A point beside the cheapest local minimum that is not yet resolved, or null when all are. */
function findNextProbe(samples: readonly Sample[], resolution: number): number | null {
  let probe: number | null = null;
  let lowestCost = Infinity;
  samples.forEach(({ cost }, index) => {
    const isLocalMinimum = cost < (samples[index - 1]?.cost ?? Infinity) && cost <= (samples[index + 1]?.cost ?? cost);
    if (!isLocalMinimum || cost >= lowestCost) return;
    const x = selectProbe(samples, index, -1, resolution) ?? selectProbe(samples, index, 1, resolution);
    if (x === null) return;
    probe = x;
    lowestCost = cost;
  });
  return probe;
}

/** A multiple of `resolution` between the sample at `index` and its neighbour in `direction`, or null if none fits. */
function selectProbe(samples: readonly Sample[], index: number, direction: -1 | 1, resolution: number): number | null {
  const [behind, minimum, neighbour, beyond] = [-1, 0, 1, 2].map((offset) => samples[index + offset * direction]);
  if (!minimum || !neighbour) return null;
  const low = Math.min(minimum.x, neighbour.x) / resolution;
  const high = Math.max(minimum.x, neighbour.x) / resolution;
  const [firstStep, lastStep] = [Math.floor(low) + 1, Math.ceil(high) - 1];
  if (firstStep > lastStep) return null;

  // With one breakpoint between the two samples, the lines on either side cross at it. An end of the range counts as a breakpoint.
  const breakpointX = behind ? beyond && intersectLines([behind, minimum], [neighbour, beyond]) : minimum.x;
  const isBreakpointUsable =
    breakpointX !== undefined &&
    (Math.abs(breakpointX - minimum.x) <= resolution ||
      (breakpointX >= firstStep * resolution && breakpointX <= lastStep * resolution));
  const step = Math.round(isBreakpointUsable ? breakpointX / resolution : (low + high) / 2);
  return Math.min(lastStep, Math.max(firstStep, step)) * resolution;
}

/** The `x` at which two lines cross. It is not finite when they are parallel. */
function intersectLines([a, b]: readonly [Sample, Sample], [c, d]: readonly [Sample, Sample]): number {
  const firstSlope = (b.cost - a.cost) / (b.x - a.x);
  const secondSlope = (d.cost - c.cost) / (d.x - c.x);
  return b.x + (c.cost - b.cost - secondSlope * (c.x - b.x)) / (firstSlope - secondSlope);
}
