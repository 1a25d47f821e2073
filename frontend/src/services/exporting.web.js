import { captureRef } from 'react-native-view-shot';
import { download } from './files';

export const IMAGE_DESTINATION = 'your downloads';

export const mayExportImage = async () => true;

export async function exportImage(view, name) {
  download(name, await captureRef(view, { format: 'png', result: 'data-uri' }));
}

/** In a frame with no width every letter takes a line of its own, and laying out a long list so takes seconds. */
const FOR_PRINT_ONLY = '<style media="screen">body { display: none; }</style>';

let frame = null;

/** A browser names the PDF after a title: the frame's in some, and the page's in others. */
function suggestName(name) {
  const pageTitle = document.title;
  frame.contentWindow.addEventListener('afterprint', () => (document.title = pageTitle));
  document.title = frame.contentDocument.title = name.replace(/\.pdf$/, '');
}

/** Prints the document from a frame of its own. The browser's dialog offers "Save as PDF". */
export async function exportPdf(html, name) {
  const srcdoc = html.replace('</head>', `${FOR_PRINT_ONLY}</head>`);
  frame?.remove();
  frame = Object.assign(document.createElement('iframe'), { srcdoc, title: 'Export', tabIndex: -1 });
  frame.style.cssText = 'position: fixed; width: 0; height: 0; border: 0';
  await new Promise((resolve) => {
    frame.onload = resolve;
    document.body.append(frame);
  });
  suggestName(name);
  frame.contentWindow.print();
}
