import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** Lets the user choose a file. Resolves to `{size, bytes(), text()}`, or null if they cancel. */
export async function pickFile() {
  const { assets } = await getDocumentAsync({ copyToCacheDirectory: true });
  if (!assets) return null;
  const file = new File(assets[0].uri);
  return { size: file.size, bytes: () => file.bytes(), text: () => file.text() };
}

/** Hands the user a file with this content, through the share sheet. */
export async function deliverFile(name, mimeType, content) {
  const file = new File(Paths.cache, name);
  file.create({ overwrite: true });
  await file.write(content);
  await shareAsync(file.uri, { mimeType });
}
