import { Path, Rect } from 'react-native-svg';

import type { ColumnChart } from '@/calculators/model';
import { reportMessages } from '@/locales/report';

import { useFormatter } from '../FormatterProvider';
import { useTheme } from '../theme/theme';
import { Plot, type PlotMarks } from './Plot';
import { estimateTickWidth, type PlotGeometry, sampleIndexes } from './plot-geometry';
import { getSeriesColor } from './series-colors';

const COLUMN_FILL_RATIO = 0.72;
const MAX_COLUMN_WIDTH = 48;
const MIN_TICK_GAP = 10;

export function ColumnChartView({ chart }: { chart: ColumnChart }) {
  const theme = useTheme();
  const { formatFigure } = useFormatter();
  const labels = chart.columnLabels.map(formatFigure);
  const series = chart.series.map((layer, index) => ({
    ...layer,
    color: getSeriesColor(theme, index, chart.series.length),
  }));

  /** The height of a column's first `layerCount` layers. */
  function sumLayers(columnIndex: number, layerCount: number): number {
    return series.slice(0, layerCount).reduce((total, { values }) => total + (values[columnIndex] ?? 0), 0);
  }

  function drawMarks({ left, right, top, bottom, yScale }: PlotGeometry, selectedIndex: number): PlotMarks {
    const slotWidth = (right - left) / labels.length;
    const columnWidth = Math.min(MAX_COLUMN_WIDTH, slotWidth * COLUMN_FILL_RATIO);
    const pointPositions = labels.map((_label, index) => left + slotWidth * (index + 0.5));

    // One path per layer rather than one rectangle per column keeps the view tree small.
    function createLayerPath(layerIndex: number): string {
      const rectangles = pointPositions.map((x, index) => {
        const lowerY = yScale(sumLayers(index, layerIndex));
        const upperY = yScale(sumLayers(index, layerIndex + 1));
        return `M${x - columnWidth / 2} ${lowerY}h${columnWidth}V${upperY}h${-columnWidth}Z`;
      });
      return rectangles.join('');
    }

    const shapes = (
      <>
        <Rect
          x={left + slotWidth * selectedIndex}
          y={top - 6}
          width={slotWidth}
          height={bottom - top + 6}
          rx={2}
          fill={theme.hairline}
        />
        {series.map(({ color }, layerIndex) => (
          <Path key={layerIndex} d={createLayerPath(layerIndex)} fill={color} />
        ))}
      </>
    );
    const maxTickCount = Math.floor((right - left) / (Math.max(...labels.map(estimateTickWidth)) + MIN_TICK_GAP));
    const xTicks = sampleIndexes(labels.length, maxTickCount).map((index) => ({
      position: pointPositions[index] ?? left,
      text: labels[index] ?? '',
    }));
    return { pointPositions, xTicks, shapes };
  }

  return (
    <Plot
      series={series}
      yUnit={chart.yUnit}
      yExtent={labels.map((_label, index) => sumLayers(index, series.length))}
      initialIndex={0}
      getPointLabel={(index) => reportMessages.verbatim({ value: labels[index] ?? '' })}
      drawMarks={drawMarks}
    />
  );
}
