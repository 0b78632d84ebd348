import {
  type Calculator,
  createOptions,
  defineCalculator,
  defineInputs,
  type LabelledFigure,
  type Line,
  type Link,
  type Rejection,
  rejectInput,
  type Report,
  type Table,
} from '@/calculators/model';
import { type CompoundUnit, convertToCompound, convertUnits, type Unit } from '@/engine/everyday/units';
import { asNumber, type NumericFigure } from '@/lib/figure';
import { messages } from '@/locales/calculators/everyday/converters';
import { everydayMessages } from '@/locales/calculators/everyday/shared';
import { unitNames } from '@/locales/calculators/everyday/units';
import type { Message } from '@/locales/message';
import { reportMessages } from '@/locales/report';

import { asMeasure, asSignificant, countDecimalsToShow, joinFigures } from './figures';
import { createStep } from './working';

const RESULT_DIGITS = 6;
const WORKING_DIGITS = 10;

interface ConverterDefinition {
  id: string;
  units: readonly Unit[];
  from: Unit;
  to: Unit;
  amount: { label: Message; example: number; min?: number; max?: number; quickValues: readonly number[] };
  /** Familiar amounts in the first unit, tabulated in each of `units`. */
  reference: { title: Message; units: readonly [Unit, ...Unit[]]; amounts: readonly number[] };
  /** Replaces significant digits, for scales where more decimals mean nothing. */
  maxDecimals?: number;
  compound?: CompoundUnit & { label: Message; minorLabel: Message };
  assumptions?: readonly Message[];
  findAmountError?: (amount: number, unit: Unit) => Message | null;
  createLinks?: (amount: number, unit: Unit) => Link[];
}

export function defineConverter(definition: ConverterDefinition): Calculator {
  const { id, compound } = definition;
  const unitInput = { type: 'choice', control: 'picker', options: createOptions(definition.units, unitNames) } as const;
  const inputs = defineInputs({
    amount: { type: 'decimal', ...definition.amount },
    from: { ...unitInput, label: everydayMessages.from, default: definition.from, swapWith: 'to' },
    to: { ...unitInput, label: everydayMessages.to, default: definition.to },
  });
  if (!compound) {
    return defineCalculator({
      id,
      inputs,
      compute: ({ amount, from, to }) => createReport(definition, amount, from, to),
    });
  }

  return defineCalculator({
    id,
    inputs: {
      amount: inputs.amount,
      from: inputs.from,
      minorAmount: { type: 'decimal', label: compound.minorLabel, showWhen: { from: compound.major } },
      to: inputs.to,
    },
    compute: ({ amount, minorAmount, from, to }) =>
      createReport(definition, amount + convertUnits(minorAmount, compound.minor, from).value, from, to),
  });
}

function createReport(definition: ConverterDefinition, amount: number, from: Unit, to: Unit): Report | Rejection {
  const amountError = definition.findAmountError?.(amount, from);
  if (amountError) return rejectInput('amount', amountError);

  const { value, steps } = convertUnits(amount, from, to);
  const asOperand = (operand: number) => asSignificant(operand, WORKING_DIGITS);
  const resultLine: Line = {
    key: 'converted',
    label: unitNames[to],
    figure: asResult(definition, value, to),
    working: {
      steps: steps.map(({ left, operator, right, result }) =>
        createStep([asOperand(left), operator, asOperand(right)], asOperand(result)),
      ),
    },
  };
  return {
    headline: resultLine,
    summary: messages.summary({
      amount: asMeasure(amount, from, countDecimalsToShow(amount, WORKING_DIGITS)),
      converted: resultLine.figure,
    }),
    badge: null,
    sideFigures: definition.compound ? listCompoundFigures(definition.compound, amount, from) : [],
    sections: [{ title: reportMessages.breakdown, lines: [resultLine] }],
    assumptions: definition.assumptions,
    links: definition.createLinks?.(amount, from),
    buildTables: () => [createAllUnitsTable(definition, amount, from, to), createReferenceTable(definition)],
  };
}

function asResult({ maxDecimals }: ConverterDefinition, value: number, unit: Unit): NumericFigure {
  return asMeasure(value, unit, maxDecimals ?? countDecimalsToShow(value, RESULT_DIGITS));
}

/** Empty under one major unit, where the compound form adds nothing. */
function listCompoundFigures(
  compound: CompoundUnit & { label: Message },
  amount: number,
  from: Unit,
): LabelledFigure[] {
  const { majorAmount, minorAmount } = convertToCompound(amount, from, compound);
  if (majorAmount === 0) return [];
  const figure = joinFigures(asMeasure(majorAmount, compound.major), asMeasure(minorAmount, compound.minor));
  return [{ key: 'compound', label: compound.label, figure }];
}

function createAllUnitsTable(definition: ConverterDefinition, amount: number, from: Unit, to: Unit): Table {
  return {
    title: messages.allUnits,
    headings: [messages.unit, messages.equivalent],
    rows: definition.units.map((unit) => ({
      label: unitNames[unit],
      cells: [asResult(definition, convertUnits(amount, from, unit).value, unit)],
      highlighted: unit === to,
    })),
  };
}

function createReferenceTable({ reference }: ConverterDefinition): Table {
  const [from, ...otherUnits] = reference.units;
  return {
    title: reference.title,
    headings: reference.units.map((unit) => unitNames[unit]),
    rows: reference.amounts.map((amount) => ({
      label: asNumber(amount),
      cells: otherUnits.map((unit) => asNumber(convertUnits(amount, from, unit).value, { maxDecimals: 1 })),
    })),
  };
}
