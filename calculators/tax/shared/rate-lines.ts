import type { Line, Working } from '@/calculators/model';
import { getLineLabel } from '@/calculators/shared/return-lines';
import type { ProvinceCode } from '@/constants/provinces';
import type { MarginalRate, ReturnTotals } from '@/engine/income-tax';
import { getRatio } from '@/engine/money';
import { asMoney, asPercent } from '@/lib/figure';
import { returnMessages } from '@/locales/calculators/annual-return';
import { messages } from '@/locales/calculators/tax/income-tax';
import { provinceNames } from '@/locales/provinces';
import { reportMessages } from '@/locales/report';

export function createAverageRateLine({ totalTax, cashIncome }: ReturnTotals): Line {
  const figure = asPercent(getRatio(totalTax, Math.max(0, cashIncome)));
  const label = reportMessages.quotient({ left: asMoney(totalTax), right: asMoney(cashIncome) });
  return { key: 'averageRate', label: messages.averageRate, figure, working: { steps: [{ label, figure }] } };
}

export function createMarginalRateWorking(
  { federal, provincial, healthLevy }: MarginalRate,
  province: ProvinceCode,
): Working {
  const levyId = province === 'QC' ? 'healthFund' : 'healthPremium';
  return {
    steps: [
      { label: returnMessages.federal, figure: asPercent(federal) },
      { label: provinceNames[province], figure: asPercent(provincial) },
      ...(healthLevy > 0
        ? [{ label: messages.leftOutOfRate({ levy: getLineLabel(levyId, province) }), figure: asPercent(healthLevy) }]
        : []),
    ],
    rateGroup: 'combinedRates',
  };
}
