import { defineCalculator, provinceInput } from '@/calculators/model';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { getChargeLabel } from '@/calculators/shared/return-charges';
import { calculateCorporateTax, CALENDAR_YEAR_START } from '@/engine/business/corporate-tax';
import { createIsoDate } from '@/engine/dates';
import { addCents, getRatio, subtractCents } from '@/engine/money';
import { asPercent, asShortMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/business/corporate-tax';
import { corporationMessages } from '@/locales/calculators/business/corporation';
import { inProvince } from '@/locales/province-phrases';
import { reportMessages } from '@/locales/report';
import { corporateTaxTable } from '@/rates/corporate-tax';

import { paidHoursInput } from './shared/corporation';
import { createRatedLine } from './shared/lines';

const { taxYear } = corporateTaxTable;
const investmentInput = { type: 'money', group: messages.investmentGroup } as const;

export const corporateTax = defineCalculator({
  id: 'corporate-tax',
  inputs: {
    activeIncome: {
      type: 'money',
      label: messages.activeIncome,
      help: messages.activeIncomeHelp,
      example: 200_000,
      quickValues: [50_000, 100_000, 250_000, 500_000],
    },
    province: provinceInput,
    paidHours: paidHoursInput,
    yearStart: {
      type: 'date',
      label: messages.yearStart,
      default: CALENDAR_YEAR_START,
      min: CALENDAR_YEAR_START,
      max: createIsoDate(taxYear, 12, 31),
    },
    investmentIncome: { ...investmentInput, label: messages.investmentIncome, help: messages.investmentIncomeHelp },
    priorPassiveIncome: { ...investmentInput, label: messages.priorPassiveIncome, help: messages.associatedHelp },
    taxableCapital: { ...investmentInput, label: messages.taxableCapital, help: messages.associatedHelp },
  },
  compute(corporation) {
    const { province, activeIncome, investmentIncome, yearStart } = corporation;
    const { federal, provincial, totalTax, refundableTax } = calculateCorporateTax(corporation);
    const income = addCents(activeIncome, investmentIncome);
    const taxLabels = {
      federalTax: getChargeLabel('federalTax', province),
      provincialTax: getChargeLabel('provincialTax', province),
    };
    const headline = createMoneyLine(corporationMessages, 'corporateTax', totalTax, { role: 'total' });

    return {
      headline,
      summary: messages.summary({ income: asShortMoney(income), inProvince: inProvince[province] }),
      sideFigures: [
        { key: 'averageRate', label: messages.averageRate, figure: asPercent(getRatio(totalTax, income)) },
        createMoneyLine(messages, 'afterTaxIncome', subtractCents(income, totalTax)),
      ],
      notices:
        yearStart > CALENDAR_YEAR_START
          ? [{ tone: 'info', message: messages.nextYearNotice({ year: taxYear, nextYear: taxYear + 1 }) }]
          : [],
      sections: [
        {
          title: reportMessages.breakdown,
          lines: [
            createRatedLine(taxLabels, 'federalTax', federal.parts, {
              note: messages.businessLimit({ limit: asShortMoney(federal.businessLimit) }),
            }),
            createRatedLine(taxLabels, 'provincialTax', provincial.parts, {
              note: messages.businessLimit({ limit: asShortMoney(provincial.businessLimit) }),
            }),
            headline,
            createRatedLine(messages, 'refundableTax', [refundableTax], { role: 'info', hideWhenZero: true }),
          ],
        },
      ],
      assumptions: [messages.scopeAssumption, corporationMessages.smallBusinessAssumption],
    };
  },
});
