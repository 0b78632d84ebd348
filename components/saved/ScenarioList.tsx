import { FlashList } from '@shopify/flash-list';
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { type CatalogueEntry, findCatalogueEntry } from '@/calculators/catalogue';
import { SPACE } from '@/constants/theme';
import type { Scenario } from '@/state/scenarios';

import { useRunContext } from '../calculator/use-run-context';
import { createLazyModuleHook } from '../frame/lazy-module';
import { LoadingIndicator } from '../frame/LoadingIndicator';
import { SectionHeading } from '../ui/SectionHeading';
import { type ScenarioHandlers, ScenarioRow } from './ScenarioRow';

const useSwipeLibrary = createLazyModuleHook(() => import('./swipe-library'));

/** An item without a scenario is its calculator's heading. */
interface ListItem {
  entry: CatalogueEntry;
  scenario?: Scenario;
}

function groupByCalculator(scenarios: readonly Scenario[]): ListItem[] {
  const groups = new Map<CatalogueEntry, ListItem[]>();
  for (const scenario of scenarios) {
    const entry = findCatalogueEntry(scenario.calculatorId);
    if (!entry) continue;
    const group = groups.get(entry) ?? [{ entry }];
    group.push({ entry, scenario });
    groups.set(entry, group);
  }
  return [...groups.values()].flat();
}

export function ScenarioList({ scenarios, ...handlers }: ScenarioHandlers & { scenarios: readonly Scenario[] }) {
  const context = useRunContext();
  const { bottom } = useSafeAreaInsets();
  const items = useMemo(() => groupByCalculator(scenarios), [scenarios]);
  const { module: swipeLibrary, error } = useSwipeLibrary();
  if (error) throw error;
  if (!swipeLibrary) return <LoadingIndicator />;
  const { GestureHandlerRootView, Swipeable } = swipeLibrary;

  return (
    <GestureHandlerRootView>
      <FlashList
        testID="scenario-list"
        data={items}
        keyExtractor={({ entry, scenario }) => scenario?.id ?? entry.id}
        getItemType={({ scenario }) => (scenario ? 'scenario' : 'heading')}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: SPACE.lg, paddingBottom: bottom + SPACE.xl }}
        renderItem={({ item: { entry, scenario } }) =>
          scenario ? (
            // The key stops FlashList from recycling an open swipe onto another scenario.
            <ScenarioRow
              key={scenario.id}
              scenario={scenario}
              entry={entry}
              context={context}
              Swipeable={Swipeable}
              {...handlers}
            />
          ) : (
            <View style={styles.heading}>
              <SectionHeading title={entry.title} />
            </View>
          )
        }
      />
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({ heading: { paddingTop: SPACE.lg, paddingBottom: SPACE.sm } });
