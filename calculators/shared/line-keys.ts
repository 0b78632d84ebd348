import type { Line } from '@/calculators/model';

import { joinKey } from './return-lines';

/** Lets one report hold the same lines for several people or scenarios. */
export function prefixKeys(prefix: string, lines: readonly Line[]): Line[] {
  return lines.map((line) => ({ ...line, key: joinKey(prefix, line.key) }));
}
