import { csvText } from '@scorer/core/marks/csv';
import { reportHtml } from '../reports/reportHtml';
import { IMAGE_DESTINATION, exportImage, exportPdf, mayExportImage } from '../services/exporting';
import { deliverFile } from '../services/files';
import { fileName, listSeparator } from '../text/format';
import { attempt } from './attempt';
import { teacherOnly } from './lock.store';
import { done, refused } from './outcome';

const MOST_IMAGES = 10;
const EXPORT_FAILED = 'The export failed. Try again, or try another format.';

const fileNameOf = ({ sessionName, label }, extension) => fileName(sessionName, extension, label);

/**
 * Saves each page of a report as an image. `draw(page)` resolves to the view that shows it, or to null to stop there.
 * The value is `{count, total, destination}`, where `count` of the `total` were saved.
 */
export const saveImages = teacherOnly((pages, draw) =>
  attempt('export image', EXPORT_FAILED, async () => {
    if (pages.length > MOST_IMAGES)
      return refused(`This list would need more than ${MOST_IMAGES} images`, 'tooManyImages');
    if (!(await mayExportImage())) return refused('The app may not add to your photo library', 'photosDenied');
    const saved = (count) => done({ count, total: pages.length, destination: IMAGE_DESTINATION });
    for (const [index, page] of pages.entries()) {
      const view = await draw(page);
      if (!view) return saved(index);
      await exportImage(view, fileNameOf(page, pages.length > 1 ? `${index + 1}.png` : 'png'));
    }
    return saved(pages.length);
  }),
);

/** Saves `rows` (see reports/marks.js) under the report's name. */
export const saveCsv = teacherOnly((report, rows) =>
  attempt('export CSV', EXPORT_FAILED, async () => {
    await deliverFile(fileNameOf(report, 'csv'), 'text/csv', csvText(rows, listSeparator()));
    return done();
  }),
);

export const savePdf = teacherOnly((report) =>
  attempt('export PDF', EXPORT_FAILED, async () => {
    await exportPdf(reportHtml(report), fileNameOf(report, 'pdf'));
    return done();
  }),
);
