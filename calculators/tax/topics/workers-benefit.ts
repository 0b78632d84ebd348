import {
  defineCalculator,
  defineInputs,
  type Line,
  type LineChart,
  provinceInput,
  type ValuesOf,
} from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { createReturnLine, joinKey } from '@/calculators/shared/return-lines';
import {
  calculateReturn,
  getLineAmount,
  getWorkersBenefitRates,
  type Household,
  type HouseholdReturn,
  type ReturnLine,
  type TaxReturn,
} from '@/engine/income-tax';
import { getFamilyType } from '@/engine/income-tax/family';
import { type Cents, getExcess, minCents, sumAmounts, toCents } from '@/engine/money';
import { MONTHS_PER_YEAR } from '@/engine/periods';
import { asMoney, asShortMoney } from '@/lib/figure';
import { returnLineNames } from '@/locales/calculators/return-lines';
import { benefitMessages } from '@/locales/calculators/tax/benefits';
import { inputMessages } from '@/locales/calculators/tax/return-inputs';
import { topicMessages } from '@/locales/calculators/tax/topics';
import { messages } from '@/locales/calculators/tax/workers-benefit';
import { reportMessages } from '@/locales/report';
import { federalTaxTable } from '@/rates/federal-tax';
import { isProvisional } from '@/rates/provenance';

import { createBenefitCurve } from './shared/benefit-report';
import { earnerInputs, situationInputs, spouseInputs, toHousehold } from './shared/household-inputs';
import { createReturnLink } from './shared/return-link';

/** Each point of the curve costs a full return. */
const CURVE_INTERVAL_COUNT = 20;
const CURVE_ROUNDING_DOLLARS = 10_000;
const { minimumAge, maxStudyWeeks } = federalTaxTable.workersBenefitEligibility;
const group = messages.studiesAndDisability;
const studyMonthsInput = { type: 'integer', max: MONTHS_PER_YEAR, step: 1, group } as const;

const inputs = defineInputs({
  employmentIncome: {
    ...earnerInputs.employmentIncome,
    example: 24_000,
    quickValues: [10_000, 18_000, 24_000, 30_000, 36_000],
  },
  province: provinceInput,
  ...spouseInputs,
  hasChildren: { type: 'switch', label: messages.hasChildren({ age: minimumAge }) },
  ...situationInputs,
  advances: { type: 'money', label: messages.advances, help: messages.advancesHelp, group: topicMessages.situation },
  fullTimeStudyMonths: { ...studyMonthsInput, label: messages.studyMonths },
  hasDisability: { type: 'switch', label: inputMessages.hasDisability, group },
  spouseFullTimeStudyMonths: { ...studyMonthsInput, label: messages.spouseStudyMonths, showWhen: { hasSpouse: true } },
  spouseHasDisability: { type: 'switch', label: messages.spouseHasDisability, showWhen: { hasSpouse: true }, group },
});

type Values = ValuesOf<typeof inputs>;

export const workersBenefit = defineCalculator({
  id: 'workers-benefit',
  inputs,
  compute(values) {
    const household = toClaimingHousehold(values);
    const returns = calculateReturn(household);
    const yearly = sumBenefit(returns);
    const rates = getWorkersBenefitRates(values.province);
    const { max, floor } = rates.basic[toFamilyType(values)];
    const yearlyLine: Line = {
      key: 'yearly',
      label: benefitMessages.yearlyBenefit,
      figure: asMoney(yearly),
      role: 'total',
    };
    const workPremium = getLineAmount(returns.person.refundable, 'workPremium');
    // The child in `household` has no real age, so it is not carried.
    const returnLink = createReturnLink({ ...household, children: undefined });

    return {
      headline: yearlyLine,
      summary: yearly > 0 ? messages.summary : messages.noBenefitSummary,
      sideFigures: [
        createMoneyLine(messages, 'familyNetIncome', returns.household.netIncome),
        createMoneyLine(messages, 'basicMaximum', toCents(max)),
      ],
      notices:
        workPremium > 0
          ? [{ tone: 'success', message: messages.workPremiumNotice({ amount: asMoney(workPremium) }) }]
          : [],
      sections: [
        {
          title: reportMessages.breakdown,
          lines: [...createBenefitLines(returns), yearlyLine, ...createAdvanceLines(yearly, values.advances)],
          note: messages.eligibilityNote({
            floor: asShortMoney(toCents(floor)),
            age: minimumAge,
            weeks: maxStudyWeeks,
          }),
        },
      ],
      links: [values.hasChildren ? { ...returnLink, label: messages.returnWithoutChildren } : returnLink],
      assumptions: [messages.residenceAssumption, ...(isProvisional(rates) ? [messages.provisionalAssumption] : [])],
      buildCharts: () => [createIncomeCurve(household, values)],
    };
  },
});

