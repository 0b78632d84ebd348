import type { IconName } from './icons';

export const CATEGORY_IDS = [
  'tax',
  'pay',
  'mortgage',
  'registered',
  'retirement',
  'loans',
  'business',
  'everyday',
] as const;

export type CategoryId = (typeof CATEGORY_IDS)[number];

export const CATEGORY_ICONS: Record<CategoryId, IconName> = {
  tax: 'receipt-outline',
  pay: 'wallet-outline',
  mortgage: 'home-outline',
  registered: 'leaf-outline',
  retirement: 'cafe-outline',
  loans: 'trending-up-outline',
  business: 'briefcase-outline',
  everyday: 'sunny-outline',
};

export function isCategoryId(value: unknown): value is CategoryId {
  return CATEGORY_IDS.some((id) => id === value);
}
