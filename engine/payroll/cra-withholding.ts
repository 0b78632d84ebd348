// Income tax on one cheque by Option 1 of the CRA's guide T4127. Letters in comments are the guide's variables.
import {
  addCents,
  type Cents,
  floorAtZero,
  getExcess,
  multiplyCents,
  roundToCents,
  sumCents,
  ZERO_CENTS,
} from '../money';
import { createRatedAmount } from '../rated-amount';
import type { AnnualBasis, AnnualTax } from './annual-tax';
import type { ContributionRates, PensionRates, PremiumRates } from './contribution-rates';
import {
  calculateEiPremium,
  calculateFirstTier,
  getPensionableBonus,
  getRegularIncome,
  getRegularPensionableIncome,
  type PensionDeduction,
  prorateByPensionableMonths,
} from './contributions';
import type { PayInput } from './pay-input';

export type BonusTax =
  | { method: 'rate'; rate: number; base: Cents; amount: Cents }
  | { method: 'difference'; annualTaxWith: Cents; annualTaxWithout: Cents; amount: Cents };

/** One government's tax on a cheque. */
export interface TaxWithholding {
  annual: AnnualTax;
  onRegularPay: Cents;
  onBonus: BonusTax | null;
  amount: Cents;
}

interface AnnualBases {
  regular: AnnualBasis;
  bonus: { without: AnnualBasis; with: AnnualBasis } | null;
}

/** The online calculator grants the full credit once earnings, not contributions, reach the ceiling. */
function annualizeBasePension(input: PayInput, pension: PensionRates, bonuses: readonly Cents[]): Cents {
  if (input.isCppExempt) return ZERO_CENTS;
  const { periodsPerYear, yearToDate } = input;
  const income = getRegularPensionableIncome(input);
  const maximum = prorateByPensionableMonths(pension.baseMaximum, input);
  if (yearToDate.pensionable + income >= prorateByPensionableMonths(pension.ceiling, input)) return maximum;

  const baseShare = pension.baseRate / pension.rate;
  const contribution = calculateFirstTier(income, input, pension).amount;
  // The bonus method rounds each period's share, where regular pay rounds the year's.
  const annualized =
    bonuses.length === 0
      ? periodsPerYear * contribution * baseShare
      : bonuses.reduce<number>(
          (total, bonus) => total + multiplyCents(multiplyCents(bonus, pension.rate), baseShare),
          periodsPerYear * multiplyCents(contribution, baseShare),
        );
  return roundToCents(Math.min(Math.max(annualized, yearToDate.cpp * baseShare), maximum));
}

function annualizeEiPremium(input: PayInput, ei: PremiumRates, bonuses: readonly Cents[]): Cents {
  if (input.isEiExempt) return ZERO_CENTS;
  const { periodsPerYear, wages, yearToDate } = input;
  if (yearToDate.insurable + wages >= ei.ceiling) return ei.maximum;
  const annualized =
    bonuses.length === 0
      ? periodsPerYear * calculateEiPremium(wages, input, ei).amount
      : (periodsPerYear * wages + sumCents(bonuses)) * ei.rate;
  return roundToCents(Math.min(Math.max(annualized, yearToDate.ei), ei.maximum));
}

function annualizeQpipPremium(input: PayInput, qpip: PremiumRates | undefined, bonusTotal: number): Cents {
  if (!qpip || input.isQpipExempt) return ZERO_CENTS;
  return roundToCents(Math.min((input.periodsPerYear * input.wages + bonusTotal) * qpip.rate, qpip.maximum));
}

function createBasis(
  taxableIncome: Cents,
  bonuses: readonly Cents[],
  input: PayInput,
  { pension, ei, qpip }: ContributionRates,
  pensionableBonuses = bonuses,
): AnnualBasis {
  const bonusTotal = sumCents(bonuses);
  return {
    taxableIncome,
    netIncome: roundToCents(taxableIncome + input.annualNorthernDeduction),
    employmentIncome: roundToCents(input.periodsPerYear * getRegularIncome(input) + bonusTotal),
    creditableContributions: [
      annualizeBasePension(input, pension, pensionableBonuses),
      annualizeEiPremium(input, ei, bonuses),
      annualizeQpipPremium(input, qpip?.employee, bonusTotal),
    ],
    labourFundPurchases: input.annualLabourFundPurchases,
    dependantCount: input.dependantCount,
  };
}

export function createAnnualBases(input: PayInput, rates: ContributionRates, deduction: PensionDeduction): AnnualBases {
  // The employer's RRSP contribution is both income and a deduction, so it cancels out.
  const periodIncome =
    input.wages + input.nonCashBenefits - input.planContributions - input.unionDues - deduction.regular;
  const taxableIncome = floorAtZero(
    input.periodsPerYear * periodIncome - input.annualNorthernDeduction - input.annualAuthorizedDeductions,
  );
  const regular = createBasis(taxableIncome, [], input, rates);
  if (input.bonus === 0) return { regular, bonus: null };

  const incomeWithout = addCents(taxableIncome, getExcess(input.earlierBonuses, input.earlierBonusDeductions));
  const incomeWith = addCents(incomeWithout, floorAtZero(input.bonus - input.bonusRrsp - deduction.bonus));
  const pensionableBonuses = [input.earlierBonuses, getPensionableBonus(input)];
  return {
    regular,
    bonus: {
      without: createBasis(incomeWithout, [input.earlierBonuses], input, rates),
      with: createBasis(incomeWith, [input.earlierBonuses, input.bonus], input, rates, pensionableBonuses),
    },
  };
}

export function applyBonusRate(base: Cents, rate: number): BonusTax {
  return { method: 'rate', ...createRatedAmount(rate, base) };
}

export function createWithholding(annual: AnnualTax, onRegularPay: Cents, onBonus: BonusTax | null): TaxWithholding {
  return { annual, onRegularPay, onBonus, amount: onBonus ? addCents(onRegularPay, onBonus.amount) : onRegularPay };
}

/** The online calculator rounds to four decimals of a dollar first: 3.434958 becomes 3.4350, then 3.44. */
function divideAmongPeriods(annualTax: Cents, periodsPerYear: number): Cents {
  return roundToCents(Math.round((annualTax * 100) / periodsPerYear) / 100);
}

/** `flatBonusRate` replaces the bonus method when it is not null. */
export function calculateCraWithholding(
  input: PayInput,
  { regular, bonus }: AnnualBases,
  calculateTax: (basis: AnnualBasis) => AnnualTax,
  flatBonusRate: number | null,
): TaxWithholding {
  const annual = calculateTax(regular);
  const onRegularPay = divideAmongPeriods(annual.total, input.periodsPerYear);
  if (!bonus) return createWithholding(annual, onRegularPay, null);
  if (flatBonusRate !== null) {
    const taxableBonus = getExcess(input.bonus, input.bonusRrsp);
    return createWithholding(annual, onRegularPay, applyBonusRate(taxableBonus, flatBonusRate));
  }
  const annualTaxWith = calculateTax(bonus.with).total;
  const annualTaxWithout = calculateTax(bonus.without).total;
  const amount = getExcess(annualTaxWith, annualTaxWithout);
  return createWithholding(annual, onRegularPay, { method: 'difference', annualTaxWith, annualTaxWithout, amount });
}
