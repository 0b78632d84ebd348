import { type StyleProp, View, type ViewStyle } from 'react-native';

import { CONTENT_WIDTH, MIN_TOUCH_SIZE, ON_GRADIENT, SPACE } from '@/constants/theme';
import { calculatorMessages } from '@/locales/screens/calculator';

import { createStyleHook } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { useCalculation } from './CalculationProvider';

/** The strip overlays the form, so it stays slim under large text. The card shows the same figure at full scale. */
const MAX_FONT_SCALE = 1.3;

/** Keeps the headline in view once the result card has scrolled away. Screen readers get it from the card. */
export function HeadlineStrip({ style }: { style?: StyleProp<ViewStyle> }) {
  const headline = useCalculation().calculation.report?.headline;
  const styles = useStyles();
  return (
    <View aria-hidden testID="headline-strip" style={[styles.strip, style]}>
      <View style={styles.content}>
        <AppText
          variant="small"
          numberOfLines={2}
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          content={headline?.label ?? calculatorMessages.waitingTitle}
          style={styles.label}
        />
        {headline && (
          <AppText
            variant="title"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
            content={headline.figure}
            style={styles.figure}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  strip: { position: 'absolute', top: 0, left: 0, right: 0, backgroundColor: theme.gradient[1], pointerEvents: 'none' },
  content: {
    width: '100%',
    maxWidth: CONTENT_WIDTH.wide,
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SPACE.lg,
  },
  label: { flex: 1, color: ON_GRADIENT.text },
  figure: { maxWidth: '70%', textAlign: 'right', color: ON_GRADIENT.text },
}));
