import { applyChanges } from '../../session/changes.js';
import { versionOf } from '../../session/epochs.js';
import { DOWNLOADS, unpackChanges } from '../wire/messages.js';
import { checkedAgainst, unpackMessage } from '../wire/packing.js';
import { createDownload } from '../wire/download.js';
import { createSubscription } from './subscription.js';

/** The state that a message's changes bring, or null if they do not fit. */
function stateAfter(message, { sessionId, held }, { reportError }) {
  try {
    const state = message && applyChanges(held, unpackChanges(message.changes));
    return state?.session.id === sessionId && state.epoch >= (held?.epoch ?? 0) ? state : null;
  } catch (error) {
    reportError(error, 'catching up');
    return null;
  }
}

/**
 * Keeps a guest's confirmed state following the host's: first by catching up, and then by the broadcasts.
 * `onState({state, mayLackThings, epochProof, confirmedTaps, confirmedUpTo})` is given each new one.
 */
export function createFollowing({ sessionId, deviceId, confirmed, timeline, link, onState }, env) {
  const download = createDownload();
  const subscription = createSubscription({ deviceId, confirmed, timeline, link, onState, onLost: askAgain }, env);
  /** The latest request's number and kind, and its stage: 'asked', 'downloading' or 'unreadable'. */
  let request = { round: 0, isForSnapshot: false, stage: 'asked' };

  function newRequest(isForSnapshot = request.isForSnapshot) {
    const held = confirmed() && !isForSnapshot ? versionOf(confirmed()) : null;
    subscription.end();
    request = { round: request.round + 1, isForSnapshot: held === null, stage: 'asked' };
    return { round: request.round, held, resume: download.resumePoint() };
  }

  function askAgain(isForSnapshot) {
    link.send({ type: 'catchUp', ...newRequest(isForSnapshot) });
  }

  /** Changes that do not fit call for a snapshot. One that does not fit either would not if it were fetched again. */
  function take(message) {
    download.discard();
    if (message && message.from !== null && message.from !== confirmed()?.revision) return askAgain();
    const state = stateAfter(message, { sessionId, held: confirmed() }, env);
    if (!state && !request.isForSnapshot) return askAgain(true);
    if (!state) {
      request = { ...request, round: request.round + 1, stage: 'unreadable' };
      return env.reportError(new Error('A snapshot could not be read'), 'catching up');
    }
    request = { ...request, isForSnapshot: false, stage: 'asked' };
    const { epochProof, changes, tapNumber } = message;
    onState({ state, mayLackThings: changes.structure?.isWhole, epochProof, confirmedUpTo: tapNumber });
    if (message.type === 'caughtUp') subscription.begin(message);
  }

  const handlers = {
    download(message) {
      if (message.round !== request.round) return;
      request = { ...request, stage: 'downloading' };
      download.begin(message);
    },
    piece({ bytes }) {
      link.send({ type: 'pieceReceived', numbers: [] });
      const whole = request.stage === 'downloading' && download.add(bytes);
      if (whole) take(checkedAgainst(DOWNLOADS.schemas, unpackMessage(whole, DOWNLOADS.mostBytes)));
    },
    beat: subscription.onAnswer,
    caughtUp: (message) => message.round === request.round && take(message),
  };

  return {
    ...{ newRequest, askAgain, handlers },
    onBroadcast: subscription.receive,
    stop: subscription.end,
    away: subscription.away,
    stage() {
      if (request.stage === 'unreadable') return 'unreadable';
      return subscription.isOn() ? 'subscribed' : 'catchingUp';
    },
  };
}
