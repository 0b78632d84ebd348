import { defineCalculator, provinceInput, type Section } from '@/calculators/model';
import { getContributionLabels } from '@/calculators/shared/contribution-labels';
import { prefixKeys } from '@/calculators/shared/line-keys';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { calculateOwnerPay, findLargestSalary, type OwnerPay } from '@/engine/business/owner-pay';
import { type Cents, subtractCents, ZERO_CENTS } from '@/engine/money';
import { calculateRrspRoom } from '@/engine/registered/rrsp';
import { asMoney, asText } from '@/lib/figure';
import { corporationMessages } from '@/locales/calculators/business/corporation';
import { messages } from '@/locales/calculators/business/salary-vs-dividend';
import type { Message } from '@/locales/message';
import { corporateTaxTable } from '@/rates/corporate-tax';

import { createOwnerChargeLines, paidHoursInput, profitInput, rejectSalary } from './shared/corporation';

interface PayOption extends OwnerPay {
  id: 'allSalary' | 'allDividends' | 'mix';
}

export const salaryVsDividend = defineCalculator({
  id: 'salary-vs-dividend',
  inputs: {
    profit: profitInput,
    province: provinceInput,
    paidHours: paidHoursInput,
    salary: { type: 'money', label: messages.mixSalary, help: messages.mixSalaryHelp },
  },
  compute({ salary, ...company }) {
    const largestSalary = findLargestSalary(company);
    if (salary > largestSalary) return rejectSalary(largestSalary);

    const createOption = (id: PayOption['id'], optionSalary: Cents): PayOption => ({
      id,
      ...calculateOwnerPay(company, optionSalary, 'dividends'),
    });
    const allSalary = createOption('allSalary', largestSalary);
    const allDividends = createOption('allDividends', ZERO_CENTS);
    const options = [allSalary, allDividends, ...(salary > 0 ? [createOption('mix', salary)] : [])];
    const best = selectBestOption(options);
    const { plan } = getContributionLabels(company.province);

    return {
      headline: { key: 'bestOption', label: messages.bestOption, figure: asText(best.id, messages[best.id]) },
      summary: createSummary(best, options, plan),
      sideFigures: options.map(({ id, kept }) => ({ key: `${id}Kept`, label: messages[id], figure: asMoney(kept) })),
      sections: options.map((option) => createOptionSection(option, company.profit)),
      assumptions: [
        corporationMessages.ownerAssumption,
        messages.payoutAssumption,
        corporationMessages.pensionAssumption({ plan }),
        corporationMessages.smallBusinessAssumption,
      ],
    };
  },
});

function createSummary(best: PayOption, options: readonly PayOption[], plan: Message): Message {
  // A mix is compared with the better of the two other options, and each of those with the other.
  const alternative = selectBestOption(options.filter((option) => option !== best && option.id !== 'mix'));
  const difference = asMoney(subtractCents(best.kept, alternative.kept));
  if (best.id === 'mix') return messages.mixSummary({ difference });
  return best.id === 'allSalary'
    ? messages.salarySummary({ difference, plan })
    : messages.dividendSummary({ difference, plan });
}

function selectBestOption(options: readonly PayOption[]): PayOption {
  return options.reduce((best, option) => (option.kept > best.kept ? option : best));
}

function createOptionSection(option: PayOption, profit: Cents): Section {
  const { newRoom } = calculateRrspRoom({ earnedIncome: option.salary, year: corporateTaxTable.taxYear + 1 });
  const info = { role: 'info', hideWhenZero: true } as const;
  return {
    title: messages[option.id],
    lines: prefixKeys(option.id, [
      createMoneyLine(corporationMessages, 'profit', profit),
      ...createOwnerChargeLines(option),
      createMoneyLine(corporationMessages, 'kept', option.kept, { role: 'total' }),
      createMoneyLine(messages, 'grossSalary', option.salary, info),
      createMoneyLine(messages, 'dividendsPaid', option.surplus, info),
      createMoneyLine(messages, 'rrspRoom', newRoom, { role: 'info' }),
    ]),
  };
}
