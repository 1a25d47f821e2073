import { DISCOVERY_SERVICE, originOf } from '@scorer/core/sync/origins';
import { PROTOCOL } from '@scorer/core/sync/wire/envelope';
import Zeroconf from 'react-native-zeroconf';
import { uuid } from './environment';
import { reportError } from './errorReports';

const { type, protocol } = DISCOVERY_SERVICE;
const DOMAIN = 'local.';
const IPV4 = /^\d+\.\d+\.\d+\.\d+$/;

let shared = null;
// The native module runs one scan for everybody.
let watchers = 0;

/** The library drops the failures of a scan or an announcement unless somebody listens for them. */
function zeroconf() {
  if (!shared) {
    shared = new Zeroconf();
    shared.on('error', (error) => reportError(error, 'discovery'));
  }
  return shared;
}

function hubsFound() {
  return Object.values(zeroconf().getServices()).flatMap(({ addresses = [], port, txt }) => {
    const address = addresses.find((candidate) => IPV4.test(candidate));
    return address && port ? [{ origin: originOf(address, port), sessionId: txt?.s ?? null }] : [];
  });
}

/** Reports the hubs on this network, as `{origin, sessionId}`, until the returned function is called. */
export function watchHubs(listener) {
  const report = () => listener(hubsFound());
  zeroconf().on('update', report);
  watchers += 1;
  if (watchers === 1) zeroconf().scan(type, protocol, DOMAIN);
  else report();
  return () => {
    zeroconf().off('update', report);
    watchers -= 1;
    if (watchers === 0) zeroconf().stop();
  };
}

/** Announces this tablet's hub until the returned function is called. The record holds no code and no name. */
export function announceHub(port, sessionId) {
  const name = `classroom-scorer-${uuid().slice(0, 6)}`;
  zeroconf().publishService(type, protocol, DOMAIN, name, port, { v: PROTOCOL, s: sessionId });
  return () => zeroconf().unpublishService(name);
}
