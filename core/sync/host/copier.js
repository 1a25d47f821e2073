import { newShortId } from '../../ids.js';
import { changesSince } from '../../session/changes.js';
import { includesVersion, versionOf } from '../../session/epochs.js';
import { differsOnlyInScores } from '../../session/state.js';
import { readSaveFile } from '../../storage/saveFile.js';
import { packChanges } from '../wire/messages.js';
import { packMessage } from '../wire/packing.js';
import { PIECE_BYTES } from './downloads.js';

/** More than a tap goes this soon. Taps wait for the next pulse. */
const SOON_MS = 300;
const PULSES_BETWEEN_RETRIES = 5;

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

/**
 * Keeps the hub's copy of the session up to date, if the hub keeps copies. It never overwrites one that holds something
 * that this tablet lacks: that copy is fetched and given to `onNewerCopy(copy)` first. `onNothingNewer(hasCopy)` is
 * called once it is plain that there is no such thing.
 */
export function createCopier({ authority, published, tell, downloads, onNewerCopy, onNothingNewer, onChange }, env) {
  const uploads = createUploads({ tell, downloads }, env);
  /** The hub's last `copyStatus` on this connection, or null. */
  let hub = null;
  let isAwaitingAnswer = false;
  /** The version of the hub's copy that has been merged into this one. */
  let merged = null;
  let lastSent = null;
  let timer = null;
  let pulses = 0;

  // When this tablet cannot save, the copy is the one place where its changes can be safe.
  const current = () => (authority.autosave.failure() ? authority.state() : published());
  const isMerged = () => hub.held !== null && isSameVersion(hub.held, merged);
  const hasNews = () =>
    hub.held !== null && !isMerged() && (hub.problem === 'mismatch' || !includesVersion(authority.state(), hub.held));

  function sendIfBehind() {
    env.clock.clearTimeout(timer);
    timer = null;
    const state = current();
    if (!hub || isAwaitingAnswer || hub.problem === 'unreadable' || state.epoch !== authority.state().epoch) return;
    if (isSameVersion(hub.held, state) && !hub.problem && lastSent?.code === authority.localState().code) return;
    const { code } = authority.localState();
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
      isAwaitingAnswer = hasNews();
      if (isAwaitingAnswer) return tell({ type: 'wantsCopy' });
      onNothingNewer(status.held !== null);
      sendSoonIfMoreThanTaps();
      onChange();
    },
    copyText({ text }) {
      const copy = readSaveFile(text);
      merged = versionOf(copy.state);
      onNewerCopy(copy);
    },
  };

  return {
    receive: (message) => handlers[message.type](message),
    onEvents: sendSoonIfMoreThanTaps,
    onPulse: () => (!hub?.problem || (pulses += 1) % PULSES_BETWEEN_RETRIES === 0) && sendIfBehind(),
    onDown() {
      uploads.cancel();
      env.clock.clearTimeout(timer);
      [hub, isAwaitingAnswer, timer] = [null, false, null];
    },
    /** Null if no copy is being kept just now. Otherwise 'current', 'behind', or the hub's problem. */
    status() {
      if (!hub) return null;
      if (hub.problem && hub.problem !== 'mismatch') return hub.problem;
      return isSameVersion(hub.held, authority.state()) ? 'current' : 'behind';
    },
  };
}
