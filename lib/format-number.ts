/** `en`: $1,234.50 · `fr`: 1 234,50 $ */
export type NumberFormat = 'en' | 'fr';

export const NO_BREAK_SPACE = '\u00A0';
export const MINUS_SIGN = '\u2212';

// U+00A0 rather than U+202F, which Space Grotesk lacks.
const SEPARATORS = { en: { group: ',', decimal: '.' }, fr: { group: NO_BREAK_SPACE, decimal: ',' } };

/** Moves the decimal point without the binary error of multiplying: 4.79 → 0.0479. */
export function shiftDecimalPoint(value: number, digitCount: number): number {
  const [mantissa, exponent = '0'] = String(value).split('e');
  return Number(`${mantissa}e${Number(exponent) + digitCount}`);
}

/** Rounds half away from zero. `toFixed` alone rounds 1.005 down. */
export function roundToDecimals(value: number, decimals: number): number {
  const shifted = Number(shiftDecimalPoint(Math.abs(value), decimals).toPrecision(15));
  const magnitude = shiftDecimalPoint(Math.round(shifted), -decimals);
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** Formats the absolute value, with trailing zeros dropped down to `minDecimals`. */
export function formatMagnitude(value: number, format: NumberFormat, minDecimals: number, maxDecimals: number): string {
  const rounded = roundToDecimals(Math.abs(value), maxDecimals);
  // String() has no binary noise in its last digits, but switches to exponents for very small values.
  const [integerDigits = '', fractionDigits = ''] = (
    rounded < 1e-6 ? rounded.toFixed(maxDecimals) : String(rounded)
  ).split('.');
  const { group, decimal } = SEPARATORS[format];
  const grouped = integerDigits.replace(/\B(?=(\d{3})+$)/g, group);
  const fraction = fractionDigits.replace(/0+$/, '').padEnd(minDecimals, '0');
  return fraction ? `${grouped}${decimal}${fraction}` : grouped;
}

export function addDollarSign(magnitude: string, format: NumberFormat): string {
  return format === 'fr' ? `${magnitude}${NO_BREAK_SPACE}$` : `$${magnitude}`;
}

export function addPercentSign(magnitude: string, format: NumberFormat): string {
  return format === 'fr' ? `${magnitude}${NO_BREAK_SPACE}%` : `${magnitude}%`;
}

const COMPACT_SCALES = [
  { factor: 1e9, en: 'B', fr: 'G' },
  { factor: 1e6, en: 'M', fr: 'M' },
  { factor: 1e3, en: 'k', fr: 'k' },
];

/** For chips and chart axes: "80k", "$1.5M", "400 k$". */
export function formatCompactNumber(value: number, format: NumberFormat, isDollars = false): string {
  const scale = COMPACT_SCALES.find(({ factor }) => Math.abs(value) >= factor);
  const digits = formatMagnitude(value / (scale?.factor ?? 1), format, 0, 2);
  const sign = value < 0 ? MINUS_SIGN : '';
  const scaleSymbol = scale?.[format] ?? '';
  const dollarSign = isDollars ? '$' : '';
  if (format === 'en') return `${sign}${dollarSign}${digits}${scaleSymbol}`;
  return `${sign}${digits}${scaleSymbol || dollarSign ? NO_BREAK_SPACE : ''}${scaleSymbol}${dollarSign}`;
}
