import { arc, pie } from 'd3-shape';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import type { DonutChart } from '@/calculators/model';
import { SPACE } from '@/constants/theme';

import { useFormatter } from '../FormatterProvider';
import { useTheme } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { estimateTextWidth } from '../ui/text-width';
import { LegendRow } from './LegendRow';
import { getSeriesColor } from './series-colors';

const OUTER_RADIUS = 54;
const INNER_RADIUS = 38;
const SIZE = 2 * OUTER_RADIUS;
const CENTRE_WIDTH = 66;
const MAX_CENTRE_FONT_SIZE = 20;
const LEGEND_FONT_SIZE = 14;
const MIN_LEGEND_LABEL_WIDTH = 108;

const createArcPath = arc<{ startAngle: number; endAngle: number }>()
  .innerRadius(INNER_RADIUS)
  .outerRadius(OUTER_RADIUS)
  .padAngle(0.03);
const createPieLayout = pie<number>().sort(null);

export function DonutChartView({ chart }: { chart: DonutChart }) {
  const theme = useTheme();
  const { formatFigure } = useFormatter();
  const { fontScale } = useWindowDimensions();
  // Colours are assigned before empty slices are dropped, so that a slice keeps its colour while the user types.
  const slices = chart.slices
    .map((slice, index) => ({ ...slice, color: getSeriesColor(theme, index, chart.slices.length) }))
    .filter(({ figure }) => figure.value > 0);
  const arcs = createPieLayout(slices.length > 0 ? slices.map(({ figure }) => figure.value) : [1]);
  const centreText = chart.centre ? formatFigure(chart.centre.figure) : '';
  const centreScale = Math.min(1, CENTRE_WIDTH / estimateTextWidth(centreText, MAX_CENTRE_FONT_SIZE));
  const figureWidths = slices.map(({ figure }) => estimateTextWidth(formatFigure(figure), LEGEND_FONT_SIZE));

  return (
    <View style={styles.chart}>
      <View>
        <View aria-hidden>
          <Svg width={SIZE} height={SIZE} viewBox={`${-OUTER_RADIUS} ${-OUTER_RADIUS} ${SIZE} ${SIZE}`}>
            {arcs.map((angles, index) => (
              <Path key={index} d={createArcPath(angles) ?? ''} fill={slices[index]?.color ?? theme.hairline} />
            ))}
          </Svg>
        </View>
        {chart.centre && (
          <View style={[StyleSheet.absoluteFill, styles.centre]}>
            <AppText
              variant="title"
              allowFontScaling={false}
              style={{ fontSize: Math.floor(MAX_CENTRE_FONT_SIZE * centreScale) }}
            >
              {centreText}
            </AppText>
            <AppText
              variant="caption"
              allowFontScaling={false}
              content={chart.centre.label}
              style={styles.centreLabel}
            />
          </View>
        )}
      </View>
      <View style={[styles.legend, { flexBasis: fontScale * (MIN_LEGEND_LABEL_WIDTH + Math.max(0, ...figureWidths)) }]}>
        {slices.map(({ color, label, figure }, index) => (
          <LegendRow key={index} color={color} label={label} figure={figure} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: SPACE.md },
  centre: { alignItems: 'center', justifyContent: 'center' },
  centreLabel: { maxWidth: CENTRE_WIDTH, fontSize: 11, lineHeight: 13, textAlign: 'center' },
  legend: { flexGrow: 1, flexShrink: 1, gap: SPACE.sm },
});
