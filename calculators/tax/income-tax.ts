import { defineCalculator, type DonutChart, type Link, type ValuesOf } from '@/calculators/model';
import { getContributionLabels } from '@/calculators/shared/contribution-labels';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { createReturnSections } from '@/calculators/shared/return-sections';
import { getMarginalRate } from '@/engine/income-tax';
import { addCents, getRatio } from '@/engine/money';
import { asMoney, asPercent } from '@/lib/figure';
import { returnMessages } from '@/locales/calculators/annual-return';
import { messages } from '@/locales/calculators/tax/income-tax';
import type { Message } from '@/locales/message';
import { shortProvinceNames } from '@/locales/province-phrases';

import { calculateYear, createAfterTaxLines, type YearResult } from './shared/after-tax-income';
import { createAverageRateLine, createMarginalRateWorking } from './shared/rate-lines';
import { incomeMixInputs } from './shared/return-inputs';
import { listWorkersBenefitAssumptions } from './shared/return-notes';
import { listMinimumTaxNotices } from './topics/shared/topic-report';

export const incomeTax = defineCalculator({
  id: 'income-tax',
  inputs: incomeMixInputs,
  compute(values) {
    const { province, ...person } = values;
    const year = calculateYear(province, person);
    const { taxReturn } = year;
    const marginalRate = getMarginalRate({ province, person });
    const averageRateLine = createAverageRateLine(taxReturn);

    return {
      headline: createMoneyLine(messages, 'totalTax', taxReturn.totalTax),
      summary: createSummary(year),
      sideFigures: [
        { key: 'federalTax', label: returnMessages.federal, figure: asMoney(taxReturn.federalTax) },
        { key: 'provincialTax', label: shortProvinceNames[province], figure: asMoney(taxReturn.provincialTax) },
        averageRateLine,
      ],
      notices: listMinimumTaxNotices(taxReturn),
      sections: [
        ...createReturnSections(taxReturn),
        {
          title: messages.whatYouKeep,
          lines: [
            ...createAfterTaxLines(year),
            averageRateLine,
            {
              key: 'marginalRate',
              label: messages.marginalRate,
              note: messages.marginalRateNote,
              figure: asPercent(marginalRate.combined),
              working: createMarginalRateWorking(marginalRate, province),
            },
          ],
        },
      ],
      links: [
        { calculatorId: 'rrsp-tax-savings', values },
        { calculatorId: 'province-comparison', values, label: messages.allProvinces },
        { calculatorId: 'tax-return', values },
        ...(values.employmentIncome > 0 ? [createTakeHomeLink(values)] : []),
        { calculatorId: 'marginal-rate', values: { province, taxableIncome: taxReturn.taxableIncome } },
      ],
      assumptions: [
        messages.singleAssumption,
        ...(province === 'QC' ? [messages.quebecAssumption] : []),
        ...listWorkersBenefitAssumptions([taxReturn]),
      ],
      buildCharts: () => (year.afterTaxIncome > 0 && taxReturn.cashIncome > 0 ? [createIncomeChart(year)] : []),
    };
  },
});

function createSummary({ province, taxReturn, afterTaxIncome }: YearResult): Message {
  const amount = asMoney(afterTaxIncome);
  if (taxReturn.cashIncome < 0) return messages.lossSummary;
  if (taxReturn.refundableCredits > 0) {
    return messages.summaryWithCredits({ amount, credits: asMoney(taxReturn.refundableCredits) });
  }
  if (taxReturn.ei > 0) return messages.summary({ amount, contributions: getContributionLabels(province).all });
  return taxReturn.cpp > 0 ? messages.summaryWithoutEi({ amount }) : messages.summaryWithoutContributions({ amount });
}

function createTakeHomeLink(values: ValuesOf<typeof incomeMixInputs>): Link {
  const { province, age, unionDues, employmentIncome: salary, rppContributions: rpp } = values;
  return {
    calculatorId: 'take-home-pay',
    values: { province, age, salary, rpp: { mode: 'amount', value: rpp }, unionDues },
  };
}

function createIncomeChart({ province, taxReturn, payrollTax, afterTaxIncome }: YearResult): DonutChart {
  const { federalTax, provincialTax, cpp, ei, qpip, healthFund, cashIncome } = taxReturn;
  const slices = [
    { label: messages.youKeep, amount: afterTaxIncome },
    { label: returnMessages.federal, amount: federalTax },
    { label: shortProvinceNames[province], amount: provincialTax },
    { label: getContributionLabels(province).all, amount: addCents(cpp, ei, qpip) },
    { label: messages.otherLevies, amount: addCents(healthFund, payrollTax.amount) },
  ];
  return {
    type: 'donut',
    title: messages.whereItGoes,
    slices: slices.map(({ label, amount }) => ({ label, figure: asMoney(amount, { decimals: 0 }) })),
    centre: { figure: asPercent(getRatio(afterTaxIncome, cashIncome), { decimals: 0 }), label: messages.kept },
  };
}
