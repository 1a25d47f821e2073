import { File } from 'expo-file-system';
import { requestPermissionsAsync, saveToLibraryAsync } from 'expo-media-library/legacy';
import { printToFileAsync } from 'expo-print';
import { captureRef } from 'react-native-view-shot';
import { deliverFile } from './files';

export const IMAGE_DESTINATION = 'your photo library';

/** Asks only to add photos, never to read them. */
export const mayExportImage = async () => (await requestPermissionsAsync(true, [])).granted;

/** iOS draws a view that is taller than the screen only with `useRenderInContext`. */
export const exportImage = async (view) =>
  saveToLibraryAsync(await captureRef(view, { format: 'png', useRenderInContext: true }));

export async function exportPdf(html, name) {
  const margins = { top: 40, right: 40, bottom: 40, left: 40 };
  const printed = new File((await printToFileAsync({ html, margins })).uri);
  await deliverFile(name, 'application/pdf', await printed.bytes());
  printed.delete();
}
