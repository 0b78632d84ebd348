import type { ProvinceCode } from '@/constants/provinces';
import { payrollRulesTable } from '@/rates/payroll-rules';

import { addCents, type Cents, multiplyCents } from '../money';
import { findTier } from './tiers';

/** `registeredPlan` is an RRSP withdrawal or a RRIF payment above the minimum. */
type LumpSumKind = 'registeredPlan' | 'retiringAllowance';

interface FlatWithholding {
  rate: number;
  amount: Cents;
}

export interface LumpSumWithholding {
  /** Outside Quebec, this covers provincial tax too. */
  federal: FlatWithholding;
  quebec: FlatWithholding | null;
  total: Cents;
}

/** One rate applies to the whole payment. No CPP, QPP, EI or QPIP is due. */
export function calculateLumpSumWithholding(
  payment: Cents,
  province: ProvinceCode,
  kind: LumpSumKind,
): LumpSumWithholding {
  const { federalLumpSum, quebecLumpSum } = payrollRulesTable;
  const calculateFlatTax = (rate: number) => ({ rate, amount: multiplyCents(payment, rate) });
  if (province !== 'QC') {
    const federal = calculateFlatTax(findTier(federalLumpSum.outsideQuebec, payment).rate);
    return { federal, quebec: null, total: federal.amount };
  }
  const federal = calculateFlatTax(findTier(federalLumpSum.inQuebec, payment).rate);
  const quebec = calculateFlatTax(
    kind === 'registeredPlan' ? quebecLumpSum.registeredPlanRate : findTier(quebecLumpSum.otherPayments, payment).rate,
  );
  return { federal, quebec, total: addCents(federal.amount, quebec.amount) };
}
