import { storage } from './storage';

/** A native app runs once, so a saved session has one writer by nature. */
export const claimSave = () => ({ storage, release() {} });
