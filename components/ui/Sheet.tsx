import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { RADIUS, SPACE } from '@/constants/theme';
import type { Message } from '@/locales/message';
import { frameMessages } from '@/locales/screens/frame';

import { useFormatter } from '../FormatterProvider';
import { createStyleHook } from '../theme/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

const MAX_WIDTH = 480;

interface SheetProps {
  title: Message;
  onClose: () => void;
  /** Turn off for a sheet that holds typed text, so that a stray tap does not discard it. */
  closesOnBackdrop?: boolean;
  children: ReactNode;
}

/** A modal that is open while mounted: a bottom sheet on a phone and a centred dialog on a wide screen. */
export function Sheet({ title, onClose, closesOnBackdrop = true, children }: SheetProps) {
  const styles = useStyles();
  const { formatMessage } = useFormatter();
  const insets = useSafeAreaInsets();
  const isDialog = useWindowDimensions().width > MAX_WIDTH + 2 * SPACE.xl;

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={formatMessage(title)}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.overlay, isDialog && styles.centredOverlay, { paddingTop: insets.top + SPACE.lg }]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => closesOnBackdrop}
          onResponderRelease={onClose}
        />
        <View
          onAccessibilityEscape={onClose}
          style={[styles.sheet, isDialog ? styles.dialog : { paddingBottom: insets.bottom }]}
        >
          <View style={styles.header}>
            <AppText role="heading" aria-level={2} variant="title" content={title} style={styles.title} />
            <IconButton icon="close" label={frameMessages.close} onPress={onClose} />
          </View>
          <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyleHook((theme) => ({
  overlay: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: theme.scrim },
  centredOverlay: { justifyContent: 'center' },
  sheet: {
    width: '100%',
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.xxl,
    borderTopRightRadius: RADIUS.xxl,
    backgroundColor: theme.card,
  },
  dialog: { maxWidth: MAX_WIDTH, marginBottom: SPACE.lg, borderRadius: RADIUS.xxl },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: SPACE.lg,
    paddingRight: SPACE.sm,
    paddingTop: SPACE.md,
  },
  title: { flex: 1 },
  content: { gap: SPACE.md, padding: SPACE.lg, paddingTop: SPACE.sm },
}));
