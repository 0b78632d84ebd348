import type { DraftEntry } from '@/calculators/model/draft';
import type { ScalarInput } from '@/calculators/model/inputs';
import type { Figure } from '@/lib/figure';
import type { Message } from '@/locales/message';

export interface FieldProps<Declaration extends ScalarInput> {
  input: Declaration;
  label: Message;
  help: Message | undefined;
  error: Message | undefined;
  entry: DraftEntry;
  /** True while the field shows its example or default. */
  isInitial: boolean;
  /** What the calculator assumes while the field is blank. */
  estimate: Figure | undefined;
  onChange: (entry: DraftEntry) => void;
}
