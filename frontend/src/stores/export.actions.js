import { reportHtml } from '../reports/reportHtml';
import { IMAGE_DESTINATION, exportImage, exportPdf, mayExportImage } from '../services/exporting';
import { fileName } from '../text/format';
import { attempt } from './attempt';
import { teacherOnly } from './lock.store';
import { done, refused } from './outcome';

const MOST_IMAGES = 10;
const EXPORT_FAILED = 'The export failed. Try again, or try the other format.';

/** Saves each page as an image. `draw(page)` resolves to the view that shows it. The value is `{count, destination}`. */
export const saveImages = teacherOnly((title, pages, draw) =>
  attempt('export image', EXPORT_FAILED, async () => {
    if (pages.length > MOST_IMAGES)
      return refused(`This list would need more than ${MOST_IMAGES} images`, 'tooManyImages');
    if (!(await mayExportImage())) return refused('The app may not add to your photo library', 'photosDenied');
    for (const [index, page] of pages.entries()) {
      await exportImage(await draw(page), fileName(title, pages.length > 1 ? `${index + 1}.png` : 'png'));
    }
    return done({ count: pages.length, destination: IMAGE_DESTINATION });
  }),
);

export const savePdf = teacherOnly((report) =>
  attempt('export PDF', EXPORT_FAILED, async () => {
    await exportPdf(reportHtml(report), fileName(report.title, 'pdf'));
    return done();
  }),
);
