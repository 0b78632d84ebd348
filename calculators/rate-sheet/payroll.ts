import type { ProvinceCode } from '@/constants/provinces';
import type { Bracket } from '@/engine/brackets';
import { toCents } from '@/engine/money';
import { asDate, asMoney, asRate } from '@/lib/figure';
import type { Message } from '@/locales/message';
import { provinceNames } from '@/locales/provinces';
import { messages } from '@/locales/rate-sheet/payroll';
import { ratesMessages } from '@/locales/screens/rates';
import { minimumWageTable } from '@/rates/minimum-wage';
import { payrollRulesTable } from '@/rates/payroll-rules';
import type { Provenance } from '@/rates/provenance';
import { quebecTaxTable } from '@/rates/quebec-tax';
import { withholdingTables } from '@/rates/withholding';

import {
  asDollars,
  createBracketRows,
  createLines,
  createSectionCard,
  createTableCard,
  type RateCard,
  type RateLine,
} from './cards';

type Formula = Provenance & { basicAmount: { max: number }; brackets: readonly Bracket[] };

function listFormulaLines(jurisdiction: Message, formula: Formula): RateLine[] {
  const rates = formula.brackets.map(({ rate }) => rate);
  return createLines(
    formula,
    [messages.basicClaim({ jurisdiction }), asDollars(formula.basicAmount.max)],
    [messages.lowestRate({ jurisdiction }), asRate(Math.min(...rates))],
    [messages.highestRate({ jurisdiction }), asRate(Math.max(...rates))],
  );
}

function listEditionCards(province: ProvinceCode): RateCard[] {
  const quebecFormula = { ...quebecTaxTable.tax, basicAmount: quebecTaxTable.basicAmount };
  return withholdingTables
    .filter(({ taxYear }) => taxYear === payrollRulesTable.taxYear)
    .map(({ firstPayDate, lastPayDate, federal, provinces }) =>
      createSectionCard(
        messages.payDates({ from: asDate(firstPayDate, 'monthDay'), to: asDate(lastPayDate, 'short') }),
        listFormulaLines(ratesMessages.federal, federal),
        listFormulaLines(provinceNames[province], province === 'QC' ? quebecFormula : provinces[province]),
      ),
    );
}

export function listWithholdingCards(province: ProvinceCode): RateCard[] {
  const { federalLumpSum, quebecLumpSum, territorialPayrollTax } = payrollRulesTable;
  const lumpSumTable = { title: messages.rrspWithdrawals, headings: [messages.withdrawal, ratesMessages.rate] };
  const quebecNote = messages.quebecWithdrawalNote({ rate: asRate(quebecLumpSum.registeredPlanRate) });
  return [
    ...listEditionCards(province),
    province === 'QC'
      ? createTableCard(
          { ...lumpSumTable, rows: createBracketRows(federalLumpSum.inQuebec), note: quebecNote },
          federalLumpSum,
          quebecLumpSum,
        )
      : createTableCard({ ...lumpSumTable, rows: createBracketRows(federalLumpSum.outsideQuebec) }, federalLumpSum),
    ...(province === 'NT' || province === 'NU'
      ? [
          createSectionCard(
            provinceNames[province],
            createLines(territorialPayrollTax, [messages.payrollTax, asRate(territorialPayrollTax.rates[province])]),
          ),
        ]
      : []),
  ];
}

export function listMinimumWageCards(province: ProvinceCode): RateCard[] {
  return ([province, 'FED'] as const).map((jurisdiction) => {
    const wages = minimumWageTable.jurisdictions[jurisdiction];
    return createSectionCard(
      jurisdiction === 'FED' ? messages.federallyRegulated : provinceNames[jurisdiction],
      ...wages.steps.map(({ from, hourly }) =>
        createLines(wages, [messages.hourlyFrom({ date: asDate(from) }), asMoney(toCents(hourly))]),
      ),
    );
  });
}
