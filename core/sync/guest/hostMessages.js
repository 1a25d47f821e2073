import { newShortId } from '../../ids.js';
import { createFollowing } from './following.js';
import { isResult } from './queue.js';

/** Results go up as soon as the host has answered, whatever is still to come down. A pause holds everything. */
function sendWhatIsDue({ own, standing, following, link }) {
  const { queue, taps, offers, handIn, replica } = own;
  if (own.unsent().pending === 0) return;
  const admission = standing.admission();
  const isPaused = following.stage() === 'subscribed' && replica.confirmed().session.status === 'paused';
  if ((admission !== 'admitted' && admission !== 'removed') || isPaused) return;
  const isWanted = admission === 'removed' ? isResult : () => true;
  for (let commands = queue.takeMessage(isWanted); commands; commands = queue.takeMessage(isWanted)) {
    link.send({ type: 'commands', commands });
  }
  if (admission === 'removed') return;
  const numbers = taps.takeNumbers(queue.hasUnsentFor);
  if (numbers.length > 0) link.send({ type: 'taps', numbers });
  if (following.stage() !== 'subscribed') return;
  const request = handIn.takeMessage(replica.confirmed()) ?? offers.takeMessage();
  if (request) link.send(request);
}

/**
 * A guest's side of the conversation: what it does with each of the host's messages, and what it sends when.
 * `own` is its record (see guestRecord.js), and `link` is `{send(message), heard()}` on the present connection.
 */
export function createHostMessages({ sessionId, deviceId, own, standing, link, onOtherTab }, env) {
  const { timeline, queue, taps, offers, handIn, replica } = own;
  const following = createFollowing(
    { sessionId, deviceId, confirmed: replica.confirmed, timeline, link, onState: own.confirm },
    env,
  );
  const instanceId = newShortId(env.randomBytes);
  let attempt = 0;
  /** Whether the `join` of this channel is still the request to catch up. It serves for one admission. */
  let isJoinUnanswered = false;

  function admission(message) {
    const { status } = message;
    const isFirstAnswer = standing.admission() === null;
    standing.noteAdmission(status);
    if (status === 'otherTab') return onOtherTab();
    if (status === 'olderHost')
      return link.send({ type: 'newerEpoch', epoch: replica.confirmed().epoch, epochProof: own.proofs().epochProof });
    own.keepAdmissionToken(message.admissionToken);
    const corrected = isFirstAnswer && timeline.meet(message);
    if (corrected && replica.confirmed()) {
      queue.correctTimes(corrected);
      own.settle();
      own.autosave.changed();
    }
    if (status !== 'admitted') following.stop();
    else if (!isJoinUnanswered) following.askAgain();
    isJoinUnanswered &&= status !== 'admitted';
  }

  const handlers = {
    ...following.handlers,
    admission,
    verdicts(message) {
      queue.noteVerdicts(message);
      // A removed tablet will never see the state that has the outcome.
      if (standing.isRemoved() && replica.confirmed()) own.settle(Infinity);
      // Until it has caught up, its revision may be another host's, and says nothing about this one's verdicts.
      else if (following.stage() === 'subscribed') own.settle();
    },
    tapsJudged({ tapNumber }) {
      // Until it has caught up it does not know why they were refused, and `caughtUp` will say the same.
      if (following.stage() !== 'subscribed') return;
      taps.confirmUpTo(tapNumber, queue.hasStartOf);
      own.settle();
    },
    handInTaken: handIn.noteTaken,
    yourTurn: () => offers.isAwaitingAnswer() && link.send(offers.takeOffer(replica.confirmed())),
    offerJudged(message) {
      offers.noteVerdict(message);
      if (replica.confirmed()) own.autosave.changedSoon();
    },
  };

  return {
    following,
    sendWhatIsDue: () => sendWhatIsDue({ own, standing, following, link }),
    receive: (message) => handlers[message.type](message),
    /** Asking shows that the host is there, and that nothing on its way has been lost. */
    needsBeat: () =>
      following.stage() !== 'subscribed' || queue.isAwaitingVerdicts() || offers.isAwaitingAnswer() || taps.count() > 0,
    onReset() {
      standing.noteChannelGone();
      following.stop();
      own.forgetProgress();
    },
    joinMessage() {
      [attempt, isJoinUnanswered] = [attempt + 1, true];
      const fields = { instanceId, attempt, time: timeline.certainTime(), ...following.newRequest() };
      return { type: 'join', ...fields, taps: taps.takeNumbers(queue.hasUnsentFor) };
    },
  };
}
