/** The app's Skia drawings. */
export const loadDrawings = async () => require('../components/setup/hallDrawings');
