import { useRef, useState } from 'react';
import { saveImages } from '../../stores/export.actions';

const LAYOUT_MS = 100;

/**
 * Saves a report's pages as images, by showing each in turn on the screen's one sheet.
 *   sheet         the ref for that sheet
 *   progress      `{page, number, total}` for the page that the sheet must show, or null outside a run
 *   start(pages)  resolves to the outcome of `saveImages`
 *   stop()        ends the run before its next image
 */
export function useImageRun() {
  const sheet = useRef(null);
  const isStopped = useRef(false);
  const [progress, setProgress] = useState(null);

  async function start(pages) {
    async function draw(page) {
      setProgress({ page, number: pages.indexOf(page) + 1, total: pages.length });
      await new Promise((resolve) => setTimeout(resolve, LAYOUT_MS));
      return isStopped.current ? null : sheet.current;
    }
    isStopped.current = false;
    const outcome = await saveImages(pages, draw);
    setProgress(null);
    return outcome;
  }

  function stop() {
    isStopped.current = true;
  }

  return { sheet, progress, start, stop };
}
