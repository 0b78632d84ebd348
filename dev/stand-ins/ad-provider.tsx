import type { AdEvent, AdProvider } from '@/services/ad-provider';

import { SampleBanner } from './SampleBanner';

const listeners = new Set<(event: AdEvent) => void>();

/** Shows a fictional ad, and grants the reward without playing a video. */
export const localAdProvider: AdProvider = {
  showBanner: (consent) => <SampleBanner {...consent} />,
  loadRewarded: async () => undefined,
  showRewarded: async () => listeners.forEach((listener) => listener({ type: 'rewardEarned' })),

  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
