import { isVisitor } from '../../ids.js';
import { TEACHER } from '../../session/state.js';
import { sameOr } from '../observable.js';

/**
 * Who is there, as lists of tablets' ids that keep their identity while they do not change: `online`, `waiting` for
 * the teacher, `declined` and still at the door, and `away`, the tablets that should be scoring a match and are not online.
 */
export function createPresence({ connections, state, onChange }) {
  let lists = { online: [], waiting: [], declined: [], away: [] };

  function refresh() {
    const idsWhere = (test) => connections().flatMap((connection) => (test(connection) ? [connection.deviceId()] : []));
    const online = idsWhere((connection) => connection.isOnline() && !isVisitor(connection.deviceId()));
    const waiting = idsWhere((connection) => connection.status() === 'waiting');
    const declined = idsWhere((connection) => connection.status() === 'declined');
    const scorers = new Set(state().live.map(({ deviceId }) => deviceId));
    const away = [...scorers].filter((id) => id !== TEACHER && !online.includes(id));
    const before = lists;
    lists = {
      online: sameOr(before.online, online),
      waiting: sameOr(before.waiting, waiting),
      declined: sameOr(before.declined, declined),
      away: sameOr(before.away, away),
    };
    if (Object.keys(lists).some((name) => lists[name] !== before[name])) onChange();
  }

  return {
    lists: () => lists,
    refresh,
    /** A word from a tablet that is already online changes nothing, and is by far the commonest case. */
    onWordFrom: (connection) => (connection?.isOnline() && lists.online.includes(connection.deviceId())) || refresh(),
  };
}
