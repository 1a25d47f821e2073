/** Resolves once Skia can draw. A native app has it built in. */
export const loadSkia = async () => {};
