import { publishHub, watchHubs } from '../discovery';
import { recordFor } from '../discoveryRecord';
import { uuid } from '../environment';
import { reportError } from '../errorReports';
import { onWake } from '../platform';
import { wifiAddress } from './wifiAddress';

/** How long the system has to confirm an announcement, which usually takes it a second. */
const PATIENCE_MS = { first: 5000, later: 15_000 };

/**
 * Keeps this tablet's hub announced, and calls `onChange` whenever `hasFailed()` may have changed.
 * Returns `{name(), hasFailed(), stop()}`.
 */
export function announceHub(port, sessionId, onChange) {
  /** The latest try, `{name, address, deadline, withdraw}`. Each has a new name, so that it clashes with no earlier one. */
  let current = null;
  let hasFailed = false;
  let isStopped = false;

  function withdraw() {
    clearTimeout(current?.deadline);
    current?.withdraw();
  }

  function publish(address) {
    withdraw();
    const name = `classroom-scorer-${uuid().slice(0, 6)}`;
    const deadline = setTimeout(onUnconfirmed, hasFailed ? PATIENCE_MS.later : PATIENCE_MS.first);
    const service = { name, port, txt: recordFor(sessionId, address) };
    current = { name, address, deadline, withdraw: publishHub(service, onConfirmed) };
  }

  function onConfirmed() {
    clearTimeout(current.deadline);
    hasFailed = false;
    onChange();
  }

  function onUnconfirmed() {
    reportError(new Error('The system did not confirm the announcement'), 'announcing');
    hasFailed = true;
    publish(current.address);
    onChange();
  }

  async function followAddress() {
    const address = await wifiAddress();
    if (!isStopped && address !== current?.address) publish(address);
  }

  // Android hears guests' questions only under a multicast lock, which the library holds only while it scans.
  const stopScanning = watchHubs(() => {});
  const stopWaking = onWake(followAddress);
  followAddress();

  return {
    name: () => current?.name,
    hasFailed: () => hasFailed,
    stop() {
      isStopped = true;
      stopWaking();
      withdraw();
      stopScanning();
    },
  };
}
