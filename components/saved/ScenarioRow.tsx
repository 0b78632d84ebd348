import { memo, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';

import type { CatalogueEntry } from '@/calculators/catalogue';
import { runCalculator, type RunContext } from '@/calculators/model/run-calculator';
import { findCalculator } from '@/calculators/registry';
import { SPACE } from '@/constants/theme';
import type { Message } from '@/locales/message';
import { reportMessages } from '@/locales/report';
import { savedMessages } from '@/locales/screens/saved';
import type { Scenario } from '@/state/scenarios';

import { openCalculator } from '../frame/navigation';
import { AccentScope } from '../theme/AccentScope';
import { useTheme } from '../theme/theme';
import { IconButton } from '../ui/IconButton';
import { ListRow } from '../ui/ListRow';
import type { ScenarioSelection } from './ScenarioActionsSheet';
import type * as SwipeLibrary from './swipe-library';

export interface ScenarioHandlers {
  onSelect: (selection: ScenarioSelection) => void;
  onDelete: (scenario: Scenario) => void;
}

interface ScenarioRowProps extends ScenarioHandlers {
  scenario: Scenario;
  entry: CatalogueEntry;
  context: RunContext;
  Swipeable: typeof SwipeLibrary.Swipeable;
}

function describeResult({ calculatorId, inputs }: Scenario, context: RunContext): Message {
  const calculator = findCalculator(calculatorId);
  const headline = calculator && runCalculator(calculator, inputs, context).report?.headline;
  return headline
    ? reportMessages.labelledValue({ label: headline.label, value: headline.figure })
    : savedMessages.needsReview;
}

export const ScenarioRow = memo(function ScenarioRow(props: ScenarioRowProps) {
  const { scenario, entry, context, Swipeable, onSelect, onDelete } = props;
  const { danger } = useTheme();
  const { id, name } = scenario;
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);

  function openScenario() {
    // A mouse drag ends in a click, which must not open the scenario.
    if (!isSwiped) openCalculator(entry.id, { scenario: id });
  }

  function startRenaming() {
    swipeableRef.current?.close();
    onSelect({ scenario, step: 'rename' });
  }

  function renderSwipeActions() {
    // The menu button offers the same actions to keyboards and screen readers.
    return (
      <View aria-hidden style={styles.swipeActions}>
        <IconButton
          testID="swipe-rename"
          tabIndex={-1}
          variant="tinted"
          icon="create-outline"
          label={savedMessages.rename}
          onPress={startRenaming}
          style={styles.swipeAction}
        />
        <IconButton
          testID="swipe-delete"
          tabIndex={-1}
          variant="tinted"
          icon="trash-outline"
          color={danger}
          label={savedMessages.delete}
          onPress={() => onDelete(scenario)}
          style={styles.swipeAction}
        />
      </View>
    );
  }

  return (
    <AccentScope category={entry.category}>
      <Swipeable
        ref={swipeableRef}
        onSwipeableOpenStartDrag={() => setIsSwiped(true)}
        onSwipeableClose={() => setIsSwiped(false)}
        overshootRight={false}
        renderRightActions={renderSwipeActions}
        containerStyle={styles.container}
      >
        <ListRow
          icon={entry.icon}
          title={reportMessages.verbatim({ value: name })}
          description={describeResult(scenario, context)}
          onPress={openScenario}
          accessory={
            <IconButton
              icon="ellipsis-horizontal"
              label={savedMessages.actionsFor({ name })}
              onPress={() => onSelect({ scenario, step: 'menu' })}
            />
          }
        />
      </Swipeable>
    </AccentScope>
  );
});

const styles = StyleSheet.create({
  container: { marginBottom: SPACE.sm },
  swipeActions: { flexDirection: 'row', gap: SPACE.sm, paddingLeft: SPACE.sm },
  swipeAction: { width: 60 },
});
