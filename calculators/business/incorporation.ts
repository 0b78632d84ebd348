import { defineCalculator, provinceInput, rejectInput } from '@/calculators/model';
import { getContributionLabels } from '@/calculators/shared/contribution-labels';
import { prefixKeys } from '@/calculators/shared/line-keys';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { calculateOwnerPay, findLargestSalary } from '@/engine/business/owner-pay';
import { calculateReturn } from '@/engine/income-tax';
import { addCents, type Cents, subtractCents } from '@/engine/money';
import { asMoney } from '@/lib/figure';
import { corporationMessages } from '@/locales/calculators/business/corporation';
import { messages } from '@/locales/calculators/business/incorporation';

import {
  createOwnerChargeLines,
  createPersonalChargeLines,
  paidHoursInput,
  profitInput,
  rejectSalary,
} from './shared/corporation';

export const incorporation = defineCalculator({
  id: 'incorporation',
  inputs: {
    profit: profitInput,
    salary: { type: 'money', label: messages.salary, help: messages.salaryHelp, example: 70_000 },
    companyCosts: { type: 'money', label: messages.companyCosts, help: messages.companyCostsHelp, default: 2500 },
    province: provinceInput,
    paidHours: paidHoursInput,
  },
  compute({ profit, salary, companyCosts, province, paidHours }) {
    if (companyCosts >= profit) return rejectInput('companyCosts', messages.costsTooHigh);
    const company = { province, paidHours, profit: subtractCents(profit, companyCosts) };
    const largestSalary = findLargestSalary(company);
    if (salary > largestSalary) return rejectSalary(largestSalary);

    const proprietor = calculateReturn({ province, person: { selfEmploymentIncome: profit } }).person;
    const retained = calculateOwnerPay(company, salary, 'retained');
    const keptWithRetained = addCents(retained.kept, retained.surplus);
    const keptIfPaidOut = calculateOwnerPay(company, salary, 'dividends').kept;
    const profitLine = createMoneyLine(corporationMessages, 'profit', profit);
    const retainedLine = createMoneyLine(messages, 'retained', retained.surplus);
    const createAdvantageFigure = (key: 'advantage' | 'advantageIfPaidOut', kept: Cents) => ({
      key,
      label: messages[key],
      figure: asMoney(subtractCents(kept, proprietor.afterTaxIncome), { signed: true }),
    });

    return {
      headline: createAdvantageFigure('advantage', keptWithRetained),
      summary: keptWithRetained > proprietor.afterTaxIncome ? messages.aheadSummary : messages.behindSummary,
      sideFigures: [retainedLine, createAdvantageFigure('advantageIfPaidOut', keptIfPaidOut)],
      sections: [
        {
          title: messages.proprietorship,
          lines: prefixKeys('proprietor', [
            profitLine,
            ...createPersonalChargeLines(proprietor),
            createMoneyLine(corporationMessages, 'kept', proprietor.afterTaxIncome, { role: 'total' }),
          ]),
        },
        {
          title: messages.corporation,
          lines: [
            profitLine,
            createMoneyLine(messages, 'companyCosts', companyCosts, { role: 'subtract' }),
            ...createOwnerChargeLines(retained),
            createMoneyLine(messages, 'keptWithRetained', keptWithRetained, { role: 'total' }),
            { ...retainedLine, role: 'subtract' },
            createMoneyLine(corporationMessages, 'kept', retained.kept, { role: 'total' }),
          ],
        },
      ],
      links: [{ calculatorId: 'salary-vs-dividend', values: { ...company, salary } }],
      assumptions: [
        corporationMessages.ownerAssumption,
        corporationMessages.pensionAssumption({ plan: getContributionLabels(province).plan }),
        corporationMessages.smallBusinessAssumption,
      ],
    };
  },
});
