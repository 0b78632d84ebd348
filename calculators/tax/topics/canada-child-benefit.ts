import { defineCalculator, provinceInput, rejectInput, type Report } from '@/calculators/model';
import { IN_QUEBEC } from '@/calculators/shared/province-conditions';
import {
  calculateChildBenefit,
  calculateFamilyAllowance,
  type ChildBenefit,
  type FamilyAllowance,
} from '@/engine/family-benefits';
import { addCents, type Cents, divideCents } from '@/engine/money';
import { asMoney } from '@/lib/figure';
import { benefitMessages } from '@/locales/calculators/tax/benefits';
import { messages } from '@/locales/calculators/tax/canada-child-benefit';
import { shortProvinceNames } from '@/locales/province-phrases';
import { familyBenefitsTable } from '@/rates/family-benefits';

import { createChildBenefitSection, createFamilyAllowanceSection } from './canada-child-benefit-sections';
import {
  benefitInputs,
  childCountInput,
  createBenefitCurve,
  filingAssumption,
  paymentPeriodBadge,
} from './shared/benefit-report';

const CURVE_MAX_DOLLARS = 280_000;
const CHILD_SUBSET_KEYS = ['schoolAgeChildren', 'disabledChildren', 'handicappedChildren'] as const;
const { minAge, maxAge } = familyBenefitsTable.quebecFamilyAllowance.schoolSupplies;

export const canadaChildBenefit = defineCalculator({
  id: 'canada-child-benefit',
  inputs: {
    familyNetIncome: {
      ...benefitInputs.familyNetIncome,
      example: 90_000,
      quickValues: [40_000, 60_000, 90_000, 120_000, 160_000],
    },
    under6: { ...childCountInput, label: messages.under6, example: 1, profile: 'childrenUnder6' },
    age6to17: { ...childCountInput, label: messages.age6to17, example: 1, profile: 'children6To17' },
    province: provinceInput,
    hasSpouse: { ...benefitInputs.hasSpouse, showWhen: IN_QUEBEC },
    schoolAgeChildren: {
      ...childCountInput,
      label: messages.schoolAgeChildren({ minAge, maxAge }),
      help: messages.schoolAgeHelp,
      showWhen: IN_QUEBEC,
    },
    sharedCustody: { ...benefitInputs.sharedCustody, group: messages.custodyAndDisability },
    disabledChildren: {
      ...childCountInput,
      label: messages.disabledChildren,
      help: messages.disabledChildrenHelp,
      group: messages.custodyAndDisability,
    },
    handicappedChildren: {
      ...childCountInput,
      label: messages.handicappedChildren,
      help: messages.handicappedChildrenHelp,
      group: messages.custodyAndDisability,
      showWhen: IN_QUEBEC,
    },
  },
  compute(values) {
    const { familyNetIncome, hasSpouse, sharedCustody } = values;
    const childCount = values.under6 + values.age6to17;
    if (childCount === 0) return rejectInput('under6', messages.noChildren);
    const oversizedKey = CHILD_SUBSET_KEYS.find((key) => values[key] > childCount);
    if (oversizedKey) return rejectInput(oversizedKey, messages.tooManyChildren({ max: childCount }));

    const family = {
      familyNetIncome,
      hasSpouse,
      sharedCustody,
      childCount,
      childrenUnder6: values.under6,
      children6To17: values.age6to17,
      disabledChildCount: values.disabledChildren,
      schoolAgeChildCount: values.schoolAgeChildren,
      handicappedChildCount: values.handicappedChildren,
    };
    const benefit = calculateChildBenefit(family);
    const allowance = values.province === 'QC' ? calculateFamilyAllowance(family) : null;
    const federalCurve = {
      label: messages.childBenefit,
      getYearlyAmount: (income: Cents) => calculateChildBenefit({ ...family, familyNetIncome: income }).yearly,
    };
    const quebecCurve = {
      label: messages.familyAllowance,
      getYearlyAmount: (income: Cents) => calculateFamilyAllowance({ ...family, familyNetIncome: income }).yearly,
    };

    return {
      ...(allowance ? summarizeBothBenefits(benefit, allowance) : summarizeChildBenefit(benefit, childCount)),
      badge: paymentPeriodBadge,
      notices: benefit.isLumpSum ? [{ tone: 'info', message: benefitMessages.lumpSum }] : [],
      sections: [
        createChildBenefitSection(family, benefit),
        ...(allowance ? [createFamilyAllowanceSection(family, allowance)] : []),
      ],
      links: [
        {
          calculatorId: 'groceries-benefit',
          values: { familyNetIncome, sharedCustody, children: childCount, ...(allowance && { hasSpouse }) },
        },
      ],
      assumptions: [
        filingAssumption,
        messages.agesAssumption,
        allowance ? messages.quebecAssumption({ year: familyBenefitsTable.taxYear }) : messages.provincialAssumption,
      ],
      buildCharts: () => [
        createBenefitCurve(
          familyNetIncome,
          CURVE_MAX_DOLLARS,
          allowance ? [federalCurve, quebecCurve] : [federalCurve],
        ),
      ],
    };
  },
});

type ResultCard = Pick<Report, 'headline' | 'summary' | 'sideFigures'>;

function summarizeChildBenefit({ yearly, monthly }: ChildBenefit, childCount: number): ResultCard {
  return {
    headline: { key: 'monthly', label: messages.monthly, figure: asMoney(monthly) },
    summary: yearly > 0 ? messages.summary({ yearly: asMoney(yearly) }) : benefitMessages.incomeTooHigh,
    sideFigures: [
      { key: 'yearly', label: messages.yearly, figure: asMoney(yearly) },
      { key: 'yearlyPerChild', label: messages.perChild, figure: asMoney(divideCents(yearly, childCount)) },
    ],
  };
}

function summarizeBothBenefits(benefit: ChildBenefit, allowance: FamilyAllowance): ResultCard {
  return {
    headline: {
      key: 'combinedMonthly',
      label: messages.monthlyAverage,
      figure: asMoney(addCents(benefit.monthly, allowance.monthly)),
    },
    summary: messages.quebecSummary({ yearly: asMoney(addCents(benefit.yearly, allowance.yearly)) }),
    sideFigures: [
      { key: 'monthly', label: messages.federalMonthly, figure: asMoney(benefit.monthly) },
      { key: 'familyAllowanceMonthly', label: shortProvinceNames.QC, figure: asMoney(allowance.monthly) },
    ],
  };
}
