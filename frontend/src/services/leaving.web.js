/** Has the browser ask before the page is reloaded or closed, whenever `isNeeded()`. */
export function askBeforeLeaving(isNeeded) {
  window.addEventListener('beforeunload', (event) => isNeeded() && event.preventDefault());
}
