/** Lower-cases and strips diacritics, for comparisons that ignore both. */
export function foldText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036F]/g, '');
}
