import { createRateStep, defineCalculator, rejectInput, type Table } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { getVacationTier, listVacationTiers, type VacationTier } from '@/engine/employment-standards/vacation';
import { addCents, multiplyCents, subtractCents } from '@/engine/money';
import { calculateExtraPay, createJob } from '@/engine/payroll';
import { asDuration, asMoney, asPercent } from '@/lib/figure';
import { payMessages } from '@/locales/calculators/pay/common';
import { standardsMessages } from '@/locales/calculators/pay/standards';
import { messages } from '@/locales/calculators/pay/vacation-pay';
import { reportMessages } from '@/locales/report';
import { employmentStandardsTable } from '@/rates/employment-standards';

import { createWorkingOption, OPTIONAL_DEDUCTION } from './shared/lines';
import { salaryInput } from './shared/pay-inputs';
import {
  createFormerRuleInput,
  getInJurisdiction,
  getJurisdiction,
  getRuleDate,
  jurisdictionInputs,
} from './shared/standards';
import { createPayChangeLines } from './shared/take-home-report';

const RATE_DISPLAY = { maxDecimals: 2 };

export const vacationPay = defineCalculator({
  id: 'vacation-pay',
  inputs: {
    wages: { ...salaryInput, label: messages.wages, help: messages.wagesHelp, example: 50_000 },
    yearsOfService: { type: 'integer', label: messages.yearsOfService, unit: 'years', example: 3, max: 70, step: 1 },
    ...jurisdictionInputs,
    formerRule: createFormerRuleInput(employmentStandardsTable.vacation),
    contractRate: {
      type: 'percent',
      label: messages.contractRate,
      group: reportMessages.moreOptions,
      quickValues: [4, 6, 8, 10],
    },
    alreadyPaid: { type: 'money', label: messages.alreadyPaid, group: reportMessages.moreOptions },
    salary: {
      type: 'money',
      label: messages.salary,
      help: messages.salaryHelp,
      group: reportMessages.moreOptions,
      nullable: true,
    },
  },
  compute(values) {
    const { wages, contractRate, alreadyPaid, province } = values;
    const jurisdiction = getJurisdiction(values);
    const date = getRuleDate(values.formerRule);
    const tier = getVacationTier(jurisdiction, date, values.yearsOfService);
    const rate = Math.max(tier.rate, contractRate);
    const earned = multiplyCents(wages, rate);
    if (alreadyPaid > earned)
      return rejectInput('alreadyPaid', messages.paidExceedsEarned({ amount: asMoney(earned) }));
    const owed = subtractCents(earned, alreadyPaid);
    const salary = values.salary ?? addCents(wages, alreadyPaid);
    const change = calculateExtraPay(createJob({ province, salary }), owed);

    const owedLine = createMoneyLine(messages, 'vacationPay', owed);
    const afterTaxLine = createMoneyLine(payMessages, 'afterTax', change.netChange, { role: 'total' });
    const weeks = asDuration(tier.weeks, 'weeks');
    return {
      headline: owedLine,
      summary: messages.summary({
        rate: asPercent(tier.rate, RATE_DISPLAY),
        weeks,
        inJurisdiction: getInJurisdiction(jurisdiction),
      }),
      sideFigures: [
        { key: 'rate', label: messages.rate, figure: asPercent(rate, RATE_DISPLAY) },
        { key: 'weeks', label: messages.timeOff, figure: weeks },
        afterTaxLine,
      ],
      notices:
        contractRate > 0 && contractRate < tier.rate
          ? [{ tone: 'warning', message: messages.contractBelowMinimum }]
          : [],
      sections: [
        {
          title: reportMessages.breakdown,
          lines: [
            createMoneyLine(messages, 'earned', earned, createWorkingOption(createRateStep(rate, wages, earned))),
            createMoneyLine(messages, 'alreadyPaid', alreadyPaid, OPTIONAL_DEDUCTION),
            ...createPayChangeLines(change),
            afterTaxLine,
          ],
        },
      ],
      links: [{ calculatorId: 'bonus', values: { province, salary, bonus: owed }, label: messages.payoutLink }],
      assumptions: [standardsMessages.minimumsAssumption, messages.taxAssumption],
      estimatedInputs: { salary: asMoney(salary) },
      buildTables: () => [createTierTable(listVacationTiers(jurisdiction, date), tier)],
    };
  },
});

function createTierTable(tiers: readonly VacationTier[], ownTier: VacationTier): Table {
  return {
    title: messages.tierTable,
    headings: [standardsMessages.service, messages.timeOff, messages.rate],
    rows: tiers.map(({ completedYears, weeks, rate }) => ({
      label:
        completedYears === 0 ? messages.toStart : messages.afterYears({ years: asDuration(completedYears, 'years') }),
      cells: [asDuration(weeks, 'weeks'), asPercent(rate, RATE_DISPLAY)],
      highlighted: completedYears === ownTier.completedYears,
    })),
  };
}
