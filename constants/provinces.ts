export const PROVINCE_CODES = ['AB', 'BC', 'MB', 'NB', 'NL', 'NS', 'NT', 'NU', 'ON', 'PE', 'QC', 'SK', 'YT'] as const;

export type ProvinceCode = (typeof PROVINCE_CODES)[number];

export const DEFAULT_PROVINCE: ProvinceCode = 'ON';

export function isProvinceCode(value: unknown): value is ProvinceCode {
  return PROVINCE_CODES.some((code) => code === value);
}
