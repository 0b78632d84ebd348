import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { findCatalogueEntry } from '@/calculators/catalogue';
import { CONTENT_WIDTH, SPACE } from '@/constants/theme';
import { frameMessages } from '@/locales/screens/frame';
import { savedMessages } from '@/locales/screens/saved';
import { useAppSelector } from '@/state/hooks';
import { putScenario, type Scenario, scenariosCollection, selectScenarios } from '@/state/scenarios';

import { goHome } from '../frame/navigation';
import { Screen } from '../frame/Screen';
import { Callout } from '../ui/Callout';
import { StatusPanel } from '../ui/StatusPanel';
import { showSuccessToast } from '../ui/toast';
import { usePersist } from '../use-persist';
import { useStableCallback } from '../use-stable-callback';
import { ScenarioActionsSheet, type ScenarioSelection } from './ScenarioActionsSheet';
import { ScenarioList } from './ScenarioList';
import { ScenarioLoader } from './ScenarioLoader';

export function SavedScreen() {
  return (
    <Screen title={savedMessages.title}>
      <ScenarioLoader>
        <SavedContent />
      </ScenarioLoader>
    </Screen>
  );
}

function SavedContent() {
  const persist = usePersist();
  const scenarios = useAppSelector(selectScenarios);
  const unreadableCount = useAppSelector((state) => state.scenarios.unreadableCount);
  const [selection, setSelection] = useState<ScenarioSelection | null>(null);
  const unknownCalculatorCount = scenarios.filter(({ calculatorId }) => !findCatalogueEntry(calculatorId)).length;
  const unavailableCount = unreadableCount + unknownCalculatorCount;

  const deleteScenario = useStableCallback(async (scenario: Scenario) => {
    setSelection(null);
    if (!(await persist(scenariosCollection.removeRecords([scenario.id])))) return;
    showSuccessToast(savedMessages.deletedToast({ name: scenario.name }), {
      label: frameMessages.undo,
      onPress: () => persist(putScenario(scenario)),
    });
  });

  return (
    <View style={styles.page}>
      {unavailableCount > 0 && (
        <View style={styles.notice}>
          <Callout tone="warning" message={savedMessages.unreadable({ count: unavailableCount })} />
        </View>
      )}
      {scenarios.length > unknownCalculatorCount ? (
        <ScenarioList scenarios={scenarios} onSelect={setSelection} onDelete={deleteScenario} />
      ) : (
        <StatusPanel
          icon="bookmark-outline"
          title={savedMessages.emptyTitle}
          help={savedMessages.emptyHelp}
          action={{ label: savedMessages.browse, onPress: goHome }}
        />
      )}
      {selection && (
        <ScenarioActionsSheet {...selection} onDelete={deleteScenario} onClose={() => setSelection(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  page: { flex: 1, width: '100%', maxWidth: CONTENT_WIDTH.narrow, alignSelf: 'center' },
  notice: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.lg },
});
