import { defineCalculator, type DonutChart, type Link, type Section, type TimelineChart } from '@/calculators/model';
import { createMoneyStep, createWorkingOption, OPTIONAL_DEDUCTION } from '@/calculators/pay/shared/lines';
import { prefixKeys } from '@/calculators/shared/line-keys';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { createChargeLines } from '@/calculators/shared/return-charges';
import { createPartWorking } from '@/calculators/shared/return-lines';
import type { IsoDate } from '@/engine/dates';
import type { TaxReturn } from '@/engine/income-tax';
import { addCents, ceilToCents, type Cents, floorAtZero, getExcess, getRatio, subtractCents } from '@/engine/money';
import { PAYROLL_YEAR } from '@/engine/payroll';
import { MONTHS_PER_YEAR } from '@/engine/periods';
import { calculateSelfEmploymentYear, type SelfEmploymentYear } from '@/engine/self-employment';
import { asMoney, asPercent, type Figure } from '@/lib/figure';
import { payMessages } from '@/locales/calculators/pay/common';
import { messages } from '@/locales/calculators/pay/self-employment';
import { returnLineNames } from '@/locales/calculators/return-lines';
import { taxAuthorityNames } from '@/locales/calculators/tax/tax-authorities';
import type { Message } from '@/locales/message';
import { filingTable } from '@/rates/filing';

import { getDrugPlanMonths, selfEmploymentInputs, type SelfEmploymentValues } from './inputs';
import { createInvoiceSection, createRegistrationNotices } from './invoice';

export const selfEmployment = defineCalculator({
  id: 'self-employment',
  inputs: selfEmploymentInputs,
  compute(values, { today }) {
    const { province, revenue, expenses, salary, otherIncome, rrspDeduction, age } = values;
    const profit = subtractCents(revenue, expenses);
    const drugPlanMonths = getDrugPlanMonths(values);
    const year = calculateSelfEmploymentYear({
      province,
      profit,
      salary,
      otherIncome,
      rrspDeduction,
      age,
      drugPlanMonths,
    });
    const { taxReturn } = year;
    const setAside = floorAtZero(taxReturn.balanceOwing);
    // Rounded up to a tenth of a point, so that following it covers the whole amount.
    const setAsideShare = Math.ceil(getRatio(1000 * setAside, revenue)) / 1000;
    const share = asPercent(setAsideShare, { decimals: 1 });
    const instalmentNotice = {
      tone: 'warning',
      message: messages.instalmentWarning({ year: PAYROLL_YEAR + 1 }),
    } as const;

    return {
      headline: createMoneyLine(messages, 'setAside', setAside),
      summary: describeSetAside(setAside, revenue, share),
      sideFigures: [
        { key: 'setAsideShare', label: messages.setAsideShare, figure: share },
        createMoneyLine(payMessages, 'month', ceilToCents(setAside / MONTHS_PER_YEAR)),
        createMoneyLine(payMessages, 'afterTax', taxReturn.afterTaxIncome),
      ],
      notices: [...createRegistrationNotices(values), ...(year.exceedsInstalmentThreshold ? [instalmentNotice] : [])],
      sections: [
        createOwingSection(year, values),
        ...createAuthoritySections(taxReturn),
        createInvoiceSection(values, setAsideShare),
        createIncomeSection(taxReturn, values),
      ],
      links: createLinks(year, values, profit),
      assumptions: [messages.soleProprietorAssumption, ...(salary > 0 ? [messages.salaryAssumption] : [])],
      buildCharts: () => [createIncomeDonut(taxReturn, expenses), createDeadlineTimeline(today)],
    };
  },
});

function describeSetAside(setAside: Cents, revenue: Cents, share: Figure): Message {
  if (setAside === 0) return messages.nothingOwedSummary;
  return setAside > revenue ? messages.exceedsRevenueSummary : messages.summary({ share });
}

