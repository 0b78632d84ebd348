import { createOptions, defineCalculator, type LabelledFigure, type Line, type Section } from '@/calculators/model';
import { addCents, type Cents, multiplyCents, subtractCents } from '@/engine/money';
import { MONTHS_PER_YEAR } from '@/engine/periods';
import { calculateGis, findGisIncomeLimit, type GisBenefit, type GisClaim } from '@/engine/retirement/gis';
import { calculateGisIncome, type GisIncome } from '@/engine/retirement/gis-income';
import { calculateOasPension, FULL_OAS_CLAIM, getBenefitQuarter } from '@/engine/retirement/oas';
import { asMoney, asShortMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/retirement/gis';
import { retirementMessages } from '@/locales/calculators/retirement/shared';
import type { Message } from '@/locales/message';
import { reportMessages } from '@/locales/report';
import { oldAgeSecurityTable } from '@/rates/old-age-security';

import { createQuarterNotices, getQuarterLabel, oasInputs } from './shared/oas-inputs';

const { quarters, pensionRules, incomeTest } = oldAgeSecurityTable;
const PENSIONER_SITUATIONS = ['single', 'spouseHasOas', 'spouseHasAllowance', 'spouseNoOas'] as const;
const SINGLE_SITUATIONS = ['single', 'survivorAllowance'];
const ALLOWANCE_AGES = { from: incomeTest.allowanceFirstAge, to: pensionRules.firstAge - 1 };

export const gis = defineCalculator({
  id: 'gis',
  inputs: {
    situation: {
      type: 'choice',
      label: messages.situation,
      options: [
        ...createOptions(PENSIONER_SITUATIONS, messages),
        { value: 'allowance', label: messages.allowance(ALLOWANCE_AGES) },
        { value: 'survivorAllowance', label: messages.survivorAllowance(ALLOWANCE_AGES) },
      ],
      default: 'single',
    },
    income: {
      type: 'money',
      label: messages.otherIncome,
      variants: quarters.flatMap(({ id, incomeYear: year }) => [
        { when: { quarter: id, situation: SINGLE_SITUATIONS }, label: messages.income({ year }) },
        { when: { quarter: id, situation: { not: SINGLE_SITUATIONS } }, label: messages.coupleIncome({ year }) },
      ]),
      help: messages.incomeHelp,
      example: 8000,
      quickValues: [0, 5000, 10_000, 15_000, 20_000],
    },
    earnings: { type: 'money', label: messages.earnings, help: messages.earningsHelp },
    spouseEarnings: {
      type: 'money',
      label: messages.spouseEarnings,
      showWhen: { situation: { not: SINGLE_SITUATIONS } },
    },
    residenceYears: {
      ...oasInputs.residenceYears,
      min: pensionRules.minResidenceYears,
      showWhen: { situation: PENSIONER_SITUATIONS },
    },
    age75plus: { ...oasInputs.age75plus, showWhen: { situation: PENSIONER_SITUATIONS } },
    quarter: oasInputs.quarter,
  },
  compute({ situation, income: otherIncome, earnings, spouseEarnings, residenceYears, age75plus, quarter: quarterId }) {
    const quarter = getBenefitQuarter(quarterId);
    const fullOas = calculateOasPension(quarter, { ...FULL_OAS_CLAIM, age75plus }).monthly;
    const oas = calculateOasPension(quarter, { ...FULL_OAS_CLAIM, age75plus, residenceYears }).monthly;
    const claim = { quarter, situation, missingOas: subtractCents(fullOas, oas) };
    const income = calculateGisIncome(otherIncome, [earnings, spouseEarnings]);
    const benefit = calculateGis(claim, income.testedIncome);
    const isPensioner = PENSIONER_SITUATIONS.some((candidate) => candidate === situation);
    const monthlyLine: Line = {
      key: 'monthly',
      label: isPensioner ? messages.monthlyGis : messages.monthlyAllowance,
      figure: asMoney(benefit.monthly),
      role: 'total',
    };

    return {
      headline: monthlyLine,
      summary: createSummary(claim, benefit.monthly),
      sideFigures: [
        {
          key: 'yearly',
          label: retirementMessages.perYear,
          figure: asMoney(multiplyCents(benefit.monthly, MONTHS_PER_YEAR)),
        },
        ...(isPensioner
          ? [{ key: 'withOas', label: messages.withOas, figure: asMoney(addCents(benefit.monthly, oas)) }]
          : []),
        ...(situation === 'spouseHasAllowance' ? [createSpouseAllowanceFigure(claim, income.testedIncome)] : []),
      ],
      badge: getQuarterLabel(quarter),
      notices: createQuarterNotices(quarter),
      sections: [
        { title: reportMessages.breakdown, lines: [...createBenefitLines(benefit), monthlyLine] },
        ...(income.earnings > 0 ? [createIncomeSection(otherIncome, income)] : []),
      ],
      assumptions: [messages.incomeYearAssumption({ year: quarter.incomeYear }), messages.eligibilityAssumption],
    };
  },
});

function createSummary(claim: GisClaim, monthly: Cents): Message {
  const limit = asShortMoney(findGisIncomeLimit(claim));
  if (monthly === 0) return messages.noneSummary({ limit });
  return claim.situation === 'spouseHasOas' ? messages.eachSummary({ limit }) : messages.summary({ limit });
}

function createSpouseAllowanceFigure(claim: GisClaim, income: Cents): LabelledFigure {
  const { monthly } = calculateGis({ ...claim, situation: 'allowance' }, income);
  return { key: 'spouseAllowance', label: messages.spouseAllowance, figure: asMoney(monthly) };
}

function createBenefitLines(benefit: GisBenefit): Line[] {
  const createLine = (key: 'maximum' | 'reduction'): Line => ({
    key,
    label: messages[key],
    figure: asMoney(benefit[key]),
    working: {
      steps: benefit.parts.map((part) => ({ label: messages[part.kind], figure: asMoney(part[key]) })),
      rateGroup: 'oldAgeSecurity',
    },
  });
  return [createLine('maximum'), { ...createLine('reduction'), role: 'subtract' }];
}

function createIncomeSection(otherIncome: Cents, { earnings, exemptEarnings, testedIncome }: GisIncome): Section {
  return {
    title: messages.testedIncome,
    lines: [
      { key: 'otherIncome', label: messages.otherIncome, figure: asMoney(otherIncome) },
      { key: 'earnings', label: messages.workIncome, figure: asMoney(earnings) },
      { key: 'exemptEarnings', label: messages.exemptEarnings, figure: asMoney(exemptEarnings), role: 'subtract' },
      { key: 'testedIncome', label: messages.testedIncome, figure: asMoney(testedIncome), role: 'total' },
    ],
  };
}
