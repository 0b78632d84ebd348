import type { ProvinceCode } from '@/constants/provinces';
import { getWorkersBenefitRates } from '@/engine/income-tax';
import { toCents } from '@/engine/money';
import { asDate, asMoney, asNumber, asRate } from '@/lib/figure';
import { messages as childBenefitMessages } from '@/locales/calculators/tax/canada-child-benefit';
import { messages as groceriesMessages } from '@/locales/calculators/tax/groceries-benefit';
import { messages } from '@/locales/rate-sheet/benefits';
import { reportMessages } from '@/locales/report';
import { ratesMessages } from '@/locales/screens/rates';
import { familyBenefitsTable } from '@/rates/family-benefits';
import { oldAgeSecurityTable } from '@/rates/old-age-security';

import {
  asDollars,
  createLines,
  createSectionCard,
  createTableCard,
  describeRange,
  markIfProvisional,
  type RateCard,
} from './cards';

function createFamilyAllowanceCard(): RateCard {
  const { quebecFamilyAllowance: allowance, quebecHandicappedChildSupplement: supplement } = familyBenefitsTable;
  return createSectionCard(
    childBenefitMessages.familyAllowance,
    createLines(
      allowance,
      [messages.maximumPerChild, asDollars(allowance.perChild.max)],
      [messages.minimumPerChild, asDollars(allowance.perChild.min)],
      [childBenefitMessages.singleParentAmount, asDollars(allowance.singleParent.max)],
      [childBenefitMessages.schoolSupplies, asDollars(allowance.schoolSupplies.perChild)],
      [messages.coupleThreshold, asDollars(allowance.thresholdCouple)],
      [messages.singleParentThreshold, asDollars(allowance.thresholdSingle)],
      [messages.reductionRate, asRate(allowance.reductionRate)],
    ),
    createLines(supplement, [messages.monthlyHandicapSupplement, asDollars(supplement.monthly)]),
  );
}

function createWorkersBenefitCard(province: ProvinceCode): RateCard {
  const rates = getWorkersBenefitRates(province);
  const rows = (['single', 'singleParent', 'couple', 'coupleWithChildren'] as const).map((familyType) => ({
    label: messages[familyType],
    cells: [asDollars(rates.basic[familyType].max), asDollars(rates.basic[familyType].threshold)],
  }));
  return createTableCard(
    { title: messages.workersBenefit, headings: [messages.household, messages.maximum, messages.threshold], rows },
    rates,
  );
}

export function listFamilyBenefitCards(province: ProvinceCode): RateCard[] {
  const { paymentPeriod, childBenefit, childDisabilityBenefit, groceriesBenefit } = familyBenefitsTable;
  const from = asDate(paymentPeriod.from, 'monthYear');
  const reductionRows = childBenefit.reductions.map(({ minChildCount, firstRate, secondRate }, index, rows) => ({
    label: index === rows.length - 1 ? messages.orMore({ value: minChildCount }) : asNumber(minChildCount),
    cells: [asRate(firstRate), asRate(secondRate)],
  }));
  const { firstThreshold, secondThreshold } = childBenefit;
  const reductionHeadings = [
    messages.children,
    describeRange(firstThreshold, secondThreshold),
    describeRange(secondThreshold, null),
  ];
  return [
    createSectionCard(
      messages.childBenefit({ from }),
      createLines(
        childBenefit,
        [childBenefitMessages.under6, asDollars(childBenefit.perChildUnder6)],
        [childBenefitMessages.age6to17, asDollars(childBenefit.perChild6To17)],
      ),
      createLines(childDisabilityBenefit, [
        childBenefitMessages.disabilityBenefit,
        asDollars(childDisabilityBenefit.perChild),
      ]),
    ),
    createTableCard(
      { title: messages.childBenefitReduction, headings: reductionHeadings, rows: reductionRows },
      childBenefit,
    ),
    createSectionCard(
      messages.groceriesBenefit({ from }),
      createLines(
        groceriesBenefit,
        [messages.maximumPerAdult, asDollars(groceriesBenefit.perAdult)],
        [messages.maximumPerChild, asDollars(groceriesBenefit.perChild)],
        [groceriesMessages.singleSupplement, asDollars(groceriesBenefit.singleSupplement.max)],
        [messages.threshold, asDollars(groceriesBenefit.threshold)],
        [messages.reductionRate, asRate(groceriesBenefit.reductionRate)],
      ),
    ),
    ...(province === 'QC' ? [createFamilyAllowanceCard()] : []),
    createWorkersBenefitCard(province),
  ];
}

export function listOldAgeSecurityCards(): RateCard[] {
  const { quarters, pensionRules, recoveryTax } = oldAgeSecurityTable;
  const rows = quarters.map((quarter) => ({
    label: markIfProvisional(reportMessages.verbatim({ value: asDate(quarter.from, 'short') }), quarter),
    cells: [quarter.pension, quarter.pensionFrom75, quarter.gisSingle].map((dollars) => asMoney(toCents(dollars))),
  }));
  const headings = [
    messages.from,
    messages.pensionFromAge({ age: pensionRules.firstAge }),
    messages.pensionFromAge({ age: pensionRules.increaseAge }),
    messages.gisSingle,
  ];
  return [
    { content: { title: messages.monthlyMaximums, headings, rows }, provenances: quarters },
    createSectionCard(
      messages.recoveryTax,
      createLines(
        recoveryTax,
        [messages.recoveryThreshold, asDollars(recoveryTax.threshold)],
        [ratesMessages.rate, asRate(recoveryTax.rate)],
      ),
    ),
  ];
}