function toFamilyType({ hasSpouse, hasChildren }: Values) {
  return getFamilyType(hasSpouse ? 2 : 1, hasChildren);
}

function toClaimingHousehold(values: Values): Household {
  const { province, person, spouse } = toHousehold(values);
  const { hasDisability, fullTimeStudyMonths } = values;
  return {
    province,
    person: { ...person, hasDisability, fullTimeStudyMonths, workersBenefitAdvances: values.advances },
    spouse: spouse && {
      ...spouse,
      hasDisability: values.spouseHasDisability,
      fullTimeStudyMonths: values.spouseFullTimeStudyMonths,
    },
    // Neither the number of children nor their ages change the benefit.
    children: values.hasChildren ? [{ age: 0 }] : [],
  };
}

function listBenefitParts(taxReturn: TaxReturn | null): ReturnLine[] {
  return (
    taxReturn?.refundable.lines.filter(({ id }) => id === 'workersBenefit' || id === 'workersDisabilitySupplement') ??
    []
  );
}

function sumBenefit({ person, spouse }: HouseholdReturn): Cents {
  return sumAmounts([person, spouse].flatMap(listBenefitParts));
}

function createBenefitLines({ person, spouse }: HouseholdReturn): Line[] {
  return [
    ...listBenefitParts(person).map((part) => createReturnLine(part, person.province)),
    ...listBenefitParts(spouse).map((part) => ({
      ...createReturnLine(part, person.province),
      key: joinKey('spouse', part.id),
      note: messages.onSpouseReturn,
    })),
  ];
}

function createAdvanceLines(yearly: Cents, advances: Cents): Line[] {
  if (advances === 0) return [];
  return [
    createMoneyLine(messages, 'advances', minCents(advances, yearly), {
      role: 'subtract',
      note: advances > yearly ? messages.excessAdvancesNote : undefined,
    }),
    createMoneyLine(messages, 'paidWithReturn', getExcess(yearly, advances), { role: 'total' }),
  ];
}

/** A round income above the one at which the benefit is fully phased out. */
function getCurveMaxDollars(values: Values): number {
  const { basic, disability, secondEarnerExemption } = getWorkersBenefitRates(values.province);
  const rules = values.hasDisability || values.spouseHasDisability ? disability : basic;
  const { threshold, max, reductionRate } = rules[toFamilyType(values)];
  const phaseOutEnd = threshold + max / reductionRate + (values.hasSpouse ? secondEarnerExemption : 0);
  return Math.ceil(phaseOutEnd / CURVE_ROUNDING_DOLLARS) * CURVE_ROUNDING_DOLLARS;
}

function createIncomeCurve(household: Household, values: Values): LineChart {
  const getYearlyAmount = (employmentIncome: Cents) =>
    sumBenefit(calculateReturn({ ...household, person: { ...household.person, employmentIncome } }));
  return {
    ...createBenefitCurve(
      values.employmentIncome,
      getCurveMaxDollars(values),
      [{ label: benefitMessages.yearlyBenefit, getYearlyAmount }],
      CURVE_INTERVAL_COUNT,
    ),
    title: messages.byEmploymentIncome,
    xAxis: { unit: 'money', label: returnLineNames.employmentIncome },
  };
}
