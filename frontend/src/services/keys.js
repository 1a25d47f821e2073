import { guestKeyFor, newKey } from '@scorer/core/ids';
import { env } from './environment';
import { deviceSecrets, secrets } from './secrets';

const TABLET_KEY = 'key.tablet';
const nameOf = (sessionId) => `key.${sessionId}`;

export const sessionKeys = {
  get: (sessionId) => secrets.get(nameOf(sessionId)),
  set: (sessionId, key) => secrets.set(nameOf(sessionId), key),
  remove: (sessionId) => secrets.remove(nameOf(sessionId)),
};

/** The key with which this tablet joins a session. Two tablets with one key would keep evicting each other. */
export async function guestKey(sessionId) {
  if (!(await deviceSecrets.get(TABLET_KEY))) await deviceSecrets.set(TABLET_KEY, newKey(env.randomBytes));
  return guestKeyFor(await deviceSecrets.get(TABLET_KEY), sessionId);
}
