import { useRef, useState } from 'react';

import { defineInputs } from '@/calculators/model';
import { type Draft, isTypedText } from '@/calculators/model/draft';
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
  // Each figure as it was before the current typing. Invalid text restores it, so no half-typed figure stays stored.
  const committedValues = useRef<Draft>({ ...profile });

  const editProfile = useStableCallback((changes: Draft) => {
    setEdits({ ...edits, ...changes });
    const { values, errors } = readInputs(PROFILE_INPUTS, changes, context);
    for (const [key, entry] of Object.entries(changes)) {
      const value = errors[key] ? committedValues.current[key] : values[key];
      if (!isTypedText(entry)) committedValues.current = { ...committedValues.current, [key]: value };
      void persist(updateProfile({ [key]: value ?? undefined }));
    }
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
