import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type CONTENT_WIDTH, MIN_TOUCH_SIZE, RADIUS, SPACE } from '@/constants/theme';
import type { Message } from '@/locales/message';
import { frameMessages } from '@/locales/screens/frame';

import { useFormatter } from '../FormatterProvider';
import { createStyleHook } from '../theme/theme';
import { AppText } from '../ui/AppText';
import { IconButton } from '../ui/IconButton';
import { Frame } from './Frame';
import { goBack } from './navigation';
import { usePageTitle } from './use-page-title';

const DOT_SIZE = 10;

interface ScreenProps {
  title: Message;
  headerAction?: ReactNode;
  horizontal?: boolean;
  width?: keyof typeof CONTENT_WIDTH;
  children: ReactNode;
}

/** Every screen but Home: a back button, a centred title and an optional action. */
export function Screen({ title, headerAction, horizontal, width, children }: ScreenProps) {
  const styles = useStyles();
  const titleText = useFormatter().formatMessage(title);
  usePageTitle(title);
  const header = (
    <>
      <IconButton variant="tinted" icon="chevron-back" label={frameMessages.back} onPress={goBack} />
      <AppText
        role="heading"
        aria-level={1}
        aria-label={titleText}
        variant="title"
        maxFontSizeMultiplier={1.5}
        style={styles.title}
      >
        {/* The dot is inline, so that it stays beside the first word of a title that wraps. */}
        <View style={styles.dotBox}>
          <View style={styles.dot} />
        </View>
        {titleText}
      </AppText>
      <View style={styles.action}>{headerAction}</View>
    </>
  );
  return (
    <Frame accented header={header} horizontal={horizontal} width={width}>
      {children}
    </Frame>
  );
}

const useStyles = createStyleHook((theme) => ({
  dotBox: { width: DOT_SIZE + SPACE.sm, height: DOT_SIZE },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.round, backgroundColor: theme.accent },
  title: { flex: 1, fontSize: 17, lineHeight: 21, textAlign: 'center' },
  action: { minWidth: MIN_TOUCH_SIZE },
}));
