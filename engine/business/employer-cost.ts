import type { ProvinceCode } from '@/constants/provinces';
import { employerTaxTable } from '@/rates/employer-taxes';

import { calculateEmployerContributions } from '../contributions';
import { addCents, type Cents, getExcess, minCents, subtractCents, toCents, toDollars, ZERO_CENTS } from '../money';
import { findTier } from '../payroll/tiers';
import { createRatedAmount, type RatedAmount } from '../rated-amount';

const NO_TAX = createRatedAmount(0, ZERO_CENTS);
const BASIS_POINTS_PER_UNIT = 10_000;
const DOLLARS_PER_MILLION = 1_000_000;

interface Employment {
  province: ProvinceCode;
  salary: Cents;
  isEiExempt: boolean;
  /** The year's pay of all other employees in the province. */
  otherPayroll?: Cents;
  /** Primary and manufacturing employers pay Quebec's health services fund at a lower rate. */
  isPrimarySector?: boolean;
}

export interface EmployerCost {
  contributions: ReturnType<typeof calculateEmployerContributions>;
  /** On the whole payroll, this salary included. */
  payrollTax: RatedAmount;
  payrollTaxWithoutSalary: Cents;
  addedPayrollTax: Cents;
  labourStandards: RatedAmount;
  /** Everything that the employer pays on top of the salary. */
  total: Cents;
}

function calculateOntarioTax(payroll: Cents): RatedAmount {
  const { ontario, ontarioExemptionLimit } = employerTaxTable;
  const exemption = payroll > toCents(ontarioExemptionLimit.maxPayroll) ? ZERO_CENTS : toCents(ontario.exemption);
  return createRatedAmount(findTier(ontario.rateByPayroll, payroll).rate, getExcess(payroll, exemption));
}

function calculateNotchedTax(payroll: Cents, rule: typeof employerTaxTable.manitoba): RatedAmount {
  return payroll > toCents(rule.notchUpTo)
    ? createRatedAmount(rule.fullRate, payroll)
    : createRatedAmount(rule.notchRate, getExcess(payroll, toCents(rule.exemption)));
}

function calculateQuebecHealthFund(payroll: Cents, isPrimarySector = false): RatedAmount {
  const { lowPayroll, highPayroll, general, primary } = employerTaxTable.quebecHealthFund;
  const { intercept, perMillion } = isPrimarySector ? primary : general;
  const millions = Math.min(highPayroll, Math.max(lowPayroll, toDollars(payroll))) / DOLLARS_PER_MILLION;
  // Revenu Québec rounds the percentage to two decimals.
  const basisPoints = Math.round((intercept + perMillion * millions) * BASIS_POINTS_PER_UNIT);
  return createRatedAmount(basisPoints / BASIS_POINTS_PER_UNIT, payroll);
}

function calculatePayrollTax(payroll: Cents, { province, isPrimarySector }: Employment): RatedAmount {
  const { britishColumbia, manitoba, newfoundland } = employerTaxTable;
  switch (province) {
    case 'BC':
      return calculateNotchedTax(payroll, britishColumbia);
    case 'MB':
      return calculateNotchedTax(payroll, manitoba);
    case 'NL':
      return createRatedAmount(newfoundland.rate, getExcess(payroll, toCents(newfoundland.exemption)));
    case 'ON':
      return calculateOntarioTax(payroll);
    case 'QC':
      return calculateQuebecHealthFund(payroll, isPrimarySector);
    default:
      return NO_TAX;
  }
}

/** The year's statutory cost of one salary. */
export function calculateEmployerCost(employment: Employment): EmployerCost {
  const { province, salary, isEiExempt, otherPayroll = ZERO_CENTS } = employment;
  const contributions = calculateEmployerContributions(province, { employmentIncome: salary, isEiExempt });
  const payrollTax = calculatePayrollTax(addCents(otherPayroll, salary), employment);
  const payrollTaxWithoutSalary = calculatePayrollTax(otherPayroll, employment).amount;
  const addedPayrollTax = subtractCents(payrollTax.amount, payrollTaxWithoutSalary);
  const { rate, maxPayPerEmployee } = employerTaxTable.quebecLabourStandards;
  const labourStandards =
    province === 'QC' ? createRatedAmount(rate, minCents(salary, toCents(maxPayPerEmployee))) : NO_TAX;
  const total = addCents(contributions.total, addedPayrollTax, labourStandards.amount);
  return { contributions, payrollTax, payrollTaxWithoutSalary, addedPayrollTax, labourStandards, total };
}
