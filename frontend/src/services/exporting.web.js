import { download } from './files';

export const IMAGE_DESTINATION = 'your downloads';

export const mayExportImage = async () => true;

export async function exportImage(view, name) {
  const { captureRef } = await import('react-native-view-shot');
  download(name, await captureRef(view, { format: 'png', result: 'data-uri' }));
}

let frame = null;

/** Prints the document from a frame of its own. The browser's dialog offers "Save as PDF". */
export async function exportPdf(html) {
  frame?.remove();
  frame = Object.assign(document.createElement('iframe'), { srcdoc: html, title: 'Export', tabIndex: -1 });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  frame.contentWindow.print();
}
