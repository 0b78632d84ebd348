import type { Message } from '@/locales/message';
import { purchaseMessages } from '@/locales/screens/purchase';

import { FieldFrame } from '../ui/FieldFrame';
import { TextBox } from '../ui/TextBox';
import type { TextField } from './use-text-field';

export function EmailField({ field, help, onSubmit }: { field: TextField; help: Message; onSubmit: () => void }) {
  return (
    <FieldFrame label={purchaseMessages.email} help={help} error={field.error}>
      <TextBox
        {...field.inputProps}
        label={purchaseMessages.email}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        onSubmitEditing={onSubmit}
      />
    </FieldFrame>
  );
}
