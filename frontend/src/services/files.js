// cachedFiles.js clears whatever is not deleted here.
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

/** Lets the user choose a file. Resolves to `{size, bytes(), text()}`, to be read once, or null if they cancel. */
export async function pickFile() {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets) return null;
  const copy = new File(assets[0].uri);
  const thenDelete = (reading) => reading.finally(() => copy.delete());
  return { size: copy.size, bytes: () => thenDelete(copy.bytes()), text: () => thenDelete(copy.text()) };
}

/** Hands the user a file with this content, through the share sheet. */
export async function deliverFile(name, mimeType, content) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(content);
  await shareAsync(file.uri, { mimeType });
  // On Android the other app, such as a mail client, may read it after the sheet has closed.
  if (Platform.OS === 'ios' && file.exists) file.delete();
}
