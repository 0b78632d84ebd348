import { useEffect, useLayoutEffect, useState } from 'react';
import { AppState, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { AdProvider } from '@/services/ad-provider';
import { selectEntitlement } from '@/state/entitlement';
import { useAppSelector } from '@/state/hooks';

import { useServices } from '../services-context';
import { createStyleHook } from '../theme/theme';
import { AdErrorBoundary } from './AdErrorBoundary';
import { useAdConsent } from './use-ad-consent';
import { useRewardMinutesLeft } from './use-reward-minutes-left';

/** The banner at the bottom of a screen. It takes no space when there is no ad to show. */
export function AdBanner() {
  const { adProvider } = useServices();
  const { removeAds } = useAppSelector(selectEntitlement);
  const rewardMinutesLeft = useRewardMinutesLeft();
  if (!adProvider || removeAds || rewardMinutesLeft > 0) return null;
  return (
    <AdErrorBoundary>
      <BannerSlot adProvider={adProvider} />
    </AdErrorBoundary>
  );
}

function BannerSlot({ adProvider }: { adProvider: AdProvider }) {
  const styles = useStyles();
  const consent = useAdConsent();
  const { bottom } = useSafeAreaInsets();
  const [hasFailed, setHasFailed] = useState(false);

  // A layout effect subscribes before the banner's own effects can report a failure.
  useLayoutEffect(() => {
    return adProvider.subscribe((event) => {
      if (event.type === 'loadFailed' && event.format === 'banner') setHasFailed(true);
    });
  }, [adProvider]);

  // A banner that failed is tried again when the app returns to the foreground.
  useEffect(() => {
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') setHasFailed(false);
    });
    return () => subscription.remove();
  }, []);

  if (hasFailed) return null;
  return (
    <View testID="ad-banner" style={[styles.slot, { paddingBottom: bottom }]}>
      {adProvider.showBanner(consent)}
    </View>
  );
}

const useStyles = createStyleHook((theme) => ({
  slot: { alignItems: 'center', borderTopWidth: 1, borderColor: theme.hairline, backgroundColor: theme.card },
}));
