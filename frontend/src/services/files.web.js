import { getDocumentAsync } from 'expo-document-picker';

/** A picker covers the page by now, so a tap that reaches the page means that it has closed. */
const PICKER_OPEN_MS = 2000;

/** Safari before 16.4 never says that the picker was cancelled, which would leave its button busy for good. */
function pickerDismissed(signal) {
  const openedAt = Date.now();
  return new Promise((resolve) => {
    const onTap = () => Date.now() - openedAt > PICKER_OPEN_MS && resolve({ assets: null });
    window.addEventListener('pointerdown', onTap, { capture: true, signal });
  });
}

export async function pickFile() {
  const watching = new AbortController();
  const { assets } = await Promise.race([getDocumentAsync({ base64: false }), pickerDismissed(watching.signal)]);
  watching.abort();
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
