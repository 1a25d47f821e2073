import { newShortId } from '../../ids.js';
import { InputError } from '../../inputError.js';
import { changesSince } from '../../session/changes.js';
import { includesVersion, partedAt, versionOf } from '../../session/epochs.js';
import { differsOnlyInScores } from '../../session/state.js';
import { readSaveFile } from '../../storage/saveFile.js';
import { packChanges } from '../wire/messages.js';
import { packMessage } from '../wire/packing.js';
import { PIECE_BYTES } from './downloads.js';

/** More than a tap goes this soon. Taps wait for the next pulse. */
const SOON_MS = 300;
/** An update that was not taken may be the whole session, so each retry waits twice as long as the last. */
const PULSES_BEFORE_RETRY = { first: 2, most: 32 };

const isSameVersion = (a, b) => a?.epoch === b?.epoch && a?.revision === b?.revision;

/** Sends the hub one update at a time. A long one goes in pieces, within the same window as guests' downloads. */
function createUploads({ tell, downloads }, env) {
  const link = { send: tell, silentForMs: () => 0 };
  /** The last long update, `{id, from, bytes}`, in case the hub wants the rest of it after a cut. */
  let parcel = null;
  return {
    onPieceReceived: () => downloads.onPieceReceived(link),
    cancel: () => downloads.forget(link),
    send({ held, resume }, updateOf) {
      const isResuming = parcel && resume?.id === parcel.id && isSameVersion(held, parcel.from);
      const bytes = isResuming ? parcel.bytes : packMessage(updateOf());
      if (!isResuming)
        parcel = bytes.length > PIECE_BYTES ? { id: newShortId(env.randomBytes), from: held, bytes } : null;
      if (!parcel) return tell({ type: 'piece', bytes });
      const offset = isResuming ? resume.offset : 0;
      tell({ type: 'upload', id: parcel.id, length: bytes.length, offset });
      downloads.begin(link, { bytes, offset, onSent() {} });
    },
  };
}

function createRetries() {
  let [pulses, patience] = [0, PULSES_BEFORE_RETRY.first];
  return {
    isDueAtThisPulse() {
      if ((pulses += 1) < patience) return false;
      [pulses, patience] = [0, Math.min(PULSES_BEFORE_RETRY.most, 2 * patience)];
      return true;
    },
    reset: () => ([pulses, patience] = [0, PULSES_BEFORE_RETRY.first]),
  };
}

/** Null if this app cannot read it, as when the hub's format is newer. */
function readCopy(text) {
  try {
    return readSaveFile(text);
  } catch (error) {
    if (error instanceof InputError) return null;
    throw error;
  }
}

/**
 * Keeps the hub's copy of the session up to date, if the hub keeps copies. It never overwrites one that holds something
 * that this tablet lacks: that copy is fetched and given to `onNewerCopy(copy)` first. `onNothingNewer(hasCopy)` is
 * called once it is plain that there is no such thing.
 */
export function createCopier({ authority, published, tell, downloads, onNewerCopy, onNothingNewer, onChange }, env) {
  const uploads = createUploads({ tell, downloads }, env);
  const retries = createRetries();
  const openedAt = versionOf(authority.state());
  /** The hub's last `copyStatus` on this connection, or null. */
  let hub = null;
  let isAwaitingAnswer = false;
  /** The version of the hub's copy that has been merged into this one. */
  let merged = null;
  let lastSent = null;
  let timer = null;

  // When this tablet cannot save, the copy is the one place where its changes can be safe.
  const current = () => (authority.autosave.failure() ? authority.state() : published());
  const isMerged = () => hub.held !== null && isSameVersion(hub.held, merged);
  /** Whether it has revisions that an earlier run could not save. This run may have used their numbers again. */
  const hasLostRevisions = (held) => !lastSent && held.epoch === openedAt.epoch && held.revision > openedAt.revision;
  const lacks = (held) =>
    hub.problem === 'mismatch' || hasLostRevisions(held) || !includesVersion(authority.state(), held);
  const isBefore = (state, held) => state.epoch === held?.epoch && state.revision < held.revision;

  function sendIfBehind() {
    env.clock.clearTimeout(timer);
    timer = null;
    const state = current();
    const { code } = authority.localState();
    if (!hub || isAwaitingAnswer || hub.problem === 'unreadable') return;
    if (state.epoch !== authority.state().epoch || isBefore(state, hub.held)) return;
    if (isSameVersion(hub.held, state) && !hub.problem && lastSent?.code === code) return;
    [isAwaitingAnswer, lastSent] = [true, { state, code }];
    uploads.send(hub, () => {
      const changes = packChanges(changesSince(state, isMerged() ? null : hub.held));
      return { type: 'copy', from: hub.held, code, clock: authority.timeline.reading(), changes };
    });
  }

  function sendSoonIfMoreThanTaps() {
    const isMoreThanTaps = !lastSent || !differsOnlyInScores(lastSent.state, authority.state());
    if (hub && !hub.problem && isMoreThanTaps) timer ??= env.clock.setTimeout(sendIfBehind, SOON_MS);
  }

  const handlers = {
    pieceReceived: uploads.onPieceReceived,
    copyStatus(status) {
      hub = status;
      if (!status.problem) retries.reset();
      isAwaitingAnswer = status.held !== null && !isMerged() && lacks(status.held);
      if (isAwaitingAnswer) return tell({ type: 'wantsCopy' });
      onNothingNewer(status.held !== null);
      sendSoonIfMoreThanTaps();
      onChange();
    },
    copied: ({ numbers: [epoch = 0, revision = 0] }) =>
      handlers.copyStatus({ held: { epoch, revision }, problem: null, resume: null }),
    copyText({ text }) {
      const copy = readCopy(text);
      if (!copy) return handlers.copyStatus({ held: null, problem: 'unreadable', resume: null });
      merged = versionOf(copy.state);
      onNewerCopy(hasLostRevisions(merged) ? { ...copy, state: partedAt(copy.state, openedAt) } : copy);
    },
  };

  return {
    receive: (message) => handlers[message.type](message),
    onEvents: sendSoonIfMoreThanTaps,
    onPulse: () => (!hub?.problem || retries.isDueAtThisPulse()) && sendIfBehind(),
    onDown() {
      uploads.cancel();
      env.clock.clearTimeout(timer);
      [hub, isAwaitingAnswer, timer] = [null, false, null];
    },
    /** Null if no copy is being kept just now. Otherwise 'current', 'behind', or the hub's problem. */
    status() {
      if (!hub) return null;
      if (hub.problem && hub.problem !== 'mismatch') return hub.problem;
      return !hub.problem && isSameVersion(hub.held, authority.state()) ? 'current' : 'behind';
    },
  };
}
