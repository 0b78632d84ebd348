import { type BarChart, createRateStep, defineCalculator, type Line, type Link } from '@/calculators/model';
import { multiplyCents, subtractCents, toCents } from '@/engine/money';
import { MONTHS_PER_YEAR } from '@/engine/periods';
import {
  type BenefitQuarter,
  calculateAnnualOas,
  calculateOasPension,
  getBenefitQuarter,
  getMinResidenceYears,
  type OasClaim,
  type OasPension,
} from '@/engine/retirement/oas';
import { asMoney, asRate, asShortMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/retirement/oas-pension';
import { retirementMessages } from '@/locales/calculators/retirement/shared';
import type { Message } from '@/locales/message';
import { reportMessages } from '@/locales/report';
import { oldAgeSecurityTable } from '@/rates/old-age-security';

import { createQuarterNotices, getQuarterLabel, oasInputs } from './shared/oas-inputs';
import { createMonthlyAdjustmentStep, createStartAgeChart } from './shared/pension-plan';

const { pensionRules, recoveryTax } = oldAgeSecurityTable;
const fullYears = pensionRules.fullResidenceYears;

export const oasPension = defineCalculator({
  id: 'oas-pension',
  inputs: {
    residenceYears: { ...oasInputs.residenceYears, quickValues: [10, 20, 30, 40] },
    monthsDeferred: {
      type: 'integer',
      label: messages.monthsDeferred({ age: pensionRules.firstAge }),
      help: messages.monthsDeferredHelp({ rate: asRate(pensionRules.deferralMonthlyRate) }),
      unit: 'months',
      max: pensionRules.maxDeferralMonths,
      default: 0,
      quickValues: [0, 12, 36, 60],
    },
    age75plus: oasInputs.age75plus,
    livesAbroad: { type: 'switch', label: messages.livesAbroad },
    quarter: oasInputs.quarter,
  },
  compute({ quarter: quarterId, ...claim }) {
    const quarter = getBenefitQuarter(quarterId);
    const pension = calculateOasPension(quarter, claim);
    const monthlyLine: Line = {
      key: 'monthly',
      label: retirementMessages.monthlyPension,
      figure: asMoney(pension.monthly),
      role: 'total',
    };
    const usesExtraYears = pension.creditedYears > claim.residenceYears;

    return {
      headline: monthlyLine,
      summary: createSummary(claim, pension),
      sideFigures: [
        {
          key: 'yearly',
          label: retirementMessages.perYear,
          figure: asMoney(multiplyCents(pension.monthly, MONTHS_PER_YEAR)),
        },
      ],
      badge: getQuarterLabel(quarter),
      notices: [
        ...(usesExtraYears ? [{ tone: 'info', message: messages.extraYearsNotice } as const] : []),
        ...createQuarterNotices(quarter),
      ],
      sections: [{ title: reportMessages.breakdown, lines: [...createPensionLines(pension), monthlyLine] }],
      links: pension.monthly > 0 && !claim.livesAbroad ? createLinks(quarter, claim, pension) : [],
      assumptions: [
        messages.clawbackAssumption({ threshold: asShortMoney(toCents(recoveryTax.threshold)) }),
        messages.agreementAssumption,
      ],
      buildCharts: () => [createDeferralChart(quarter, claim)],
    };
  },
});

function createSummary({ livesAbroad }: OasClaim, { creditedYears }: OasPension): Message {
  if (creditedYears === 0) return messages.ineligibleSummary({ years: getMinResidenceYears(livesAbroad) });
  return creditedYears === fullYears ? messages.fullSummary : messages.summary({ years: creditedYears, fullYears });
}

function createPensionLines(pension: OasPension): Line[] {
  const { fullPension, partialPension, deferredPension, ageIncrease, creditedYears, creditedMonths } = pension;
  const deferralStep = createMonthlyAdjustmentStep(creditedMonths, pensionRules.deferralMonthlyRate, partialPension);
  return [
    { key: 'fullPension', label: messages.fullPension, figure: asMoney(fullPension) },
    {
      key: 'residenceReduction',
      label: messages.residenceReduction({ years: fullYears }),
      figure: asMoney(subtractCents(fullPension, partialPension)),
      role: 'subtract',
      hideWhenZero: true,
      working: {
        steps: [
          { label: messages.residenceShare({ years: creditedYears, fullYears }), figure: asMoney(partialPension) },
        ],
        rateGroup: 'oldAgeSecurity',
      },
    },
    {
      key: 'deferralIncrease',
      label: retirementMessages.deferralIncrease,
      figure: asMoney(subtractCents(deferredPension, partialPension)),
      hideWhenZero: true,
      working: { steps: [deferralStep], rateGroup: 'oldAgeSecurity' },
    },
    {
      key: 'ageIncrease',
      label: messages.ageIncrease({ age: pensionRules.increaseAge }),
      figure: asMoney(ageIncrease),
      hideWhenZero: true,
      working: {
        steps: [createRateStep(pensionRules.increaseRate, deferredPension, ageIncrease)],
        rateGroup: 'oldAgeSecurity',
      },
    },
  ];
}

function createLinks(quarter: BenefitQuarter, claim: OasClaim, { creditedYears }: OasPension): Link[] {
  const annualOas = calculateAnnualOas(claim);
  return [
    { calculatorId: 'oas-clawback', values: { oasReceived: annualOas } },
    { calculatorId: 'gis', values: { quarter: quarter.id, residenceYears: creditedYears, age75plus: claim.age75plus } },
    { calculatorId: 'retirement-income', values: { oasReceived: annualOas } },
  ];
}

function createDeferralChart(quarter: BenefitQuarter, claim: OasClaim): BarChart {
  const pensions = Array.from({ length: pensionRules.maxDeferralMonths / MONTHS_PER_YEAR + 1 }, (_, yearsDeferred) => ({
    startAge: pensionRules.firstAge + yearsDeferred,
    monthly: calculateOasPension(quarter, { ...claim, monthsDeferred: yearsDeferred * MONTHS_PER_YEAR }).monthly,
  }));
  return createStartAgeChart(pensions, pensionRules.firstAge + claim.monthsDeferred / MONTHS_PER_YEAR);
}
