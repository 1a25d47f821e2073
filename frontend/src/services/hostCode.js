import { createHost } from '@scorer/core/sync/host/host';

/** A native app already holds all of its code. */
export const fetchHostCode = async () => ({ createHost });
