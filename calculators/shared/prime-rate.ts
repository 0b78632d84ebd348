import { asDate, asRate } from '@/lib/figure';
import { shiftDecimalPoint } from '@/lib/format-number';
import { primeRateMessages } from '@/locales/calculators/prime-rate';
import { loansTable } from '@/rates/loans';

const { rate, effectiveDate } = loansTable.prime;

export const primeRateInput = {
  type: 'percent',
  label: primeRateMessages.label,
  help: primeRateMessages.help({ rate: asRate(rate), date: asDate(effectiveDate) }),
  default: shiftDecimalPoint(rate, 2),
} as const;
