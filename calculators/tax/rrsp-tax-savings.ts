import { defineCalculator, isRejection, type LineChart, type Link } from '@/calculators/model';
import { employmentIncomeInput } from '@/calculators/shared/income-inputs';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { addAmounts, calculateReturn } from '@/engine/income-tax';
import { planRrspContribution, type RrspPlan } from '@/engine/income-tax/rrsp-plan';
import { addCents, getRatio, maxCents, minCents, multiplyCents, subtractCents, toCents } from '@/engine/money';
import { asDate, asPercent } from '@/lib/figure';
import { groupNames } from '@/locales/calculators/tax/return-inputs';
import { messages } from '@/locales/calculators/tax/rrsp-tax-savings';
import { messages as returnMessages } from '@/locales/calculators/tax/tax-return';
import { registeredAccountsTable } from '@/rates/registered-accounts';

import { createPlanSections, createPlanSummary, listPlanNotices } from './rrsp-tax-savings-report';
import { readHousehold, type ReturnValues } from './shared/read-household';
import { returnInputs } from './shared/return-inputs';

const CURVE_STEP_COUNT = 20;
const MIN_CURVE_END = toCents(20_000);

const { province, ...inputsAfterProvince } = returnInputs;

export const rrspTaxSavings = defineCalculator({
  id: 'rrsp-tax-savings',
  // The whole return is here, folded away, so that the saving and the balance are those of the user's own return.
  inputs: {
    contribution: {
      type: 'money',
      label: messages.contribution,
      example: 5000,
      quickValues: [1000, 2500, 5000, 10_000, 20_000],
    },
    ...inputsAfterProvince,
    employmentIncome: employmentIncomeInput,
    taxWithheld: { ...returnInputs.taxWithheld, group: groupNames.slips },
    quebecTaxWithheld: { ...returnInputs.quebecTaxWithheld, group: groupNames.slips },
    rrspDeduction: { ...returnInputs.rrspDeduction, label: messages.alreadyContributed },
    publicDrugPlan: { ...returnInputs.publicDrugPlan, group: groupNames.family },
    province,
    rrspRoom: { type: 'money', label: messages.rrspRoom, help: messages.rrspRoomHelp, nullable: true },
  },
  compute({ contribution, rrspRoom, ...values }, { today }) {
    const reading = readHousehold(values);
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
      sections: createPlanSections(plan),
      links: createLinks(values, plan),
      assumptions: [
        ...(rrspRoom === null ? [messages.roomAssumption] : []),
        messages.withdrawalAssumption,
        ...(reading.isWithholdingEstimated ? [returnMessages.withholdingEstimated] : []),
        returnMessages.exclusionsAssumption,
      ],
      estimatedInputs: reading.estimatedInputs,
      buildCharts: () => (plan.room === 0 ? [] : [createSavingCurve(plan)]),
    };
  },
});

function createLinks(values: ReturnValues, { deduction, comparison }: RrspPlan): Link[] {
  const { province, employmentIncome } = values;
  const { taxableIncome } = comparison.after.person;
  return [
    { calculatorId: 'tax-return', values: { ...values, rrspDeduction: addCents(values.rrspDeduction, deduction) } },
    { calculatorId: 'rrsp-vs-tfsa', values: { province, employmentIncome, annualContribution: deduction } },
    { calculatorId: 'marginal-rate', values: { province, taxableIncome } },
  ];
}

function createSavingCurve({ household, comparison, deduction, room }: RrspPlan): LineChart {
  const preferredEnd = maxCents(MIN_CURVE_END, multiplyCents(deduction, 2));
  const curveEnd = minCents(preferredEnd, room ?? preferredEnd);
  const steps = Array.from({ length: CURVE_STEP_COUNT + 1 }, (_, index) =>
    multiplyCents(curveEnd, index / CURVE_STEP_COUNT),
  );
  const xValues = [...new Set([...steps, deduction])].sort((a, b) => a - b);
  const values = xValues.map(
    (rrspDeduction) =>
      comparison.before.household.netCharges -
      calculateReturn(addAmounts(household, { rrspDeduction })).household.netCharges,
  );
  return {
    type: 'line',
    title: messages.curveTitle,
    xAxis: { unit: 'money', label: messages.contribution },
    yUnit: 'money',
    xValues,
    series: [{ label: messages.taxSaved, values }],
    marker: { x: deduction, label: messages.yours },
  };
}
