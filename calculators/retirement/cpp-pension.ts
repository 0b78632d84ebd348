import {
  createOptions,
  createRateStep,
  defineCalculator,
  type Line,
  provinceInput,
  type Rejection,
  rejectInput,
  type Report,
} from '@/calculators/model';
import { multiplyCents, toCents } from '@/engine/money';
import { MONTHS_PER_YEAR } from '@/engine/periods';
import { estimatePension, type PensionEstimate } from '@/engine/retirement/pension-estimate';
import {
  adjustForStartAge,
  createStatedEntitlement,
  getPensionPlanId,
  listStartAges,
  type TimedPension,
} from '@/engine/retirement/pension-timing';
import { asMoney } from '@/lib/figure';
import { returnMessages } from '@/locales/calculators/annual-return';
import { growthMessages } from '@/locales/calculators/growth';
import { messages } from '@/locales/calculators/retirement/cpp-pension';
import { retirementMessages } from '@/locales/calculators/retirement/shared';
import { reportMessages } from '@/locales/report';
import { publicPensionsTable } from '@/rates/public-pensions';

import {
  createMonthlyAdjustmentStep,
  createStartAgeChart,
  pensionInputs,
  validateStartAge,
} from './shared/pension-plan';

const {
  cppFormula: { firstAge },
  cppTiming: { normalAge },
  retirementPension,
  taxYear,
} = publicPensionsTable;
const showWhen = { source: 'career' } as const;

export const cppPension = defineCalculator({
  id: 'cpp-pension',
  inputs: {
    source: {
      type: 'choice',
      label: messages.source,
      options: createOptions(['career', 'statement'], messages),
      default: 'career',
    },
    monthlyAt65: { ...pensionInputs.monthlyAt65, showWhen: { source: 'statement' } },
    earnings: {
      type: 'money',
      label: messages.earnings,
      help: messages.earningsHelp,
      example: 50_000,
      quickValues: [30_000, 50_000, 70_000, 90_000],
      profile: 'income',
      showWhen,
    },
    yearsWorked: {
      type: 'integer',
      label: messages.yearsWorked,
      unit: 'years',
      min: 1,
      max: 60,
      default: 35,
      showWhen,
    },
    birthYear: {
      type: 'integer',
      label: messages.birthYear,
      unit: 'calendarYear',
      min: 1950,
      max: taxYear,
      example: 1970,
      profile: 'birthYear',
      showWhen,
    },
    retirementAge: {
      type: 'integer',
      label: messages.retirementAge,
      min: firstAge + 1,
      max: 80,
      default: normalAge,
      step: 1,
      showWhen,
    },
    startAge: pensionInputs.startAge,
    province: provinceInput,
  },
  compute({ source, monthlyAt65, startAge, ...career }): Report | Rejection {
    const { province, retirementAge, yearsWorked } = career;
    const plan = getPensionPlanId(province);
    const rejection = validateStartAge('startAge', startAge, plan);
    if (rejection) return rejection;
    const maxYears = retirementAge - firstAge;
    if (yearsWorked > maxYears) {
      return rejectInput('yearsWorked', messages.tooManyYears({ years: maxYears, firstAge, lastAge: retirementAge }));
    }

    const getEntitlement = (age: number) =>
      source === 'career' ? estimatePension(career, age) : createStatedEntitlement(plan, monthlyAt65);
    const getPension = (age: number) => adjustForStartAge(getEntitlement(age), age);
    const pension = getPension(startAge);
    const yearly = multiplyCents(pension.monthly, MONTHS_PER_YEAR);
    const entitlementLines =
      source === 'career'
        ? createEstimateLines(estimatePension(career, startAge))
        : [{ key: 'monthlyAt65', label: messages.statementAmount, figure: asMoney(monthlyAt65) }];
    const monthlyLine: Line = {
      key: 'monthly',
      label: messages.headline({ plan: returnMessages[plan], age: startAge }),
      figure: asMoney(pension.monthly),
      role: 'total',
    };

    return {
      headline: monthlyLine,
      summary: messages.summary({
        age: normalAge,
        year: taxYear,
        maximum: asMoney(toCents(retirementPension.maxMonthlyAt65)),
      }),
      sideFigures: [{ key: 'yearly', label: retirementMessages.perYear, figure: asMoney(yearly) }],
      badge: growthMessages.inTodaysDollars,
      sections: [
        { title: reportMessages.breakdown, lines: [...entitlementLines, createAdjustmentLine(pension), monthlyLine] },
      ],
      links: [
        { calculatorId: 'cpp-start-age', values: { province, monthlyAt65: getEntitlement(normalAge).total } },
        { calculatorId: 'retirement-income', values: { province, cppBenefits: yearly } },
      ],
      assumptions: [
        retirementMessages.indexedAssumption,
        ...(source === 'career'
          ? [messages.careerAssumption, messages.omissionsAssumption]
          : [messages.statementAssumption]),
      ],
      buildCharts: () => [createStartAgeChart(listStartAges(plan).map(getPension), startAge)],
    };
  },
});

function createEstimateLines({ parts }: PensionEstimate): Line[] {
  return (['base', 'firstEnhancement', 'secondEnhancement'] as const).map((key) => {
    const { rate, averageEarnings, amount } = parts[key];
    const steps = [
      { label: messages.averageEarnings, figure: asMoney(averageEarnings) },
      createRateStep(rate, averageEarnings, amount),
    ];
    return { key, label: messages[key], figure: asMoney(amount), hideWhenZero: key !== 'base', working: { steps } };
  });
}

function createAdjustmentLine({ monthCount, monthlyRate, unadjusted, adjustment }: TimedPension): Line {
  return {
    key: 'adjustment',
    label: adjustment < 0 ? messages.earlyReduction : retirementMessages.deferralIncrease,
    figure: asMoney(adjustment),
    hideWhenZero: true,
    working: { steps: [createMonthlyAdjustmentStep(monthCount, monthlyRate, unadjusted)] },
  };
}
