import { DISCOVERY_SERVICE } from '@scorer/core/sync/origins';
import Zeroconf from 'react-native-zeroconf';
import { hubOf } from './discoveryRecord';
import { reportError } from './errorReports';
import { onWake } from './platform';

const { type, protocol } = DISCOVERY_SERVICE;
const DOMAIN = 'local.';
/** Android's resolver misses announcements, so each round scans anew. A hub unheard for a whole round is gone. */
const ROUND_MS = 15_000;
/** The library tries nothing twice, and its errors do not say what failed. So any of them starts another scan. */
const RETRY_MS = 2000;

let shared = null;
/** The native module runs one scan for all of these. */
const watchers = new Set();
/** While there are watchers, `{hubs, heard, retry, rounds, stopWaking}`. The first two go by service name. */
let search = null;
/** By service name, the `onPublished` of each announcement that is still wanted. */
const published = new Map();

const tellWatchers = () => watchers.forEach((watcher) => watcher([...search.hubs.values()]));

function scan() {
  clearTimeout(search.retry);
  search.retry = null;
  zeroconf().scan(type, protocol, DOMAIN);
}

// The library's own list is of no use: it forgets a hub's address at each scan, and whenever the hub is found again.
const HANDLERS = {
  found: (name) => search?.heard.add(name),
  resolved(service) {
    const hub = hubOf(service);
    if (!search || !hub) return;
    search.hubs.set(hub.name, hub);
    tellWatchers();
  },
  remove: (name) => search?.hubs.delete(name) && tellWatchers(),
  error(error) {
    reportError(error, 'discovery');
    if (search) search.retry ??= setTimeout(scan, RETRY_MS);
  },
  published({ name }) {
    if (published.has(name)) published.get(name)();
    // Android ignores the withdrawal of an announcement that it has yet to confirm.
    else zeroconf().unpublishService(name);
  },
};

function zeroconf() {
  if (!shared) {
    shared = new Zeroconf();
    for (const [event, handler] of Object.entries(HANDLERS)) shared.on(event, handler);
  }
  return shared;
}

function nextRound() {
  for (const name of search.hubs.keys()) if (!search.heard.has(name)) search.hubs.delete(name);
  search.heard.clear();
  scan();
  tellWatchers();
}

function beginSearch() {
  const rounds = setInterval(nextRound, ROUND_MS);
  // The app also wakes when iOS's local-network prompt closes.
  search = { hubs: new Map(), heard: new Set(), retry: null, rounds, stopWaking: onWake(scan) };
}

function endSearch() {
  clearInterval(search.rounds);
  clearTimeout(search.retry);
  search.stopWaking();
  search = null;
  zeroconf().stop();
}

/**
 * Asks the network afresh, and reports its hubs, as `{name, origin, sessionId}`, until the returned function is called.
 */
export function watchHubs(listener) {
  if (!search) beginSearch();
  watchers.add(listener);
  scan();
  listener([...search.hubs.values()]);
  return () => {
    if (watchers.delete(listener) && watchers.size === 0) endSearch();
  };
}

/** Announces a hub until the returned function is called. The only sign of a failure is that `onPublished` never runs. */
export function publishHub({ name, port, txt }, onPublished) {
  published.set(name, onPublished);
  zeroconf().publishService(type, protocol, DOMAIN, name, port, txt);
  return () => {
    published.delete(name);
    zeroconf().unpublishService(name);
  };
}
