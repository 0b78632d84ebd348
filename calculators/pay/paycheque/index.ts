import {
  defineCalculator,
  type Link,
  type Notice,
  rejectInput,
  type Rejection,
  type Report,
} from '@/calculators/model';
import { getChequeShares } from '@/calculators/pay/shared/cheque-shares';
import { rejectNegativePay } from '@/calculators/pay/shared/pay-inputs';
import { createPayDonut } from '@/calculators/pay/shared/take-home-report';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { clampDate, getCalendarYear } from '@/engine/dates';
import { type Cents, multiplyCents } from '@/engine/money';
import {
  calculatePaycheque,
  type Edition,
  estimateYearToDate,
  findEdition,
  findPayFrequency,
  getLastCoveredPayDate,
  isClaimSupported,
  listPayDates,
  type Paycheque,
  type PayInput,
  PAYROLL_YEAR,
  PAYROLL_YEAR_START,
  toPayrollYear,
} from '@/engine/payroll';
import { asDate, asMoney, asShortMoney } from '@/lib/figure';
import { payMessages } from '@/locales/calculators/pay/common';
import { messages } from '@/locales/calculators/pay/paycheque';
import { inProvince } from '@/locales/province-phrases';

import { paychequeInputs, type PaychequeValues } from './inputs';
import { toPayInput } from './pay-terms';
import { createChequeSection, createEmployerSection, createYearToDateSection } from './sections';
import { createStubReport } from './stub-report';

export const paycheque = defineCalculator({
  id: 'paycheque',
  inputs: paychequeInputs,
  compute(values) {
    const { province, payDate, samePaySinceJanuary } = values;
    const edition = findEdition(province, payDate);
    if (!edition) return rejectPayDate(values);
    const input = toPayInput(values);
    const rejection = findInputRejection(input, edition);
    if (rejection) return rejection;

    const yearToDate = samePaySinceJanuary ? estimateYearToDate(input, payDate) : input.yearToDate;
    const cheque = calculatePaycheque({ ...input, yearToDate }, payDate);
    if (cheque.netPay < 0) return rejectNegativePay('grossPay', cheque.grossPay, cheque.netPay);
    return createReport(cheque, edition, values);
  },
});

function rejectPayDate({ province, payDate }: PaychequeValues): Rejection {
  const lastDate = getLastCoveredPayDate(province);
  const nearestDate = clampDate(payDate, PAYROLL_YEAR_START, lastDate);
  const isYearCovered = getCalendarYear(nearestDate) === getCalendarYear(payDate);
  // Contributions depend on the time of year, so a January cheque resembles the previous January's, not December's.
  const suggestedDate = isYearCovered ? nearestDate : toPayrollYear(payDate);
  const message = (isYearCovered ? messages.dateNotCovered : messages.yearNotCovered)({
    date: asDate(payDate),
    inProvince: inProvince[province],
    first: asDate(PAYROLL_YEAR_START),
    last: asDate(lastDate),
  });
  return rejectInput('payDate', message, {
    label: messages.useDate({ date: asDate(suggestedDate) }),
    value: suggestedDate,
  });
}

function findInputRejection(input: PayInput, edition: Edition): Rejection | null {
  const unsupportedCode = messages.claimCodeNotCovered({ year: edition.taxYear });
  if (!isClaimSupported(input.federalClaim, edition.federal)) return rejectInput('federalClaimCode', unsupportedCode);
  if (!isClaimSupported(input.provincialClaim, edition.provincial)) {
    return rejectInput('provincialClaimCode', unsupportedCode);
  }
  if (input.bonusRrsp <= input.bonus) return null;
  return rejectInput('bonusRrsp', payMessages.rrspExceedsPayment({ amount: asShortMoney(input.bonus) }));
}

function hasYearToDate({ input }: Paycheque): boolean {
  return Object.values(input.yearToDate).some((amount) => amount > 0);
}

/** True when the same pay since January would change this cheque's contributions. */
function needsYearToDate(cheque: Paycheque): boolean {
  const { input, payDate } = cheque;
  if (hasYearToDate(cheque)) return false;
  const steadyCheque = calculatePaycheque({ ...input, yearToDate: estimateYearToDate(input, payDate) }, payDate);
  return getChequeShares(steadyCheque).contributions !== getChequeShares(cheque).contributions;
}

