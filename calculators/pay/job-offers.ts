import {
  type AmountOrPercent,
  defineCalculator,
  provinceInput,
  resolveAmount,
  type Section,
  type Table,
} from '@/calculators/model';
import { prefixKeys } from '@/calculators/shared/line-keys';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { createChargeLines } from '@/calculators/shared/return-charges';
import type { ProvinceCode } from '@/constants/provinces';
import { addCents, type Cents, divideCents, subtractCents } from '@/engine/money';
import { calculateTakeHome, createJob, type TakeHome } from '@/engine/payroll';
import { WEEKS_PER_YEAR } from '@/engine/periods';
import { asMoney } from '@/lib/figure';
import { payMessages } from '@/locales/calculators/pay/common';
import { messages } from '@/locales/calculators/pay/job-offers';
import type { Message } from '@/locales/message';
import { provinceNames } from '@/locales/provinces';
import { reportMessages } from '@/locales/report';

import { createPayrollTaxLine, OPTIONAL_DEDUCTION } from './shared/lines';
import { hoursPerWeekInput, jobInputs, salaryInput } from './shared/pay-inputs';
import { PERIOD_COUNTS } from './shared/take-home-report';

type Letter = 'A' | 'B';

interface OfferTerms {
  province: ProvinceCode;
  salary: Cents;
  bonus: Cents;
  employerRrsp: AmountOrPercent;
  costs: Cents;
  hoursPerWeek: number;
  vacationWeeks: number;
}

interface Offer extends TakeHome {
  letter: Letter;
  name: Message;
  costs: Cents;
  /** Take-home plus the employer's RRSP match, less the costs of the job. */
  value: Cents;
  valuePerHour: Cents;
}

function createOfferInputs(letter: Letter, exampleSalary: number) {
  const name = messages.offer({ letter });
  const group = messages[`detailsGroup${letter}`];
  return {
    salary: {
      type: 'money',
      label: messages.salary({ name }),
      example: exampleSalary,
      quickValues: salaryInput.quickValues,
    },
    province: { ...provinceInput, label: messages.province({ name }) },
    bonus: { type: 'money', label: messages.bonus, group },
    employerRrsp: { ...jobInputs.employerRrsp, group },
    costs: { type: 'money', label: messages.costs, help: messages.costsHelp, group },
    hoursPerWeek: { ...hoursPerWeekInput, group },
    vacationWeeks: {
      type: 'decimal',
      label: messages.vacationWeeks,
      unit: 'weeks',
      default: 3,
      max: WEEKS_PER_YEAR - 1,
      group,
    },
  } as const;
}

const inputsA = createOfferInputs('A', 80_000);
const inputsB = createOfferInputs('B', 88_000);

export const jobOffers = defineCalculator({
  id: 'job-offers',
  inputs: {
    salaryA: inputsA.salary,
    provinceA: inputsA.province,
    salaryB: inputsB.salary,
    provinceB: inputsB.province,
    bonusA: inputsA.bonus,
    employerRrspA: inputsA.employerRrsp,
    costsA: inputsA.costs,
    hoursPerWeekA: inputsA.hoursPerWeek,
    vacationWeeksA: inputsA.vacationWeeks,
    bonusB: inputsB.bonus,
    employerRrspB: inputsB.employerRrsp,
    costsB: inputsB.costs,
    hoursPerWeekB: inputsB.hoursPerWeek,
    vacationWeeksB: inputsB.vacationWeeks,
  },
  compute(values) {
    const readOffer = (letter: Letter) =>
      evaluateOffer(letter, {
        province: values[`province${letter}`],
        salary: values[`salary${letter}`],
        bonus: values[`bonus${letter}`],
        employerRrsp: values[`employerRrsp${letter}`],
        costs: values[`costs${letter}`],
        hoursPerWeek: values[`hoursPerWeek${letter}`],
        vacationWeeks: values[`vacationWeeks${letter}`],
      });
    const offers = [readOffer('A'), readOffer('B')] as const;
    const [better, worse] = offers[0].value >= offers[1].value ? offers : [offers[1], offers[0]];
    const difference = subtractCents(better.value, worse.value);
    const monthly = asMoney(divideCents(difference, PERIOD_COUNTS.month));

    return {
      headline: {
        key: 'difference',
        label: difference === 0 ? messages.difference : messages.lead({ name: better.name }),
        figure: asMoney(difference),
      },
      summary: difference === 0 ? messages.tieSummary : messages.summary({ letter: better.letter, monthly }),
      sideFigures: offers.map(({ letter, name, value }) => ({
        key: `offer${letter}Value`,
        label: name,
        figure: asMoney(value),
      })),
      notices:
        worse.valuePerHour > better.valuePerHour
          ? [{ tone: 'info', message: messages.betterPerHour({ letter: worse.letter }) }]
          : [],
      sections: offers.map(createOfferSection),
      links: offers.map(({ letter, job }) => ({
        calculatorId: 'take-home-pay',
        values: {
          province: job.province,
          salary: job.salary,
          employerRrsp: { mode: 'amount', value: job.employerRrsp },
        },
        label: messages.chequesLink({ letter }),
      })),
      assumptions: [
        messages.fullYearAssumption,
        payMessages.singleAssumption,
        ...(offers.some(({ job }) => job.employerRrsp > 0) ? [messages.rrspAssumption] : []),
      ],
      buildTables: () => [createComparisonTable(offers)],
    };
  },
});

function evaluateOffer(letter: Letter, terms: OfferTerms): Offer {
  const { province, salary, bonus, costs, hoursPerWeek, vacationWeeks } = terms;
  const employerRrsp = resolveAmount(terms.employerRrsp, salary);
  const takeHome = calculateTakeHome(createJob({ province, salary: addCents(salary, bonus), employerRrsp }));
  const value = subtractCents(addCents(takeHome.netPay, employerRrsp), costs);
  const valuePerHour = divideCents(value, hoursPerWeek * (WEEKS_PER_YEAR - vacationWeeks));
  return { ...takeHome, letter, name: messages.offer({ letter }), costs, value, valuePerHour };
}

function createOfferSection({ letter, name, job, taxReturn, payrollTax, costs, value }: Offer): Section {
  const lines = [
    createMoneyLine(payMessages, 'grossPay', job.salary),
    ...createChargeLines(taxReturn, 'subtract'),
    createPayrollTaxLine(payrollTax),
    createMoneyLine(payMessages, 'employerRrsp', job.employerRrsp, { hideWhenZero: true }),
    createMoneyLine(messages, 'costs', costs, OPTIONAL_DEDUCTION),
    createMoneyLine(messages, 'value', value, { role: 'total' }),
  ];
  return {
    title: reportMessages.labelledValue({ label: name, value: provinceNames[job.province] }),
    lines: prefixKeys(`offer${letter}`, lines),
  };
}

function createComparisonTable(offers: readonly Offer[]): Table {
  const createRow = (label: Message, getAmount: (offer: Offer) => Cents) => ({
    label,
    cells: offers.map((offer) => asMoney(getAmount(offer))),
  });
  return {
    title: messages.sideBySide,
    headings: [payMessages.year, ...offers.map(({ name }) => name)],
    rows: [
      createRow(payMessages.grossPay, ({ job }) => job.salary),
      createRow(payMessages.netCharges, ({ job, netPay }) => subtractCents(job.salary, netPay)),
      createRow(payMessages.netPay, ({ netPay }) => netPay),
      { ...createRow(messages.value, ({ value }) => value), highlighted: true },
      createRow(messages.valuePerHour, ({ valuePerHour }) => valuePerHour),
    ],
  };
}
