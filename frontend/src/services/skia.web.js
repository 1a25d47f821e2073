let loading = null;

/** CanvasKit is several megabytes, so only the Courts tab and the export of a court plan ever fetch it. */
export function loadDrawings() {
  loading ??= import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb')
    .then(({ LoadSkiaWeb }) => LoadSkiaWeb({ locateFile: (file) => `/${file}` }))
    .then(() => import('../components/setup/hallDrawings'));
  loading.catch(() => (loading = null));
  return loading;
}
