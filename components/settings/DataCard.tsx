import { useState } from 'react';

import type { Notice } from '@/calculators/model';
import type { Message } from '@/locales/message';
import { frameMessages } from '@/locales/screens/frame';
import { settingsMessages } from '@/locales/screens/settings';
import { useAppDispatch } from '@/state/hooks';
import { eraseUserData } from '@/state/lifecycle';

import { AppText } from '../ui/AppText';
import { Button } from '../ui/Button';
import { Callout } from '../ui/Callout';
import { Card } from '../ui/Card';
import { Sheet } from '../ui/Sheet';
import { exportBackupFile, importBackupFile } from './backup-transfer';
import { SettingsHeading } from './SettingsHeading';

export function DataCard({ onDataChanged }: { onDataChanged: () => void }) {
  const dispatch = useAppDispatch();
  const [outcome, setOutcome] = useState<Notice | null>(null);
  const [isConfirmingErase, setIsConfirmingErase] = useState(false);

  function showFailure(message: Message) {
    setOutcome({ tone: 'danger', message });
  }

  function backUpData() {
    setOutcome(null);
    exportBackupFile(dispatch).catch(() => showFailure(settingsMessages.backupFailed));
  }

  async function restoreData() {
    await importBackupFile(dispatch).then(setOutcome, () => showFailure(settingsMessages.restoreFailed));
    onDataChanged();
  }

  async function eraseData() {
    setIsConfirmingErase(false);
    await dispatch(eraseUserData()).then(
      () => setOutcome({ tone: 'success', message: settingsMessages.erased }),
      () => showFailure(settingsMessages.eraseFailed),
    );
    onDataChanged();
  }

  return (
    <Card>
      <SettingsHeading icon="shield-checkmark-outline" title={settingsMessages.yourData} />
      <AppText variant="caption" content={settingsMessages.backupHelp} />
      <Button icon="download-outline" label={settingsMessages.backUp} onPress={backUpData} />
      <Button icon="folder-open-outline" label={settingsMessages.restore} onPress={restoreData} />
      <Button
        variant="destructive"
        icon="trash-outline"
        label={settingsMessages.erase}
        onPress={() => setIsConfirmingErase(true)}
      />
      {outcome && <Callout {...outcome} />}
      {isConfirmingErase && (
        <Sheet title={settingsMessages.erase} onClose={() => setIsConfirmingErase(false)}>
          <AppText content={settingsMessages.eraseWarning} />
          <Button variant="destructive" label={settingsMessages.eraseConfirm} onPress={eraseData} />
          <Button variant="primary" label={frameMessages.cancel} onPress={() => setIsConfirmingErase(false)} />
        </Sheet>
      )}
    </Card>
  );
}
