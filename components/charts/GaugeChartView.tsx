import { scaleLinear } from 'd3-scale';
import { arc, pointRadial } from 'd3-shape';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import type { GaugeChart } from '@/calculators/model';
import { SPACE } from '@/constants/theme';

import { useFormatter } from '../FormatterProvider';
import { useTheme } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { LegendRow } from './LegendRow';
import { formatTick } from './plot-geometry';
import { TickLabel } from './TickLabel';

const OUTER_RADIUS = 92;
const INNER_RADIUS = 74;
const TICK_RADIUS = 108;
const WIDTH = 252;
const HEIGHT = 126;
const CENTRE_Y = 116;

const createArcPath = arc<{ startAngle: number; endAngle: number }>()
  .innerRadius(INNER_RADIUS)
  .outerRadius(OUTER_RADIUS)
  .padAngle(0.025)
  .cornerRadius(3);

export function GaugeChartView({ chart: { figure, min, bands, activeBandIndex } }: { chart: GaugeChart }) {
  const theme = useTheme();
  const formatter = useFormatter();
  const edges = [min, ...bands.map(({ upTo }) => upTo)];
  const angleScale = scaleLinear([min, Math.max(...edges)], [-Math.PI / 2, Math.PI / 2]).clamp(true);
  const [pointerX, pointerY] = pointRadial(angleScale(figure.value), (INNER_RADIUS + OUTER_RADIUS) / 2);

  return (
    <View style={styles.chart}>
      <View style={styles.dial}>
        <View aria-hidden>
          <Svg width={WIDTH} height={HEIGHT} viewBox={`${-WIDTH / 2} ${-CENTRE_Y} ${WIDTH} ${HEIGHT}`}>
            {bands.map(({ upTo, tone }, index) => (
              <Path
                key={index}
                d={createArcPath({ startAngle: angleScale(edges[index] ?? min), endAngle: angleScale(upTo) }) ?? ''}
                fill={theme[tone]}
                fillOpacity={index === activeBandIndex ? 1 : 0.4}
              />
            ))}
            {edges.slice(1, -1).map((edge, index) => {
              const [x, y] = pointRadial(angleScale(edge), TICK_RADIUS);
              return (
                <TickLabel key={index} x={x} y={y + 5}>
                  {formatTick(edge, figure.unit, formatter)}
                </TickLabel>
              );
            })}
            <Circle cx={pointerX} cy={pointerY} r={8} fill={theme.card} stroke={theme.text} strokeWidth={4} />
          </Svg>
        </View>
        <AppText variant="title" allowFontScaling={false} content={figure} style={styles.value} />
        <AppText variant="smallStrong" content={bands[activeBandIndex]?.label} style={styles.activeBand} />
      </View>
      {bands.length > 2 && (
        <View style={styles.legend}>
          {bands.map(({ label, tone }, index) => (
            <LegendRow key={index} color={theme[tone]} label={label} emphasized={index === activeBandIndex} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'center', gap: SPACE.md },
  dial: { width: WIDTH, alignItems: 'center' },
  value: { marginTop: -44, fontSize: 26, lineHeight: 36 },
  activeBand: { marginTop: SPACE.sm, textAlign: 'center' },
  legend: { flexGrow: 1, flexBasis: 190, gap: SPACE.xs },
});
