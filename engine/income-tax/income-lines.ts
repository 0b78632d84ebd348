// The income and deduction lines that the T1 and the TP-1 have in common.
import { federalTaxTable } from '@/rates/federal-tax';

import type { Contributions } from '../contributions';
import { applyMaximum, type Rounder, sumDerivations } from '../derivation';
import { toCents } from '../money';
import type { Taxpayer } from './household';
import { Ledger } from './ledger';
import { applyInclusionRate, getMaxPensionSplit, grossUpDividend } from './rules';
import { getLineAmount, type ReturnPart } from './tax-return';

export function getPensionSplit(taxpayer: Taxpayer | null | undefined): number {
  return taxpayer?.pensionSplit ? Math.min(taxpayer.pensionSplit, getMaxPensionSplit(taxpayer)) : 0;
}

export function createTotalIncome(taxpayer: Taxpayer, splitPensionReceived: number, round: Rounder): Ledger {
  const income = new Ledger(round);
  income.add('employmentIncome', taxpayer.employmentIncome);
  income.add('oasPension', taxpayer.oasPension);
  income.add('cppBenefits', taxpayer.cppBenefits);
  income.add('pensionIncome', (taxpayer.pensionIncome ?? 0) + (taxpayer.rrifIncome ?? 0));
  income.add('splitPensionReceived', splitPensionReceived);
  income.add('eiBenefits', (taxpayer.eiRegularBenefits ?? 0) + (taxpayer.eiOtherBenefits ?? 0));
  income.add(
    'taxableDividends',
    sumDerivations([
      grossUpDividend('eligible', taxpayer.eligibleDividends),
      grossUpDividend('nonEligible', taxpayer.nonEligibleDividends),
    ]),
  );
  income.add('interestIncome', taxpayer.interestIncome);
  income.add('rentalIncome', taxpayer.rentalIncome);
  income.add('taxableCapitalGains', applyInclusionRate(taxpayer.capitalGains));
  income.add('otherIncome', taxpayer.otherIncome);
  income.add('selfEmploymentIncome', taxpayer.selfEmploymentIncome);
  income.add('socialBenefits', taxpayer.socialBenefits);
  income.add('gisBenefits', taxpayer.gisBenefits);
  return income;
}

/** Net income cannot be negative: a loss larger than other income belongs to other years. */
export function openNetIncome(totalIncome: ReturnPart, round: Rounder): Ledger {
  const net = new Ledger(round, totalIncome.total);
  if (net.total < 0) net.add('unusedLoss', -net.total);
  return net;
}

export function postCommonDeductions(net: Ledger, taxpayer: Taxpayer, { deductions }: Contributions): void {
  net.deduct('rppContributions', taxpayer.rppContributions);
  net.deduct('rrspDeduction', taxpayer.rrspDeduction);
  net.deduct('fhsaDeduction', taxpayer.fhsaDeduction);
  net.deduct('movingExpenses', taxpayer.movingExpenses);
  net.deduct('carryingCharges', taxpayer.carryingCharges);
  net.deduct('selfEmployedCppDeduction', deductions.selfEmployedCpp);
  net.deduct('enhancedCppDeduction', deductions.enhancedCpp);
  net.deduct('selfEmployedQpipDeduction', deductions.selfEmployedQpip);
  net.deduct('employmentExpenses', taxpayer.employmentExpenses);
  net.deduct('otherDeductions', taxpayer.otherDeductions);
}

export function createTaxableIncome(
  taxpayer: Taxpayer,
  income: Record<'total' | 'net', ReturnPart>,
  exemptBenefits: number,
  round: Rounder,
): Ledger {
  const taxable = new Ledger(round, income.net.total);
  taxable.deduct('exemptBenefits', exemptBenefits);
  taxable.deduct('nonCapitalLosses', taxpayer.nonCapitalLosses);
  if (!taxpayer.capitalGains) return taxable;

  const taxableGains = getLineAmount(income.total, 'taxableCapitalGains');
  const lossesUsed = taxable.deduct(
    'capitalLosses',
    applyMaximum(applyInclusionRate(taxpayer.capitalLosses), taxableGains),
  );
  const exemptGains = Math.min(taxpayer.exemptCapitalGains ?? 0, toCents(federalTaxTable.lifetimeExemption.maxGain));
  taxable.deduct('capitalGainsDeduction', applyMaximum(applyInclusionRate(exemptGains), taxableGains - lossesUsed));
  return taxable;
}
