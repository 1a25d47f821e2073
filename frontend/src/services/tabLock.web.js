import { uuid } from './environment';
import { storage } from './storage';

/**
 * Makes this tab the only writer of a saved session. When a newer tab claims it, `onLost` is called and writes
 * through the returned storage fail. Web Locks would do this, but plain HTTP pages do not have them.
 */
export function claimSave(name, onLost) {
  const key = `tab/${name}`;
  const token = uuid();
  const isLost = () => localStorage.getItem(key) !== token;
  const onStorage = (event) => event.key === key && isLost() && onLost();
  localStorage.setItem(key, token);
  window.addEventListener('storage', onStorage);

  async function set(item, value) {
    // A claim that has vanished means that the site's data was cleared, and then this tab has the only copy.
    if (localStorage.getItem(key) === null) localStorage.setItem(key, token);
    if (!isLost()) return storage.set(item, value);
    onLost();
    throw new Error('Another tab has this session');
  }
  return {
    storage: { ...storage, set },
    isNewestTab: () => !isLost(),
    release: () => window.removeEventListener('storage', onStorage),
  };
}
