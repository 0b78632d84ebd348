import { View } from 'react-native';

import type { IconName } from '@/constants/icons';

import { createStyleHook } from '../theme/theme';
import { Icon } from './Icon';

export function IconTile({ name, size = 44 }: { name: IconName; size?: number }) {
  const styles = useStyles();
  return (
    <View style={[styles.tile, { width: size, height: size, borderRadius: size * 0.3 }]}>
      <Icon name={name} size={Math.round(size * 0.55)} />
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: theme.accentTint },
}));
