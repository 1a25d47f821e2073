// Cuts long lists into pages, so that a save costs what has changed and not the whole history. A page is named by a
// hash of its text and never rewritten.
import { packColumns } from '../columns.js';
import { digest } from '../ids.js';

const PAGE_ITEMS = 100;

const startsAt = (page, items, from) => page.items.every((item, index) => item === items[from + index]);

/**
 * Returns `{pieces, pages}`. Each piece is a page's id, or the columns of a run that is too short for a page. A page is
 * `{id, items, text}`. Items are immutable, so an `earlierPage` whose items are all still there is kept as it is.
 */
export function cutIntoPages(items, fields, earlierPages = []) {
  const earlierByFirstItem = new Map(earlierPages.map((page) => [page.items[0], page]));
  const [pieces, pages] = [[], []];
  let run = [];

  function addPage(page) {
    pages.push(page);
    pieces.push(page.id);
  }

  function endRun() {
    if (run.length === PAGE_ITEMS) {
      const text = JSON.stringify(packColumns(run, fields));
      addPage({ id: digest(text).slice(0, 16), items: run, text });
    } else if (run.length > 0) pieces.push(packColumns(run, fields));
    run = [];
  }

  for (let place = 0; place < items.length;) {
    const earlier = earlierByFirstItem.get(items[place]);
    if (earlier && startsAt(earlier, items, place)) {
      endRun();
      addPage(earlier);
      place += earlier.items.length;
    } else {
      run.push(items[place]);
      place += 1;
      if (run.length === PAGE_ITEMS) endRun();
    }
  }
  endRun();
  return { pieces, pages };
}
