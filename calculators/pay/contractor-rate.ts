import { defineCalculator, provinceInput, rejectInput, resolveAmount, type Table } from '@/calculators/model';
import { prefixKeys } from '@/calculators/shared/line-keys';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { createChargeLines } from '@/calculators/shared/return-charges';
import { calculateReturn } from '@/engine/income-tax';
import { addCents, ceilToCents, type Cents, divideCents, subtractCents } from '@/engine/money';
import { calculateTakeHome, createJob, findGrossForNet } from '@/engine/payroll';
import { WEEKS_PER_YEAR } from '@/engine/periods';
import { asMoney, asRate, asShortMoney } from '@/lib/figure';
import { payMessages } from '@/locales/calculators/pay/common';
import { messages } from '@/locales/calculators/pay/contractor-rate';
import { messages as businessMessages } from '@/locales/calculators/pay/self-employment';

import { getDrugPlanMonths, selfEmploymentInputs } from './self-employment/inputs';
import { createQuotientStep, createWorkingOption, OPTIONAL_DEDUCTION } from './shared/lines';
import { hoursPerWeekInput, jobInputs, salaryInput } from './shared/pay-inputs';
import { asHours } from './shared/standards';
import { createTakeHomeLines } from './shared/take-home-report';

const BILLABLE_PERCENTS = [60, 70, 80, 90, 100];

export const contractorRate = defineCalculator({
  id: 'contractor-rate',
  inputs: {
    salary: { ...salaryInput, label: messages.salary },
    province: provinceInput,
    hoursPerWeek: hoursPerWeekInput,
    weeksOff: {
      type: 'decimal',
      label: messages.weeksOff,
      help: messages.weeksOffHelp,
      unit: 'weeks',
      default: 6,
      max: WEEKS_PER_YEAR - 1,
    },
    billableShare: {
      type: 'percent',
      label: messages.billableShare,
      help: messages.billableShareHelp,
      default: 90,
      min: 1,
      quickValues: BILLABLE_PERCENTS,
    },
    expenses: selfEmploymentInputs.expenses,
    employerRrsp: {
      ...jobInputs.employerRrsp,
      label: messages.employerRrsp,
      group: messages.benefitsGroup,
      percentOf: 'salary',
    },
    insurance: {
      type: 'money',
      label: messages.insurance,
      help: messages.insuranceHelp,
      group: messages.benefitsGroup,
    },
    privateDrugPlan: { ...selfEmploymentInputs.privateDrugPlan, group: messages.benefitsGroup },
  },
  compute(values) {
    const { province, salary, hoursPerWeek, billableShare, expenses, insurance, privateDrugPlan } = values;
    const employerRrsp = resolveAmount(values.employerRrsp, salary);
    const employee = calculateTakeHome(createJob({ province, salary, employerRrsp }));
    const drugPlanMonths = getDrugPlanMonths(values);
    const calculateContractorReturn = (selfEmploymentIncome: Cents) =>
      calculateReturn({ province, person: { selfEmploymentIncome, rrspDeduction: employerRrsp, drugPlanMonths } })
        .person;
    const profit = findGrossForNet(
      addCents(employee.netPay, employerRrsp, insurance),
      (candidate) => calculateContractorReturn(candidate).afterTaxIncome,
    );
    if (profit === null) return rejectInput('salary', messages.unreachable);

    const taxReturn = calculateContractorReturn(profit);
    const revenue = addCents(profit, expenses);
    const workedHours = hoursPerWeek * (WEEKS_PER_YEAR - values.weeksOff);
    const billedHours = asHours(workedHours * billableShare);
    const hourlyRate = ceilToCents(revenue / billedHours.value);
    const rateLine = createMoneyLine(messages, 'hourlyRate', hourlyRate, {
      role: 'info',
      ...createWorkingOption(createQuotientStep(revenue, billedHours, hourlyRate)),
    });
    const contractorLines = [
      rateLine,
      createMoneyLine(businessMessages, 'revenue', revenue),
      createMoneyLine(businessMessages, 'expenses', expenses, OPTIONAL_DEDUCTION),
      ...createChargeLines(taxReturn, 'subtract'),
      createMoneyLine(payMessages, 'rrsp', employerRrsp, OPTIONAL_DEDUCTION),
      createMoneyLine(messages, 'insurance', insurance, OPTIONAL_DEDUCTION),
      createMoneyLine(messages, 'netYearly', subtractCents(taxReturn.afterTaxIncome, employerRrsp, insurance), {
        role: 'total',
      }),
    ];
    return {
      headline: rateLine,
      summary: messages.summary({ hours: billedHours, salary: asShortMoney(salary) }),
      sideFigures: [
        createMoneyLine(messages, 'revenue', revenue),
        createMoneyLine(messages, 'employeeHourly', divideCents(salary, hoursPerWeek * WEEKS_PER_YEAR)),
      ],
      sections: [
        { title: messages.contractorSection, lines: contractorLines },
        { title: messages.employeeSection, lines: prefixKeys('employee', createTakeHomeLines(employee)) },
      ],
      links: [
        {
          calculatorId: 'self-employment',
          values: { province, revenue, expenses, privateDrugPlan, rrspDeduction: employerRrsp },
        },
      ],
      assumptions: [businessMessages.soleProprietorAssumption, messages.riskAssumption],
      buildTables: () => [createBillableTable(revenue, workedHours, billableShare)],
    };
  },
});

function createBillableTable(revenue: Cents, workedHours: number, ownShare: number): Table {
  return {
    title: messages.billableTable,
    headings: [messages.billableShare, payMessages.hourlyRate],
    rows: BILLABLE_PERCENTS.map((percent) => percent / 100).map((share) => ({
      label: asRate(share),
      cells: [asMoney(ceilToCents(revenue / (workedHours * share)))],
      highlighted: share === ownShare,
    })),
  };
}
