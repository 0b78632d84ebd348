import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';

import { findCatalogueEntry } from '@/calculators/catalogue';
import { findCalculator } from '@/calculators/registry';
import { useAppDispatch, useAppSelector } from '@/state/hooks';
import { recordRecentUse } from '@/state/recents';
import { selectTransfer } from '@/state/transfers';

import { FavouriteButton } from '../catalogue/FavouriteButton';
import { NotFoundScreen } from '../frame/NotFoundScreen';
import { Screen } from '../frame/Screen';
import { ScenarioLoader } from '../saved/ScenarioLoader';
import { AccentScope } from '../theme/AccentScope';
import { CalculatorWorkspace } from './CalculatorWorkspace';

export function CalculatorScreen() {
  const params = useLocalSearchParams<{ id: string; scenario?: string; transfer?: string }>();
  const dispatch = useAppDispatch();
  const scenario = useAppSelector((state) => state.scenarios.records[params.scenario ?? '']);
  const transfer = useAppSelector((state) => selectTransfer(state, params.transfer));
  const entry = findCatalogueEntry(params.id);
  const calculator = findCalculator(params.id);

  useEffect(() => {
    // The user did not ask for this write, so its failure is not worth an interruption.
    if (entry) dispatch(recordRecentUse(entry.id)).catch(() => undefined);
  }, [dispatch, entry]);

  if (!entry || !calculator) return <NotFoundScreen />;

  const workspace = (
    <CalculatorWorkspace
      key={[params.id, params.scenario, params.transfer].join()}
      entry={entry}
      calculator={calculator}
      scenario={scenario?.calculatorId === entry.id ? scenario : undefined}
      transfer={transfer?.calculatorId === entry.id ? transfer : undefined}
    />
  );
  return (
    <AccentScope category={entry.category}>
      <Screen horizontal title={entry.title} width="wide" headerAction={<FavouriteButton entry={entry} />}>
        {params.scenario ? <ScenarioLoader>{workspace}</ScenarioLoader> : workspace}
      </Screen>
    </AccentScope>
  );
}
