import type { ProvinceCode } from '@/constants/provinces';
import { getProvincialRates } from '@/engine/income-tax';
import { asRate } from '@/lib/figure';
import type { Message } from '@/locales/message';
import { provinceNames } from '@/locales/provinces';
import { messages } from '@/locales/rate-sheet/income-tax';
import { ratesMessages } from '@/locales/screens/rates';
import { federalTaxTable as federal } from '@/rates/federal-tax';
import { type ProvincialRates, provincialTaxTable } from '@/rates/provincial-tax';
import { quebecTaxTable as quebec } from '@/rates/quebec-tax';

import {
  asDollars,
  createBracketRows,
  createLines,
  createSectionCard,
  createTableCard,
  type RateCard,
  type RateLine,
} from './cards';

type PremiumScale = NonNullable<ProvincialRates['healthPremium']>;

function createBracketCard(title: Message, tax: ProvincialRates['tax']): RateCard {
  return createTableCard(
    { title, headings: [messages.taxableIncome, ratesMessages.rate], rows: createBracketRows(tax.brackets) },
    tax,
  );
}

function createPremiumCard(title: Message, scale: PremiumScale): RateCard {
  const rows = scale.tiers.map(({ threshold, rate, max }) => ({
    label: asDollars(threshold),
    cells: [asRate(rate), asDollars(max)],
  }));
  return createTableCard(
    { title, headings: [messages.incomeOver, ratesMessages.rate, messages.addsUpTo], rows },
    scale,
  );
}

function listAdjustmentLines(rates: ProvincialRates): RateLine[] {
  const { surtax, taxReduction, individualReduction, familyReduction, liftCredit, costOfLivingCredit } = rates;
  return [
    surtax?.tiers.flatMap(({ threshold, rate }) =>
      createLines(surtax, [messages.surtax({ threshold: asDollars(threshold) }), asRate(rate)]),
    ),
    taxReduction && createLines(taxReduction, [messages.basicReduction, asDollars(taxReduction.basic)]),
    individualReduction &&
      createLines(individualReduction, [messages.basicReduction, asDollars(individualReduction.max)]),
    familyReduction && createLines(familyReduction, [messages.basicReduction, asDollars(familyReduction.basic)]),
    liftCredit && createLines(liftCredit, [messages.liftCredit, asDollars(liftCredit.max)]),
    costOfLivingCredit &&
      createLines(costOfLivingCredit, [messages.costOfLivingCredit, asDollars(costOfLivingCredit.max)]),
  ].flatMap((lines) => lines ?? []);
}

export function listFederalBracketCards(province: ProvinceCode): RateCard[] {
  const { tax, quebecAbatement, minimumTax } = federal;
  return [
    createBracketCard(ratesMessages.federal, tax),
    createSectionCard(
      messages.adjustments,
      province === 'QC' ? createLines(quebecAbatement, [messages.abatement, asRate(quebecAbatement.rate)]) : [],
      createLines(
        minimumTax,
        [messages.minimumTaxRate, asRate(minimumTax.rate)],
        [messages.minimumTaxExemption, asDollars(minimumTax.exemption)],
      ),
    ),
  ];
}

export function listProvincialBracketCards(province: ProvinceCode): RateCard[] {
  const bracketCard = createBracketCard(provinceNames[province], getProvincialRates(province).tax);
  if (province === 'QC') {
    const { healthFund, workersDeduction, drugPremiumLimit, drugPremiumScale } = quebec;
    const [drugExemption = 0] = drugPremiumScale.single.exemptionsByChildCount;
    return [
      bracketCard,
      createSectionCard(
        messages.adjustments,
        createLines(workersDeduction, [messages.workersDeduction, asDollars(workersDeduction.max)]),
        createLines(drugPremiumLimit, [messages.drugPremium, asDollars(drugPremiumLimit.max)]),
        createLines(drugPremiumScale, [messages.drugPremiumExemption, asDollars(drugExemption)]),
      ),
      createPremiumCard(messages.healthFund, healthFund),
    ];
  }
  const rates = provincialTaxTable.provinces[province];
  const adjustmentLines = listAdjustmentLines(rates);
  return [
    bracketCard,
    ...(adjustmentLines.length > 0 ? [createSectionCard(messages.adjustments, adjustmentLines)] : []),
    ...(rates.healthPremium ? [createPremiumCard(messages.healthPremium, rates.healthPremium)] : []),
  ];
}

export function listDividendAndGainCards(province: ProvinceCode): RateCard[] {
  const { dividendGrossUp, dividendCredit, capitalGains, lifetimeExemption } = federal;
  const provincialCredit = getProvincialRates(province).dividendCredit;
  const dividendCards = (['eligible', 'nonEligible'] as const).map((kind) =>
    createSectionCard(
      messages[kind],
      createLines(dividendGrossUp, [messages.grossUp, asRate(dividendGrossUp[kind])]),
      createLines(dividendCredit, [
        messages.dividendCredit({ jurisdiction: ratesMessages.federal }),
        asRate(dividendCredit[kind]),
      ]),
      createLines(provincialCredit, [
        messages.dividendCredit({ jurisdiction: provinceNames[province] }),
        asRate(provincialCredit[kind]),
      ]),
    ),
  );
  return [
    ...dividendCards,
    createSectionCard(
      messages.capitalGains,
      createLines(capitalGains, [messages.inclusionRate, asRate(capitalGains.inclusionRate)]),
      createLines(lifetimeExemption, [messages.lifetimeExemption, asDollars(lifetimeExemption.maxGain)]),
    ),
  ];
}
