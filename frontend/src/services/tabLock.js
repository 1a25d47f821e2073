import { storage } from './storage';

/** A native app has no tabs, so a saved session has one writer by nature. */
export const claimSave = () => ({ storage, isNewestTab: () => false, release() {} });

export const isOpenInOtherTab = async () => false;
