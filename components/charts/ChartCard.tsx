import { dequal } from 'dequal/lite';
import { memo } from 'react';

import type { Chart } from '@/calculators/model';

import { Card } from '../ui/Card';
import { BarChartView } from './BarChartView';
import { ColumnChartView } from './ColumnChartView';
import { DonutChartView } from './DonutChartView';
import { GaugeChartView } from './GaugeChartView';
import { LineChartView } from './LineChartView';
import { TimelineChartView } from './TimelineChartView';

export const ChartCard = memo(function ChartCard({ chart }: { chart: Chart }) {
  return (
    <Card title={chart.title}>
      {chart.type === 'donut' && <DonutChartView chart={chart} />}
      {chart.type === 'line' && <LineChartView chart={chart} />}
      {chart.type === 'columns' && <ColumnChartView chart={chart} />}
      {chart.type === 'bars' && <BarChartView chart={chart} />}
      {chart.type === 'gauge' && <GaugeChartView chart={chart} />}
      {chart.type === 'timeline' && <TimelineChartView chart={chart} />}
    </Card>
  );
}, dequal);
