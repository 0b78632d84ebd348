import { Text, type TextProps } from 'react-native';

import { FONT_FAMILY } from '@/constants/theme';
import type { Figure } from '@/lib/figure';
import type { Message } from '@/locales/message';

import { useFormatter } from '../FormatterProvider';
import { createStyleHook } from '../theme/theme';

interface AppTextProps extends TextProps {
  variant?: 'title' | 'strong' | 'body' | 'small' | 'smallStrong' | 'caption' | 'label';
  /** Shown in place of `children`, in the current language and number format. */
  content?: Message | Figure;
}

export function AppText({ variant = 'body', content, style, children, ...textProps }: AppTextProps) {
  const styles = useStyles();
  const { formatFigure, formatMessage } = useFormatter();
  const isFigure = content !== undefined && 'unit' in content;
  const text = isFigure ? formatFigure(content) : content && formatMessage(content);
  return (
    <Text {...textProps} style={[styles[variant], isFigure && styles.figure, style]}>
      {text ?? children}
    </Text>
  );
}

const useStyles = createStyleHook((theme) => ({
  title: { fontFamily: FONT_FAMILY.bold, fontSize: 18, lineHeight: 23, color: theme.text },
  strong: { fontFamily: FONT_FAMILY.semibold, fontSize: 15, lineHeight: 21, color: theme.text },
  body: { fontFamily: FONT_FAMILY.regular, fontSize: 15, lineHeight: 21, color: theme.text },
  small: { fontFamily: FONT_FAMILY.regular, fontSize: 14, lineHeight: 19, color: theme.text },
  smallStrong: { fontFamily: FONT_FAMILY.semibold, fontSize: 14, lineHeight: 19, color: theme.text },
  caption: { fontFamily: FONT_FAMILY.regular, fontSize: 13, lineHeight: 18, color: theme.mutedText },
  label: {
    fontFamily: FONT_FAMILY.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 0.5,
    textTransform: 'uppercase',
    color: theme.mutedText,
  },
  figure: { fontVariant: ['tabular-nums'] },
}));
