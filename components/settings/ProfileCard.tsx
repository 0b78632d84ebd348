import { useState } from 'react';

import { defineInputs } from '@/calculators/model';
import type { Draft } from '@/calculators/model/draft';
import { readInputs } from '@/calculators/model/read-inputs';
import { settingsMessages as messages } from '@/locales/screens/settings';
import rateVersion from '@/rates/version.json';
import { useAppSelector } from '@/state/hooks';
import { selectProfile, updateProfile } from '@/state/profile';

import { useRunContext } from '../calculator/use-run-context';
import { InputForm } from '../fields/InputForm';
import { AppText } from '../ui/AppText';
import { Card } from '../ui/Card';
import { usePersist } from '../use-persist';
import { useStableCallback } from '../use-stable-callback';
import { SettingsHeading } from './SettingsHeading';

const PROFILE_INPUTS = defineInputs({
  income: { type: 'money', label: messages.income, nullable: true },
  birthYear: {
    type: 'integer',
    unit: 'calendarYear',
    label: messages.birthYear,
    min: 1900,
    max: rateVersion.taxYear,
    nullable: true,
  },
  spouseIncome: { type: 'money', label: messages.spouseIncome, help: messages.spouseIncomeHelp, nullable: true },
  childrenUnder6: { type: 'integer', label: messages.childrenUnder6, max: 20, step: 1, nullable: true },
  children6To17: { type: 'integer', label: messages.children6To17, max: 20, step: 1, nullable: true },
});

export function ProfileCard() {
  const persist = usePersist();
  const context = useRunContext();
  const profile = useAppSelector(selectProfile);
  const [edits, setEdits] = useState<Draft>({});
  const draft = { ...profile, ...edits };

  const editProfile = useStableCallback((changes: Draft) => {
    setEdits({ ...edits, ...changes });
    // A blank or invalid entry reads as null, which clears the stored figure rather than keeping a half-typed one.
    const { values } = readInputs(PROFILE_INPUTS, changes, context);
    void persist(updateProfile(Object.fromEntries(Object.keys(changes).map((key) => [key, values[key] ?? undefined]))));
  });

  return (
    <Card>
      <SettingsHeading icon="person-outline" title={messages.myFigures} />
      <AppText variant="caption" content={messages.myFiguresHelp} />
      <InputForm
        inputs={PROFILE_INPUTS}
        draft={draft}
        calculation={{ ...readInputs(PROFILE_INPUTS, draft, context), report: null }}
        context={context}
        onEdit={editProfile}
      />
    </Card>
  );
}
