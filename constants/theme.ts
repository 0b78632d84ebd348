import type { CategoryId } from './categories';

export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 40 } as const;
export const RADIUS = { sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, round: 999 } as const;
export const MIN_TOUCH_SIZE = 44;
export const CONTROL_HEIGHT = 48;
export const CONTENT_WIDTH = { narrow: 720, wide: 1120 } as const;
export const TWO_COLUMN_MIN_WIDTH = 900;

/** Each family is named after its font file, which scripts/finish-web-export.ts relies on. */
export const FONT_FAMILY = {
  regular: 'SpaceGrotesk_400Regular',
  medium: 'SpaceGrotesk_500Medium',
  semibold: 'SpaceGrotesk_600SemiBold',
  bold: 'SpaceGrotesk_700Bold',
} as const;

const LIGHT_PALETTE = {
  background: '#F1F3F7',
  card: '#FFFFFF',
  inset: '#F1F3F7',
  field: '#F7F8FB',
  hairline: '#E0E4EB',
  controlBorder: '#8A94A6',
  text: '#111827',
  mutedText: '#535F73',
  scrim: 'rgba(12, 18, 30, 0.55)',
  star: '#B45309',
  info: '#0369A1',
  success: '#047857',
  warning: '#B45309',
  danger: '#C8102E',
  series: ['#047857', '#4338CA', '#D97706', '#DB2777', '#0284C7', '#64748B', '#9333EA', '#65A30D'],
};

export type Palette = typeof LIGHT_PALETTE;

const DARK_PALETTE: Palette = {
  background: '#0C121E',
  card: '#172033',
  inset: '#101827',
  field: '#0F1624',
  hairline: '#2A3550',
  controlBorder: '#66748F',
  text: '#F1F4FA',
  mutedText: '#A3AFC4',
  scrim: 'rgba(0, 0, 0, 0.7)',
  star: '#FBBF24',
  info: '#62C3F5',
  success: '#4ADEA5',
  warning: '#FBBF4D',
  danger: '#FF8A96',
  series: ['#4ADEA5', '#A5B0FC', '#FBBF4D', '#F78FC0', '#62C3F5', '#94A3B8', '#D3A6FB', '#BEF264'],
};

export const PALETTES = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

export type ColorScheme = keyof typeof PALETTES;

/** `light` and `dark` are the accent on each scheme; the result card's gradient runs from `deep` to `light`. */
export const ACCENTS: Record<CategoryId, { light: string; dark: string; deep: string }> = {
  tax: { light: '#4338CA', dark: '#A5B0FC', deep: '#2A2483' },
  pay: { light: '#047857', dark: '#4ADEA5', deep: '#064635' },
  mortgage: { light: '#0369A1', dark: '#62C3F5', deep: '#0B4063' },
  registered: { light: '#7E22CE', dark: '#D3A6FB', deep: '#4C1680' },
  retirement: { light: '#B45309', dark: '#FBBF4D', deep: '#6E300B' },
  loans: { light: '#0F766E', dark: '#52DCCB', deep: '#104642' },
  business: { light: '#475569', dark: '#B6C2D4', deep: '#263142' },
  everyday: { light: '#BE185D', dark: '#F78FC0', deep: '#76123C' },
};

/** Colours on the result card's gradient, the same in both schemes. */
export const ON_GRADIENT = { text: '#FFFFFF', fill: 'rgba(0, 0, 0, 0.18)', border: 'rgba(255, 255, 255, 0.24)' };
