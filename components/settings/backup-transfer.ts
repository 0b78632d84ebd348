import { randomUUID } from 'expo-crypto';

import type { Notice } from '@/calculators/model';
import { pickTextFile } from '@/lib/platform/pick-text-file';
import { shareFile } from '@/lib/platform/share';
import { getToday } from '@/lib/today';
import { settingsMessages } from '@/locales/screens/settings';
import { createBackup, restoreBackup } from '@/state/backup/backup-actions';
import { MAX_BACKUP_BYTES, MAX_BACKUP_MEGABYTES, parseBackup, serializeBackup } from '@/state/backup/backup-file';
import type { AppDispatch } from '@/state/store';

export async function exportBackupFile(dispatch: AppDispatch): Promise<void> {
  const contents = serializeBackup(await dispatch(createBackup()));
  await shareFile({ baseName: `tuque-backup-${getToday()}`, extension: 'json', contents });
}

/** Resolves to the outcome to show, or to null when the user cancels. */
export async function importBackupFile(dispatch: AppDispatch): Promise<Notice | null> {
  const file = await pickTextFile(MAX_BACKUP_BYTES);
  if (!file) return null;
  const { name, text } = file;
  if (text === null)
    return { tone: 'danger', message: settingsMessages.tooLarge({ name, limit: MAX_BACKUP_MEGABYTES }) };

  const result = parseBackup(text);
  if (result.status !== 'parsed') return { tone: 'danger', message: settingsMessages[result.status]({ name }) };

  const summary = settingsMessages.restored({ count: await dispatch(restoreBackup(result.backup, randomUUID)) });
  if (result.unreadableCount === 0) return { tone: 'success', message: summary };
  return { tone: 'warning', message: settingsMessages.partlyRestored({ summary, count: result.unreadableCount }) };
}
