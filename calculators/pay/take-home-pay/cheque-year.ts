import type { ColumnChart, Line, Section, Table } from '@/calculators/model';
import { getChequeShares } from '@/calculators/pay/shared/cheque-shares';
import { getDeductionLabels } from '@/calculators/pay/shared/deduction-labels';
import {
  createMoneyStep,
  createProductStep,
  createRefundLine,
  createWorkingOption,
} from '@/calculators/pay/shared/lines';
import { getPayShareLabel, PAY_SHARE_KEYS } from '@/calculators/pay/shared/take-home-report';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import type { IsoDate } from '@/engine/dates';
import { type Cents, multiplyCents, subtractCents } from '@/engine/money';
import {
  calculatePaycheque,
  CONTRIBUTION_KINDS,
  type ContributionKind,
  findFinalContributionCheque,
  type Job,
  type Paycheque,
  projectPayYear,
  sumCheques,
  toPayTerms,
} from '@/engine/payroll';
import { asDate, asMoney, asShortMoney, asText } from '@/lib/figure';
import { payMessages } from '@/locales/calculators/pay/common';
import { messages } from '@/locales/calculators/pay/take-home-pay';
import type { Message } from '@/locales/message';

export interface ChequeYear {
  cheques: readonly Paycheque[];
  first: Paycheque;
  last: Paycheque;
  /** The cheques that take a contribution to its maximum. */
  stops: readonly { kind: ContributionKind; cheque: Paycheque }[];
}

export function createChequeYear(job: Job, payDates: readonly IsoDate[]): ChequeYear {
  const cheques = projectPayYear(toPayTerms(job, payDates.length), payDates);
  const [first] = cheques;
  const last = cheques[cheques.length - 1];
  if (!first || !last) throw new RangeError('payDates is empty');
  const stops = CONTRIBUTION_KINDS.flatMap((kind) => {
    const cheque = findFinalContributionCheque(cheques, kind);
    return cheque ? [{ kind, cheque }] : [];
  });
  return { cheques, first, last, stops };
}

export function explainAverage({ first, last, stops }: ChequeYear, averageCheque: Cents): Message {
  const amounts = { first: asMoney(first.netPay), average: asMoney(averageCheque) };
  const doRatesChange = calculatePaycheque(first.input, last.payDate).netPay !== first.netPay;
  if (stops.length === 0) return doRatesChange ? messages.ratesChange(amounts) : messages.chequesAreEqual(amounts);
  const params = { ...amounts, plan: getDeductionLabels(first.input.province).cpp };
  return doRatesChange ? messages.contributionsStopAndRatesChange(params) : messages.contributionsStop(params);
}

function createStopLine(kind: ContributionKind, { cheques, first, stops }: ChequeYear): Line {
  const line = { key: `${kind}StopDate`, label: getDeductionLabels(first.input.province)[kind] };
  const { annualMaximum } = first.contributions[kind];
  const cheque = stops.find((stop) => stop.kind === kind)?.cheque;
  if (!cheque) {
    const note = messages.belowMaximum({ maximum: asShortMoney(annualMaximum) });
    return { ...line, figure: asText('never', messages.toYearEnd), note };
  }
  return {
    ...line,
    figure: asDate(cheque.payDate, 'short'),
    note: messages.chequeNumber({ number: cheques.indexOf(cheque) + 1, total: cheques.length }),
    ...createWorkingOption(
      createMoneyStep(messages.takenBefore, cheque.input.yearToDate[kind]),
      createMoneyStep(messages.takenThatDay, cheque.contributions[kind].amount),
      createMoneyStep(messages.yearlyMaximum, annualMaximum),
    ),
  };
}

export function createStopSection(year: ChequeYear): Section {
  const kindsPaid = CONTRIBUTION_KINDS.filter((kind) =>
    year.cheques.some(({ contributions }) => contributions[kind].amount > 0),
  );
  const { province } = year.first.input;
  const { cpp2: name } = getDeductionLabels(province);
  const ceiling = asShortMoney(year.first.contributions.pensionCeiling);
  return {
    title: messages.stopSection,
    lines: kindsPaid.map((kind) => createStopLine(kind, year)),
    note: kindsPaid.includes('cpp2') ? messages.secondTierNote({ name, ceiling }) : undefined,
  };
}

export function createReconciliationSection({ cheques, first }: ChequeYear, netYearly: Cents): Section {
  const atJanuaryRate = multiplyCents(first.netPay, cheques.length);
  const chequeTotal = sumCheques(cheques, ({ netPay }) => netPay);
  return {
    title: messages.reconciliationSection,
    lines: [
      createMoneyLine(
        messages,
        'atJanuaryRate',
        atJanuaryRate,
        createWorkingOption(createProductStep(cheques.length, first.netPay, atJanuaryRate)),
      ),
      createMoneyLine(payMessages, 'laterCheques', subtractCents(chequeTotal, atJanuaryRate)),
      createMoneyLine(messages, 'chequeTotal', chequeTotal, { role: 'total' }),
      createRefundLine(subtractCents(netYearly, chequeTotal)),
      createMoneyLine(payMessages, 'netYearly', netYearly, { role: 'total' }),
    ],
  };
}

export function createChequeChart({ cheques, first }: ChequeYear): ColumnChart {
  const shares = cheques.map(getChequeShares);
  return {
    type: 'columns',
    title: messages.chequeChart,
    yUnit: 'money',
    columnLabels: cheques.map(({ payDate }) => asDate(payDate, 'monthDay')),
    series: PAY_SHARE_KEYS.filter((key) => key !== 'otherDeductions' || getChequeShares(first)[key] > 0).map((key) => ({
      label: getPayShareLabel(key, first.input.province),
      values: shares.map((share) => Math.max(0, share[key])),
    })),
  };
}

export function createChequeTable({ cheques, stops }: ChequeYear): Table {
  const columnKeys = ['incomeTax', 'contributions', 'netPay'] as const;
  return {
    title: messages.chequeTable,
    headings: [messages.date, ...columnKeys.map((key) => payMessages[key])],
    rows: cheques.map((cheque) => {
      const shares = getChequeShares(cheque);
      return {
        label: asDate(cheque.payDate, 'monthDay'),
        cells: columnKeys.map((key) => asMoney(shares[key])),
        highlighted: stops.some((stop) => stop.cheque === cheque),
      };
    }),
    note: stops.length > 0 ? messages.chequeTableNote : undefined,
  };
}
