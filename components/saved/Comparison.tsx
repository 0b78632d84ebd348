import { View } from 'react-native';

import type { Calculator } from '@/calculators/model';
import { type ComparedFigure, compareFigures } from '@/calculators/model/comparison';
import { describeInputs } from '@/calculators/model/describe-inputs';
import { getSignedFigure, getVisibleSections } from '@/calculators/model/report-content';
import { runCalculator, type RunContext } from '@/calculators/model/run-calculator';
import { SPACE } from '@/constants/theme';
import { reportMessages } from '@/locales/report';
import { savedMessages } from '@/locales/screens/saved';
import type { Scenario } from '@/state/scenarios';

import { useRunContext } from '../calculator/use-run-context';
import { useFormatter } from '../FormatterProvider';
import { createStyleHook } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';

const GROUP_TITLES = {
  result: savedMessages.result,
  inputs: reportMessages.inputsHeading,
  breakdown: reportMessages.breakdown,
};

interface ComparisonProps {
  calculator: Calculator;
  first: Scenario;
  second: Scenario;
  differencesOnly: boolean;
}

function listScenarioFigures(calculator: Calculator, scenario: Scenario, context: RunContext) {
  const { values, report } = runCalculator(calculator, scenario.inputs, context);
  const lines = report ? getVisibleSections(report).flatMap((section) => section.lines) : [];
  return {
    name: scenario.name,
    result: report ? [report.headline, ...(report.sideFigures ?? [])] : [],
    inputs: describeInputs(calculator.inputs, values),
    breakdown: lines.map((line) => ({ ...line, figure: getSignedFigure(line) })),
  };
}

export function Comparison({ calculator, first, second, differencesOnly }: ComparisonProps) {
  const styles = useStyles();
  const context = useRunContext();
  const sides = [
    listScenarioFigures(calculator, first, context),
    listScenarioFigures(calculator, second, context),
  ] as const;
  const invalidSide = sides.find(({ result }) => result.length === 0);
  if (invalidSide) return <Callout tone="warning" message={savedMessages.noResult({ name: invalidSide.name })} />;

  const groups = (['result', 'inputs', 'breakdown'] as const)
    .map((group) => ({
      group,
      rows: compareFigures(sides[0][group], sides[1][group]).filter((row) => row.isDifferent || !differencesOnly),
    }))
    .filter(({ rows }) => rows.length > 0);
  if (groups.length === 0) return <Callout tone="info" message={savedMessages.identical} />;

  return groups.map(({ group, rows }) => (
    <Card key={group} title={GROUP_TITLES[group]} style={styles.card}>
      <View style={styles.columns}>
        {sides.map(({ name }, index) => (
          <AppText key={index} variant="smallStrong" style={[styles.column, styles.accented]}>
            {name}
          </AppText>
        ))}
      </View>
      {rows.map((row) => (
        <ComparedRow key={row.key} row={row} />
      ))}
    </Card>
  ));
}

function ComparedRow({ row: { labels, first, second, isDifferent, difference } }: { row: ComparedFigure }) {
  const styles = useStyles();
  const { formatMessage } = useFormatter();
  return (
    <View accessible style={styles.row}>
      <AppText variant="caption">{[...new Set(labels.map(formatMessage))].join(' / ')}</AppText>
      <View style={styles.columns}>
        {[first, second].map((figure, index) => (
          <AppText key={index} variant={isDifferent ? 'strong' : 'body'} content={figure} style={styles.column}>
            —
          </AppText>
        ))}
      </View>
      {difference && (
        <AppText
          variant="smallStrong"
          content={savedMessages.difference({ value: difference })}
          style={styles.accented}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  card: { gap: SPACE.sm },
  row: { gap: 2, paddingTop: SPACE.sm, borderTopWidth: 1, borderColor: theme.hairline },
  columns: { flexDirection: 'row', gap: SPACE.md },
  column: { flex: 1 },
  accented: { color: theme.accent },
}));
