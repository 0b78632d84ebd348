/** Approximate advance widths of Space Grotesk, in ems. A tabular digit is exactly `regular`. */
const GLYPH_WIDTHS = { regular: 0.62, narrow: 0.32, wide: 0.88 };

/** Estimates a text's width before layout, for columns and chart axes that must not clip it. */
export function estimateTextWidth(text: string, fontSize: number): number {
  const narrowCount = text.match(/[\s.,:’ijlI]/g)?.length ?? 0;
  const wideCount = text.match(/[mwMW%]/g)?.length ?? 0;
  const regularCount = text.length - narrowCount - wideCount;
  return (
    Math.ceil(
      fontSize *
        (regularCount * GLYPH_WIDTHS.regular + narrowCount * GLYPH_WIDTHS.narrow + wideCount * GLYPH_WIDTHS.wide),
    ) + 1
  );
}
