import type { ReactNode } from 'react';

export interface AdConsent {
  /** False unless the user has granted consent. The provider must then request non-personalized ads. */
  allowsPersonalization: boolean;
}

export type AdEvent = { type: 'rewardEarned' } | { type: 'loadFailed'; format: 'banner' | 'rewarded' };

export interface AdProvider {
  /** Returns the banner's element. It is called during rendering, so it must have no side effects. */
  showBanner(consent: AdConsent): ReactNode;
  /** Resolves when a video is ready. Otherwise it emits `loadFailed` and rejects. */
  loadRewarded(consent: AdConsent): Promise<void>;
  /** Plays the loaded video and resolves when it closes. If it was watched to the end, `rewardEarned` comes first. */
  showRewarded(): Promise<void>;
  /** Returns a function that removes the listener. */
  subscribe(listener: (event: AdEvent) => void): () => void;
}
