import { memo, useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Link, Report } from '@/calculators/model';
import { getVisibleSections } from '@/calculators/model/report-content';
import { buildReportDetails } from '@/calculators/model/run-calculator';
import type { ProvinceCode } from '@/constants/provinces';
import { SPACE } from '@/constants/theme';
import { calculatorMessages } from '@/locales/screens/calculator';

import { CalculatorChip } from '../catalogue/CalculatorChip';
import { ChartCard } from '../charts/ChartCard';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { SectionHeading } from '../ui/SectionHeading';
import { SectionCard } from './SectionCard';
import { TableCard } from './TableCard';

interface ReportDetailsProps {
  report: Report;
  province: ProvinceCode;
  onOpenLink: (link: Link) => void;
}

/** Everything below the actions: charts, breakdown, tables, links and assumptions. */
export const ReportDetails = memo(function ReportDetails({ report, province, onOpenLink }: ReportDetailsProps) {
  const { charts, tables } = useMemo(() => buildReportDetails(report), [report]);
  const { links = [], assumptions = [] } = report;
  return (
    <View testID="report-details" style={styles.details}>
      {charts.map((chart, index) => (
        <ChartCard key={index} chart={chart} />
      ))}
      {getVisibleSections(report).map((section, index) => (
        <SectionCard key={index} section={section} province={province} />
      ))}
      {tables.map((table, index) => (
        <TableCard key={index} table={table} />
      ))}
      {links.length > 0 && (
        <View testID="links" style={styles.links}>
          <SectionHeading title={calculatorMessages.continueWith} />
          <View style={styles.chips}>
            {links.map((link, index) => (
              <CalculatorChip
                key={index}
                calculatorId={link.calculatorId}
                label={link.label}
                onPress={() => onOpenLink(link)}
              />
            ))}
          </View>
        </View>
      )}
      {assumptions.length > 0 && (
        <Card title={calculatorMessages.assumes} style={styles.assumptions}>
          {assumptions.map((assumption, index) => (
            <AppText key={index} variant="caption" content={assumption} />
          ))}
        </Card>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  details: { gap: SPACE.md },
  links: { gap: SPACE.sm, marginVertical: SPACE.xs },
  chips: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  assumptions: { gap: SPACE.sm },
});
