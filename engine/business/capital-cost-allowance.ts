import { automobileTable } from '@/rates/automobile';
import { capitalCostAllowanceTable } from '@/rates/capital-cost-allowance';

import { addCents, type Cents, getExcess, minCents, multiplyCents, subtractCents, toCents, ZERO_CENTS } from '../money';
import { sumAmounts } from '../money';
import { createRatedAmount, type RatedAmount } from '../rated-amount';

const { classes, halfYearRule, acceleratedIncentive, fullWriteOff, proposedWriteOff } = capitalCostAllowanceTable;

export type AssetClass = keyof typeof classes.rates;

const COST_CEILINGS: Partial<Record<AssetClass, number>> = {
  '10.1': automobileTable.deductionLimits.passengerCost,
  '54': automobileTable.deductionLimits.zeroEmissionCost,
};

export interface ClassActivity {
  assetClass: AssetClass;
  openingBalance: Cents;
  /** Before sales tax in a class that has a cost ceiling. */
  additions: Cents;
  unrecoverableTaxRate: number;
  /** For each asset sold, the lesser of its proceeds and its original cost. */
  disposals: Cents;
  isClassEmpty: boolean;
  isFromRelatedPerson: boolean;
  usesProposedWriteOff: boolean;
}

export interface ClassYear {
  firstYearRule: 'halfYear' | 'accelerated' | 'fullWriteOff';
  capitalCost: Cents;
  /** On the existing balance and on net additions. */
  allowanceParts: RatedAmount[];
  allowance: Cents;
  recapture: Cents;
  terminalLoss: Cents;
  /** The balance of a class 10.1 vehicle that was sold, which is never deducted. */
  deniedLoss: Cents;
  closingBalance: Cents;
}

export function getCostCeiling(assetClass: AssetClass): Cents | null {
  const ceiling = COST_CEILINGS[assetClass];
  return ceiling === undefined ? null : toCents(ceiling);
}

function getFirstYearRule({
  assetClass,
  isFromRelatedPerson,
  usesProposedWriteOff,
}: ClassActivity): ClassYear['firstYearRule'] {
  if (isFromRelatedPerson) return 'halfYear';
  const isProposalApplied = usesProposedWriteOff && !proposedWriteOff.excludedClasses.includes(assetClass);
  return isProposalApplied || fullWriteOff.classes.includes(assetClass) ? 'fullWriteOff' : 'accelerated';
}

function calculateAllowanceParts(activity: ClassActivity, balance: Cents, netAdditions: Cents): RatedAmount[] {
  const rate = classes.rates[activity.assetClass];
  const firstYearRates = {
    halfYear: rate * halfYearRule.multiplier,
    accelerated: Math.min(1, rate * acceleratedIncentive.multiplier),
    fullWriteOff: 1,
  };
  if (activity.isClassEmpty) {
    // A class 10.1 vehicle earns half a year's allowance in the year of its sale.
    return activity.assetClass === '10.1' ? [createRatedAmount(firstYearRates.halfYear, activity.openingBalance)] : [];
  }
  return [
    createRatedAmount(rate, subtractCents(balance, netAdditions)),
    createRatedAmount(firstYearRates[getFirstYearRule(activity)], netAdditions),
  ];
}

/** The largest claim for one declining-balance class in a 12-month year. */
export function calculateClassYear(activity: ClassActivity): ClassYear {
  const { assetClass, openingBalance, additions, unrecoverableTaxRate, isClassEmpty } = activity;
  // Class 10.1 has neither recapture nor a terminal loss, so its proceeds do not count.
  const isCappedVehicle = assetClass === '10.1';
  const disposals = isCappedVehicle ? ZERO_CENTS : activity.disposals;
  const capitalCost = multiplyCents(
    minCents(additions, getCostCeiling(assetClass) ?? additions),
    1 + unrecoverableTaxRate,
  );
  const balanceBeforeDisposals = addCents(openingBalance, capitalCost);
  const balance = getExcess(balanceBeforeDisposals, disposals);
  const allowanceParts = calculateAllowanceParts(activity, balance, getExcess(capitalCost, disposals));
  const allowance = sumAmounts(allowanceParts);
  const remainder = subtractCents(balance, allowance);

  return {
    firstYearRule: getFirstYearRule(activity),
    capitalCost,
    allowanceParts,
    allowance,
    recapture: getExcess(disposals, balanceBeforeDisposals),
    terminalLoss: isClassEmpty && !isCappedVehicle ? remainder : ZERO_CENTS,
    deniedLoss: isClassEmpty && isCappedVehicle ? remainder : ZERO_CENTS,
    closingBalance: isClassEmpty ? ZERO_CENTS : remainder,
  };
}

type YearlyClaim = Pick<ClassYear, 'allowance' | 'closingBalance'>;

/** `firstYear` and the largest claims that follow it, until the balance is gone or `maxYearCount` is reached. */
export function projectClaims(assetClass: AssetClass, firstYear: YearlyClaim, maxYearCount: number): YearlyClaim[] {
  const claims = [firstYear];
  let { closingBalance } = firstYear;
  while (closingBalance > 0 && claims.length < maxYearCount) {
    const allowance = multiplyCents(closingBalance, classes.rates[assetClass]);
    closingBalance = subtractCents(closingBalance, allowance);
    claims.push({ allowance, closingBalance });
  }
  return claims;
}
