import type { ProvinceCode } from '@/constants/provinces';
import { asRate } from '@/lib/figure';
import { provinceNames } from '@/locales/provinces';
import { messages } from '@/locales/rate-sheet/income-tax';
import { ratesMessages } from '@/locales/screens/rates';
import { federalTaxTable } from '@/rates/federal-tax';
import { type CreditRates, provincialTaxTable } from '@/rates/provincial-tax';
import { quebecTaxTable } from '@/rates/quebec-tax';

import { asDollars, createLines, createSectionCard, type RateCard, type RateLine } from './cards';

function listBasicLines({
  tax,
  basicAmount,
  disabilityAmount,
}: Pick<CreditRates, 'tax' | 'basicAmount' | 'disabilityAmount'>): RateLine[] {
  return [
    ...createLines(tax, [messages.creditRate, asRate(tax.creditRate)]),
    ...createLines(basicAmount, [messages.basicAmount, asDollars(basicAmount.max)]),
    ...(basicAmount.phaseOut
      ? createLines(basicAmount, [
          messages.minimumBasicAmount({ income: asDollars(basicAmount.phaseOut.to) }),
          asDollars(basicAmount.phaseOut.min),
        ])
      : []),
    ...createLines(disabilityAmount, [messages.disabilityAmount, asDollars(disabilityAmount.amount)]),
  ];
}

function listDonationLines(donations: CreditRates['donations']): RateLine[] {
  const { firstTier, firstRate, rate, top } = donations;
  const amount = asDollars(firstTier);
  return [
    ...createLines(
      donations,
      [messages.donationsUpTo({ amount }), asRate(firstRate)],
      [messages.donationsOver({ amount }), asRate(rate)],
    ),
    ...(top
      ? createLines(donations, [messages.donationsTopRate({ income: asDollars(top.threshold) }), asRate(top.rate)])
      : []),
  ];
}

function listT1Lines(rates: CreditRates): RateLine[] {
  const { spouseAmount, ageAmount, pensionAmount, employmentAmount, medical } = rates;
  return [
    ...listBasicLines(rates),
    ...createLines(spouseAmount, [messages.spouseAmount, asDollars(spouseAmount.max)]),
    ...createLines(ageAmount, [messages.ageAmount, asDollars(ageAmount.max)]),
    ...createLines(pensionAmount, [messages.pensionAmount, asDollars(pensionAmount.max)]),
    ...(employmentAmount
      ? createLines(employmentAmount, [messages.employmentAmount, asDollars(employmentAmount.max)])
      : []),
    ...createLines(medical, [messages.medicalThreshold, asDollars(medical.thresholdCap)]),
    ...listDonationLines(rates.donations),
  ];
}

function listQuebecLines(): RateLine[] {
  const { scheduleB, medical, tuition, donations } = quebecTaxTable;
  return [
    ...listBasicLines(quebecTaxTable),
    ...createLines(
      scheduleB,
      [messages.livingAloneAmount, asDollars(scheduleB.livingAlone)],
      [messages.ageAmount, asDollars(scheduleB.age)],
      [messages.retirementAmount, asDollars(scheduleB.retirementIncomeMax)],
    ),
    ...createLines(medical, [messages.medicalRate, asRate(medical.rate)]),
    ...createLines(tuition, [messages.tuitionRate, asRate(tuition.rate)]),
    ...listDonationLines(donations),
  ];
}

export function listPersonalAmountCards(province: ProvinceCode): RateCard[] {
  const provincialLines = province === 'QC' ? listQuebecLines() : listT1Lines(provincialTaxTable.provinces[province]);
  return [
    createSectionCard(ratesMessages.federal, listT1Lines(federalTaxTable)),
    createSectionCard(provinceNames[province], provincialLines),
  ];
}
