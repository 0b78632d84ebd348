import { defineInputs, type ValuesOf } from '@/calculators/model';
import { salaryInput } from '@/calculators/pay/shared/pay-inputs';
import { coveredDateInput, jurisdictionInputs } from '@/calculators/pay/shared/standards';
import { toCents } from '@/engine/money';
import { PAYROLL_YEAR } from '@/engine/payroll';
import { asShortMoney } from '@/lib/figure';
import { payMessages } from '@/locales/calculators/pay/common';
import { messages } from '@/locales/calculators/pay/severance';
import { employmentStandardsTable } from '@/rates/employment-standards';

const { minEmployerPayroll, minEmployeesInClosure } = employmentStandardsTable.ontarioSeverance;
const taxInput = { type: 'money', group: messages.taxGroup } as const;

export const severanceInputs = defineInputs({
  salary: salaryInput,
  startDate: { type: 'date', label: messages.startDate, example: '2019-03-04' },
  endDate: { ...coveredDateInput, label: messages.endDate, example: `${PAYROLL_YEAR}-09-30` },
  ...jurisdictionInputs,
  largeEmployer: {
    type: 'switch',
    label: messages.largeEmployer({ payroll: asShortMoney(toCents(minEmployerPayroll)) }),
    help: messages.largeEmployerHelp({ employees: minEmployeesInClosure }),
    showWhen: { province: 'ON', federallyRegulated: false },
  },
  noticeGiven: { type: 'decimal', label: messages.noticeGiven, unit: 'weeks', max: 260, group: messages.offerGroup },
  offer: { type: 'money', label: messages.offer, help: messages.offerHelp, group: messages.offerGroup, nullable: true },
  sentToRrsp: { ...taxInput, label: payMessages.sentToRrsp },
  employmentIncome: {
    ...taxInput,
    label: messages.employmentIncome,
    help: messages.employmentIncomeHelp,
    nullable: true,
  },
  otherIncome: { ...taxInput, label: messages.otherIncome, help: messages.otherIncomeHelp },
});

export type SeveranceValues = ValuesOf<typeof severanceInputs>;
