// Finds its own way to every control of the app, so that a new screen needs no new test.

/** Runs in the page. Returns the name of what is shown, what it says, and one control of each kind with its place. */
export function look() {
  const isShown = (element) => element.checkVisibility() && !element.closest('[aria-hidden=true]');
  const layer = [...document.querySelectorAll('[aria-modal], [role=dialog], [data-testid=result-sheet]')].at(-1);
  const root = layer ?? document.getElementById('root');
  const all = [...root.querySelectorAll('button, [role=button], [role=tab], [role=radio], [role=switch]')].filter(
    (control) => isShown(control) && control.getAttribute('aria-disabled') !== 'true',
  );
  const withoutNumbers = (words) => words.replace(/\d+/g, '#');
  const nameOf = (control) => control.getAttribute('aria-label') ?? control.innerText.split('\n')[0];

  // The rows of a long list are one kind.
  function kindOf(control) {
    if (control.dataset.testid) return withoutNumbers(control.dataset.testid);
    if (/^Back to step/.test(nameOf(control))) return 'Back to step';
    const [verb] = nameOf(control).split(' ');
    const hasLabel = control.hasAttribute('aria-label');
    const alike = all.filter((other) => other.className === control.className);
    if (!hasLabel && control.role === 'button' && alike.length > 6) return 'row';
    if (alike.filter((other) => nameOf(other).startsWith(`${verb} `)).length > 3) return `${verb} …`;
    return withoutNumbers(nameOf(control));
  }

  const controls = new Map();
  for (const control of all) if (!controls.has(kindOf(control))) controls.set(kindOf(control), control);
  window.explored = controls;

  const screen = location.pathname.replace(/^\/session\/\w+\/[^/]+/, '').replace(/match\/.+/, 'match');
  const title = layer ? (layer.getAttribute('aria-label') ?? 'sheet').split(' ')[0] : '';
  const panes = document.querySelector('[data-testid=second-pane]')?.checkVisibility() && !layer ? 'panes' : '';
  const hasSteps = panes || ['/new-match', '/enter-result'].includes(screen);
  const step = hasSteps ? root.querySelectorAll('[aria-label^="Back to step"]').length : '';
  const fields = [...root.querySelectorAll('input')].filter(isShown).map((input) => input.value);
  const chosen = all.filter((control) => control.matches('[aria-checked=true], [aria-selected=true]')).map(nameOf);
  const isTyping = document.activeElement.matches('input, textarea');
  return {
    view: [screen, title, panes, step].filter((part) => part !== '').join(' '),
    kinds: [...controls.keys()],
    says: { screen, words: root.innerText, fields, chosen, isTyping },
  };
}

/** Runs in the page, after `look`. Returns a point on that control. */
export function reach(kind) {
  const control = window.explored.get(kind);
  control.scrollIntoView({ block: 'nearest' });
  const { x, y, width, height } = control.getBoundingClientRect();
  return { x: x + width / 2, y: y + height / 2, onPad: control.closest('[aria-label="Number pad"]') !== null };
}

/** Tried after the rest of a view, which saves coming back. */
const WAY_OUT = /^(Back|Board|Cancel|Done|Home|Keep playing|Players|Pools|Courts|Options)\b/;

/** Chooses taps until each control that it can reach has had one. Those in `lastOfAll` wait, in that order. */
export function createExplorer(lastOfAll) {
  const views = new Map();
  const leadsTo = new Map();
  const key = (view, kind) => `${view}: ${kind}`;
  let previous = null;

  /** The first tap of the shortest known way to an untried control that `isWanted`. */
  function firstStep(start, isWanted) {
    const ways = new Map([[start, null]]);
    for (const [view, first] of ways) {
      const untried = views.get(view).find((kind) => isWanted(kind) && !leadsTo.has(key(view, kind)));
      if (untried !== undefined) return first ?? untried;
      for (const kind of views.get(view)) {
        const next = leadsTo.get(key(view, kind));
        if (next !== undefined && !ways.has(next)) ways.set(next, first ?? kind);
      }
    }
    return null;
  }

  function next({ view, kinds }) {
    if (previous) leadsTo.set(previous, view);
    views.set(view, [...kinds.filter((kind) => !WAY_OUT.test(kind)), ...kinds.filter((kind) => WAY_OUT.test(kind))]);
    let kind = firstStep(view, (candidate) => !lastOfAll.includes(candidate));
    for (const last of lastOfAll) kind ??= firstStep(view, (candidate) => candidate === last);
    previous = key(view, kind);
    return kind;
  }

  return { next, tried: () => [...leadsTo.keys()] };
}
