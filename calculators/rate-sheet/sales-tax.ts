import type { ProvinceCode } from '@/constants/provinces';
import { getSalesTaxRates } from '@/engine/sales-tax';
import { asRate } from '@/lib/figure';
import { provinceNames } from '@/locales/provinces';
import { messages } from '@/locales/rate-sheet/sales-tax';
import { salesTaxTable } from '@/rates/sales-tax';

import { asDollars, createLines, createSectionCard, type RateCard } from './cards';

export function listSalesTaxCards(province: ProvinceCode): RateCard[] {
  const { rates, smallSupplier } = salesTaxTable;
  return [
    createSectionCard(
      provinceNames[province],
      ...getSalesTaxRates(province).map(({ kind, rate }) => createLines(rates, [messages[kind], asRate(rate)])),
      createLines(smallSupplier, [messages.smallSupplier, asDollars(smallSupplier.threshold)]),
    ),
  ];
}
