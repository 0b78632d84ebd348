// The last page of each return: what is payable, less what was paid and what is refundable.
import type { Rounder } from '../derivation';
import type { Filer } from './family';
import type { Assessment } from './federal-tax';
import { Ledger } from './ledger';
import type { QuebecFiler } from './quebec/family';
import { getLineAmount, type ReturnPart } from './tax-return';

export interface AssessedAdult {
  filer: Filer;
  federal: Assessment;
  provincial: Assessment;
  quebec?: QuebecFiler['quebec'];
}

function postRefundable(balance: Ledger, { refundable }: Assessment): void {
  for (const line of refundable.lines) balance.subtract(line.id, line);
}

export function calculateFederalBalance(
  { filer, federal, provincial, quebec }: AssessedAdult,
  round: Rounder,
): ReturnPart {
  const { taxpayer, contributions } = filer;
  const balance = new Ledger(round);
  balance.add('federalTax', federal.tax.total);
  if (!quebec) {
    balance.add('provincialTax', provincial.tax.total);
    balance.add('cppPayable', contributions.cppOnSelfEmployment);
  }
  balance.add('eiRepayment', filer.eiRepayment);
  balance.add('oasRepayment', filer.oasRepayment);
  if (taxpayer.workersBenefitAdvances) {
    const benefit =
      getLineAmount(federal.refundable, 'workersBenefit') +
      getLineAmount(federal.refundable, 'workersDisabilitySupplement');
    balance.add('workersBenefitAdvances', Math.min(taxpayer.workersBenefitAdvances, benefit));
  }

  balance.subtract('taxWithheld', taxpayer.taxWithheld);
  balance.subtract('instalments', taxpayer.instalments);
  if (!quebec) balance.subtract('cppOverpayment', contributions.cppOnEmployment.overpayment);
  balance.subtract('eiOverpayment', contributions.ei.overpayment);
  postRefundable(balance, federal);
  if (!quebec) postRefundable(balance, provincial);
  return balance;
}

export function calculateQuebecBalance({ filer, provincial, quebec }: AssessedAdult, round: Rounder): ReturnPart {
  const { taxpayer, contributions } = filer;
  const balance = new Ledger(round);
  balance.add('provincialTax', provincial.tax.total);
  balance.add('qpipPayable', contributions.qpipOnSelfEmployment);
  balance.add('cppPayable', contributions.cppOnSelfEmployment);
  balance.add('healthFund', quebec?.healthFund);
  balance.add('drugPremium', quebec?.drugPremium);

  balance.subtract('taxWithheld', taxpayer.quebecTaxWithheld);
  balance.subtract('instalments', taxpayer.quebecInstalments);
  balance.subtract('cppOverpayment', contributions.cppOnEmployment.overpayment);
  balance.subtract('qpipOverpayment', contributions.qpipOnEmployment.overpayment);
  postRefundable(balance, provincial);
  return balance;
}
