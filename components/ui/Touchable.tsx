import { Platform, Pressable, type PressableProps, type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { MIN_TOUCH_SIZE } from '@/constants/theme';

import { type HapticKind, useHaptics } from './use-haptics';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  onPress: () => void;
  haptic?: HapticKind;
  style?: StyleProp<ViewStyle>;
}

/** The activation keys that react-native-web leaves to the browser, which handles them on native elements only. */
const UNHANDLED_KEY_BY_ROLE: Record<string, string> = { radio: ' ', checkbox: ' ', link: 'Enter' };

function getKeyboardProps(role: string, onPress: () => void) {
  if (Platform.OS !== 'web') return null;
  return {
    onKeyDown(event: KeyboardEvent) {
      if (event.key !== UNHANDLED_KEY_BY_ROLE[role]) return;
      event.preventDefault();
      onPress();
    },
  };
}

/** The base of every control: large enough for a thumb, and dimmed while pressed. */
export function Touchable({ role = 'button', onPress, haptic, disabled, style, ...pressableProps }: TouchableProps) {
  const playHaptic = useHaptics();

  function handlePress() {
    if (haptic) playHaptic(haptic);
    onPress();
  }

  return (
    <Pressable
      {...pressableProps}
      {...getKeyboardProps(role, handlePress)}
      role={role}
      disabled={disabled}
      onPress={handlePress}
      style={({ pressed }) => [styles.target, style, (pressed || disabled) && styles.dimmed]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: MIN_TOUCH_SIZE, minWidth: MIN_TOUCH_SIZE },
  dimmed: { opacity: 0.55 },
});
