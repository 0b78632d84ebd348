import { defineCalculator, type Line, provinceInput, rejectInput, resolveAmount } from '@/calculators/model';
import { calculateLeasePayment } from '@/engine/loans/lease';
import { calculateLuxuryTax, calculateVehicleSalesTax } from '@/engine/loans/vehicle-tax';
import { addCents, divideCents, multiplyCents, subtractCents } from '@/engine/money';
import { asMoney, asShortMoney } from '@/lib/figure';
import { messages } from '@/locales/calculators/loans/car-lease';
import { loanMessages } from '@/locales/calculators/loans/shared';

import { interestRateInput, termInput, vehiclePriceInput, vehicleTypeInput } from './shared/loan-inputs';
import { createPaymentFigure } from './shared/loan-report';
import { createLuxuryTaxLine, createVehicleTaxLines, vehicleTaxBadge } from './shared/vehicle-lines';

export const carLease = defineCalculator({
  id: 'car-lease',
  inputs: {
    price: vehiclePriceInput,
    residual: {
      type: 'amountOrPercent',
      label: messages.residual,
      help: messages.residualHelp,
      percentOf: 'price',
      example: { mode: 'percent', value: 50 },
      quickPercents: [40, 45, 50, 55, 60],
    },
    downPayment: { type: 'money', label: loanMessages.downPayment },
    rate: { ...interestRateInput, example: 5.99 },
    termMonths: { ...termInput, default: 48, max: 84, quickValues: [24, 36, 48, 60] },
    province: provinceInput,
    vehicleType: vehicleTypeInput,
  },
  compute({ residual, downPayment, rate, termMonths, ...vehicle }) {
    const sale = { ...vehicle, saleType: 'new' } as const;
    const residualValue = resolveAmount(residual, sale.price);
    const depreciation = subtractCents(sale.price, residualValue);
    if (depreciation <= 0) return rejectInput('residual', messages.residualTooHigh);
    if (downPayment > depreciation)
      return rejectInput('downPayment', messages.downPaymentTooHigh({ max: asShortMoney(depreciation) }));

    const capitalizedCost = subtractCents(sale.price, downPayment);
    const basePayment = calculateLeasePayment({ capitalizedCost, residualValue, annualRate: rate, termMonths });
    const monthlyDepreciation = divideCents(subtractCents(capitalizedCost, residualValue), termMonths);
    const paymentTax = calculateVehicleSalesTax(sale, basePayment);
    const payment = addCents(basePayment, paymentTax.totalTax);
    const allPayments = multiplyCents(payment, termMonths);
    const luxuryTax = calculateLuxuryTax(sale);
    const upfrontTax = calculateVehicleSalesTax(sale, downPayment, luxuryTax).totalTax;
    const upfrontCost = addCents(downPayment, luxuryTax, upfrontTax);

    const headline = createPaymentFigure(payment);
    const totalLine: Line = {
      key: 'totalPaid',
      label: loanMessages.totalPaid,
      figure: asMoney(addCents(allPayments, upfrontCost)),
      role: 'total',
    };
    return {
      headline,
      summary: messages.summary({ residual: asShortMoney(residualValue) }),
      sideFigures: [
        { key: 'dueAtSigning', label: messages.dueAtSigning, figure: asMoney(addCents(upfrontCost, payment)) },
        totalLine,
      ],
      badge: vehicleTaxBadge,
      sections: [
        {
          title: messages.eachMonth,
          lines: [
            { key: 'monthlyDepreciation', label: messages.depreciation, figure: asMoney(monthlyDepreciation) },
            {
              key: 'monthlyInterest',
              label: messages.averageInterest,
              figure: asMoney(subtractCents(basePayment, monthlyDepreciation)),
            },
            ...createVehicleTaxLines(paymentTax, sale.province),
            { ...headline, role: 'total' },
          ],
        },
        {
          title: messages.wholeLease,
          lines: [
            { key: 'allPayments', label: messages.payments({ count: termMonths }), figure: asMoney(allPayments) },
            { key: 'downPayment', label: loanMessages.downPayment, figure: asMoney(downPayment), hideWhenZero: true },
            createLuxuryTaxLine(luxuryTax),
            { key: 'upfrontTax', label: messages.upfrontTax, figure: asMoney(upfrontTax), hideWhenZero: true },
            totalLine,
          ],
        },
      ],
      links: [
        {
          calculatorId: 'car-loan',
          label: messages.financeInstead,
          values: { ...vehicle, downPayment, rate, termMonths },
        },
      ],
      assumptions: [messages.timingAssumption, loanMessages.vehicleCostsAssumption],
    };
  },
});
