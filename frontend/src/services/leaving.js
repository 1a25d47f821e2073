/** Nothing can stop a native app from being closed. */
export const askBeforeLeaving = () => {};
