import { loadSkia } from '../../stores/device';

/** Resolves to hallDrawings.js, which cannot be imported until Skia is ready. */
export async function loadDrawings() {
  await loadSkia();
  return import('./hallDrawings');
}
