import { useState } from 'react';
import type { ZodType } from 'zod/v3';

import type { Message } from '@/locales/message';

export interface TextField {
  error: Message | undefined;
  inputProps: { value: string; invalid: boolean; onChangeText: (text: string) => void };
  /** Returns the normalized text. If the text is invalid, shows the error and returns undefined. */
  validate: () => string | undefined;
}

export function useTextField(schema: ZodType<string>, errorMessage: Message): TextField {
  const [value, setValue] = useState('');
  const [invalid, setInvalid] = useState(false);

  function onChangeText(text: string) {
    setValue(text);
    setInvalid(false);
  }

  function validate() {
    const { success, data } = schema.safeParse(value);
    setInvalid(!success);
    return data;
  }

  return { error: invalid ? errorMessage : undefined, inputProps: { value, invalid, onChangeText }, validate };
}
