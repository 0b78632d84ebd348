import { router } from 'expo-router';
import { useState } from 'react';

import { reportMessages } from '@/locales/report';
import { savedMessages } from '@/locales/screens/saved';
import { useAppDispatch } from '@/state/hooks';
import { renameScenario, type Scenario } from '@/state/scenarios';

import { Button } from '../ui/Button';
import { Sheet } from '../ui/Sheet';
import { ScenarioNameForm } from './ScenarioNameForm';

export interface ScenarioSelection {
  scenario: Scenario;
  step: 'menu' | 'rename';
}

interface ScenarioActionsSheetProps extends ScenarioSelection {
  onDelete: (scenario: Scenario) => void;
  onClose: () => void;
}

/** The menu and the rename form share one sheet, because iOS cannot present a modal while another is closing. */
export function ScenarioActionsSheet({ scenario, step, onDelete, onClose }: ScenarioActionsSheetProps) {
  const dispatch = useAppDispatch();
  const [isRenaming, setIsRenaming] = useState(step === 'rename');

  async function submitName(name: string) {
    await dispatch(renameScenario(scenario, name));
    onClose();
  }

  function openComparison() {
    onClose();
    router.push({ pathname: '/compare', params: { scenario: scenario.id } });
  }

  return (
    <Sheet title={reportMessages.verbatim({ value: scenario.name })} closesOnBackdrop={!isRenaming} onClose={onClose}>
      {isRenaming ? (
        <ScenarioNameForm
          initialName={scenario.name}
          primaryAction={{ label: savedMessages.rename, submit: submitName }}
        />
      ) : (
        <>
          <Button icon="git-compare-outline" label={savedMessages.compare} onPress={openComparison} />
          <Button icon="create-outline" label={savedMessages.rename} onPress={() => setIsRenaming(true)} />
          <Button
            variant="destructive"
            icon="trash-outline"
            label={savedMessages.delete}
            onPress={() => onDelete(scenario)}
          />
        </>
      )}
    </Sheet>
  );
}
