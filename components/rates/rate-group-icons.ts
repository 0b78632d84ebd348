import type { IconName } from '@/constants/icons';
import type { RateGroupId } from '@/rates/rate-groups';

export const RATE_GROUP_ICONS: Record<RateGroupId, IconName> = {
  federalBrackets: 'podium-outline',
  provincialBrackets: 'map-outline',
  combinedRates: 'layers-outline',
  personalAmounts: 'person-outline',
  dividendsAndGains: 'trending-up-outline',
  pensionPlan: 'hourglass-outline',
  employmentInsurance: 'umbrella-outline',
  parentalInsurance: 'heart-outline',
  payrollWithholding: 'receipt-outline',
  familyBenefits: 'people-outline',
  salesTax: 'cart-outline',
  accountLimits: 'wallet-outline',
  oldAgeSecurity: 'sunny-outline',
  mortgageRules: 'home-outline',
  minimumWage: 'cash-outline',
  keyDates: 'calendar-outline',
};
