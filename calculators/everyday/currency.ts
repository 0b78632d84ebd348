import {
  type ComputeContext,
  createOptions,
  defineCalculator,
  type Line,
  type Notice,
  rejectInput,
  type Table,
} from '@/calculators/model';
import {
  getCrossRate,
  getCurrencyDecimals,
  getRateAgeInDays,
  hasCurrency,
  MAX_FRESH_RATE_AGE_DAYS,
  multiplyCurrencyAmount,
  selectRateSet,
} from '@/engine/everyday/currency';
import { BUNDLED_EXCHANGE_RATES, type ExchangeRateSet } from '@/engine/exchange-rates';
import { addCents, type Cents, toCents, toDollars } from '@/engine/money';
import { asDate, asDuration, asMoney, asRate, asUnitPrice, type NumericFigure } from '@/lib/figure';
import { messages } from '@/locales/calculators/everyday/currency';
import { currencyNames } from '@/locales/calculators/everyday/currency-names';
import { everydayMessages } from '@/locales/calculators/everyday/shared';
import { inputErrors } from '@/locales/input-errors';

import { asSignificant, countDecimalsToShow } from './shared/figures';
import { createWorkedLine } from './shared/working';

// The most used first, then by code.
// prettier-ignore
const CURRENCIES = [
  'CAD', 'USD', 'EUR', 'GBP', 'MXN', 'AUD', 'BRL', 'CHF', 'CNY', 'HKD', 'IDR', 'INR', 'JPY',
  'KRW', 'MYR', 'NOK', 'NZD', 'PEN', 'PLN', 'SEK', 'SGD', 'THB', 'TRY', 'TWD', 'ZAR',
] as const;

const QUOTE_DIGITS = 5;
const WORKING_DIGITS = 9;

const currencyOptions = createOptions(CURRENCIES, currencyNames);

export const currency = defineCalculator({
  id: 'currency',
  usesExchangeRates: true,
  inputs: {
    // Not a money input, whose dollar sign would be wrong for euros or yen.
    amount: { type: 'decimal', label: everydayMessages.amount, example: 100, quickValues: [1, 20, 100, 500, 1000] },
    from: { type: 'choice', label: everydayMessages.from, options: currencyOptions, default: 'USD', swapWith: 'to' },
    to: { type: 'choice', label: everydayMessages.to, options: currencyOptions, default: 'CAD' },
    cardFee: {
      type: 'percent',
      label: messages.cardFee,
      help: messages.cardFeeHelp,
      max: 20,
      quickValues: [0, 1.5, 2.5, 3.5],
    },
  },
  compute({ amount: typedAmount, from, to, cardFee }, context) {
    const amount = toCents(typedAmount);
    if (toDollars(amount) !== typedAmount) return rejectInput('amount', inputErrors.fractionOfCent);

    const rateSet = selectRateSet(context.fetchedExchangeRates, [from, to]);
    const rate = getCrossRate(rateSet, from, to);
    const converted = multiplyCurrencyAmount(amount, rate, to);
    const fee = multiplyCurrencyAmount(converted, cardFee, to);

    const amountFigure = asMoney(amount, { currency: from, decimals: Number.isInteger(typedAmount) ? 0 : 2 });
    const convertedLine = createWorkedLine(
      { key: 'converted', label: messages.converted, figure: asCurrency(converted, to) },
      [amountFigure, '×', asSignificant(rate, WORKING_DIGITS)],
    );
    const feeLine = createWorkedLine({ key: 'fee', label: messages.cardFee, figure: asCurrency(fee, to) }, [
      asRate(cardFee),
      '×',
      convertedLine.figure,
    ]);
    const totalLine: Line = {
      key: 'total',
      label: messages.totalWithFee,
      figure: asCurrency(addCents(converted, fee), to),
      role: 'total',
    };
    const rateLine = { key: 'rate', label: messages.oneUnit({ currency: from }), figure: asQuote(rate, to) };
    const inverseLine = {
      key: 'inverseRate',
      label: messages.oneUnit({ currency: to }),
      figure: asQuote(1 / rate, from),
    };

    return {
      headline: cardFee > 0 ? totalLine : convertedLine,
      summary: messages.summary({ amount: amountFigure, converted: convertedLine.figure }),
      badge: messages.ratesAsOf({ date: asDate(rateSet.asOf, 'short') }),
      sideFigures: [
        rateLine,
        {
          key: 'rateAge',
          label: messages.rateAge,
          figure: asDuration(getRateAgeInDays(rateSet, context.today), 'days'),
        },
      ],
      notices: listNotices(rateSet, context),
      sections: [
        { title: everydayMessages.result, lines: cardFee > 0 ? [convertedLine, feeLine, totalLine] : [convertedLine] },
        { title: messages.exchangeRate, lines: [rateLine, inverseLine] },
      ],
      assumptions: [
        messages.indicativeAssumption,
        messages.crossRateAssumption,
        ...(from === 'IDR' || to === 'IDR' ? [messages.rupiahAssumption] : []),
        ...(rateSet.asOf === BUNDLED_EXCHANGE_RATES.asOf
          ? [everydayMessages.source({ source: messages.bundledSource })]
          : []),
      ],
      buildTables: () => [
        {
          title: messages.otherCurrencies({ amount: amountFigure }),
          headings: [messages.currency, everydayMessages.amount],
          rows: createCurrencyRows(rateSet, amount, from, to),
        },
      ],
    };
  },
});

function asCurrency(amount: Cents, code: string): NumericFigure {
  return asMoney(amount, { currency: code, decimals: getCurrencyDecimals(code) });
}

function asQuote(rate: number, code: string): NumericFigure {
  return asUnitPrice(rate, { currency: code, maxDecimals: countDecimalsToShow(rate, QUOTE_DIGITS) });
}

function listNotices(rateSet: ExchangeRateSet, { today, fetchedExchangeRates }: ComputeContext): Notice[] {
  const notices: Notice[] = [];
  if (fetchedExchangeRates && fetchedExchangeRates.asOf > rateSet.asOf) {
    const dates = { fetchedDate: asDate(fetchedExchangeRates.asOf), date: asDate(rateSet.asOf) };
    notices.push({ tone: 'info', message: messages.pairNotRefreshed(dates) });
  }
  if (getRateAgeInDays(rateSet, today) > MAX_FRESH_RATE_AGE_DAYS) {
    notices.push({
      tone: 'warning',
      message: messages.staleRates({ limit: asDuration(MAX_FRESH_RATE_AGE_DAYS, 'days') }),
    });
  }
  return notices;
}

function createCurrencyRows(rateSet: ExchangeRateSet, amount: Cents, from: string, to: string): Table['rows'] {
  return CURRENCIES.filter((code) => code !== from && hasCurrency(rateSet, code)).map((code) => ({
    label: currencyNames[code],
    cells: [asCurrency(multiplyCurrencyAmount(amount, getCrossRate(rateSet, from, code), code), code)],
    highlighted: code === to,
  }));
}
