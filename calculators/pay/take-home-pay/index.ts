import {
  createOptions,
  defineCalculator,
  defineInputs,
  type Link,
  provinceInput,
  type ValuesOf,
} from '@/calculators/model';
import {
  firstPayDateInput,
  hourlyRateInput,
  hoursPerWeekInput,
  jobInputs,
  pickJobValues,
  rejectNegativePay,
  salaryInput,
  toJob,
} from '@/calculators/pay/shared/pay-inputs';
import {
  createPayDonut,
  createPeriodTable,
  createTakeHomeLines,
  getTakeHomeShares,
  listJobAssumptions,
  PERIOD_COUNTS,
} from '@/calculators/pay/shared/take-home-report';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { payFrequencyInput } from '@/calculators/shared/pay-frequency';
import { divideCents, getRatio, multiplyCents } from '@/engine/money';
import { calculateTakeHome, listPayDates, type Paycheque, PAYROLL_YEAR, type TakeHome } from '@/engine/payroll';
import { WEEKS_PER_YEAR } from '@/engine/periods';
import { asDate, asMoney, asPercent, asShortMoney } from '@/lib/figure';
import { payMessages } from '@/locales/calculators/pay/common';
import { messages } from '@/locales/calculators/pay/take-home-pay';
import type { Message } from '@/locales/message';
import { inProvince } from '@/locales/province-phrases';

import {
  type ChequeYear,
  createChequeChart,
  createChequeTable,
  createChequeYear,
  createReconciliationSection,
  createStopSection,
  explainAverage,
} from './cheque-year';

const IS_HOURLY = { payBasis: 'hourly' } as const;

const inputs = defineInputs({
  payBasis: {
    type: 'choice',
    label: messages.payBasis,
    options: createOptions(['salary', 'hourly'], messages),
    default: 'salary',
  },
  salary: { ...salaryInput, showWhen: { payBasis: 'salary' } },
  hourlyRate: { ...hourlyRateInput, showWhen: IS_HOURLY },
  hoursPerWeek: { ...hoursPerWeekInput, showWhen: IS_HOURLY, help: messages.hoursPerWeekHelp },
  province: provinceInput,
  frequency: payFrequencyInput,
  firstPayDate: firstPayDateInput,
  ...jobInputs,
});

export const takeHomePay = defineCalculator({
  id: 'take-home-pay',
  inputs,
  compute(values) {
    const { province } = values;
    const isHourly = values.payBasis === 'hourly';
    const salary = isHourly ? multiplyCents(values.hourlyRate, values.hoursPerWeek * WEEKS_PER_YEAR) : values.salary;
    const takeHome = calculateTakeHome(toJob(values, salary));
    const { job, netPay } = takeHome;
    const year = createChequeYear(job, listPayDates(PAYROLL_YEAR, values.frequency, values.firstPayDate));
    if (year.first.netPay < 0) {
      return rejectNegativePay(
        isHourly ? 'hourlyRate' : 'salary',
        salary,
        multiplyCents(year.first.netPay, year.cheques.length),
      );
    }
    const averageCheque = divideCents(netPay, year.cheques.length);

    return {
      headline: createMoneyLine(payMessages, 'netYearly', netPay),
      summary: describeTakeHome(takeHome),
      sideFigures: [
        createMoneyLine(messages, 'averageCheque', averageCheque),
        createMoneyLine(messages, 'firstCheque', year.first.netPay),
        createMoneyLine(messages, 'lastCheque', year.last.netPay),
      ],
      notices:
        year.first.netPay === averageCheque ? [] : [{ tone: 'info', message: explainAverage(year, averageCheque) }],
      sections: [
        { title: payMessages.yearSection, lines: createTakeHomeLines(takeHome) },
        createStopSection(year),
        createReconciliationSection(year, netPay),
      ],
      links: createLinks(values, takeHome, year),
      assumptions: [...listJobAssumptions(job), messages.chequeAssumption({ total: year.cheques.length })],
      buildCharts: () => [createChequeChart(year), createPayDonut(getTakeHomeShares(takeHome), salary, province)],
      buildTables: () => [createChequeTable(year), createPeriodTable(takeHome)],
    };
  },
});

function describeTakeHome({ job, netPay }: TakeHome): Message {
  const params = {
    salary: asShortMoney(job.salary),
    inProvince: inProvince[job.province],
    monthly: asMoney(divideCents(netPay, PERIOD_COUNTS.month)),
  };
  if (netPay > job.salary) return messages.creditsSummary(params);
  return messages.summary({ ...params, share: asPercent(getRatio(netPay, job.salary), { decimals: 1 }) });
}

function createStubLink({ job }: TakeHome, { input, payDate }: Paycheque, label: Message): Link {
  const { province, periodsPerYear, nonCashBenefits, employerRrsp, unionDues, afterTaxDeductions } = input;
  const values = {
    province,
    payDate,
    periodsPerYear: String(periodsPerYear),
    grossPay: input.wages,
    rrsp: divideCents(job.rrsp, periodsPerYear),
    rpp: divideCents(job.rpp, periodsPerYear),
    employerRrsp,
    unionDues,
    nonCashBenefits,
    afterTaxDeductions,
    cppExempt: input.isCppExempt,
    samePaySinceJanuary: true,
  };
  return { calculatorId: 'paycheque', values, label };
}

function createLinks(values: ValuesOf<typeof inputs>, takeHome: TakeHome, { first, stops }: ChequeYear): Link[] {
  const { province, frequency, firstPayDate, employerRrsp } = values;
  const { salary } = takeHome.job;
  const jobValues = { ...pickJobValues(values), salary, frequency };
  const stopLinks = stops
    .slice(0, 1)
    .map(({ cheque }) =>
      createStubLink(takeHome, cheque, messages.stopChequeLink({ date: asDate(cheque.payDate, 'monthDay') })),
    );
  return [
    createStubLink(takeHome, first, messages.stubLink),
    ...stopLinks,
    { calculatorId: 'bonus', values: { ...jobValues, firstPayDate } },
    { calculatorId: 'raise', values: jobValues },
    { calculatorId: 'job-offers', values: { provinceA: province, salaryA: salary, employerRrspA: employerRrsp } },
    { calculatorId: 'budget', values: { monthlyIncome: divideCents(takeHome.netPay, PERIOD_COUNTS.month) } },
  ];
}
