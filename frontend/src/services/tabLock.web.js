import { uuid } from './environment';
import { storage } from './storage';

const ANSWER_MS = 500;
const tabs = () => new BroadcastChannel('tabs');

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
  const channel = tabs();
  channel.onmessage = ({ data }) => data.whoHas === name && !isLost() && channel.postMessage({ has: name });

  const guarded = (write) =>
    async function writeIfOwner(item, value) {
      // A claim that has vanished means that the site's data was cleared, and then this tab has the only copy.
      if (localStorage.getItem(key) === null) localStorage.setItem(key, token);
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
