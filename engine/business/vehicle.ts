import type { ProvinceCode } from '@/constants/provinces';
import { automobileTable } from '@/rates/automobile';

import { type Cents, getRatio, minCents, multiplyCents, toCents } from '../money';
import { DAYS_PER_YEAR } from '../periods';
import { getCombinedRate, getSalesTaxRates } from '../sales-tax';

const TERRITORIES: readonly ProvinceCode[] = ['NT', 'NU', 'YT'];

const { deductionLimits, limitFormulas, allowance, standbyCharge, reducedStandbyCharge } = automobileTable;

/** The monthly limits are prorated by days, so a full year counts as slightly more than 12 months. */
const LIMIT_MONTHS_PER_YEAR = DAYS_PER_YEAR / limitFormulas.daysPerMonth;

interface Distances {
  businessKm: number;
  personalKm: number;
}

export interface DistanceCharge {
  km: number;
  dollarsPerKm: number;
  amount: Cents;
}

function createDistanceCharge(km: number, dollarsPerKm: number): DistanceCharge {
  return { km, dollarsPerKm, amount: toCents(km * dollarsPerKm) };
}

export function getBusinessShare({ businessKm, personalKm }: Distances): number {
  return getRatio(businessKm, businessKm + personalKm);
}

export function limitYearlyInterest(interestPaid: Cents): Cents {
  return minCents(interestPaid, toCents(deductionLimits.monthlyInterest * LIMIT_MONTHS_PER_YEAR));
}

/** `leasePayments` include sales tax; `listPrice` does not. */
export function limitYearlyLease(leasePayments: Cents, listPrice: Cents, province: ProvinceCode): Cents {
  const taxFactor = 1 + getCombinedRate(getSalesTaxRates(province));
  const costCeiling = toCents(deductionLimits.passengerCost);
  return minCents(
    toCents(deductionLimits.monthlyLease * taxFactor * LIMIT_MONTHS_PER_YEAR),
    multiplyCents(leasePayments, costCeiling / Math.max(costCeiling, limitFormulas.listPriceShare * listPrice)),
  );
}

/** The per-kilometre allowance that an employer may pay tax-free, by tier. */
export function calculateAllowanceTiers(
  businessKm: number,
  province: ProvinceCode,
): Record<'firstTier' | 'secondTier', DistanceCharge> {
  const rates = TERRITORIES.includes(province) ? allowance.territories : allowance.provinces;
  const firstTierKm = Math.min(businessKm, allowance.firstTierKm);
  return {
    firstTier: createDistanceCharge(firstTierKm, rates.firstTier),
    secondTier: createDistanceCharge(businessKm - firstTierKm, rates.secondTier),
  };
}

/** Costs include sales tax. */
interface CompanyCar extends Distances {
  ownership: 'owned' | 'leased';
  vehicleCost: Cents;
  monthlyLease: Cents;
  monthsAvailable: number;
}

interface CompanyCarBenefit {
  fullStandbyCharge: Cents;
  standbyCharge: Cents;
  perKmBenefit: DistanceCharge;
  /** Less than `perKmBenefit` when electing a share of the standby charge is allowed and lower. */
  operatingBenefit: Cents;
}

export function calculateCompanyCarBenefit(car: CompanyCar): CompanyCarBenefit {
  const { ownership, vehicleCost, monthlyLease, monthsAvailable, personalKm } = car;
  const { monthlyRateOfCost, leaseShare } = standbyCharge;
  const fullStandbyCharge =
    ownership === 'owned'
      ? multiplyCents(vehicleCost, monthlyRateOfCost * monthsAvailable)
      : multiplyCents(monthlyLease, (leaseShare.numerator * monthsAvailable) / leaseShare.denominator);
  const perKmBenefit = createDistanceCharge(personalKm, automobileTable.operatingBenefit.perPersonalKm);
  if (getBusinessShare(car) <= reducedStandbyCharge.businessShareAbove) {
    return { fullStandbyCharge, standbyCharge: fullStandbyCharge, perKmBenefit, operatingBenefit: perKmBenefit.amount };
  }

  const personalUseShare = Math.min(1, personalKm / (reducedStandbyCharge.personalKmPerMonth * monthsAvailable));
  const reducedCharge = multiplyCents(fullStandbyCharge, personalUseShare);
  const electedBenefit = multiplyCents(reducedCharge, automobileTable.operatingBenefitElection.shareOfStandbyCharge);
  return {
    fullStandbyCharge,
    standbyCharge: reducedCharge,
    perKmBenefit,
    operatingBenefit: minCents(perKmBenefit.amount, electedBenefit),
  };
}
