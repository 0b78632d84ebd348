import { dequal } from 'dequal/lite';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, useWindowDimensions, View } from 'react-native';

import type { LabelledFigure, Report } from '@/calculators/model';
import { getBadge } from '@/calculators/model/report-content';
import { FONT_FAMILY, ON_GRADIENT, RADIUS, SPACE } from '@/constants/theme';
import type { Message } from '@/locales/message';
import { calculatorMessages } from '@/locales/screens/calculator';

import { useFormatter } from '../FormatterProvider';
import { useTheme } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { estimateTextWidth } from '../ui/text-width';
import { useAnnouncement } from '../ui/use-announcement';

const HEADLINE_FONT_SIZE = { min: 24, max: 40 };
/** Reserved when the card opens without a report, so that the first digit typed does not push its field away. */
const TYPICAL_HEIGHT = 208;

interface ResultCardProps {
  report: Report | null;
  /** Says why there is no report. */
  problem: Message | null;
}

export function ResultCard({ report, problem }: ResultCardProps) {
  const { gradient } = useTheme();
  const [size, setSize] = useState({ width: 0, height: report ? 0 : TYPICAL_HEIGHT });

  // The card never shrinks at one width, so the field below it does not move while the user types.
  function keepLargestHeight({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const isResized = size.width > 0 && layout.width !== size.width;
    if (layout.width > 0) setSize({ width: layout.width, height: isResized ? 0 : layout.height });
  }

  return (
    <View
      testID="result-card"
      onLayout={keepLargestHeight}
      style={[styles.card, { minHeight: size.height, backgroundColor: gradient[1] }]}
    >
      <Backdrop />
      {report ? (
        <ReportSummary report={report} cardWidth={size.width} />
      ) : (
        <View style={styles.waiting}>
          <Icon name="create-outline" size={24} color={ON_GRADIENT.text} />
          <AppText variant="strong" content={calculatorMessages.waitingTitle} style={styles.waitingText} />
          {problem && <AppText variant="small" content={problem} style={styles.waitingText} />}
        </View>
      )}
    </View>
  );
}

const Backdrop = memo(function Backdrop() {
  const { gradient } = useTheme();
  return (
    <LinearGradient colors={gradient} start={{ x: 0, y: 0 }} end={{ x: 1, y: 1 }} style={StyleSheet.absoluteFill} />
  );
});

function ReportSummary({ report, cardWidth }: { report: Report; cardWidth: number }) {
  const { formatFigure, formatMessage } = useFormatter();
  const { width: windowWidth, fontScale } = useWindowDimensions();
  const { headline, summary, sideFigures = [] } = report;
  const headlineText = formatFigure(headline.figure);
  useAnnouncement(`${formatMessage(headline.label)} ${headlineText}`);

  const textWidth = (cardWidth || windowWidth - 2 * SPACE.lg) - 2 * SPACE.lg;
  const fittingSize = Math.floor(
    (HEADLINE_FONT_SIZE.max * textWidth) / estimateTextWidth(headlineText, HEADLINE_FONT_SIZE.max),
  );
  const fontSize = Math.max(HEADLINE_FONT_SIZE.min, Math.min(HEADLINE_FONT_SIZE.max * fontScale, fittingSize));

  return (
    <>
      <CardHeader label={headline.label} badge={getBadge(report)} />
      <AppText
        testID="headline"
        accessibilityLiveRegion="polite"
        allowFontScaling={false}
        style={[styles.headline, { fontSize, lineHeight: Math.round(fontSize * 1.2) }]}
      >
        {headlineText}
      </AppText>
      <AppText variant="small" content={summary} style={styles.text} />
      {sideFigures.length > 0 && (
        <View style={styles.sideFigures}>
          {sideFigures.map(({ key, label, figure }) => (
            <SideFigure key={key} label={label} figure={figure} />
          ))}
        </View>
      )}
    </>
  );
}

const CardHeader = memo(function CardHeader({ label, badge }: { label: Message; badge: Message | null }) {
  return (
    <View style={styles.header}>
      <AppText variant="label" content={label} style={styles.label} />
      {badge && <AppText content={badge} style={styles.badge} />}
    </View>
  );
}, dequal);

const SideFigure = memo(function SideFigure({ label, figure }: Omit<LabelledFigure, 'key'>) {
  return (
    <View accessible style={styles.sideFigure}>
      <AppText variant="smallStrong" content={figure} style={styles.text} />
      <AppText content={label} style={styles.sideLabel} />
    </View>
  );
}, dequal);

const styles = StyleSheet.create({
  card: { gap: 2, padding: SPACE.lg, borderRadius: RADIUS.xxl, overflow: 'hidden' },
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 6,
  },
  label: { flexShrink: 1, color: ON_GRADIENT.text, fontSize: 11, letterSpacing: 0.4 },
  badge: {
    flexShrink: 1,
    paddingHorizontal: SPACE.sm,
    paddingVertical: 3,
    borderRadius: RADIUS.md,
    overflow: 'hidden',
    backgroundColor: ON_GRADIENT.fill,
    color: ON_GRADIENT.text,
    fontFamily: FONT_FAMILY.semibold,
    fontSize: 11,
    lineHeight: 16,
  },
  headline: {
    color: ON_GRADIENT.text,
    fontFamily: FONT_FAMILY.bold,
    fontVariant: ['tabular-nums'],
    letterSpacing: -0.8,
  },
  text: { color: ON_GRADIENT.text },
  sideFigures: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: 'auto', paddingTop: 10 },
  sideFigure: {
    flexGrow: 1,
    flexShrink: 1,
    paddingHorizontal: 7,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: ON_GRADIENT.border,
    backgroundColor: ON_GRADIENT.fill,
  },
  sideLabel: { color: ON_GRADIENT.text, fontSize: 12, lineHeight: 16 },
  waiting: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  waitingText: { color: ON_GRADIENT.text, textAlign: 'center' },
});
