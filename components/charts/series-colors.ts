import type { Theme } from '../theme/theme';

export function getSeriesColor({ series, accent }: Theme, index: number, seriesCount: number): string {
  return seriesCount === 1 ? accent : (series[index % series.length] ?? accent);
}
