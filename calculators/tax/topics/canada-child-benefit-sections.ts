import type { Section } from '@/calculators/model';
import type {
  ChildBenefit,
  ChildBenefitFamily,
  FamilyAllowance,
  FamilyAllowanceFamily,
} from '@/engine/family-benefits';
import { asMoney } from '@/lib/figure';
import { benefitMessages } from '@/locales/calculators/tax/benefits';
import { messages } from '@/locales/calculators/tax/canada-child-benefit';
import { familyBenefitsTable } from '@/rates/family-benefits';

import { createPerPersonWorking, createReductionLine, createSharedCustodyLine } from './shared/benefit-report';

const { childBenefit, childDisabilityBenefit, quebecFamilyAllowance } = familyBenefitsTable;

export function createChildBenefitSection(family: Required<ChildBenefitFamily>, benefit: ChildBenefit): Section {
  return {
    title: messages.childBenefit,
    lines: [
      {
        key: 'amountUnder6',
        label: messages.under6,
        figure: asMoney(benefit.amountUnder6),
        hideWhenZero: true,
        working: createPerPersonWorking(family.childrenUnder6, childBenefit.perChildUnder6, benefit.amountUnder6),
      },
      {
        key: 'amount6To17',
        label: messages.age6to17,
        figure: asMoney(benefit.amount6To17),
        hideWhenZero: true,
        working: createPerPersonWorking(family.children6To17, childBenefit.perChild6To17, benefit.amount6To17),
      },
      createReductionLine('reduction', benefit.reduction),
      {
        key: 'disabilityBenefit',
        label: messages.disabilityBenefit,
        figure: asMoney(benefit.disabilityAmount),
        hideWhenZero: true,
        working: createPerPersonWorking(
          family.disabledChildCount,
          childDisabilityBenefit.perChild,
          benefit.disabilityAmount,
        ),
      },
      createReductionLine('disabilityReduction', benefit.disabilityReduction, messages.disabilityReduction),
      createSharedCustodyLine('sharedCustodyReduction', benefit.sharedCustodyReduction),
      { key: 'yearly', label: benefitMessages.yearlyBenefit, figure: asMoney(benefit.yearly), role: 'total' },
    ],
  };
}

export function createFamilyAllowanceSection(
  family: Required<FamilyAllowanceFamily>,
  allowance: FamilyAllowance,
): Section {
  const { perChild, schoolSupplies } = quebecFamilyAllowance;
  return {
    title: messages.familyAllowance,
    lines: [
      {
        key: 'allowanceForChildren',
        label: messages.allowanceForChildren,
        figure: asMoney(allowance.childAmount),
        working: createPerPersonWorking(family.childCount, perChild.max, allowance.childAmount),
      },
      {
        key: 'singleParentAmount',
        label: messages.singleParentAmount,
        figure: asMoney(allowance.singleParentAmount),
        hideWhenZero: true,
      },
      createReductionLine('allowanceReduction', allowance.reduction),
      {
        key: 'schoolSupplies',
        label: messages.schoolSupplies,
        figure: asMoney(allowance.schoolSupplies),
        hideWhenZero: true,
        working: createPerPersonWorking(family.schoolAgeChildCount, schoolSupplies.perChild, allowance.schoolSupplies),
      },
      {
        key: 'handicappedSupplement',
        label: messages.handicappedSupplement,
        note: messages.provisionalAmount,
        figure: asMoney(allowance.handicappedChildSupplement),
        hideWhenZero: true,
      },
      createSharedCustodyLine('allowanceSharedCustodyReduction', allowance.sharedCustodyReduction),
      {
        key: 'familyAllowance',
        label: benefitMessages.yearlyBenefit,
        figure: asMoney(allowance.yearly),
        role: 'total',
      },
    ],
  };
}
