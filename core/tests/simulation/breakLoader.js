// A module loader that gives the product one export wrapped in a break (see breaks.js). No source text is touched.
import { BREAKS } from './breaks.js';

const BREAKS_URL = new URL('breaks.js', import.meta.url).href;
let name = null;

export const initialize = (breakName) => void (name = breakName);

export function load(url, context, nextLoad) {
  const [path, exported] = BREAKS[name].target;
  if (url !== new URL(`../../${path}`, import.meta.url).href) return nextLoad(url, context);
  const source = `
    import { BREAKS } from '${BREAKS_URL}';
    import { ${exported} as sound } from '${url}?sound';
    export * from '${url}?sound';
    export const ${exported} = BREAKS['${name}'].wrap(sound);`;
  return { format: 'module', source, shortCircuit: true };
}
