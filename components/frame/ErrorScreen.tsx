import type { ErrorBoundaryProps } from 'expo-router';
import { Platform } from 'react-native';

import { frameMessages } from '@/locales/screens/frame';

import { StatusPanel } from '../ui/StatusPanel';
import { goHome } from './navigation';
import { Screen } from './Screen';
import { ScrollBody } from './ScrollBody';

/** Each route exports this as its ErrorBoundary, so that the navigator survives a screen that throws. */
export function ErrorScreen({ retry }: ErrorBoundaryProps) {
  function handleGoHome() {
    // A full page load also recovers from a script that failed to download.
    if (Platform.OS === 'web') return window.location.assign('/');
    goHome();
    void retry();
  }

  return (
    <Screen title={frameMessages.errorTitle}>
      <ScrollBody>
        <StatusPanel
          icon="alert-circle-outline"
          title={frameMessages.errorHeading}
          help={frameMessages.errorHelp}
          action={{ label: frameMessages.goHome, onPress: handleGoHome }}
        />
      </ScrollBody>
    </Screen>
  );
}
