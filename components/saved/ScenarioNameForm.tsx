import { useState } from 'react';

import type { Message } from '@/locales/message';
import { frameMessages } from '@/locales/screens/frame';
import { savedMessages } from '@/locales/screens/saved';
import { isValidScenarioName, MAX_SCENARIO_NAME_LENGTH } from '@/state/scenarios';

import { Button } from '../ui/Button';
import { FieldFrame } from '../ui/FieldFrame';
import { TextBox } from '../ui/TextBox';
import { useHaptics } from '../ui/use-haptics';

export interface NameAction {
  label: Message;
  /** Rejects when the write fails. */
  submit: (name: string) => Promise<void>;
}

interface ScenarioNameFormProps {
  initialName: string;
  primaryAction: NameAction;
  secondaryAction?: NameAction;
}

export function ScenarioNameForm({ initialName, primaryAction, secondaryAction }: ScenarioNameFormProps) {
  const playHaptic = useHaptics();
  const [name, setName] = useState(initialName);
  const [error, setError] = useState<Message>();
  const [isSaving, setIsSaving] = useState(false);

  async function submitName({ submit }: NameAction) {
    if (isSaving) return;
    if (!isValidScenarioName(name.trim())) return setError(savedMessages.nameLength({ max: MAX_SCENARIO_NAME_LENGTH }));
    setIsSaving(true);
    try {
      await submit(name.trim());
      playHaptic('confirmation');
    } catch {
      // Shown here because a toast would be hidden behind the sheet on a phone.
      setError(frameMessages.writeFailed);
      setIsSaving(false);
    }
  }

  function editName(nextName: string) {
    setName(nextName);
    setError(undefined);
  }

  return (
    <>
      <FieldFrame label={savedMessages.name} error={error}>
        <TextBox
          autoFocus
          selectTextOnFocus
          label={savedMessages.name}
          value={name}
          onChangeText={editName}
          onSubmitEditing={() => submitName(primaryAction)}
          invalid={error !== undefined}
        />
      </FieldFrame>
      <Button variant="primary" label={primaryAction.label} onPress={() => submitName(primaryAction)} />
      {secondaryAction && <Button label={secondaryAction.label} onPress={() => submitName(secondaryAction)} />}
    </>
  );
}
