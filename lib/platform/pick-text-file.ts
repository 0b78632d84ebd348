import { getDocumentAsync } from 'expo-document-picker';
import { File } from 'expo-file-system';

/** `text` is null when the file is over the size limit. */
interface PickedTextFile {
  name: string;
  text: string | null;
}

/** Resolves to null when the user cancels. */
export async function pickTextFile(maxBytes: number): Promise<PickedTextFile | null> {
  const asset = (await getDocumentAsync({ base64: false })).assets?.[0];
  if (!asset) return null;

  const readText = async (file: { size: number; text: () => Promise<string> }) => ({
    name: asset.name,
    text: file.size > maxBytes ? null : await file.text(),
  });
  // Only the web picker provides `file`. Phones get a copy in the cache, which must not linger.
  if (asset.file) return readText(asset.file);
  const cachedCopy = new File(asset.uri);
  return readText(cachedCopy).finally(() => cachedCopy.delete());
}
