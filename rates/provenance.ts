/** How well a group of figures was checked. `derived` and `recalled` figures are shown as provisional. */
export const CONFIDENCE_LEVELS = ['confirmed', 'single-source', 'derived', 'recalled'] as const;

/** The fields that every group in a rate table carries. JSON imports widen `confidence` to string. */
export interface Provenance {
  source: { en: string; fr: string };
  confidence: string;
}

export function isProvisional({ confidence }: Provenance): boolean {
  return confidence === 'derived' || confidence === 'recalled';
}
