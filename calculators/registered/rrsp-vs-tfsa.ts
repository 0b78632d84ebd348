import { defineCalculator, provinceInput } from '@/calculators/model';
import { annualReturnInput } from '@/calculators/shared/growth-report';
import { employmentIncomeInput } from '@/calculators/shared/income-inputs';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { projectGrowth } from '@/engine/growth';
import { type Cents, getExcess, getMagnitude, getRatio, subtractCents, ZERO_CENTS } from '@/engine/money';
import { calculateDeductionSaving } from '@/engine/registered/deduction-saving';
import { calculateRrspValue } from '@/engine/registered/rrsp';
import { asDuration, asMoney, asPercent, asShortMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/registered/rrsp-vs-tfsa';
import { registeredMessages } from '@/locales/calculators/registered/shared';
import type { Message } from '@/locales/message';

import { createWithdrawalTaxLine, PROJECTION_ASSUMPTIONS } from './shared/projection-report';
import { planInputs } from './shared/savings-plan';
import { createTaxSavedSection } from './shared/tax-saved-section';

export const rrspVsTfsa = defineCalculator({
  id: 'rrsp-vs-tfsa',
  inputs: {
    annualContribution: {
      type: 'money',
      label: messages.annualContribution,
      help: messages.annualContributionHelp,
      min: 1,
      example: 6000,
      quickValues: [2000, 4000, 6000, 10_000],
    },
    employmentIncome: employmentIncomeInput,
    province: provinceInput,
    retirementTaxRate: { ...planInputs.retirementTaxRate, quickValues: [20, 25, 30, 40, 50] },
    years: planInputs.years,
    annualReturn: annualReturnInput,
  },
  compute(values) {
    const { annualContribution, retirementTaxRate, years, annualReturn } = values;
    const projectBalance = (deposit: Cents) =>
      projectGrowth({
        openingBalance: ZERO_CENTS,
        annualRate: annualReturn,
        periodsPerYear: 1,
        periodCount: years,
        cashFlow: { deposit },
      }).closingBalance;

    const firstYear = calculateDeductionSaving(values, 'rrspDeduction', annualContribution);
    const tfsaContribution = getExcess(annualContribution, firstYear.saving);
    const rrsp = calculateRrspValue(projectBalance(annualContribution), retirementTaxRate);
    const tfsaBalance = projectBalance(tfsaContribution);
    const difference = subtractCents(rrsp.afterTax, tfsaBalance);
    const breakEvenRate = asPercent(getRatio(firstYear.saving, annualContribution));

    return {
      headline: {
        key: 'advantage',
        label: getAdvantageLabel(difference),
        figure: asMoney(getMagnitude(difference)),
      },
      summary: messages.summary({ rate: breakEvenRate }),
      sideFigures: [
        {
          key: 'rrspAfterTax',
          label: registeredMessages.rrspAfterTax,
          figure: asMoney(rrsp.afterTax, { decimals: 0 }),
        },
        { key: 'tfsaBalance', label: messages.tfsa, figure: asMoney(tfsaBalance, { decimals: 0 }) },
      ],
      sections: [
        {
          title: registeredMessages.balanceAfter({ duration: asDuration(years, 'years') }),
          lines: [
            createMoneyLine(messages, 'rrspBalance', rrsp.balance),
            createWithdrawalTaxLine(rrsp),
            createMoneyLine(registeredMessages, 'rrspAfterTax', rrsp.afterTax, { role: 'total' }),
            createMoneyLine(messages, 'tfsaBalance', tfsaBalance, {
              role: 'subtract',
              note: messages.tfsaContribution({ amount: asShortMoney(tfsaContribution) }),
            }),
            createMoneyLine(messages, 'difference', difference, { role: 'total' }),
            { key: 'breakEvenRate', label: messages.breakEvenRate, figure: breakEvenRate, role: 'info' },
          ],
        },
        createTaxSavedSection(firstYear),
      ],
      assumptions: [...PROJECTION_ASSUMPTIONS, messages.roomAssumption],
    };
  },
});

function getAdvantageLabel(rrspLessTfsa: Cents): Message {
  if (rrspLessTfsa === 0) return messages.noAdvantage;
  return rrspLessTfsa > 0 ? messages.rrspAdvantage : messages.tfsaAdvantage;
}
