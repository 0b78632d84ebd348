import type { ProvinceCode } from '@/constants/provinces';
import { asDate, asDuration, asRate } from '@/lib/figure';
import { messages } from '@/locales/rate-sheet/mortgage';
import { ratesMessages } from '@/locales/screens/rates';
import { mortgageRulesTable } from '@/rates/mortgage-rules';

import { asDollars, createBracketRows, createLines, createSectionCard, createTableCard, type RateCard } from './cards';

export function listMortgageRuleCards(province: ProvinceCode): RateCard[] {
  const { insured, uninsured, premium, premiumTax, stressTest, debtService } = mortgageRulesTable;
  const downPaymentTable = {
    title: messages.minimumDownPayment,
    headings: [messages.partOfPrice, ratesMessages.rate],
    rows: createBracketRows(insured.minimumDownPayment),
    note: messages.uninsuredNote({
      price: asDollars(insured.priceLimit),
      rate: asRate(uninsured.minimumDownPaymentRate),
    }),
  };
  return [
    createTableCard(downPaymentTable, insured, uninsured),
    createSectionCard(
      messages.insurance,
      ...premium.tiers.map(({ ltvUpTo, rate }) =>
        createLines(premium, [messages.premium({ ratio: asRate(ltvUpTo) }), asRate(rate)]),
      ),
      createLines(premium, [
        messages.surcharge({ years: insured.maxAmortizationYears }),
        asRate(premium.extendedAmortizationSurcharge),
      ]),
      ...premiumTax.rates
        .filter((tax) => tax.province === province)
        .map(({ from, rate }) => createLines(premiumTax, [messages.premiumTax({ date: asDate(from) }), asRate(rate)])),
      createLines(
        insured,
        [messages.maxAmortization, asDuration(insured.maxAmortizationYears, 'years')],
        [messages.extendedAmortization, asDuration(insured.extendedAmortizationYears, 'years')],
      ),
    ),
    createSectionCard(
      messages.stressTest,
      createLines(stressTest, [messages.buffer, asRate(stressTest.buffer)], [messages.floor, asRate(stressTest.floor)]),
      createLines(
        debtService,
        [messages.maxGds, asRate(debtService.maxGds)],
        [messages.maxTds, asRate(debtService.maxTds)],
      ),
    ),
  ];
}