function createOwingSection(
  { taxReturn, withheld }: SelfEmploymentYear,
  { instalments }: SelfEmploymentValues,
): Section {
  const withheldWorking = createWorkingOption(
    createMoneyStep(payMessages.incomeTax, withheld.tax),
    createMoneyStep(payMessages.contributions, withheld.contributions),
  );
  const balanceOwing = subtractCents(taxReturn.balanceOwing, instalments);
  return {
    title: messages.owingSection,
    lines: [
      ...createChargeLines(taxReturn).map((line) =>
        line.key === 'cpp' ? { ...line, note: messages.bothHalves } : line,
      ),
      createMoneyLine(messages, 'withheld', addCents(withheld.tax, withheld.contributions), {
        ...OPTIONAL_DEDUCTION,
        ...withheldWorking,
      }),
      createMoneyLine(returnLineNames, 'instalments', instalments, OPTIONAL_DEDUCTION),
      createMoneyLine(messages, 'balanceOwing', balanceOwing, {
        role: 'total',
        note: balanceOwing < 0 ? payMessages.negativeIsRefund : undefined,
      }),
    ],
  };
}

function createAuthoritySections({ province, balance, quebec }: TaxReturn): Section[] {
  if (!quebec) return [];
  const lines = [
    createMoneyLine(taxAuthorityNames, 'federal', balance.total, { working: createPartWorking(balance, province) }),
    createMoneyLine(taxAuthorityNames, 'quebec', quebec.balance.total, {
      working: createPartWorking(quebec.balance, province),
    }),
  ];
  return [{ title: messages.authoritySection, lines: prefixKeys('owing', lines), note: messages.beforeInstalments }];
}

function createIncomeSection(taxReturn: TaxReturn, values: SelfEmploymentValues): Section {
  return {
    title: payMessages.yearSection,
    lines: [
      createMoneyLine(messages, 'revenue', values.revenue),
      createMoneyLine(messages, 'expenses', values.expenses, OPTIONAL_DEDUCTION),
      createMoneyLine(messages, 'salary', values.salary, { hideWhenZero: true }),
      createMoneyLine(returnLineNames, 'otherIncome', values.otherIncome, { hideWhenZero: true }),
      createMoneyLine(payMessages, 'netCharges', taxReturn.netCharges, { role: 'subtract' }),
      createMoneyLine(payMessages, 'afterTax', taxReturn.afterTaxIncome, { role: 'total' }),
    ],
  };
}

function createLinks(year: SelfEmploymentYear, values: SelfEmploymentValues, profit: Cents): Link[] {
  const { province, salary, otherIncome, rrspDeduction, instalments, age } = values;
  const instalmentValues = {
    province,
    owingTaxYear: floorAtZero(year.netTaxOwing.federal),
    quebecOwingTaxYear: floorAtZero(year.netTaxOwing.quebec),
    cppPayableTaxYear: year.contributionsPayable,
  };
  const returnValues = {
    province,
    employmentIncome: salary,
    selfEmploymentIncome: profit,
    otherIncome,
    rrspDeduction,
    instalments,
    age,
    publicDrugPlan: getDrugPlanMonths(values) > 0,
  };
  return [
    { calculatorId: 'tax-instalments', values: instalmentValues },
    { calculatorId: 'rrsp-tax-savings', values: returnValues },
    { calculatorId: 'tax-return', values: returnValues },
    ...(profit > 0 ? [{ calculatorId: 'incorporation', values: { province, profit } }] : []),
  ];
}

function createIncomeDonut(
  { afterTaxIncome, netCharges, cpp, ei, qpip, healthFund, drugPremium }: TaxReturn,
  expenses: Cents,
): DonutChart {
  const contributions = addCents(cpp, ei, qpip, healthFund, drugPremium);
  return {
    type: 'donut',
    title: messages.whereItGoes,
    slices: [
      { label: payMessages.afterTax, figure: asMoney(afterTaxIncome) },
      { label: payMessages.incomeTax, figure: asMoney(getExcess(netCharges, contributions)) },
      { label: payMessages.contributions, figure: asMoney(contributions) },
      { label: messages.expenses, figure: asMoney(expenses) },
    ],
  };
}

function createDeadlineTimeline(today: IsoDate): TimelineChart {
  const { payment, selfEmployedFiling } = filingTable.deadlines;
  return {
    type: 'timeline',
    title: messages.deadlines,
    today,
    events: [
      { date: payment, label: messages.paymentDue, detail: messages.paymentDueDetail, highlighted: true },
      { date: selfEmployedFiling, label: messages.returnDue },
    ],
  };
}
