import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { findCatalogueEntry } from '@/calculators/catalogue';
import { findCalculator } from '@/calculators/registry';
import { reportMessages } from '@/locales/report';
import { frameMessages } from '@/locales/screens/frame';
import { savedMessages } from '@/locales/screens/saved';
import { useAppSelector } from '@/state/hooks';
import { selectScenarios } from '@/state/scenarios';

import { goBack } from '../frame/navigation';
import { Screen } from '../frame/Screen';
import { ScrollBody } from '../frame/ScrollBody';
import { AccentScope } from '../theme/AccentScope';
import { Card } from '../ui/Card';
import { FieldFrame } from '../ui/FieldFrame';
import { Select } from '../ui/Select';
import { StatusPanel } from '../ui/StatusPanel';
import { SwitchRow } from '../ui/SwitchRow';
import { Comparison } from './Comparison';
import { ScenarioLoader } from './ScenarioLoader';

export function CompareScreen() {
  return (
    <Screen title={savedMessages.compare}>
      <ScenarioLoader>
        <CompareContent />
      </ScenarioLoader>
    </Screen>
  );
}

function CompareContent() {
  const params = useLocalSearchParams<{ scenario?: string }>();
  const scenarios = useAppSelector(selectScenarios);
  const [firstId, setFirstId] = useState(params.scenario);
  const [secondId, setSecondId] = useState<string>();
  const [differencesOnly, setDifferencesOnly] = useState(false);

  const first = scenarios.find(({ id }) => id === firstId);
  const siblings = scenarios.filter(({ calculatorId }) => calculatorId === first?.calculatorId);
  const others = siblings.filter((scenario) => scenario !== first);
  const second = others.find(({ id }) => id === secondId) ?? others[0];
  const entry = first && findCatalogueEntry(first.calculatorId);
  const calculator = entry && findCalculator(entry.id);

  if (!first || !second || !entry || !calculator) {
    return (
      <StatusPanel
        icon="git-compare-outline"
        title={savedMessages.nothingToCompare}
        help={savedMessages.compareHelp}
        action={{ label: frameMessages.back, onPress: goBack }}
      />
    );
  }

  const pickers = [
    { label: savedMessages.firstScenario, choices: siblings, value: first.id, onChange: setFirstId },
    { label: savedMessages.secondScenario, choices: others, value: second.id, onChange: setSecondId },
  ];
  return (
    <AccentScope category={entry.category}>
      <ScrollBody>
        <Card title={entry.title}>
          {pickers.map(({ choices, ...picker }) => (
            <FieldFrame key={picker.label.key} label={picker.label}>
              <Select<string>
                {...picker}
                options={choices.map(({ id, name }) => ({
                  value: id,
                  label: reportMessages.verbatim({ value: name }),
                }))}
              />
            </FieldFrame>
          ))}
          <SwitchRow label={savedMessages.differencesOnly} value={differencesOnly} onChange={setDifferencesOnly} />
        </Card>
        <Comparison calculator={calculator} first={first} second={second} differencesOnly={differencesOnly} />
      </ScrollBody>
    </AccentScope>
  );
}
