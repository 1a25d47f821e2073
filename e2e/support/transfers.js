/** What a page has fetched since it loaded, once it has stopped: `{bytes, names}`. */
export async function transfersOf(page) {
  await page.waitForLoadState('networkidle');
  return page.evaluate(() => {
    const entries = performance.getEntries().filter((entry) => 'transferSize' in entry);
    return {
      bytes: entries.reduce((sum, entry) => sum + entry.transferSize, 0),
      names: entries.map((entry) => entry.name).join(),
    };
  });
}
