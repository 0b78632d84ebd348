import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { RADIUS, SPACE } from '@/constants/theme';

import { useFormatter } from '../FormatterProvider';
import { createStyleHook, useTheme } from '../theme/theme';
import { AppText } from './AppText';
import { TONE_ICONS } from './Callout';
import { Icon } from './Icon';
import { TextButton } from './TextButton';
import { type ToastContent, useLatestToast } from './toast';
import { useAnnouncement } from './use-announcement';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 8000;

// A hidden toast renders nothing, so that its action leaves the focus order.
const TOAST_CONFIG: ToastConfig = {
  notice: ({ props, isVisible }) => isVisible && <ToastCard {...(props as ToastContent)} />,
};

/** Mounts the toast library at the first toast, which keeps it and Animated out of the launch. */
export function ToastHost() {
  const toast = useLatestToast();
  return toast && <ToastPresenter toast={toast} />;
}

function ToastPresenter({ toast }: { toast: ToastContent }) {
  const insets = useSafeAreaInsets();
  useEffect(() => {
    const needsReadingTime = toast.action !== undefined || toast.tone !== 'success';
    Toast.show({ props: toast, visibilityTime: needsReadingTime ? LONG_DURATION_MS : SHORT_DURATION_MS });
  }, [toast]);
  return <Toast type="notice" config={TOAST_CONFIG} position="bottom" bottomOffset={insets.bottom + SPACE.xl} />;
}

function ToastCard({ tone, message, action }: ToastContent) {
  const theme = useTheme();
  const styles = useStyles();
  useAnnouncement(useFormatter().formatMessage(message));

  function handleActionPress() {
    Toast.hide();
    action?.onPress();
  }

  return (
    <View role="alert" aria-live="polite" style={styles.card}>
      <Icon name={TONE_ICONS[tone]} color={theme[tone]} />
      <AppText variant="smallStrong" content={message} style={styles.message} />
      {action && (
        <View>
          <TextButton label={action.label} onPress={handleActionPress} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  card: {
    width: '92%',
    maxWidth: 480,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.lg,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.lg,
    borderWidth: 1,
    borderColor: theme.controlBorder,
    backgroundColor: theme.card,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.22)',
  },
  message: { flex: 1, paddingVertical: SPACE.md },
}));
