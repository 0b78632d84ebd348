import { router } from 'expo-router';

export function goHome(): void {
  router.dismissTo('/');
}

/** Falls back to Home when the screen was opened by a deep link and has no history. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else goHome();
}

export function openCalculator(id: string, source: { scenario?: string; transfer?: string } = {}): void {
  router.push({ pathname: '/calculator/[id]', params: { id, ...source } });
}
