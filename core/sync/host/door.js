import { passFor } from '../../ids.js';
import { LIMITS } from '../../limits.js';
import { TEACHER, deviceOf } from '../../session/state.js';
import { createAllowance } from '../allowance.js';
import { SILENCE_MS } from '../protocol.js';

/** A snapshot costs the host far more than the request costs a guest. */
const SNAPSHOT_RATE = { burst: 15, perSecond: 1 };

/**
 * Who is connected to the host, and who may come in. A visitor is one guest's socket, and its `standing` is
 * 'arrived', 'admitted', 'waiting' (for the teacher), 'declined', 'full' or 'removed'.
 */
export function createDoor({ key, clock }) {
  const visitors = new Map();
  const declined = new Set();
  const snapshots = new Map();

  const where = (standing) => [...visitors.values()].filter((visitor) => visitor.standing === standing);

  function online() {
    const heard = where('admitted').filter(({ heardAt }) => clock.uptime() - heardAt < SILENCE_MS);
    return heard.map(({ deviceId }) => deviceId);
  }

  return {
    online,
    waiting: () => where('waiting').map(({ deviceId }) => deviceId),
    visitor: (link) => visitors.get(link),
    visitorsOf: (deviceId) => [...visitors.values()].filter((visitor) => visitor.deviceId === deviceId),
    leave: (link) => visitors.delete(link),
    clear: () => visitors.clear(),
    decline: (deviceId) => declined.add(deviceId),

    arrive({ link, deviceId, hasCode }) {
      if (visitors.has(link)) return;
      visitors.set(link, { link, deviceId, hasCode, pass: null, standing: 'arrived', heardAt: clock.uptime() });
    },

    /** The tablets that should be scoring a match and are not there. */
    away(state) {
      const present = [TEACHER, ...online()];
      return [...new Set(state.live.map(({ deviceId }) => deviceId))].filter((id) => !present.includes(id));
    },

    standingOf(state, { deviceId, hasCode, pass, standing }) {
      const known = deviceOf(state, deviceId);
      if (known?.removed) return 'removed';
      if (standing !== 'admitted' && where('admitted').length >= LIMITS.connectedTablets) return 'full';
      if (known) return 'admitted';
      if (state.devices.length >= LIMITS.knownTablets) return 'full';
      if (pass === passFor(key, deviceId) || (hasCode && !state.session.needsApproval)) return 'admitted';
      return declined.has(deviceId) ? 'declined' : 'waiting';
    },

    maySnapshot(deviceId) {
      if (!snapshots.has(deviceId)) snapshots.set(deviceId, createAllowance(SNAPSHOT_RATE, clock));
      return snapshots.get(deviceId).take();
    },
  };
}
