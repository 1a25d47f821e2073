import { newId } from '@scorer/core/ids';
import { clockOf } from '@scorer/core/sync/clock';
import { getRandomValues } from 'expo-crypto';
import { reportError } from './errorReports';
import { storage } from './storage';

/** What core is handed. expo-crypto's own `randomUUID` throws on the plain HTTP pages that tablets open. */
export const env = {
  clock: clockOf(globalThis),
  randomBytes: (length) => getRandomValues(new Uint8Array(length)),
  storage,
  reportError,
};

export const uuid = () => newId(env.randomBytes);
