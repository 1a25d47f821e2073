/** Fills the browser's storage to its last byte. */
export const fillStorage = (page) =>
  page.evaluate(() => {
    let filler = '';
    for (let size = 2 ** 22; size >= 1; size /= 2) {
      try {
        localStorage.setItem('filler', filler + 'x'.repeat(size));
        filler += 'x'.repeat(size);
      } catch (error) {
        if (error.name !== 'QuotaExceededError') throw error;
      }
    }
  });

export const freeStorage = (page) => page.evaluate(() => localStorage.removeItem('filler'));