function createNotices(cheque: Paycheque, { isProvisional, taxYear }: Edition): Notice[] {
  return [
    ...(isProvisional ? [messages.provisionalNotice({ year: taxYear })] : []),
    ...(cheque.input.wages === 0 && cheque.input.bonus > 0 ? [messages.bonusOnlyNotice] : []),
    ...(needsYearToDate(cheque) ? [messages.maximumLikelyReached] : []),
  ].map((message) => ({ tone: 'info', message }));
}

function createLinks({ input }: Paycheque, values: PaychequeValues): Link[] {
  const frequency = findPayFrequency(input.periodsPerYear);
  if (!frequency) return [];
  const { province, payDate, bonus, bonusRrsp } = values;
  const toAnnualAmount = (amount: Cents) => multiplyCents(amount, input.periodsPerYear);
  // Dividing a salary among cheques drops fractions of a cent, which rounding to the dollar restores.
  const salary = multiplyCents(multiplyCents(input.wages, input.periodsPerYear / 100), 100);
  const [firstPayDate = payDate] = listPayDates(PAYROLL_YEAR, frequency, payDate);
  const schedule = { province, salary, frequency, firstPayDate };
  const deductions = {
    rrsp: { mode: 'amount', value: toAnnualAmount(values.rrsp) },
    rpp: { mode: 'amount', value: toAnnualAmount(values.rpp) },
    employerRrsp: { mode: 'amount', value: toAnnualAmount(values.employerRrsp) },
    unionDues: toAnnualAmount(values.unionDues),
    nonCashBenefits: toAnnualAmount(values.nonCashBenefits),
    afterTaxDeductions: toAnnualAmount(values.afterTaxDeductions),
  } as const;
  return [
    { calculatorId: 'take-home-pay', values: { ...schedule, ...deductions }, label: messages.wholeYearLink },
    {
      calculatorId: 'bonus',
      values: {
        ...schedule,
        ...deductions,
        ...(bonus > 0 ? { bonus, bonusRrsp, bonusDate: toPayrollYear(payDate) } : {}),
      },
    },
  ];
}

function createReport(cheque: Paycheque, edition: Edition, values: PaychequeValues): Report {
  const stubReport = createStubReport(cheque, values);
  const shares = getChequeShares(cheque);
  return {
    headline: createMoneyLine(payMessages, 'netPay', cheque.netPay),
    summary: messages.summary({
      deductions: asMoney(cheque.totalDeductions),
      gross: asMoney(cheque.grossPay),
      date: asDate(values.payDate),
      inProvince: inProvince[values.province],
    }),
    sideFigures: [
      createMoneyLine(payMessages, 'incomeTax', shares.incomeTax),
      createMoneyLine(payMessages, 'contributions', shares.contributions),
    ],
    badge: edition.isProvisional ? messages.provisionalBadge({ year: edition.taxYear }) : undefined,
    notices: [...stubReport.notices, ...createNotices(cheque, edition)],
    sections: [
      ...stubReport.sections,
      createChequeSection(cheque, values),
      ...(hasYearToDate(cheque) ? [createYearToDateSection(cheque)] : []),
      createEmployerSection(cheque),
    ],
    links: createLinks(cheque, values),
    assumptions: [
      messages.formulaAssumption({ edition: asDate(edition.firstPayDate, 'monthYear') }),
      ...(values.province === 'QC' ? [messages.quebecFormulaAssumption] : []),
      ...(hasYearToDate(cheque) ? [] : [messages.firstChequeAssumption]),
      messages.scopeAssumption,
    ],
    estimatedInputs: {
      federalClaim: asShortMoney(cheque.federalTax.annual.claimAmount),
      provincialClaim: asShortMoney(cheque.provincialTax.annual.claimAmount),
    },
    // Without the chart, a stub's findings sit directly under its fields.
    buildCharts: () =>
      stubReport.sections.length > 0 ? [] : [createPayDonut(shares, cheque.grossPay, values.province)],
  };
}
