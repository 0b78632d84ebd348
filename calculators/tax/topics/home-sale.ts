import {
  createRateStep,
  defineCalculator,
  type Line,
  type LineChart,
  type Notice,
  rejectInput,
  type ValuesOf,
} from '@/calculators/model';
import { sampleAxis } from '@/calculators/shared/chart-values';
import { createWorking } from '@/calculators/shared/derivation-working';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { getCalendarYear, type IsoDate } from '@/engine/dates';
import { countYearsOwned, getExemptShare, isFlippedProperty } from '@/engine/home-sale';
import {
  addAmounts,
  calculateReturn,
  compareReturns,
  findLine,
  getLineAmount,
  type Household,
  type TaxReturn,
} from '@/engine/income-tax';
import { type Cents, getExcess, multiplyCents, subtractCents, ZERO_CENTS } from '@/engine/money';
import { asNumber, asPercent } from '@/lib/figure';
import { messages as gainMessages } from '@/locales/calculators/tax/capital-gains';
import { messages } from '@/locales/calculators/tax/home-sale';
import { topicMessages } from '@/locales/calculators/tax/topics';
import type { Message } from '@/locales/message';
import { dispositionsTable } from '@/rates/dispositions';

import { homeSaleInputs } from './home-sale-inputs';
import { toHousehold } from './shared/household-inputs';
import { createReturnLink } from './shared/return-link';
import { createAddedTaxSection, listMinimumTaxNotices } from './shared/topic-report';

interface Sale {
  baseline: Household;
  /** The owner's share; negative for a loss. */
  gain: Cents;
  yearsOwned: number;
  yearsDesignated: number;
  isFlipped: boolean;
}

type Assessment = ReturnType<typeof assessSale>;

const { taxYear, principalResidence } = dispositionsTable;
const MAX_CHART_INTERVAL_COUNT = 15;

export const homeSale = defineCalculator({
  id: 'home-sale',
  inputs: homeSaleInputs,
  compute(values) {
    const { purchaseDate, saleDate } = values;
    if (purchaseDate > saleDate) return rejectInput('purchaseDate', messages.purchaseAfterSale);
    const yearsOwned = countYearsOwned(purchaseDate, saleDate);
    const yearsDesignated = values.yearsDesignated ?? yearsOwned;
    if (yearsDesignated > yearsOwned) return rejectInput('yearsDesignated', messages.tooManyYears({ max: yearsOwned }));

    const propertyGain = subtractCents(values.proceeds, values.purchasePrice, values.improvements, values.sellingCosts);
    const gain = multiplyCents(propertyGain, values.ownershipShare);
    const isFlipped = isFlippedProperty(purchaseDate, saleDate) && !values.hasLifeEvent;
    const sale = { baseline: toHousehold(values), gain, yearsOwned, yearsDesignated, isFlipped };
    const assessment = assessSale(sale);
    const { household, exemptShare } = assessment;
    const comparison = compareReturns(sale.baseline, household);

    return {
      headline: createMoneyLine(messages, 'tax', comparison.change.netCharges),
      summary: getSummary(sale, exemptShare),
      sideFigures: [
        createMoneyLine(gainMessages, 'gain', gain),
        { key: 'exemptShare', label: messages.exemptShare, figure: asPercent(exemptShare, { maxDecimals: 2 }) },
        { key: 'yearsOwned', label: messages.yearsOwned, figure: asNumber(yearsOwned) },
      ],
      notices: [...listLaterYearNotices(saleDate), ...listMinimumTaxNotices(comparison.after.person)],
      sections: [
        {
          title: messages.gainOnSale,
          lines: [
            ...createGainLines(values, propertyGain, gain),
            ...(gain > 0 && !isFlipped ? createExemptionLines(sale, assessment, comparison.after.person) : []),
          ],
        },
        createAddedTaxSection(comparison),
      ],
      links: [createReturnLink(household)],
      assumptions: [
        isFlipped ? messages.flippedAssumption : messages.designationAssumption,
        messages.scopeAssumption,
        topicMessages.benefitsAssumption,
      ],
      estimatedInputs: { yearsDesignated: asNumber(yearsOwned) },
      buildCharts: () => (gain > 0 && !isFlipped ? [createDesignationChart(sale)] : []),
    };
  },
});

