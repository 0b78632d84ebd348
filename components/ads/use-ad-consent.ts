import type { AdConsent } from '@/services/ad-provider';
import { useAppSelector } from '@/state/hooks';
import { selectSettings } from '@/state/settings';

/** An unanswered consent question counts as a refusal. */
export function useAdConsent(): AdConsent {
  return { allowsPersonalization: useAppSelector((state) => selectSettings(state).adConsent === 'granted') };
}
