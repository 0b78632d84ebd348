import { defineCalculator, isRejection, type Link, type Notice, provinceInput } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { calculateReturn, type Household, type HouseholdReturn } from '@/engine/income-tax';
import { addCents, type Cents, divideCents, getExcess, getRatio, ZERO_CENTS } from '@/engine/money';
import { MONTHS_PER_YEAR } from '@/engine/periods';
import { calculateGis, getPensionerSituation } from '@/engine/retirement/gis';
import { calculateGisIncome, getGisIncomeSources } from '@/engine/retirement/gis-income';
import { LATEST_BENEFIT_QUARTER } from '@/engine/retirement/oas';
import { applyPensionSplit, findBestPensionSplit } from '@/engine/retirement/pension-splitting';
import { asPercent, asShortMoney } from '@/lib/figure';
import { householdMessages } from '@/locales/calculators/retirement/household';
import { messages } from '@/locales/calculators/retirement/retirement-income';
import { retirementMessages } from '@/locales/calculators/retirement/shared';
import { inProvince } from '@/locales/province-phrases';
import { reportMessages } from '@/locales/report';
import { oldAgeSecurityTable } from '@/rates/old-age-security';

import { createReturnSection, createSourceLines } from './retirement-income-sections';
import { createCouple, createNetIncomeNotices, createSingleHousehold, getEstimatedOas } from './shared/household';
import { createSpouseInputs, drugPlanInput, retireeInputs } from './shared/household-inputs';
import { createOasClawbackLink, createPensionSplittingLink } from './shared/household-links';

export const retirementIncome = defineCalculator({
  id: 'retirement-income',
  inputs: {
    province: provinceInput,
    ...retireeInputs,
    age: { ...retireeInputs.age, profile: 'age' },
    cppBenefits: { ...retireeInputs.cppBenefits, example: 10_000 },
    pensionIncome: { ...retireeInputs.pensionIncome, example: 30_000 },
    tfsaWithdrawals: {
      type: 'money',
      label: messages.tfsaWithdrawals,
      variants: [{ when: { hasSpouse: true }, help: messages.coupleTfsaHelp }],
      suffix: householdMessages.yearlySuffix,
      group: householdMessages.moreIncome,
    },
    hasSpouse: { type: 'switch', label: householdMessages.hasSpouse, profile: 'hasSpouse' },
    ...createSpouseInputs(retireeInputs, { group: householdMessages.spouseMoreIncome, showWhen: { hasSpouse: true } }),
    splitPension: {
      type: 'switch',
      label: messages.splitPension,
      help: messages.splitPensionHelp,
      showWhen: { hasSpouse: true },
    },
    livesAlone: { type: 'switch', label: messages.livesAlone, showWhen: { province: 'QC', hasSpouse: false } },
    hasDrugPlan: drugPlanInput,
  },
  compute(values) {
    const { province, hasSpouse, splitPension, livesAlone, tfsaWithdrawals } = values;
    const household = hasSpouse ? createCouple(values) : createSingleHousehold(values);
    if (isRejection(household)) return household;

    const { person, spouse } = household;
    const unsplitReturns = calculateReturn({ ...household, livesAlone });
    const couple = splitPension && spouse ? { ...household, spouse } : null;
    const returns = couple ? calculateReturn(applyPensionSplit(couple, findBestPensionSplit(couple))) : unsplitReturns;
    const { cashIncome, netCharges, afterTaxIncome, oasRepayment } = returns.household;
    const grossIncome = addCents(cashIncome, tfsaWithdrawals);
    const spendableIncome = addCents(afterTaxIncome, tfsaWithdrawals);
    const spendableLine = createMoneyLine(messages, 'spendableIncome', spendableIncome, { role: 'total' });
    const sourceLines = createSourceLines(household, tfsaWithdrawals);
    const gisLinks = createGisLinks(household, unsplitReturns);

    return {
      headline: spendableLine,
      summary: messages.summary({ income: asShortMoney(grossIncome), inProvince: inProvince[province] }),
      sideFigures: [
        createMoneyLine(retirementMessages, 'perMonth', divideCents(spendableIncome, MONTHS_PER_YEAR)),
        {
          key: 'averageRate',
          label: messages.averageRate,
          figure: asPercent(getRatio(getExcess(netCharges, ZERO_CENTS), grossIncome)),
        },
      ],
      notices: [
        ...createNetIncomeNotices(values),
        ...createBenefitNotices(oasRepayment, gisLinks.length > 0 && values.gisBenefits === 0),
      ],
      sections: [
        {
          title: reportMessages.breakdown,
          lines: [
            ...sourceLines,
            createMoneyLine(messages, 'netCharges', netCharges, { role: 'subtract' }),
            spendableLine,
          ],
        },
        createReturnSection('person', person, returns.person),
        ...(spouse && returns.spouse ? [createReturnSection('spouse', spouse, returns.spouse)] : []),
      ],
      links: [
        ...gisLinks,
        ...(hasSpouse ? [createPensionSplittingLink(values)] : []),
        createOasClawbackLink(values, unsplitReturns),
      ],
      assumptions: [householdMessages.creditsAssumption],
      estimatedInputs: getEstimatedOas(values),
      buildCharts: () =>
        sourceLines.length > 1 ? [{ type: 'donut', title: messages.sourcesChart, slices: sourceLines }] : [],
    };
  },
});

function createBenefitNotices(oasRepayment: Cents, isGisMissing: boolean): Notice[] {
  if (oasRepayment > 0)
    return [{ tone: 'warning', message: messages.clawbackNotice({ amount: asShortMoney(oasRepayment) }) }];
  return isGisMissing ? [{ tone: 'info', message: messages.gisNotice }] : [];
}

/** Empty unless this income would earn the supplement. */
function createGisLinks({ person, spouse }: Household, returns: HouseholdReturn): Link[] {
  if (!person.oasPension) return [];
  const situation = getPensionerSituation(spouse);
  const own = getGisIncomeSources(returns.person);
  const partner = returns.spouse
    ? getGisIncomeSources(returns.spouse)
    : { otherIncome: ZERO_CENTS, earnings: ZERO_CENTS };
  const income = addCents(own.otherIncome, partner.otherIncome);
  const { testedIncome } = calculateGisIncome(income, [own.earnings, partner.earnings]);
  if (calculateGis({ quarter: LATEST_BENEFIT_QUARTER, situation, missingOas: ZERO_CENTS }, testedIncome).monthly === 0)
    return [];
  const age75plus = (person.age ?? 0) >= oldAgeSecurityTable.pensionRules.increaseAge;
  return [
    {
      calculatorId: 'gis',
      values: { situation, age75plus, income, earnings: own.earnings, spouseEarnings: partner.earnings },
    },
  ];
}
