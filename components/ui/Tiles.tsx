import { useWindowDimensions, View } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';

import { useFormatter } from '../FormatterProvider';
import { createStyleHook } from '../theme/theme';
import { AppText } from './AppText';
import type { ChoiceControlProps } from './choice-control';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const MIN_TILE_WIDTH = 116;

export function Tiles<Value extends string>({ label, options, value, onChange }: ChoiceControlProps<Value>) {
  const styles = useStyles();
  const { formatMessage } = useFormatter();
  const flexBasis = MIN_TILE_WIDTH * useWindowDimensions().fontScale;
  return (
    <View role="radiogroup" aria-label={formatMessage(label)} style={styles.grid}>
      {options.map((option) => (
        <Touchable
          key={option.value}
          role="radio"
          aria-checked={option.value === value}
          haptic="selection"
          onPress={() => onChange(option.value)}
          style={[styles.tile, option.value === value && styles.selectedTile, { flexBasis }]}
        >
          {option.icon && <Icon name={option.icon} size={22} />}
          <AppText variant="smallStrong" content={option.label} style={styles.centred} />
          {option.description && <AppText variant="caption" content={option.description} style={styles.centred} />}
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm },
  tile: {
    flexGrow: 1,
    flexShrink: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    padding: SPACE.sm + 1,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: theme.hairline,
  },
  selectedTile: { padding: SPACE.sm, borderWidth: 2, borderColor: theme.accent, backgroundColor: theme.accentTint },
  centred: { textAlign: 'center' },
}));
