import { findCatalogueEntry } from '@/calculators/catalogue';
import type { Message } from '@/locales/message';

import { AccentScope } from '../theme/AccentScope';
import { LinkChip } from '../ui/LinkChip';

interface CalculatorChipProps {
  calculatorId: string;
  /** Defaults to the calculator's title. */
  label?: Message;
  onPress: (calculatorId: string) => void;
}

export function CalculatorChip({ calculatorId, label, onPress }: CalculatorChipProps) {
  const entry = findCatalogueEntry(calculatorId);
  if (!entry) return null;
  return (
    <AccentScope category={entry.category}>
      <LinkChip icon={entry.icon} label={label ?? entry.title} onPress={() => onPress(calculatorId)} />
    </AccentScope>
  );
}
