import { getDocumentAsync } from 'expo-document-picker';

export async function pickFile() {
  const { assets } = await getDocumentAsync({ base64: false });
  if (!assets) return null;
  const [{ file }] = assets;
  return { size: file.size, bytes: async () => new Uint8Array(await file.arrayBuffer()), text: () => file.text() };
}

export const download = (name, href) => Object.assign(document.createElement('a'), { download: name, href }).click();

export async function deliverFile(name, type, content) {
  const url = URL.createObjectURL(new Blob([content], { type }));
  download(name, url);
  setTimeout(() => URL.revokeObjectURL(url), 60_000);
}
