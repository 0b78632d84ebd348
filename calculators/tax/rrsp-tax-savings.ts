import { defineCalculator, isRejection, type LineChart, type Link } from '@/calculators/model';
import { sampleAxis } from '@/calculators/shared/chart-values';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { addAmounts, calculateReturn, type ReturnTotals } from '@/engine/income-tax';
import { planRrspContribution, type RrspPlan } from '@/engine/income-tax/rrsp-plan';
import { addCents, getRatio, maxCents, minCents, multiplyCents, subtractCents, toCents } from '@/engine/money';
import { asDate, asPercent } from '@/lib/figure';
import { messages } from '@/locales/calculators/tax/rrsp-tax-savings';
import { messages as returnMessages } from '@/locales/calculators/tax/tax-return';
import { registeredAccountsTable } from '@/rates/registered-accounts';

import { createChildrenFromCounts, rrspInputs } from './rrsp-tax-savings-inputs';
import { createPlanSections, createPlanSummary, listPlanNotices } from './rrsp-tax-savings-report';
import { sumFamilyBenefits } from './shared/family-benefits';
import { readHousehold, type ReturnValues } from './shared/read-household';

const CURVE_STEP_COUNT = 20;
const MIN_CURVE_END = toCents(20_000);

export const rrspTaxSavings = defineCalculator({
  id: 'rrsp-tax-savings',
  inputs: rrspInputs,
  compute({ contribution, rrspRoom, hasChildDetails, childrenUnder6, children6To17, ...values }, { today }) {
    const children = hasChildDetails ? values.children : createChildrenFromCounts(childrenUnder6, children6To17);
    const reading = readHousehold({ ...values, children });
    if (isRejection(reading)) return reading;

    const plan = planRrspContribution(reading.household, contribution, rrspRoom);
    const netCost = subtractCents(contribution, plan.taxSaved);

    return {
      headline: createMoneyLine(messages, 'taxSaved', plan.taxSaved),
      summary: createPlanSummary(plan, contribution, netCost),
      sideFigures: [
        { key: 'savingRate', label: messages.savingRate, figure: asPercent(getRatio(plan.taxSaved, plan.deduction)) },
        createMoneyLine(messages, 'netCost', netCost),
        {
          key: 'deadline',
          label: messages.deadline,
          figure: asDate(registeredAccountsTable.rrspDeadline.date, 'monthDay'),
        },
      ],
      notices: listPlanNotices(plan, today),
      sections: createPlanSections(plan, reading),
      links: createLinks(values, plan, hasChildDetails),
      assumptions: [
        ...(rrspRoom === null ? [messages.roomAssumption] : []),
        messages.withdrawalAssumption,
        returnMessages.exclusionsAssumption,
      ],
      estimatedInputs: reading.estimatedInputs,
      buildCharts: () => (plan.room === 0 ? [] : [createSavingCurve(plan)]),
    };
  },
});

function createLinks(
  values: ReturnValues,
  { household, deduction, comparison }: RrspPlan,
  hasChildDetails: boolean,
): Link[] {
  const { province, employmentIncome } = values;
  const { taxableIncome } = comparison.after.person;
  // Counts give no ages, so the return asks for them.
  const children = (household.children ?? []).map((child) => ({ ...child, age: hasChildDetails ? child.age : null }));
  const comparisonValues = { province, employmentIncome, annualContribution: deduction };
  return [
    {
      calculatorId: 'tax-return',
      values: { ...values, children, rrspDeduction: addCents(values.rrspDeduction, deduction) },
    },
    ...(deduction > 0 ? [{ calculatorId: 'rrsp-vs-tfsa', values: comparisonValues }] : []),
    { calculatorId: 'marginal-rate', values: { province, taxableIncome } },
  ];
}

function createSavingCurve({ household, comparison, deduction, room }: RrspPlan): LineChart {
  const preferredEnd = maxCents(MIN_CURVE_END, multiplyCents(deduction, 2));
  const curveEnd = minCents(preferredEnd, room ?? preferredEnd);
  const xValues = sampleAxis(curveEnd, CURVE_STEP_COUNT, deduction);
  const before = comparison.before.household;
  const benefitsBefore = sumFamilyBenefits(household, before);
  const returns = xValues.map((rrspDeduction) => calculateReturn(addAmounts(household, { rrspDeduction })).household);
  const getTaxSaved = (after: ReturnTotals) => before.netCharges - after.netCharges;
  const taxSeries = { label: messages.taxSaved, values: returns.map(getTaxSaved) };
  const totalSeries = {
    label: messages.withBenefits,
    values: returns.map((after) => getTaxSaved(after) + sumFamilyBenefits(household, after) - benefitsBefore),
  };
  const addsBenefits = totalSeries.values.some((total, index) => total !== taxSeries.values[index]);
  return {
    type: 'line',
    title: messages.curveTitle,
    xAxis: { unit: 'money', label: messages.contribution },
    yUnit: 'money',
    xValues,
    series: addsBenefits ? [taxSeries, totalSeries] : [taxSeries],
    marker: { x: deduction, label: messages.yours },
  };
}
