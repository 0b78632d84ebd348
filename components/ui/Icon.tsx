import { Ionicons } from '@react-native-vector-icons/ionicons/static';
import { memo } from 'react';

import type { IconName } from '@/constants/icons';

import { useTheme } from '../theme/theme';

interface IconProps {
  name: IconName;
  size?: number;
  /** Defaults to the accent. */
  color?: string;
}

/** Decorative: the control that holds an icon supplies the accessible name. */
export const Icon = memo(function Icon({ name, size = 20, color }: IconProps) {
  const theme = useTheme();
  // A fixed box keeps the layout still while the icon font loads.
  const box = { width: size, height: size, lineHeight: size, flexShrink: 0 };
  return <Ionicons aria-hidden name={name} size={size} color={color ?? theme.accent} style={box} />;
});
