import {
  defineCalculator,
  type LabelledFigure,
  type Line,
  type Section,
  type Table,
  type TimelineChart,
  type Working,
} from '@/calculators/model';
import type { IsoDate } from '@/engine/dates';
import {
  areInstalmentsRequired,
  getFederalInstalmentThreshold,
  getInstalment,
  INSTALMENT_METHODS,
  type Instalment,
  type InstalmentMethod,
  listInstalmentDates,
} from '@/engine/instalments';
import { type Cents, sumAmounts, sumCents } from '@/engine/money';
import { asDate, asMoney, asShortMoney, asText } from '@/lib/figure';
import { taxAuthorityNames } from '@/locales/calculators/tax/tax-authorities';
import { messages } from '@/locales/calculators/tax/tax-instalments';
import { reportMessages } from '@/locales/report';

import { type AuthorityAccount, CALENDAR_YEARS, instalmentInputs, listAccounts } from './tax-instalments-inputs';

interface Payment {
  date: IsoDate;
  amount: Cents;
}

const year = CALENDAR_YEARS.currentYear;
const DUE_DATES = listInstalmentDates(year);

export const taxInstalments = defineCalculator({
  id: 'tax-instalments',
  inputs: instalmentInputs,
  compute(values, { today }) {
    const { method, province } = values;
    const accounts = listAccounts(values);
    const payingAccounts = accounts.filter(areInstalmentsRequired);
    const isRequired = payingAccounts.length > 0;
    const payments = listPayments(payingAccounts, method);
    const nextPayment = payments.find(({ date, amount }) => date >= today && amount > 0);
    const threshold = asShortMoney(getFederalInstalmentThreshold(province));

    return {
      headline: { key: 'total', label: messages.total({ year }), figure: asMoney(sumPayments(payments)) },
      summary: isRequired ? messages.requiredSummary({ year }) : messages.notRequiredSummary({ year, threshold }),
      sideFigures: nextPayment
        ? [
            { key: 'nextPayment', label: messages.nextPayment, figure: asMoney(nextPayment.amount) },
            { key: 'nextDate', label: messages.nextDate, figure: asDate(nextPayment.date, 'short') },
          ]
        : [createRequiredFigure('required', isRequired)],
      badge: reportMessages.taxYearBadge({ year }),
      notices:
        isRequired && method === 'currentYear'
          ? [{ tone: 'warning', message: messages.underestimateWarning({ year }) }]
          : [],
      sections: accounts.map((account) => createAccountSection(account, method)),
      assumptions: [messages.rulesAssumption({ year: CALENDAR_YEARS.priorYear }), messages.interestAssumption],
      estimatedInputs: {
        owingNextYear: asMoney(values.owingTaxYear),
        quebecOwingNextYear: asMoney(values.quebecOwingTaxYear),
        cppPayableNextYear: asMoney(values.cppPayableTaxYear),
      },
      buildCharts: () => (isRequired ? [createTimeline(payments, today, nextPayment)] : []),
      buildTables: () => (isRequired ? [createMethodTable(payingAccounts)] : []),
    };
  },
});

function getCombinedPayment(accounts: readonly AuthorityAccount[], method: InstalmentMethod, dateIndex: number): Cents {
  return sumCents(accounts.map((account) => getInstalment(account, method, dateIndex).amount));
}

function listPayments(accounts: readonly AuthorityAccount[], method: InstalmentMethod): Payment[] {
  return DUE_DATES.map((date, index) => ({ date, amount: getCombinedPayment(accounts, method, index) }));
}

function sumPayments(payments: readonly Payment[]): Cents {
  return sumAmounts(payments);
}

function createRequiredFigure(key: string, isRequired: boolean): LabelledFigure {
  return {
    key,
    label: messages.required,
    figure: asText(isRequired, isRequired ? reportMessages.yes : reportMessages.no),
  };
}

function createInstalmentWorking({ baseYear, base, isCatchUp, amount }: Instalment): Working {
  return {
    steps: [
      { label: messages.base({ year: CALENDAR_YEARS[baseYear] }), figure: asMoney(base) },
      { label: isCatchUp ? messages.halfOfRemainder : messages.oneQuarter, figure: asMoney(amount) },
    ],
    rateGroup: 'keyDates',
  };
}

function createPaymentLines(account: AuthorityAccount, method: InstalmentMethod): Line[] {
  const lines = DUE_DATES.map((date, index) => {
    const instalment = getInstalment(account, method, index);
    return {
      key: `${account.authority}Instalment${index + 1}`,
      label: reportMessages.verbatim({ value: asDate(date) }),
      figure: asMoney(instalment.amount),
      working: createInstalmentWorking(instalment),
    };
  });
  const total = sumPayments(listPayments([account], method));
  return [
    ...lines,
    { key: `${account.authority}Total`, label: reportMessages.total, figure: asMoney(total), role: 'total' },
  ];
}

function createAccountSection(account: AuthorityAccount, method: InstalmentMethod): Section {
  const isRequired = areInstalmentsRequired(account);
  return {
    title: taxAuthorityNames[account.authority],
    lines: [
      createRequiredFigure(`${account.authority}Required`, isRequired),
      ...(isRequired ? createPaymentLines(account, method) : []),
    ],
    note: messages.testNote({ year, threshold: asShortMoney(account.threshold) }),
  };
}

function createTimeline(payments: readonly Payment[], today: IsoDate, nextPayment?: Payment): TimelineChart {
  return {
    type: 'timeline',
    title: messages.dueDates,
    today,
    events: payments.map(({ date, amount }) => ({
      date,
      label: reportMessages.verbatim({ value: asMoney(amount) }),
      highlighted: date === nextPayment?.date,
    })),
  };
}

function createMethodTable(accounts: readonly AuthorityAccount[]): Table {
  const rows = DUE_DATES.map((date, index) => ({
    label: asDate(date, 'monthDay'),
    cells: INSTALMENT_METHODS.map((method) => asShortMoney(getCombinedPayment(accounts, method, index))),
  }));
  const totals = INSTALMENT_METHODS.map((method) => asShortMoney(sumPayments(listPayments(accounts, method))));
  return {
    title: messages.methodTable,
    headings: [messages.nextDate, ...INSTALMENT_METHODS.map((method) => messages[method])],
    rows: [...rows, { label: reportMessages.total, cells: totals, highlighted: true }],
  };
}
