import { useState } from 'react';

import type { Message } from '@/locales/message';
import { adMessages } from '@/locales/screens/ads';
import type { AdProvider } from '@/services/ad-provider';
import { grantReward, REWARD_HOURS } from '@/state/entitlement';

import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { usePersist } from '../use-persist';
import { useAdConsent } from './use-ad-consent';
import { useRewardMinutesLeft } from './use-reward-minutes-left';

function describeTimeLeft(minuteCount: number): Message {
  return adMessages.timeLeft({
    hours: Math.floor(minuteCount / 60),
    minutes: String(minuteCount % 60).padStart(2, '0'),
  });
}

export function RewardedVideo({ adProvider }: { adProvider: AdProvider }) {
  const persist = usePersist();
  const consent = useAdConsent();
  const minutesLeft = useRewardMinutesLeft();
  const [status, setStatus] = useState<'idle' | 'playing' | 'failed'>('idle');

  async function playVideo() {
    setStatus('playing');
    // Subscribed for the length of the video, so that the reward counts even if this screen closes while it loads.
    const unsubscribe = adProvider.subscribe((event) => {
      if (event.type === 'rewardEarned') void persist(grantReward());
    });
    try {
      await adProvider.loadRewarded(consent);
      await adProvider.showRewarded();
      setStatus('idle');
    } catch {
      setStatus('failed');
    } finally {
      unsubscribe();
    }
  }

  return (
    <>
      <Button
        icon="play-circle-outline"
        label={adMessages.watchVideo({ hours: REWARD_HOURS })}
        busy={status === 'playing'}
        onPress={playVideo}
      />
      {status === 'failed' && <Callout tone="danger" message={adMessages.videoFailed} />}
      {minutesLeft > 0 && <Callout tone="success" message={describeTimeLeft(minutesLeft)} />}
    </>
  );
}
