import type { ProvinceCode } from '@/constants/provinces';
import { calculateContributions, calculateEmployerContributions, getPensionPlan } from '@/engine/contributions';
import { toCents } from '@/engine/money';
import { asMoney, asRate } from '@/lib/figure';
import { messages } from '@/locales/rate-sheet/payroll';
import { contributionsTable } from '@/rates/contributions';

import { asDollars, createLines, createSectionCard, type RateCard } from './cards';

function calculateAtEarnings(province: ProvinceCode, dollars: number) {
  const earnings = toCents(dollars);
  return {
    employee: calculateContributions(province, { employmentIncome: earnings }),
    employer: calculateEmployerContributions(province, { employmentIncome: earnings }),
    selfEmployed: calculateContributions(province, { selfEmploymentIncome: earnings }),
  };
}

export function listPensionPlanCards(province: ProvinceCode): RateCard[] {
  const plan = getPensionPlan(province);
  const { employee, employer, selfEmployed } = calculateAtEarnings(province, plan.yampe);
  const lines = createLines(
    plan,
    [messages.exemption, asDollars(plan.exemption)],
    [messages.ceiling, asDollars(plan.ympe)],
    [messages.secondCeiling, asDollars(plan.yampe)],
    [messages.employeeRate, asRate(plan.baseRate + plan.firstAdditionalRate)],
    [messages.secondRate, asRate(plan.secondAdditionalRate)],
    [messages.employeeMaximum, asMoney(employee.cppOnEmployment.amount)],
    [messages.employerMaximum, asMoney(employer.cpp.amount)],
    [messages.selfEmployedMaximum, asMoney(selfEmployed.cppOnSelfEmployment.amount)],
  );
  return [createSectionCard(province === 'QC' ? messages.qpp : messages.cpp, lines)];
}

export function listEmploymentInsuranceCards(province: ProvinceCode): RateCard[] {
  const { ei } = contributionsTable;
  const { employee, employer } = calculateAtEarnings(province, ei.maxInsurable);
  const lines = createLines(
    ei,
    [messages.maxInsurable, asDollars(ei.maxInsurable)],
    [messages.employeeRate, asRate(province === 'QC' ? ei.quebecRate : ei.rate)],
    [messages.employeeMaximum, asMoney(employee.ei.amount)],
    [messages.employerMaximum, asMoney(employer.ei.amount)],
  );
  return [createSectionCard(messages.premiums, lines)];
}

export function listParentalInsuranceCards(province: ProvinceCode): RateCard[] {
  const { qpip } = contributionsTable;
  const { employee, employer, selfEmployed } = calculateAtEarnings(province, qpip.maxInsurable);
  const lines = createLines(
    qpip,
    [messages.maxInsurable, asDollars(qpip.maxInsurable)],
    [messages.employeeRate, asRate(qpip.employeeRate)],
    [messages.employerRate, asRate(qpip.employerRate)],
    [messages.selfEmployedRate, asRate(qpip.selfEmployedRate)],
    [messages.employeeMaximum, asMoney(employee.qpipOnEmployment.amount)],
    [messages.employerMaximum, asMoney(employer.qpip.amount)],
    [messages.selfEmployedMaximum, asMoney(selfEmployed.qpipOnSelfEmployment.amount)],
  );
  return [createSectionCard(messages.premiums, lines)];
}
