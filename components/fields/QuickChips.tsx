import { View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';

import { createStyleHook } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { Touchable } from '../ui/Touchable';

interface QuickChip {
  text: string;
  isSelected: boolean;
  onPress: () => void;
}

export function QuickChips({ chips }: { chips: readonly QuickChip[] }) {
  const styles = useStyles();
  return (
    <View style={styles.row}>
      {chips.map(({ text, isSelected, onPress }) => (
        <Touchable
          key={text}
          accessibilityState={{ selected: isSelected }}
          haptic="selection"
          onPress={onPress}
          style={[styles.chip, isSelected && styles.selectedChip]}
        >
          <AppText variant="smallStrong" style={isSelected ? styles.selectedText : styles.text}>
            {text}
          </AppText>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: 6, marginTop: SPACE.sm },
  chip: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderRadius: RADIUS.md,
    borderWidth: 1,
    borderColor: theme.hairline,
  },
  selectedChip: { borderColor: theme.accent, backgroundColor: theme.accentTint },
  text: { fontSize: 13, color: theme.mutedText },
  selectedText: { fontSize: 13, color: theme.accent },
}));
