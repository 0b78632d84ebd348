import { Text, type TextProps } from 'react-native-svg';

import { FONT_FAMILY } from '@/constants/theme';

import { useTheme } from '../theme/theme';
import { TICK_FONT_SIZE } from './plot-geometry';

export function TickLabel(props: TextProps) {
  const { mutedText } = useTheme();
  return (
    <Text fill={mutedText} fontSize={TICK_FONT_SIZE} fontFamily={FONT_FAMILY.regular} textAnchor="middle" {...props} />
  );
}
