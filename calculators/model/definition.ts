import type { IsoDate } from '@/engine/dates';
import type { ExchangeRateSet } from '@/engine/exchange-rates';
import { reportMessages } from '@/locales/report';

import type { Inputs, InputValues, ValuesOf } from './inputs';
import type { Rejection, Report } from './report';

export interface ComputeContext {
  today: IsoDate;
  /** The last set that was fetched from the server, if any. */
  fetchedExchangeRates?: ExchangeRateSet | null;
}

interface Definition<Declarations extends Inputs, Values> {
  id: string;
  /** Fields appear in declaration order. */
  inputs: Declarations;
  /** Adds the exchange-rate refresh control to the screen. */
  usesExchangeRates?: boolean;
  compute: (values: Values, context: ComputeContext) => Report | Rejection;
}

export type Calculator = Definition<Inputs, InputValues>;

export function defineCalculator<const Declarations extends Inputs>(
  definition: Definition<Declarations, ValuesOf<Declarations>>,
): Calculator {
  // readInputs builds the values from the same declarations, so the erased type holds at run time.
  return definition as unknown as Calculator;
}

export const provinceInput = { type: 'province', label: reportMessages.province } as const;
