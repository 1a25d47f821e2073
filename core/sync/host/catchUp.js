import { epochProofFor, newShortId } from '../../ids.js';
import { changesSince } from '../../session/changes.js';
import { versionOf } from '../../session/epochs.js';
import { packChanges } from '../wire/messages.js';
import { packMessage } from '../wire/packing.js';

/** Changes with more entries than this go as a download. */
const MOST_ENTRIES_AT_ONCE = 30;
/** A packed download is kept for others who need the same, and for a guest that comes back for the rest of it. */
const PARCELS = { keptMs: 600_000, mostKept: 32, mostRevisionsBehind: 500 };

const entriesIn = ({ structure }) =>
  structure ? structure.history.length + structure.refused.length + (structure.parts.roster?.length ?? 0) : 0;

const nameOf = (held) => (held ? `${held.epoch}/${held.revision}` : 'snapshot');

/** Brings a guest from whatever it holds to the published state, and then subscribes it to the broadcasts. */
export function createCatchUp({ key, outbox, broadcasts, downloads, tapNumberOf }, env) {
  /** Each is `{id, from, version, bytes, usedAt}`, and takes a copy at the version named `from` to `version`. */
  let parcels = [];
  const rounds = new WeakMap();

  const messageOf = (changes, held) => ({
    from: held?.revision ?? null,
    changes: packChanges(changes),
    epochProof: held?.epoch === changes.epoch ? null : epochProofFor(key, changes.epoch),
  });

  function keptParcel(state, { held, resume }) {
    const usable = parcels.filter(({ from, version }) => from === nameOf(held) && version.epoch === state.epoch);
    const isFresh = ({ version }) => state.revision - version.revision <= PARCELS.mostRevisionsBehind;
    return usable.find(({ id }) => id === resume?.id) ?? usable.findLast(isFresh);
  }

  function newParcel(changes, held) {
    const bytes = packMessage({ type: held ? 'changes' : 'snapshot', ...messageOf(changes, held) });
    const parcel = {
      id: newShortId(env.randomBytes),
      from: nameOf(held),
      version: versionOf(changes),
      bytes,
      usedAt: 0,
    };
    parcels = [...parcels.slice(1 - PARCELS.mostKept), parcel];
    return parcel;
  }

  function download(connection, parcel, { round, resume }) {
    const { id, bytes, version } = parcel;
    const offset = resume?.id === id && resume.offset < bytes.length ? resume.offset : 0;
    parcel.usedAt = env.clock.uptime();
    connection.protect();
    connection.send({ type: 'download', round, id, length: bytes.length, offset });
    downloads.begin(connection, {
      bytes,
      offset,
      onSent: () => begin(connection, { round, held: version, resume: null }),
    });
  }

  function finish(connection, changes, { round, held }) {
    const fields = { ...broadcasts.joiningFields(outbox.published()), tapNumber: tapNumberOf(connection) };
    connection.send({ type: 'caughtUp', round, ...messageOf(changes, held), ...fields });
    connection.subscribe();
  }

  /** `request` is `{round, held, resume}`. */
  function begin(connection, request) {
    if (connection.status() !== 'admitted') return;
    const state = outbox.published();
    rounds.set(connection, request.round);
    downloads.cancel(connection);
    const kept = keptParcel(state, request);
    if (kept) return download(connection, kept, request);
    const changes = changesSince(state, request.held);
    if (entriesIn(changes) <= MOST_ENTRIES_AT_ONCE) finish(connection, changes, request);
    else download(connection, newParcel(changes, request.held), request);
  }

  return {
    begin,
    onPieceReceived: downloads.onPieceReceived,
    forget: downloads.forget,
    /** Gives the remaining subscribers a new key, so that a tablet that has left them can read no more. */
    changeGroupKey() {
      broadcasts.changeKey();
      const held = versionOf(outbox.published());
      for (const connection of broadcasts.subscribers())
        begin(connection, { round: rounds.get(connection), held, resume: null });
    },
    sweep: () => (parcels = parcels.filter(({ usedAt }) => env.clock.uptime() - usedAt < PARCELS.keptMs)),
  };
}
