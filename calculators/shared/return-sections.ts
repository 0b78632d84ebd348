import type { Line, Section } from '@/calculators/model';
import type { IncomeParts, LineId, ReturnPart, TaxReturn } from '@/engine/income-tax';
import { asMoney } from '@/lib/figure';
import { returnMessages } from '@/locales/calculators/annual-return';
import type { Message } from '@/locales/message';
import { provinceNames } from '@/locales/provinces';

import { createReturnLine, getLineLabel, type Government, joinKey } from './return-lines';

type IncomeTotalId = 'totalIncome' | 'netIncome' | 'taxableIncome';

/** Supplies the small print of a line, such as its number on the government's form. */
type LineNoteLookup = (government: Government, id: LineId | IncomeTotalId) => Message | undefined;

function createIncomeLines(
  { province }: TaxReturn,
  { total, net, taxable }: IncomeParts,
  government: Government,
  getNote?: LineNoteLookup,
): Line[] {
  // Federal income is the income of the return, so its keys take no prefix.
  const keyPrefix = government === 'federal' ? undefined : government;
  const createLines = (part: ReturnPart) =>
    part.lines.map((line) => ({
      ...createReturnLine(line, province, keyPrefix),
      note: getNote?.(government, line.id),
    }));
  const createTotal = (id: IncomeTotalId, part: ReturnPart): Line => ({
    key: joinKey(keyPrefix, id),
    label: returnMessages[id],
    figure: asMoney(part.total),
    role: 'total',
    note: getNote?.(government, id),
  });

  // Without form numbers, a subtotal that repeats the line beside it is left out.
  const showsTotalIncome = getNote || (total.lines.length > 1 && net.lines.length > 0);
  const showsNetIncome = getNote || taxable.lines.length > 0;
  return [
    ...createLines(total),
    ...(showsTotalIncome ? [createTotal('totalIncome', total)] : []),
    ...createLines(net),
    ...(showsNetIncome ? [createTotal('netIncome', net)] : []),
    ...createLines(taxable),
    createTotal('taxableIncome', taxable),
  ];
}

function createTaxLines(taxReturn: TaxReturn, government: Government, getNote?: LineNoteLookup): Line[] {
  const { province, [government]: part } = taxReturn;
  const totalId = `${government}Tax` as const;
  return [
    ...part.lines.map((line) => ({
      ...createReturnLine(line, province, government),
      note: getNote?.(government, line.id),
    })),
    { key: totalId, label: getLineLabel(totalId, province), figure: asMoney(part.total), role: 'total' },
  ];
}

/** Taxable income, federal tax and provincial tax, line by line. Quebec also gets its own taxable income. */
export function createReturnSections(taxReturn: TaxReturn, getNote?: LineNoteLookup): Section[] {
  const { province, income, quebec } = taxReturn;
  return [
    {
      title: quebec ? returnMessages.federalTaxableIncome : returnMessages.taxableIncome,
      lines: createIncomeLines(taxReturn, income, 'federal', getNote),
    },
    { title: returnMessages.federal, lines: createTaxLines(taxReturn, 'federal', getNote) },
    ...(quebec
      ? [
          {
            title: returnMessages.quebecTaxableIncome,
            lines: createIncomeLines(taxReturn, quebec.income, 'provincial', getNote),
          },
        ]
      : []),
    { title: provinceNames[province], lines: createTaxLines(taxReturn, 'provincial', getNote) },
  ];
}
