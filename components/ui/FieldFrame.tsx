import { createContext, type ReactNode, useId } from 'react';
import { View } from 'react-native';

import { FONT_FAMILY, SPACE } from '@/constants/theme';
import type { Message } from '@/locales/message';

import { useFormatter } from '../FormatterProvider';
import { createStyleHook, useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { useAnnouncement } from './use-announcement';

/** The id of the help or error text that describes the control inside a FieldFrame. */
export const DescriptionIdContext = createContext<string | undefined>(undefined);

interface FieldFrameProps {
  label: Message;
  help?: Message;
  error?: Message;
  children: ReactNode;
}

/** A control with its label above it, and its error or help below. */
export function FieldFrame({ label, help, error, children }: FieldFrameProps) {
  const styles = useStyles();
  const descriptionId = useId();
  return (
    <View style={styles.frame}>
      <AppText variant="label" content={label} />
      <DescriptionIdContext value={error || help ? descriptionId : undefined}>{children}</DescriptionIdContext>
      {error ? (
        <FieldError id={descriptionId} error={error} />
      ) : (
        help && <AppText id={descriptionId} variant="caption" content={help} />
      )}
    </View>
  );
}

export function FieldError({ id, error }: { id?: string; error: Message }) {
  const theme = useTheme();
  const styles = useStyles();
  useAnnouncement(useFormatter().formatMessage(error));
  return (
    <View style={styles.errorRow}>
      <Icon name="alert-circle" size={18} color={theme.danger} />
      <AppText
        id={id}
        role="alert"
        accessibilityLiveRegion="polite"
        variant="caption"
        content={error}
        style={styles.error}
      />
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  frame: { gap: 6 },
  errorRow: { flexDirection: 'row', gap: SPACE.xs },
  error: { flex: 1, fontFamily: FONT_FAMILY.medium, color: theme.danger },
}));
