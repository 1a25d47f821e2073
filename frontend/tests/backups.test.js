import { deviceIdOf, guestKeyFor } from '@scorer/core/ids';
import { results } from '@scorer/core/tests/support/moves';
import { realGuest } from '@scorer/core/tests/support/realTimeClass';
import { Linking } from 'react-native';
import { appLink } from '../src/navigation/links';
import { guestKey, sessionKeys } from '../src/services/keys';
import { openTablet } from '../src/services/savedSessions';
import { transportTo } from '../src/services/transports';
import * as app from './support/app';
import { eraseAll, restoreOnAnotherTablet, setItemAsync } from './support/fakeSecureStore';
import { otherTeacher, stopOtherTablets } from './support/otherTablets';

const KEY = '0123456789abcdef'.repeat(2);
const storeAsVersion1 = () => setItemAsync('key.tablet', KEY);

afterEach(async () => {
  await app.uninstall();
  await stopOtherTablets();
  eraseAll();
});

/** Leaves the app stopped, admitted by the teacher that it returns, and with one result to send. */
async function quitWithQueuedResult() {
  const teacher = await otherTeacher();
  Linking.getInitialURL.mockResolvedValue(appLink(teacher.hub.origin, teacher.code));
  await app.launch();
  await app.expectText('Live');
  Linking.getInitialURL.mockResolvedValue(null);
  teacher.tablet.disconnect();
  await app.playMatch('Eson', 'Bson');
  await app.press('Home');
  await app.quit();
  teacher.tablet.connect(teacher.hub.transport);
  return teacher;
}

test('a backup carries the sessions’ keys, and not the tablet’s own', async () => {
  await sessionKeys.set('session', KEY);
  const original = await guestKey('session');
  restoreOnAnotherTablet();
  expect(await sessionKeys.get('session')).toBe(KEY);
  expect(await guestKey('session')).not.toBe(original);
});

test('the key that version 1.0 stored is kept, even if moving it fails once, and leaves later backups', async () => {
  await storeAsVersion1();
  setItemAsync.mockRejectedValueOnce(new Error('The keychain is locked'));
  await expect(guestKey('session')).rejects.toThrow('locked');
  expect(await guestKey('session')).toBe(guestKeyFor(KEY, 'session'));
  restoreOnAnotherTablet();
  expect(await guestKey('session')).not.toBe(guestKeyFor(KEY, 'session'));
});

test('a restored guest joins as a new tablet and hands in its queue, while the original stays on', async () => {
  await storeAsVersion1();
  const teacher = await quitWithQueuedResult();
  const { sessionId } = teacher;
  const beforeRestoring = await openTablet({ role: 'guest', sessionId });
  beforeRestoring.close();
  expect(beforeRestoring.tablet.knowsItsHost()).toBe(true);

  const key = guestKeyFor(KEY, sessionId);
  const original = realGuest({ sessionId, key }, transportTo(teacher.hub.origin));
  try {
    await app.expectSoon(() => teacher.view().online, [deviceIdOf(key)]);
    restoreOnAnotherTablet();
    await app.launch();
    await app.expectSoon(() => results(teacher), ['E 3-1 B']);
    expect(teacher.state().devices).toHaveLength(2);
    await app.expectSoon(() => [original.view().connection, results(original)], ['live', ['E 3-1 B']]);
  } finally {
    original.tablet.stop();
  }
});
