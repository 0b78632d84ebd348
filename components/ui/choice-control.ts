import type { IconName } from '@/constants/icons';
import type { Message } from '@/locales/message';

/** Shared by Segments, Select and Tiles, which makes them interchangeable. */
export interface ChoiceControlProps<Value extends string> {
  label: Message;
  options: readonly { value: Value; label: Message; description?: Message; icon?: IconName }[];
  /** Null when no option is selected. */
  value: Value | null;
  onChange: (value: Value) => void;
}
