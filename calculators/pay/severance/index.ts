import { defineCalculator, type Line, type Notice, rejectInput, type Section, type Table } from '@/calculators/model';
import { createMoneyStep, createWorkingOption } from '@/calculators/pay/shared/lines';
import { getInJurisdiction, getJurisdiction } from '@/calculators/pay/shared/standards';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { getCalendarYear } from '@/engine/dates';
import {
  calculateTerminationEntitlement,
  getNoticeRule,
  type TerminationEntitlement,
} from '@/engine/employment-standards/termination';
import { addCents, type Cents, maxCents, multiplyCents, subtractCents } from '@/engine/money';
import { PAYROLL_YEAR } from '@/engine/payroll';
import { calculateTerminationTax, prorateSalary } from '@/engine/payroll/termination-tax';
import { WEEKS_PER_YEAR } from '@/engine/periods';
import { asDuration, asMoney, asShortMoney, asYearsAndMonths } from '@/lib/figure';
import { payMessages } from '@/locales/calculators/pay/common';
import { messages } from '@/locales/calculators/pay/severance';
import { standardsMessages } from '@/locales/calculators/pay/standards';
import { isProvisional } from '@/rates/provenance';

import { severanceInputs, type SeveranceValues } from './inputs';
import { createTaxSections } from './tax-sections';

interface LegalMinimum extends TerminationEntitlement {
  weeksInLieu: number;
  payInLieu: Cents;
  severancePay: Cents;
  total: Cents;
}

export const severance = defineCalculator({
  id: 'severance',
  inputs: severanceInputs,
  compute(values) {
    const { province, salary, startDate, endDate, sentToRrsp } = values;
    if (startDate > endDate) return rejectInput('startDate', messages.startAfterEnd);
    const minimum = calculateLegalMinimum(values);
    const { payInLieu, noticeWeeks } = minimum;
    const payment = maxCents(minimum.total, values.offer ?? minimum.total);
    const retiringAllowance = subtractCents(payment, payInLieu);
    if (sentToRrsp > retiringAllowance) {
      return rejectInput('sentToRrsp', messages.rrspExceedsAllowance({ amount: asShortMoney(retiringAllowance) }));
    }
    const employmentIncome = values.employmentIncome ?? prorateSalary(salary, startDate, endDate);
    const tax = calculateTerminationTax({ ...values, payInLieu, retiringAllowance, employmentIncome });
    const { totals, sections } = createTaxSections(tax, payment, sentToRrsp);

    return {
      headline: createMoneyLine(messages, 'legalMinimum', minimum.total),
      summary: messages.summary({
        service: asYearsAndMonths(minimum.serviceMonths),
        inJurisdiction: getInJurisdiction(getJurisdiction(values)),
      }),
      sideFigures: [
        { key: 'noticeWeeks', label: messages.notice, figure: asDuration(noticeWeeks, 'weeks') },
        ...totals,
      ],
      notices: createNotices(values, minimum),
      sections: [createMinimumSection(minimum, salary), ...(payment > 0 ? sections : [])],
      links: [
        {
          calculatorId: 'ei-benefits',
          values: { province, salary, claimDate: endDate, otherIncome: addCents(employmentIncome, payment) },
        },
      ],
      assumptions: [
        messages.scopeAssumption,
        province === 'QC' ? messages.quebecTaxAssumption : messages.taxAssumption,
        payMessages.singleAssumption,
      ],
      estimatedInputs: { employmentIncome: asMoney(employmentIncome) },
      buildTables: () => [createNoticeTable(values, noticeWeeks)],
    };
  },
});

function calculateLegalMinimum(values: SeveranceValues): LegalMinimum {
  const { salary, startDate, endDate, largeEmployer, noticeGiven } = values;
  const jurisdiction = getJurisdiction(values);
  const entitlement = calculateTerminationEntitlement({
    jurisdiction,
    startDate,
    endDate,
    isLargeEmployer: largeEmployer,
  });
  const weeksInLieu = Math.max(0, entitlement.noticeWeeks - noticeGiven);
  const payInLieu = multiplyCents(salary, weeksInLieu / WEEKS_PER_YEAR);
  const severancePay = multiplyCents(salary, entitlement.severanceWeeks / WEEKS_PER_YEAR);
  return { ...entitlement, weeksInLieu, payInLieu, severancePay, total: addCents(payInLieu, severancePay) };
}

function createMinimumSection(minimum: LegalMinimum, salary: Cents): Section {
  const createWeeksLine = (key: 'payInLieu' | 'severancePay', weekCount: number): Line => {
    const weeks = asDuration(weekCount, 'weeks', { maxDecimals: 4 });
    const formula = messages.weeksOfSalary({ weeks, salary: asShortMoney(salary), total: WEEKS_PER_YEAR });
    return createMoneyLine(messages, key, minimum[key], {
      hideWhenZero: key === 'severancePay',
      ...createWorkingOption(createMoneyStep(formula, minimum[key])),
    });
  };
  return {
    title: messages.minimumSection,
    lines: [
      createWeeksLine('payInLieu', minimum.weeksInLieu),
      createWeeksLine('severancePay', minimum.severanceWeeks),
      createMoneyLine(messages, 'legalMinimum', minimum.total, { role: 'total' }),
    ],
  };
}

function createNotices(values: SeveranceValues, minimum: LegalMinimum): Notice[] {
  const { offer, endDate } = values;
  const notices: Notice[] = [];
  if (offer !== null && offer < minimum.total) {
    notices.push({
      tone: 'danger',
      message: messages.offerBelowMinimum({ amount: asMoney(subtractCents(minimum.total, offer)) }),
    });
  }
  const fromLargeEmployer = calculateLegalMinimum({ ...values, largeEmployer: true }).severancePay;
  if (fromLargeEmployer > minimum.severancePay) {
    notices.push({ tone: 'warning', message: messages.largeEmployerNotice({ amount: asMoney(fromLargeEmployer) }) });
  }
  if (isProvisional(getNoticeRule(getJurisdiction(values), endDate))) {
    notices.push({ tone: 'warning', message: messages.provisionalNotice });
  }
  if (getCalendarYear(endDate) !== PAYROLL_YEAR) {
    notices.push({ tone: 'info', message: payMessages.otherYearNotice({ year: PAYROLL_YEAR }) });
  }
  return [...notices, { tone: 'info', message: messages.mayBeOwedMore }];
}

function createNoticeTable(values: SeveranceValues, noticeWeeks: number): Table {
  const { steps, mustExceedStep } = getNoticeRule(getJurisdiction(values), values.endDate);
  const describeService = mustExceedStep ? messages.moreThan : messages.atLeast;
  return {
    title: messages.noticeTable,
    headings: [standardsMessages.service, messages.notice],
    rows: steps.map(({ months, days, weeks }) => ({
      label: describeService({ service: months > 0 ? asYearsAndMonths(months) : asDuration(days, 'days') }),
      cells: [asDuration(weeks, 'weeks')],
      highlighted: weeks === noticeWeeks,
    })),
  };
}
