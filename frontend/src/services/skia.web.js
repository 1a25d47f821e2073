let loading = null;

async function fetchCanvasKit() {
  const { LoadSkiaWeb } = await import('@shopify/react-native-skia/lib/module/web/LoadSkiaWeb');
  await LoadSkiaWeb({ locateFile: (file) => `/${file}` });
}

/** CanvasKit is several megabytes, so only the Courts tab ever fetches it. */
export async function loadSkia() {
  try {
    await (loading ??= fetchCanvasKit());
  } catch (error) {
    loading = null;
    throw error;
  }
}
