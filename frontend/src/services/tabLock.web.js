import { uuid } from './environment';
import { storage } from './storage';

const ANSWER_MS = 500;
const tabs = () => new BroadcastChannel('tabs');

/** A claim takes no more room than the one before it. With none and no room, sessions must still open and be deleted. */
function claim(key, token) {
  try {
    localStorage.setItem(key, token);
  } catch (error) {
    if (error.name !== 'QuotaExceededError') throw error;
  }
}

/**
 * Makes this tab the only writer of a saved session. When a newer tab claims it, `onLost` is called and writes
 * through the returned storage fail. Web Locks would do this, but plain HTTP pages do not have them.
 */
export function claimSave(name, onLost) {
  const key = `tab/${name}`;
  const token = uuid();
  // No claim at all means that the site's data was cleared, and then this tab has the only copy.
  const isLost = () => (localStorage.getItem(key) ?? token) !== token;
  const onStorage = (event) => event.key === key && isLost() && onLost();
  claim(key, token);
  window.addEventListener('storage', onStorage);
  const channel = tabs();
  channel.onmessage = ({ data }) => data.whoHas === name && !isLost() && channel.postMessage({ has: name });

  const guarded = (write) =>
    async function writeIfOwner(item, value) {
      if (localStorage.getItem(key) === null) claim(key, token);
      if (!isLost()) return write(item, value);
      onLost();
      throw new Error('Another tab has this session');
    };
  return {
    storage: { ...storage, set: guarded(storage.set), remove: guarded(storage.remove) },
    isNewestTab: () => !isLost(),
    release() {
      window.removeEventListener('storage', onStorage);
      channel.close();
    },
  };
}

/** Resolves to whether a tab that is awake has this session running. */
export function isOpenInOtherTab(name) {
  const channel = tabs();
  return new Promise((resolve) => {
    channel.onmessage = ({ data }) => data.has === name && resolve(true);
    channel.postMessage({ whoHas: name });
    setTimeout(() => resolve(false), ANSWER_MS);
  }).finally(() => channel.close());
}
