import { randomUUID } from 'expo-crypto';
import { router } from 'expo-router';

import type { InputValues } from '@/calculators/model';
import { calculatorMessages } from '@/locales/screens/calculator';
import { savedMessages } from '@/locales/screens/saved';
import { useAppDispatch } from '@/state/hooks';
import { saveScenario, type Scenario } from '@/state/scenarios';

import { Sheet } from '../ui/Sheet';
import { showSuccessToast } from '../ui/toast';
import { type NameAction, ScenarioNameForm } from './ScenarioNameForm';

interface SaveScenarioSheetProps {
  calculatorId: string;
  inputs: InputValues;
  /** The scenario that the calculator was opened from, or last saved to. */
  openScenario: Scenario | undefined;
  onSaved: (scenarioId: string) => void;
  onClose: () => void;
}

export function SaveScenarioSheet({ calculatorId, inputs, openScenario, onSaved, onClose }: SaveScenarioSheetProps) {
  const dispatch = useAppDispatch();

  async function writeScenario(name: string, existing?: Scenario) {
    const id = existing?.id ?? randomUUID();
    await dispatch(saveScenario({ id, calculatorId, name, inputs, createdAt: existing?.createdAt }));
    onSaved(id);
    onClose();
    showSuccessToast(savedMessages.savedToast({ name }), {
      label: savedMessages.view,
      onPress: () => router.push('/saved'),
    });
  }

  const saveAsNew: NameAction = {
    label: openScenario ? savedMessages.saveAsNew : calculatorMessages.save,
    submit: writeScenario,
  };
  const update: NameAction = { label: savedMessages.update, submit: (name) => writeScenario(name, openScenario) };

  return (
    <Sheet title={savedMessages.saveTitle} closesOnBackdrop={false} onClose={onClose}>
      <ScenarioNameForm
        initialName={openScenario?.name ?? ''}
        primaryAction={openScenario ? update : saveAsNew}
        secondaryAction={openScenario && saveAsNew}
      />
    </Sheet>
  );
}
