import { createRateStep, defineCalculator, type Line, rejectInput, type Section } from '@/calculators/model';
import { annualReturnInput, createGrowthChart, inflationInput } from '@/calculators/shared/growth-report';
import { subtractCents, ZERO_CENTS } from '@/engine/money';
import { MONTHS_PER_YEAR } from '@/engine/periods';
import {
  calculateRetirementOutlook,
  type RetirementOutlook,
  type RetirementPlan,
} from '@/engine/retirement/retirement-savings';
import { asDuration, asMoney, asPercent, asText } from '@/lib/figure';
import { growthMessages } from '@/locales/calculators/growth';
import { messages } from '@/locales/calculators/retirement/retirement-savings';
import { retirementMessages } from '@/locales/calculators/retirement/shared';
import type { Message } from '@/locales/message';

import { pensionInputs } from './shared/pension-plan';

const ageInput = { type: 'integer', min: 18, max: 100 } as const;

export const retirementSavings = defineCalculator({
  id: 'retirement-savings',
  inputs: {
    age: { ...ageInput, label: messages.age, example: 40, profile: 'age', halfWidth: true },
    retirementAge: { ...ageInput, label: messages.retirementAge, default: 65, halfWidth: true },
    spending: {
      type: 'money',
      label: messages.spending,
      help: messages.spendingHelp,
      example: 3500,
      quickValues: [2500, 3500, 5000, 7500],
    },
    pensions: { type: 'money', label: messages.pensions, help: messages.pensionsHelp, example: 1600 },
    savings: { type: 'money', label: messages.savings, example: 100_000 },
    contribution: { type: 'money', label: messages.contribution, example: 500 },
    annualReturn: annualReturnInput,
    inflation: inflationInput,
    taxRate: { type: 'percent', label: messages.taxRate, help: messages.taxRateHelp, default: 15, max: 75 },
    pensionAge: { ...ageInput, label: messages.pensionAge, default: 65, step: 1 },
    lifespan: pensionInputs.lifespan,
  },
  compute(plan) {
    const { age, retirementAge, lifespan } = plan;
    if (retirementAge < age) return rejectInput('retirementAge', messages.retirementAgeTooLow({ age }));
    if (lifespan <= retirementAge) return rejectInput('lifespan', retirementMessages.ageTooLow({ age: retirementAge }));

    const outlook = calculateRetirementOutlook(plan);
    const { requiredSavings, projectedSavings, depletionAge } = outlook;
    const surplus = subtractCents(projectedSavings, requiredSavings);
    const requiredLine = createRequiredSavingsLine(plan, outlook);
    const projectedLine: Line = {
      key: 'projectedSavings',
      label: messages.projectedSavings,
      figure: asMoney(projectedSavings),
    };

    return {
      headline: requiredLine,
      summary: createSummary(plan, outlook),
      sideFigures: [
        projectedLine,
        {
          key: 'lastsUntil',
          label: messages.lastsUntil,
          figure:
            depletionAge === null
              ? asText('lifespan', retirementMessages.ageOrOlder({ age: lifespan }))
              : asDuration(depletionAge, 'years'),
        },
      ],
      badge: growthMessages.inTodaysDollars,
      sections: [
        {
          title: messages.atRetirement,
          lines: [
            projectedLine,
            { ...requiredLine, role: 'subtract' },
            {
              key: 'surplus',
              label: surplus < 0 ? messages.shortfall : messages.surplus,
              figure: asMoney(surplus),
              role: 'total',
            },
            {
              key: 'extraContribution',
              label: messages.extraContribution,
              figure: asMoney(outlook.extraContribution ?? ZERO_CENTS),
              role: 'info',
              hideWhenZero: true,
            },
          ],
        },
        createMonthlySection(plan, outlook),
      ],
      assumptions: [messages.indexationAssumption, messages.returnAssumption],
      buildCharts: () => [createGrowthChart(outlook.projection, { startAge: age })],
    };
  },
});

function createSummary({ lifespan }: RetirementPlan, { depletionAge, extraContribution }: RetirementOutlook): Message {
  if (depletionAge === null) return messages.fundedSummary({ age: lifespan });
  if (extraContribution === null) return messages.retiredSummary({ age: depletionAge });
  return messages.shortSummary({ age: depletionAge, amount: asMoney(extraContribution) });
}

function createRequiredSavingsLine({ retirementAge, lifespan }: RetirementPlan, outlook: RetirementOutlook): Line {
  return {
    key: 'requiredSavings',
    label: messages.requiredSavings({ age: retirementAge }),
    figure: asMoney(outlook.requiredSavings),
    working: {
      steps: [
        { label: messages.withdrawal, figure: asMoney(outlook.withdrawal) },
        {
          label: messages.retirementLength,
          figure: asDuration((lifespan - retirementAge) * MONTHS_PER_YEAR, 'months'),
        },
        { label: messages.realRate, figure: asPercent(outlook.realRate) },
      ],
    },
  };
}

function createMonthlySection(plan: RetirementPlan, { grossIncome, withdrawal }: RetirementOutlook): Section {
  const tax = subtractCents(grossIncome, plan.spending);
  const hasBridge = plan.retirementAge < plan.pensionAge && withdrawal < grossIncome;
  return {
    title: messages.eachMonth,
    lines: [
      { key: 'spending', label: messages.spending, figure: asMoney(plan.spending) },
      {
        key: 'tax',
        label: messages.incomeTax,
        figure: asMoney(tax),
        working: { steps: [createRateStep(plan.taxRate, grossIncome, tax)] },
      },
      {
        key: 'pensions',
        label: messages.coveredByPensions,
        figure: asMoney(subtractCents(grossIncome, withdrawal)),
        role: 'subtract',
      },
      { key: 'withdrawal', label: messages.withdrawal, figure: asMoney(withdrawal), role: 'total' },
    ],
    note: hasBridge ? messages.bridgeNote({ age: plan.pensionAge, amount: asMoney(grossIncome) }) : undefined,
  };
}
