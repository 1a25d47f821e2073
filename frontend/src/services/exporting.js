import { File } from 'expo-file-system';
import { requestPermissionsAsync, saveToLibraryAsync } from 'expo-media-library/legacy';
import { printToFileAsync } from 'expo-print';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { deliverFile } from './files';

export const IMAGE_DESTINATION = 'your photo library';

/** In points. */
const A4 = { width: 595, height: 842 };
const LETTER = { width: 612, height: 792 };
/** As Unicode's locale data (CLDR) lists them. */
const LETTER_REGIONS = ['BZ', 'CA', 'CL', 'CO', 'CR', 'GT', 'MX', 'NI', 'PA', 'PH', 'PR', 'SV', 'US', 'VE'];

/** Asks only to add photos, never to read them. */
export const mayExportImage = async () => (await requestPermissionsAsync(true, [])).granted;

/** iOS draws a view that is taller than the screen only with `useRenderInContext`. */
export async function exportImage(view) {
  const capture = await captureRef(view, { format: 'png', useRenderInContext: true });
  try {
    await saveToLibraryAsync(capture);
  } finally {
    releaseCapture(capture);
  }
}

/** Hermes has no `Intl.Locale`. A region is the only part of a locale's tag that is all capitals. */
function localPaper() {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  return locale.split('-').some((part) => LETTER_REGIONS.includes(part)) ? LETTER : A4;
}

export async function exportPdf(html, name) {
  const margins = { top: 40, right: 40, bottom: 40, left: 40 };
  const printed = new File((await printToFileAsync({ html, margins, ...localPaper() })).uri);
  const bytes = await printed.bytes();
  printed.delete();
  await deliverFile(name, 'application/pdf', bytes);
}
