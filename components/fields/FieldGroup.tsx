import { memo, type ReactNode, useCallback, useState } from 'react';
import { View } from 'react-native';

import { SPACE } from '@/constants/theme';
import type { Message } from '@/locales/message';

import { createStyleHook, useTheme } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

interface FieldGroupProps {
  title: Message;
  summary: string;
  hasBlockingField: boolean;
  children: ReactNode;
}

/** A collapsible group of fields. It opens by itself when one of them blocks the result. */
export function FieldGroup({ title, summary, hasBlockingField, children }: FieldGroupProps) {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  if (hasBlockingField && !isOpen) setIsOpen(true);
  const toggleOpen = useCallback(() => setIsOpen((wasOpen) => !wasOpen), []);

  return (
    <>
      <GroupHeader title={title} summary={isOpen ? '' : summary} isOpen={isOpen} onPress={toggleOpen} />
      {isOpen && <View style={styles.fields}>{children}</View>}
    </>
  );
}

interface GroupHeaderProps {
  title: Message;
  summary: string;
  isOpen: boolean;
  onPress: () => void;
}

const GroupHeader = memo(function GroupHeader({ title, summary, isOpen, onPress }: GroupHeaderProps) {
  const { mutedText } = useTheme();
  const styles = useStyles();
  return (
    <Touchable testID="field-group" aria-expanded={isOpen} onPress={onPress} style={styles.header}>
      <View style={styles.wording}>
        <AppText variant="strong" content={title} />
        {summary !== '' && (
          <AppText variant="caption" numberOfLines={3}>
            {summary}
          </AppText>
        )}
      </View>
      <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={18} color={mutedText} />
    </Touchable>
  );
});

const useStyles = createStyleHook((theme) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingVertical: SPACE.md,
    borderTopWidth: 1,
    borderColor: theme.hairline,
  },
  wording: { flex: 1 },
  fields: { paddingBottom: SPACE.lg },
}));
