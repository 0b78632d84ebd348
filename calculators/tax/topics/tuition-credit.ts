import { defineCalculator, type DonutChart, type Line, rejectInput, type Section } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { isIncomeTaxKey } from '@/calculators/shared/return-charges';
import { createDifferenceLines } from '@/calculators/shared/return-difference';
import { type Government, joinKey } from '@/calculators/shared/return-lines';
import type { ProvinceCode } from '@/constants/provinces';
import { addAmounts, compareReturns, type TaxReturn } from '@/engine/income-tax';
import { addCents, type Cents, negateCents, subtractCents, toCents, ZERO_CENTS } from '@/engine/money';
import { MONTHS_PER_YEAR } from '@/engine/periods';
import { asMoney, asShortMoney } from '@/lib/figure';
import { inputMessages } from '@/locales/calculators/tax/return-inputs';
import { topicMessages } from '@/locales/calculators/tax/topics';
import { messages } from '@/locales/calculators/tax/tuition-credit';
import { inProvince, ofProvince } from '@/locales/province-phrases';
import { federalTaxTable } from '@/rates/federal-tax';
import { provincialTaxTable } from '@/rates/provincial-tax';

import { createReturnLink } from './shared/return-link';
import { createCreditLine } from './shared/topic-report';
import { tuitionInputs } from './tuition-credit-inputs';

const TUITION_PARTS = ['used', 'transferred', 'carriedForward'] as const;

type Allocation = Record<(typeof TUITION_PARTS)[number] | 'available' | 'transferable', Cents>;

export const tuitionCredit = defineCalculator({
  id: 'tuition-credit',
  inputs: tuitionInputs,
  compute({ province, employmentIncome, otherIncome, transfersToParent, parentIncome, ...studies }) {
    if (studies.fullTimeStudyMonths + studies.partTimeStudyMonths > MONTHS_PER_YEAR)
      return rejectInput('partTimeStudyMonths', inputMessages.tooManyStudyMonths);
    const household = { province, person: { employmentIncome, otherIncome, ...studies } };
    const comparison = compareReturns({ province, person: { employmentIncome, otherIncome } }, household);
    const taxReturn = comparison.after.person;
    // Study months can also end the workers benefit, which is no effect of the tuition credit.
    const saving = negateCents(comparison.change.totalTax);
    const savingLines = createDifferenceLines(comparison, { direction: 'saving' }).filter(({ key }) =>
      isIncomeTaxKey(key),
    );
    const federal = getAllocation(taxReturn, 'federal', transfersToParent);
    const provincial = getAllocation(taxReturn, 'provincial', transfersToParent);
    const creditsCurrentFees = province === 'QC' || provincialTaxTable.provinces[province].tuition.creditsCurrentFees;

    return {
      headline: createMoneyLine(messages, 'saving', saving),
      summary: messages.summary({ used: asShortMoney(federal.used), available: asShortMoney(federal.available) }),
      sideFigures: [
        { key: 'transferable', label: messages.transferableShort, figure: asMoney(federal.transferable) },
        { key: 'carriedForward', label: messages.carriedForwardShort, figure: asMoney(federal.carriedForward) },
        ...(transfersToParent
          ? [createMoneyLine(messages, 'parentSaving', getParentSaving(province, parentIncome, federal, provincial))]
          : []),
      ],
      notices: creditsCurrentFees
        ? []
        : [{ tone: 'info', message: messages.noProvincialCredit({ inProvince: inProvince[province] }) }],
      sections: [
        createAllocationSection(taxReturn, 'federal', federal),
        ...(provincial.available > 0 ? [createAllocationSection(taxReturn, 'provincial', provincial)] : []),
        {
          title: messages.whatTheStudentSaves,
          lines: [...savingLines, createMoneyLine(messages, 'saving', saving, { role: 'total' })],
          note: topicMessages.differenceNote,
        },
      ],
      links: [createReturnLink(household)],
      assumptions: [
        messages.feesAssumption({ minimum: asShortMoney(toCents(federalTaxTable.tuitionLimits.feesMustExceed)) }),
        messages.householdAssumption,
      ],
      buildCharts: () => (federal.available > 0 ? [createAllocationChart(federal)] : []),
    };
  },
});

function getAllocation({ tuition }: TaxReturn, government: Government, transfersToParent: boolean): Allocation {
  const { used, transferable, unused } = tuition[government];
  const transferred = transfersToParent ? transferable : ZERO_CENTS;
  return {
    available: addCents(used, unused),
    used,
    transferable,
    transferred,
    carriedForward: subtractCents(unused, transferred),
  };
}

/** The amount transferred differs by government, so each tax comes from its own pair of returns. */
function getParentSaving(
  province: ProvinceCode,
  employmentIncome: Cents,
  federal: Allocation,
  provincial: Allocation,
): Cents {
  const parent = { province, person: { employmentIncome } };
  const getChange = ({ transferred }: Allocation) =>
    compareReturns(parent, addAmounts(parent, { tuitionFromChild: transferred })).change;
  return subtractCents(ZERO_CENTS, getChange(federal).federalTax, getChange(provincial).provincialTax);
}

function createAllocationSection(taxReturn: TaxReturn, government: Government, allocation: Allocation): Section {
  const createLine = (part: keyof Allocation, role?: Line['role']): Line => ({
    key: joinKey(government, part),
    label: messages[part],
    figure: asMoney(allocation[part]),
    role,
  });
  const isTransferred = allocation.transferred > 0;
  return {
    title:
      government === 'federal'
        ? messages.federalAmount
        : messages.provincialAmount({ ofProvince: ofProvince[taxReturn.province] }),
    lines: [
      createLine('available'),
      { ...createLine('used', 'subtract'), note: messages.usedNote },
      ...(isTransferred ? [createLine('transferred', 'subtract')] : []),
      createLine('carriedForward', 'total'),
      ...(isTransferred ? [] : [createLine('transferable', 'info')]),
      createCreditLine(taxReturn, government, 'tuitionCredit'),
    ],
  };
}

function createAllocationChart(allocation: Allocation): DonutChart {
  return {
    type: 'donut',
    title: messages.whereTheAmountGoes,
    slices: TUITION_PARTS.map((part) => ({ label: messages[part], figure: asMoney(allocation[part]) })),
  };
}
