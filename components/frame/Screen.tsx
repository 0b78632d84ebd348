import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type CONTENT_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACE } from '@/constants/theme';
import type { Message } from '@/locales/message';
import { frameMessages } from '@/locales/screens/frame';

import { createStyleHook } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Frame } from './Frame';
import { goBack } from './navigation';
import { usePageTitle } from './use-page-title';

interface ScreenProps {
  title: Message;
  headerAction?: ReactNode;
  width?: keyof typeof CONTENT_WIDTH;
  children: ReactNode;
}

/** Every screen but Home: a back button, a centred title and an optional action. */
export function Screen({ title, headerAction, width, children }: ScreenProps) {
  const styles = useStyles();
  usePageTitle(title);
  const header = (
    <>
      <IconButton variant="tinted" icon="chevron-back" label={frameMessages.back} onPress={goBack} />
      <View style={styles.titleRow}>
        <View style={styles.dot} />
        <AppText
          role="heading"
          aria-level={1}
          variant="title"
          maxFontSizeMultiplier={1.5}
          content={title}
          style={styles.title}
        />
      </View>
      <View style={styles.action}>{headerAction}</View>
    </>
  );
  return (
    <Frame accented header={header} width={width}>
      {children}
    </Frame>
  );
}

const useStyles = createStyleHook((theme) => ({
  titleRow: { flex: 1, flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: SPACE.sm },
  dot: { width: 10, height: 10, borderRadius: RADIUS.round, backgroundColor: theme.accent },
  title: { flexShrink: 1, fontSize: 17, lineHeight: 21, textAlign: 'center' },
  action: { minWidth: MIN_TOUCH_SIZE },
}));