function assessSale({ baseline, gain, yearsOwned, yearsDesignated, isFlipped }: Sale) {
  const exemptShare = isFlipped ? 0 : getExemptShare(yearsDesignated, yearsOwned);
  const exemptGain = multiplyCents(getExcess(gain, ZERO_CENTS), exemptShare);
  const reportedGain = getExcess(gain, exemptGain);
  const household = addAmounts(
    baseline,
    isFlipped ? { selfEmploymentIncome: reportedGain } : { capitalGains: reportedGain },
  );
  return { exemptShare, exemptGain, reportedGain, household };
}

function getSummary({ gain, isFlipped }: Sale, exemptShare: number): Message {
  if (gain <= 0) return messages.noGainSummary;
  if (isFlipped) return messages.flippedSummary({ days: principalResidence.flippedIfHeldUnderDays });
  if (exemptShare === 0) return messages.notExemptSummary;
  return exemptShare === 1
    ? messages.exemptSummary
    : messages.partialSummary({ share: asPercent(exemptShare, { maxDecimals: 2 }) });
}

function listLaterYearNotices(saleDate: IsoDate): Notice[] {
  const saleYear = getCalendarYear(saleDate);
  return saleYear > taxYear ? [{ tone: 'info', message: messages.laterYearNotice({ saleYear, taxYear }) }] : [];
}

function createGainLines(values: ValuesOf<typeof homeSaleInputs>, propertyGain: Cents, gain: Cents): Line[] {
  const optionalCost = { role: 'subtract', hideWhenZero: true } as const;
  return [
    createMoneyLine(gainMessages, 'proceeds', values.proceeds),
    createMoneyLine(messages, 'purchasePrice', values.purchasePrice, { role: 'subtract' }),
    createMoneyLine(messages, 'improvements', values.improvements, optionalCost),
    createMoneyLine(gainMessages, 'sellingCosts', values.sellingCosts, optionalCost),
    createMoneyLine(topicMessages, 'otherOwnersShare', subtractCents(gain, propertyGain), { hideWhenZero: true }),
    createMoneyLine(gainMessages, 'gain', gain, { role: 'total' }),
  ];
}

function createExemptionLines(
  { gain, yearsDesignated, yearsOwned }: Sale,
  assessment: Assessment,
  taxReturn: TaxReturn,
): Line[] {
  const { exemptShare, exemptGain, reportedGain } = assessment;
  const { total } = taxReturn.income;
  const steps = [
    {
      label: messages.exemptionFormula({ bonusYears: principalResidence.bonusYears, yearsDesignated, yearsOwned }),
      figure: asPercent(exemptShare),
    },
    createRateStep(exemptShare, gain, exemptGain),
  ];
  return [
    createMoneyLine(messages, 'exemptGain', exemptGain, {
      role: 'subtract',
      working: yearsDesignated > 0 ? { steps } : undefined,
    }),
    createMoneyLine(messages, 'reportedGain', reportedGain, { role: 'total' }),
    createMoneyLine(gainMessages, 'taxableGain', getLineAmount(total, 'taxableCapitalGains'), {
      role: 'info',
      working: createWorking(findLine(total, 'taxableCapitalGains'), 'dividendsAndGains'),
    }),
  ];
}

function createDesignationChart(sale: Sale): LineChart {
  const intervalCount = Math.min(sale.yearsOwned, MAX_CHART_INTERVAL_COUNT);
  const yearCounts = sampleAxis(sale.yearsOwned, intervalCount, sale.yearsDesignated);
  const getCharges = (household: Household) => calculateReturn(household).household.netCharges;
  const baselineCharges = getCharges(sale.baseline);
  const taxes = yearCounts.map((yearsDesignated) =>
    subtractCents(getCharges(assessSale({ ...sale, yearsDesignated }).household), baselineCharges),
  );
  return {
    type: 'line',
    title: messages.taxByYears,
    xAxis: { unit: 'number', label: messages.yearsDesignated },
    yUnit: 'money',
    xValues: yearCounts,
    series: [{ label: messages.tax, values: taxes }],
    marker: { x: sale.yearsDesignated, label: topicMessages.person },
  };
}
