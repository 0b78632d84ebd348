import { createOptions, defineCalculator, type Line, provinceInput } from '@/calculators/model';
import { taxableIncomeInput } from '@/calculators/shared/income-inputs';
import { createMoneyLine } from '@/calculators/shared/money-lines';
import { addAmounts, compareReturns, createOrdinaryHousehold, type Household } from '@/engine/income-tax';
import { calculateGicInterestByYear } from '@/engine/loans/gic';
import { addCents, type Cents, subtractCents, sumCents } from '@/engine/money';
import { PERIODS_PER_YEAR } from '@/engine/periods';
import { asMoney, asYearsAndMonths } from '@/lib/figure';
import { messages } from '@/locales/calculators/loans/gic';
import { investingMessages } from '@/locales/calculators/loans/investing';
import { federalTaxTable } from '@/rates/federal-tax';

import { amountInvestedInput } from './shared/investing-inputs';
import { interestRateInput, termInput } from './shared/loan-inputs';

const COMPOUNDINGS_PER_YEAR = { ...PERIODS_PER_YEAR, paidOut: null };

export const gic = defineCalculator({
  id: 'gic',
  inputs: {
    amount: amountInvestedInput,
    rate: { ...interestRateInput, example: 3.5, quickValues: [2.5, 3, 3.5, 4, 4.5] },
    termMonths: { ...termInput, default: 36, max: 120, quickValues: [12, 24, 36, 60] },
    compounding: {
      type: 'choice',
      label: messages.interestOption,
      options: createOptions(['yearly', 'semiAnnually', 'monthly', 'paidOut'], messages),
      default: 'yearly',
    },
    taxable: { type: 'switch', label: messages.taxable, help: messages.taxableHelp },
    taxableIncome: { ...taxableIncomeInput, showWhen: { taxable: true } },
    province: { ...provinceInput, showWhen: { taxable: true } },
  },
  compute({ amount, rate, termMonths, compounding, taxable, taxableIncome, province }) {
    const interestByYear = calculateGicInterestByYear({
      principal: amount,
      annualRate: rate,
      termMonths,
      compoundingsPerYear: COMPOUNDINGS_PER_YEAR[compounding],
    });
    const totalInterest = sumCents(interestByYear);
    const headline = createMoneyLine(messages, 'totalInterest', totalInterest, { role: 'total' });
    const receivedFigure = createMoneyLine(messages, 'totalReceived', addCents(amount, totalInterest));
    const taxLines = taxable ? createTaxLines(createOrdinaryHousehold(province, taxableIncome), interestByYear) : [];
    const yearLines = interestByYear.map((interest, index) => ({
      key: `year${index + 1}Interest`,
      label: investingMessages.numberedYear({ year: index + 1 }),
      figure: asMoney(interest),
    }));

    return {
      headline,
      summary: messages.summary({ term: asYearsAndMonths(termMonths), total: receivedFigure.figure }),
      sideFigures: [receivedFigure, ...taxLines],
      badge: taxable ? undefined : null,
      sections: [{ title: messages.interestByYear, lines: [...yearLines, headline, ...taxLines] }],
      assumptions: [
        messages.partPeriodAssumption,
        taxable ? messages.taxAssumption({ year: federalTaxTable.taxYear }) : investingMessages.beforeTaxAssumption,
      ],
    };
  },
});

function createTaxLines(household: Household, interestByYear: readonly Cents[]): Line[] {
  const tax = sumCents(
    interestByYear.map(
      (interestIncome) => compareReturns(household, addAmounts(household, { interestIncome })).change.netCharges,
    ),
  );
  return [
    createMoneyLine(messages, 'tax', tax, { role: 'subtract' }),
    createMoneyLine(messages, 'afterTaxInterest', subtractCents(sumCents(interestByYear), tax), { role: 'total' }),
  ];
}
