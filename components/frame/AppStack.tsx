import { Stack } from 'expo-router';

import { useTheme } from '../theme/theme';
import { useReducedMotion } from '../ui/use-reduced-motion';

export function AppStack() {
  const { background } = useTheme();
  const animation = useReducedMotion() ? 'none' : 'slide_from_right';
  return <Stack screenOptions={{ headerShown: false, animation, contentStyle: { backgroundColor: background } }} />;
}
