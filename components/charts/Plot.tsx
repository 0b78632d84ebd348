import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, StyleSheet, View } from 'react-native';
import Svg, { G, Line } from 'react-native-svg';

import { SPACE } from '@/constants/theme';
import type { NumericFigure, NumericUnit } from '@/lib/figure';
import type { Message } from '@/locales/message';
import { reportMessages } from '@/locales/report';

import { useFormatter } from '../FormatterProvider';
import { useTheme } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { LegendRow } from './LegendRow';
import {
  createPlotGeometry,
  estimateTickWidth,
  PLOT_HEIGHT,
  type PlotGeometry,
  sampleIndexes,
  type Tick,
} from './plot-geometry';
import { TickLabel } from './TickLabel';

const DESCRIBED_POINT_COUNT = 5;

export interface PlotMarks {
  /** The x position of each data point. */
  pointPositions: readonly number[];
  xTicks: readonly Tick[];
  shapes: ReactNode;
}

interface PlotProps {
  series: readonly { label: Message; values: readonly number[]; color: string; dashes?: string }[];
  yUnit: NumericUnit;
  /** The values that the y axis must span. */
  yExtent: readonly number[];
  initialIndex: number;
  getPointLabel: (index: number) => Message;
  drawMarks: (geometry: PlotGeometry, selectedIndex: number) => PlotMarks;
}

/** The axes, touch selection, read-out and text equivalent that line and column charts share. */
export function Plot({ series, yUnit, yExtent, initialIndex, getPointLabel, drawMarks }: PlotProps) {
  const { hairline } = useTheme();
  const formatter = useFormatter();
  const [width, setWidth] = useState(0);
  const [touchedIndex, setTouchedIndex] = useState<number | null>(null);

  const lastIndex = (series[0]?.values.length ?? 0) - 1;
  if (lastIndex < 0) return null;
  const selectedIndex = Math.min(touchedIndex ?? initialIndex, lastIndex);
  const geometry = createPlotGeometry(width, yExtent, yUnit, formatter);
  const marks = width > 0 ? drawMarks(geometry, selectedIndex) : null;

  function getFigure(values: readonly number[], index: number): NumericFigure {
    return { unit: yUnit, value: values[index] ?? 0 };
  }

  function describePoint(index: number): string {
    const readings = series.map(({ label, values }) =>
      reportMessages.labelledValue({ label, value: getFigure(values, index) }),
    );
    return [getPointLabel(index), ...readings].map(formatter.formatMessage).join(', ');
  }

  function selectNearestPoint({ nativeEvent }: GestureResponderEvent) {
    const distances = marks?.pointPositions.map((position) => Math.abs(position - nativeEvent.locationX)) ?? [0];
    setTouchedIndex(Math.max(0, distances.indexOf(Math.min(...distances))));
  }

  const describedIndexes = [...sampleIndexes(lastIndex, DESCRIBED_POINT_COUNT), lastIndex];
  return (
    <>
      <View
        accessible
        role="img"
        testID="plot"
        aria-label={describedIndexes.map(describePoint).join('. ')}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onStartShouldSetResponder={() => true}
        onResponderGrant={selectNearestPoint}
        onResponderMove={selectNearestPoint}
        style={styles.plot}
      >
        {marks && (
          <Svg width={width} height={PLOT_HEIGHT}>
            {geometry.yTicks.map(({ position, text }, index) => (
              <G key={index}>
                <Line x1={geometry.left} x2={geometry.right} y1={position} y2={position} stroke={hairline} />
                <TickLabel x={geometry.left - 6} y={position + 4} textAnchor="end">
                  {text}
                </TickLabel>
              </G>
            ))}
            {marks.xTicks.map(({ position, text }, index) => (
              <TickLabel key={index} x={Math.min(position, width - estimateTickWidth(text) / 2)} y={PLOT_HEIGHT - 5}>
                {text}
              </TickLabel>
            ))}
            {marks.shapes}
          </Svg>
        )}
      </View>
      <View style={styles.readout}>
        <AppText variant="caption" content={getPointLabel(selectedIndex)} />
        {series.map(({ label, color, dashes, values }, index) => (
          <LegendRow
            key={index}
            label={label}
            color={color}
            dashes={dashes}
            figure={getFigure(values, selectedIndex)}
          />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  // box-only keeps touch coordinates relative to the plot rather than to a shape inside it.
  plot: { height: PLOT_HEIGHT, pointerEvents: 'box-only', userSelect: 'none' },
  readout: { gap: SPACE.xs },
});
