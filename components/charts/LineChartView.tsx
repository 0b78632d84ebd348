import { scaleLinear } from 'd3-scale';
import { area, curveLinear, curveStepAfter, line } from 'd3-shape';
import { Circle, G, Line, Path } from 'react-native-svg';

import type { LineChart } from '@/calculators/model';
import { reportMessages } from '@/locales/report';

import { useFormatter } from '../FormatterProvider';
import { useTheme } from '../theme/theme';
import { Plot, type PlotMarks } from './Plot';
import { formatTick, type PlotGeometry } from './plot-geometry';
import { getSeriesColor } from './series-colors';
import { TickLabel } from './TickLabel';

/** Dash patterns tell curves apart without relying on colour. */
const SERIES_DASHES = ['none', '7 4', '2 3'];
const X_TICK_SPACING = 72;

export function LineChartView({ chart }: { chart: LineChart }) {
  const theme = useTheme();
  const formatter = useFormatter();
  const { xValues, xAxis, marker } = chart;
  const series = chart.series.map((curve, index) => ({
    ...curve,
    color: getSeriesColor(theme, index, chart.series.length),
    dashes: SERIES_DASHES[index % SERIES_DASHES.length],
  }));
  const markerIndex = marker ? xValues.findIndex((x) => x >= marker.x) : -1;
  // A balance that has run down to zero says nothing, so such a curve opens on its first point.
  const defaultIndex = series.every(({ values }) => values.at(-1) === 0) ? 0 : xValues.length - 1;

  function drawMarks({ left, right, top, bottom, yScale }: PlotGeometry, selectedIndex: number): PlotMarks {
    const xScale = scaleLinear([Math.min(...xValues), Math.max(...xValues)], [left, right]).clamp(true);
    const pointPositions = xValues.map((x) => xScale(x));
    const getX = (_value: number, index: number) => pointPositions[index] ?? left;
    const curve = chart.stepped ? curveStepAfter : curveLinear;
    const createLinePath = line<number>(getX, (value) => yScale(value)).curve(curve);
    const createAreaPath = area<number>(getX, yScale(0), (value) => yScale(value)).curve(curve);
    const markerX = xScale(marker?.x ?? 0);

    const shapes = (
      <>
        {marker && (
          <>
            <Line x1={markerX} x2={markerX} y1={top - 4} y2={bottom} stroke={theme.mutedText} strokeDasharray="3 3" />
            <TickLabel
              x={markerX}
              y={top - 9}
              textAnchor={markerX > (left + right) / 2 ? 'end' : 'start'}
              fill={theme.text}
            >
              {formatter.formatMessage(marker.label)}
            </TickLabel>
          </>
        )}
        {series.map(({ values, color, dashes }, index) => (
          <G key={index}>
            {series.length === 1 && <Path d={createAreaPath(values) ?? ''} fill={color} fillOpacity={0.15} />}
            <Path
              d={createLinePath(values) ?? ''}
              fill="none"
              stroke={color}
              strokeWidth={2}
              strokeDasharray={dashes}
            />
            <Circle
              cx={pointPositions[selectedIndex]}
              cy={yScale(values[selectedIndex] ?? 0)}
              r={5}
              fill={color}
              stroke={theme.card}
              strokeWidth={2}
            />
          </G>
        ))}
      </>
    );
    const xTicks = xScale
      .ticks(Math.max(2, Math.floor((right - left) / X_TICK_SPACING)))
      .filter((x) => xAxis.unit === 'percent' || Number.isInteger(x))
      .map((x) => ({ position: xScale(x), text: formatTick(x, xAxis.unit, formatter) }));
    return { pointPositions, xTicks, shapes };
  }

  return (
    <Plot
      series={series}
      yUnit={chart.yUnit}
      yExtent={series.flatMap(({ values }) => values)}
      initialIndex={markerIndex >= 0 ? markerIndex : defaultIndex}
      getPointLabel={(index) =>
        reportMessages.labelledValue({ label: xAxis.label, value: { unit: xAxis.unit, value: xValues[index] ?? 0 } })
      }
      drawMarks={drawMarks}
    />
  );
}
