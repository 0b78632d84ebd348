import { createOptions, defineCalculator, type Line, provinceInput, rejectInput } from '@/calculators/model';
import { calculateTermLoan } from '@/engine/loans/term-loan';
import { calculateLuxuryTax, calculateVehicleSalesTax } from '@/engine/loans/vehicle-tax';
import { addCents, getExcess, subtractCents } from '@/engine/money';
import { asMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/loans/car-loan';
import { loanMessages } from '@/locales/calculators/loans/shared';

import {
  frequencyInput,
  interestRateInput,
  termInput,
  vehiclePriceInput,
  vehicleTypeInput,
} from './shared/loan-inputs';
import {
  createCostSection,
  createCriminalRateNotices,
  createLedgerReport,
  createPaymentFigure,
} from './shared/loan-report';
import { createLuxuryTaxLine, createVehicleTaxLines, vehicleTaxBadge } from './shared/vehicle-lines';

const tradeInInput = { type: 'money', group: messages.tradeInGroup, showWhen: { saleType: ['new', 'used'] } } as const;

export const carLoan = defineCalculator({
  id: 'car-loan',
  inputs: {
    price: vehiclePriceInput,
    downPayment: { type: 'money', label: loanMessages.downPayment },
    rate: { ...interestRateInput, example: 6.99 },
    termMonths: { ...termInput, max: 120 },
    frequency: frequencyInput,
    saleType: {
      type: 'choice',
      label: messages.saleType,
      options: createOptions(['new', 'used', 'private'], messages),
      default: 'new',
      control: 'picker',
    },
    province: provinceInput,
    vehicleType: vehicleTypeInput,
    tradeInValue: { ...tradeInInput, label: messages.tradeInValue, help: messages.tradeInValueHelp },
    tradeInOwing: { ...tradeInInput, label: messages.tradeInOwing },
  },
  compute({ downPayment, rate, termMonths, frequency, tradeInValue, tradeInOwing, ...sale }) {
    const luxuryTax = calculateLuxuryTax(sale);
    const salesTax = calculateVehicleSalesTax(sale, getExcess(sale.price, tradeInValue), luxuryTax);
    const amountDue = subtractCents(addCents(sale.price, luxuryTax, salesTax.totalTax, tradeInOwing), tradeInValue);
    if (amountDue <= 0) return rejectInput('tradeInValue', messages.nothingToFinance);
    if (amountDue <= downPayment) return rejectInput('downPayment', messages.nothingToFinance);

    const principal = subtractCents(amountDue, downPayment);
    const loan = calculateTermLoan({ principal, annualRate: rate, termMonths, frequency });
    const purchaseLines: Line[] = [
      { key: 'price', label: loanMessages.vehiclePrice, figure: asMoney(sale.price) },
      createLuxuryTaxLine(luxuryTax),
      {
        key: 'tradeInValue',
        label: messages.tradeInValue,
        figure: asMoney(tradeInValue),
        role: 'subtract',
        hideWhenZero: true,
      },
      ...createVehicleTaxLines(salesTax, sale.province),
      { key: 'tradeInOwing', label: messages.tradeInOwing, figure: asMoney(tradeInOwing), hideWhenZero: true },
      {
        key: 'downPayment',
        label: loanMessages.downPayment,
        figure: asMoney(downPayment),
        role: 'subtract',
        hideWhenZero: true,
      },
      { key: 'principal', label: loanMessages.amountBorrowed, figure: asMoney(principal), role: 'total' },
    ];

    return {
      ...createLedgerReport(loan, loan.periodsPerYear),
      headline: createPaymentFigure(loan.payment, frequency),
      badge: vehicleTaxBadge,
      notices: createCriminalRateNotices(rate),
      sections: [{ title: messages.purchase, lines: purchaseLines }, createCostSection(loan)],
      assumptions: [
        ...(sale.saleType === 'private' ? [messages.privateSaleAssumption] : []),
        loanMessages.fixedRateAssumption,
        loanMessages.vehicleCostsAssumption,
      ],
    };
  },
});
