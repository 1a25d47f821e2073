// A browser keeps no copy of what is picked or downloaded.
export const keepClearingFiles = () => {};
