import { hide as hideSplashScreen, preventAutoHideAsync } from 'expo-splash-screen';
import { type ReactNode, useEffect, useState } from 'react';
import { Provider } from 'react-redux';

import { deleteSharedFiles } from '@/lib/platform/share';
import { frameMessages } from '@/locales/screens/frame';
import { loadLaunchData } from '@/state/lifecycle';
import { createAppStore } from '@/state/store';

import { FormatterProvider } from './FormatterProvider';
import { useDailyVerification } from './purchase/use-daily-verification';
import { ColorSchemeProvider } from './theme/ColorSchemeProvider';
import { useAppFonts } from './theme/use-app-fonts';
import { showErrorToast } from './ui/toast';
import { ToastHost } from './ui/ToastHost';
import { useTabSync } from './use-tab-sync';

void preventAutoHideAsync();

/** Renders its children once the stored settings are known, so that the first frame has the right theme and language. */
export function AppProviders({ children }: { children: ReactNode }) {
  const [store] = useState(createAppStore);
  const [loadStatus, setLoadStatus] = useState<'loading' | 'loaded' | 'failed'>('loading');
  const isReady = useAppFonts() && loadStatus !== 'loading';
  useTabSync(store);
  useDailyVerification(store, isReady);

  useEffect(() => {
    store.dispatch(loadLaunchData()).then(
      () => setLoadStatus('loaded'),
      () => setLoadStatus('failed'),
    );
  }, [store]);

  useEffect(() => {
    if (!isReady) return;
    hideSplashScreen();
    deleteSharedFiles();
    if (loadStatus === 'failed') showErrorToast(frameMessages.readFailed);
  }, [isReady, loadStatus]);

  if (!isReady) return null;
  return (
    <Provider store={store}>
      <FormatterProvider>
        <ColorSchemeProvider>
          {children}
          <ToastHost />
        </ColorSchemeProvider>
      </FormatterProvider>
    </Provider>
  );
}
