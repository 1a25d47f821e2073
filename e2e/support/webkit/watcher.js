/** Runs in the page, before the app. WebDriver reports neither a page's errors nor its downloads, so this notes them. */
function watchPage() {
  const note = (problem) => (sessionStorage.pageErrors = `${sessionStorage.pageErrors ?? ''}${problem}\n`);
  window.addEventListener('error', (event) => note(event.message));
  window.addEventListener('unhandledrejection', (event) => note(event.reason));
  window.addEventListener('securitypolicyviolation', (event) => note(`${event.violatedDirective} ${event.blockedURI}`));
  // The app writes the errors that it catches here.
  console.error = (...parts) => note(parts.join(' '));

  // The page's security policy lets it fetch no blob, so they are kept as they are made.
  const blobs = new Map();
  const { createObjectURL } = URL;
  URL.createObjectURL = (blob) => {
    const url = createObjectURL(blob);
    blobs.set(url, blob);
    return url;
  };

  // A real download would open the system's Save dialog.
  window.downloads = [];
  HTMLAnchorElement.prototype.click = function () {
    const keep = (dataUrl) => window.downloads.push({ name: this.download, base64: dataUrl.split(',')[1] });
    if (!blobs.has(this.href)) return keep(this.href);
    const reader = new FileReader();
    reader.onload = () => keep(reader.result);
    reader.readAsDataURL(blobs.get(this.href));
  };
}

export const WATCHER_SCRIPT = `(${watchPage})();`;

/** A line for each error and each breach of the security policy, across reloads. */
export const pageErrors = (tablet) =>
  tablet.executeScript(() => (window.downloads ? (sessionStorage.pageErrors ?? '') : 'The page is not watched'));

/** Waits for the next file that the page hands to the browser, and returns `{name, bytes}`. */
export async function nextDownload(tablet) {
  const take = () => tablet.executeScript(() => window.downloads.shift());
  const { name, base64 } = await tablet.wait(take, 60_000, 'Nothing was downloaded');
  return { name, bytes: Buffer.from(base64, 'base64') };
}
