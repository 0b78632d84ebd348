import { setStringAsync } from 'expo-clipboard';
import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

const FILE_TYPES = {
  txt: { mimeType: 'text/plain', UTI: 'public.utf8-plain-text' },
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  json: { mimeType: 'application/json', UTI: 'public.json' },
};

/** Android's share sheet can return before the receiving app has read the file. */
const ANDROID_DELETE_DELAY_MS = 60_000;

interface SharedFile {
  /** Never user text: it becomes a file name. */
  baseName: string;
  extension: keyof typeof FILE_TYPES;
  contents: string;
}

function getShareDirectory(): Directory {
  return new Directory(Paths.cache, 'shared');
}

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

function downloadFile({ baseName, extension, contents }: SharedFile): void {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([contents], { type: FILE_TYPES[extension].mimeType }));
  link.download = `${baseName}.${extension}`;
  link.click();
  URL.revokeObjectURL(link.href);
}

/** Opens the system share sheet on a phone, and downloads the file in a browser. */
export async function shareFile(sharedFile: SharedFile): Promise<void> {
  if (Platform.OS === 'web') return downloadFile(sharedFile);

  const file = new File(getShareDirectory(), `${sharedFile.baseName}.${sharedFile.extension}`);
  try {
    file.create({ intermediates: true, overwrite: true });
    file.write(sharedFile.contents);
    await shareAsync(file.uri, FILE_TYPES[sharedFile.extension]);
  } finally {
    if (Platform.OS === 'android') setTimeout(() => deleteIfPresent(file), ANDROID_DELETE_DELAY_MS);
    else deleteIfPresent(file);
  }
}

/** A browser without the Web Share API gets the text on its clipboard. */
export async function shareText(baseName: string, text: string): Promise<'shared' | 'copied'> {
  if (Platform.OS !== 'web') {
    await shareFile({ baseName, extension: 'txt', contents: text });
    return 'shared';
  }
  if (typeof navigator.share !== 'function') {
    if (!(await setStringAsync(text))) throw new Error('clipboard write was refused');
    return 'copied';
  }
  await navigator.share({ text }).catch((error: Error) => {
    // AbortError means that the user closed the share sheet.
    if (error.name !== 'AbortError') throw error;
  });
  return 'shared';
}

/** Removes any shared file that outlived the app's previous run. */
export function deleteSharedFiles(): void {
  if (Platform.OS !== 'web') deleteIfPresent(getShareDirectory());
}
