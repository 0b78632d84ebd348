import { useCallback, useState } from 'react';

import type { Draft } from '@/calculators/model/draft';
import type { Inputs, InputValues } from '@/calculators/model/inputs';
import { createOpeningDraft, getCarriedValues } from '@/calculators/model/opening-draft';
import { getProfileValues, type Profile } from '@/calculators/model/profile';
import { calculatorMessages } from '@/locales/screens/calculator';
import { frameMessages } from '@/locales/screens/frame';
import { useAppSelector } from '@/state/hooks';
import { selectProfile } from '@/state/profile';
import type { Scenario } from '@/state/scenarios';
import type { Transfer } from '@/state/transfers';

import { showSuccessToast } from '../ui/toast';

/** Where a calculator's first figures come from, other than its examples and the profile. */
export interface DraftSource {
  scenario?: Scenario;
  transfer?: Transfer;
}

interface DraftState {
  draft: Draft;
  /** The inputs that still hold a value from "My figures". */
  profileKeys: readonly string[];
  /** False while every figure on screen is an example. */
  hasUserFigures: boolean;
  /** What the user entered in the calculators that led here. */
  earlierFigures?: InputValues;
  /** The scenario that Save offers to update. */
  scenarioId?: string;
}

const SELECTION_TYPES = ['choice', 'province', 'switch'];

function createDraftState(inputs: Inputs, profile: Profile, { scenario, transfer }: DraftSource): DraftState {
  if (scenario) return { draft: scenario.inputs, profileKeys: [], hasUserFigures: true, scenarioId: scenario.id };
  const profileValues = getProfileValues(inputs, profile);
  const carriedValues = transfer ? getCarriedValues(inputs, transfer) : {};
  const profileKeys = Object.keys(profileValues).filter((key) => carriedValues[key] === undefined);
  return {
    draft: createOpeningDraft(inputs, profileValues, transfer),
    profileKeys,
    earlierFigures: transfer?.earlierFigures,
    hasUserFigures: profileKeys.length > 0 || transfer?.hasUserFigures === true,
  };
}

export function useDraft(inputs: Inputs, source: DraftSource) {
  const profile = useAppSelector(selectProfile);
  const [state, setState] = useState(() => createDraftState(inputs, profile, source));
  const scenario = useAppSelector((root) => root.scenarios.records[state.scenarioId ?? '']);

  const editDraft = useCallback(
    (changes: Draft) => {
      const isFigureEdited = Object.keys(changes).some((key) => !SELECTION_TYPES.includes(inputs[key]?.type ?? ''));
      setState((current) => ({
        ...current,
        draft: { ...current.draft, ...changes },
        profileKeys: current.profileKeys.filter((key) => !(key in changes)),
        hasUserFigures: current.hasUserFigures || isFigureEdited,
      }));
    },
    [inputs],
  );

  function resetDraft() {
    setState(createDraftState(inputs, profile, {}));
    showSuccessToast(calculatorMessages.resetDone, { label: frameMessages.undo, onPress: () => setState(state) });
  }

  function setScenarioId(scenarioId: string) {
    setState((current) => ({ ...current, scenarioId }));
  }

  return { ...state, scenario, editDraft, resetDraft, setScenarioId };
}
