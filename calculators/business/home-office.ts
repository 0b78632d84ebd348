import { createOptions, defineCalculator, provinceInput, rejectInput, type Report } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { createDifferenceLines } from '@/calculators/shared/return-difference';
import { calculateHomeOfficeClaim } from '@/engine/business/home-office';
import { compareReturns, type ReturnComparison, type Taxpayer } from '@/engine/income-tax';
import { multiplyCents, subtractCents, sumCents } from '@/engine/money';
import { HOURS_PER_WEEK } from '@/engine/periods';
import { asPercent, asShortMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/business/home-office';
import { reportMessages } from '@/locales/report';

import { createRatedLine } from './shared/lines';

const COST_KEYS = ['rent', 'utilities', 'maintenance', 'mortgageInterest', 'taxAndInsurance'] as const;
const costInput = { type: 'money', suffix: messages.perYear } as const;
const selfEmployedCostInput = { ...costInput, showWhen: { worker: 'selfEmployed' } } as const;

export const homeOffice = defineCalculator({
  id: 'home-office',
  inputs: {
    worker: {
      type: 'choice',
      label: messages.worker,
      options: createOptions(['selfEmployed', 'employee'], messages),
      default: 'selfEmployed',
    },
    workArea: { type: 'decimal', label: messages.workArea, help: messages.areaHelp, example: 120 },
    homeArea: { type: 'decimal', label: messages.homeArea, example: 1000, min: 1 },
    isShared: { type: 'switch', label: messages.isShared, help: messages.isSharedHelp },
    weeklyHours: {
      type: 'decimal',
      unit: 'hours',
      label: messages.weeklyHours,
      default: 40,
      max: HOURS_PER_WEEK,
      showWhen: { isShared: true },
    },
    rent: { ...costInput, label: messages.rent, help: messages.rentHelp, example: 21_600 },
    utilities: { ...costInput, label: messages.utilities, example: 3000 },
    maintenance: { ...costInput, label: messages.maintenance },
    mortgageInterest: { ...selfEmployedCostInput, label: messages.mortgageInterest },
    taxAndInsurance: { ...selfEmployedCostInput, label: messages.taxAndInsurance },
    income: {
      type: 'money',
      label: messages.businessIncome,
      variants: [{ when: { worker: 'employee' }, label: messages.employmentIncome }],
      example: 70_000,
      profile: 'income',
    },
    province: provinceInput,
  },
  compute(values) {
    const { worker, workArea, homeArea, income, province } = values;
    if (workArea > homeArea) return rejectInput('workArea', messages.workAreaTooLarge);

    const homeCosts = sumCents(COST_KEYS.map((key) => values[key]));
    const { workShare, deduction, carriedForward } = calculateHomeOfficeClaim(values, homeCosts);
    const headline = createMoneyLine(messages, 'deduction', deduction, { role: 'total' });
    const report: Report = {
      headline,
      summary: messages.summary({ share: asPercent(workShare.rate), costs: asShortMoney(homeCosts) }),
      sections: [
        {
          title: reportMessages.breakdown,
          lines: [
            createRatedLine(messages, 'workShare', [workShare]),
            createMoneyLine(messages, 'carriedForward', carriedForward, { role: 'subtract', hideWhenZero: true }),
            headline,
          ],
        },
      ],
      assumptions: [
        messages[`${worker}Assumption`],
        ...(worker === 'employee' && province === 'QC' ? [messages.quebecFormAssumption] : []),
        messages.partYearAssumption,
      ],
    };
    if (province === 'QC' && worker === 'selfEmployed') {
      return { ...report, notices: [{ tone: 'info', message: messages.quebecNotice }] };
    }

    const [before, after]: [Taxpayer, Taxpayer] =
      worker === 'employee'
        ? [{ employmentIncome: income }, { employmentIncome: income, employmentExpenses: deduction }]
        : [{ selfEmploymentIncome: income }, { selfEmploymentIncome: subtractCents(income, deduction) }];
    return addSavings(report, compareReturns({ province, person: before }, { province, person: after }));
  },
});

function addSavings(report: Report, comparison: ReturnComparison): Report {
  const savingsLine = createMoneyLine(messages, 'savings', multiplyCents(comparison.change.netCharges, -1), {
    role: 'total',
  });
  const lines = [...createDifferenceLines(comparison, { direction: 'saving' }), savingsLine];
  return {
    ...report,
    sideFigures: [savingsLine],
    sections: [...report.sections, { title: messages.savingsSection, lines, note: messages.returnAssumption }],
  };
}
