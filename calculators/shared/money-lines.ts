import type { Line } from '@/calculators/model';
import type { Cents } from '@/engine/money';
import { asMoney } from '@/lib/figure';
import type { Message } from '@/locales/message';

/** A money line labelled by the message that has the same name as its key. */
export function createMoneyLine<Key extends string>(
  labels: Readonly<Record<NoInfer<Key>, Message>>,
  key: Key,
  amount: Cents,
  options?: Omit<Line, 'key' | 'label' | 'figure'>,
): Line {
  return { key, label: labels[key], figure: asMoney(amount), ...options };
}
