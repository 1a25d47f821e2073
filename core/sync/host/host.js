// The teacher's tablet. It offers screens the same interface as a guest (see ../tablet.js), and the teacher's powers.
import { COMMANDS, checkedMessage } from '../../session/schemas.js';
import { TEACHER } from '../../session/state.js';
import { CONNECTION } from '../connectionStates.js';
import { createObservable } from '../observable.js';
import { refused } from '../tablet.js';
import { createAuthority } from './authority.js';
import { createCopier } from './copier.js';
import { createDownloads } from './downloads.js';
import { createGuestMessages } from './guestMessages.js';
import { createPresence } from './presence.js';
import { createRelayConnection } from './relayConnection.js';
import { createSuccession } from './succession.js';

/** Joins the authority to the network. */
function createParts({ key, record, sessionStorage, onChange, onOtherTab }, env) {
  function onEvents(events, state) {
    guests.onEvents(events, state);
    copier.onEvents();
  }
  const authority = createAuthority({ record, sessionStorage, onEvents, onChange }, env);
  const presence = createPresence({ connections: () => guests.connections.all(), state: authority.state, onChange });
  const handlers = {
    ...{ onChange, onOtherTab },
    onFrame: (frame) => guests.connections.receive(frame),
    onHosting: (keepsCopies) => keepsCopies || succession.onAccepted(false),
    onCopyMessage: (message) => copier.receive(message),
    onSuperseded: (epoch) => succession.onEpochAtRelay(epoch),
    onDown() {
      guests.connections.forgetAll();
      copier.onDown();
    },
    onSilence() {
      for (const connection of guests.connections.all()) connection.noteSilence(true);
      presence.refresh();
    },
    onPulse(silentSocketIds) {
      guests.connections.noteSilentSockets(silentSocketIds);
      if (authority.state().session.status === 'live') authority.noteDate();
      guests.judgeHeldCommands();
      presence.refresh();
      guests.onPulse();
      copier.onPulse();
    },
  };
  const relay = createRelayConnection({ key, authority, handlers }, env);
  const succession = createSuccession({ authority, redial: relay.redial, disconnect: relay.disconnect }, env);
  const downloads = createDownloads(env);
  const guests = createGuestMessages(
    {
      key,
      authority,
      send: relay.send,
      downloads,
      onPresence: presence.onWordFrom,
      onNewerEpoch: succession.onEpochFromGuest,
      onHandIn,
    },
    env,
  );
  function onHandIn(state) {
    const events = authority.takeOverFrom(state);
    for (const { type, payload } of events) if (type === 'deviceChanged') guests.onDeviceChanged(payload.device);
    relay.greet();
  }
  function onNothingNewer(hasCopy) {
    succession.onAccepted(hasCopy);
    relay.greet();
  }
  const { onNewerCopy } = succession;
  const copier = createCopier(
    { authority, published: guests.published, tell: relay.tell, downloads, onNewerCopy, onNothingNewer, onChange },
    env,
  );
  return { authority, presence, relay, guests, copier };
}

function outcomeOf({ event, refusal = null }) {
  if (!refusal) return { status: 'done', refusal };
  return event?.type === 'resultsRefused' ? { status: 'listed', refusal } : refused(refusal);
}

export function createHost({ key, record, sessionStorage, env }) {
  let isInOtherTab = false;
  const { getView, subscribe, publish } = createObservable(computeView);
  const { authority, presence, relay, guests, copier } = createParts(
    { key, record, sessionStorage, onChange: publish, onOtherTab: yieldToOtherTab },
    env,
  );
  const isReadOnly = () => isInOtherTab || authority.localState().supersededBy !== null;
  // Guests may have been told of revisions that this copy has lost, and they must not be used again.
  if (record.localState.lostRecentChanges && !isReadOnly()) authority.startEpochAbove(0, record.localState);

  function computeView() {
    const { code, lostRecentChanges, origin } = authority.localState();
    const whyReadOnly = isInOtherTab ? CONNECTION.otherTab : CONNECTION.superseded;
    return {
      role: 'host',
      deviceId: TEACHER,
      state: authority.state(),
      connection: isReadOnly() ? whyReadOnly : relay.status(),
      saveFailure: authority.autosave.failure(),
      lostRecentChanges,
      code,
      origin,
      copyStatus: copier.status(),
      ...presence.lists(),
    };
  }

  function stop() {
    authority.autosave.stop();
    guests.stop();
    relay.disconnect();
  }

  function yieldToOtherTab() {
    isInOtherTab = true;
    stop();
  }

  const ownRefusal = () => (isReadOnly() ? 'superseded' : null);

  /** `at` is for something that happened earlier. */
  function act(type, payload, at) {
    if (ownRefusal()) return refused(ownRefusal());
    const command = checkedMessage(COMMANDS, { type, payload });
    if (!command) return refused('invalid');
    if (type === 'scoreChanged') return outcomeOf(authority.judge([command], TEACHER)[0]);
    authority.noteDate();
    const [verdict] = authority.judge([{ ...command, at }], TEACHER);
    if (type === 'deviceChanged') guests.onDeviceChanged(command.payload.device);
    guests.judgeHeldCommands();
    relay.greet();
    presence.refresh();
    return outcomeOf(verdict);
  }

  return {
    ...{ getView, subscribe, act, ownRefusal, stop, yieldToOtherTab },
    now: authority.timeline.now,
    randomBytes: env.randomBytes,
    saved: authority.autosave.settled,
    forgetLostChanges: authority.forgetLostChanges,
    forgetOrigin: authority.forgetOrigin,
    /** A superseded copy is handed in once, so that it cannot undo what is done later on the new tablet. */
    hasHandedIn: () => authority.localState().hasHandedIn === true,
    noteHandedIn: authority.noteHandedIn,
    /** With `{copyOnly: true}` it meets no guest, and only brings the hub's copy up to date. */
    connect: (transport, options) => isReadOnly() || relay.connect(transport, options),
    disconnect: relay.disconnect,
    wake: relay.wake,
    /** What a save file holds. */
    toSaved: () => ({
      key,
      code: authority.localState().code,
      clock: authority.timeline.reading(),
      state: authority.state(),
    }),
    /** Lets in, or turns away, a tablet that has asked. */
    answerRequest(deviceId, letIn) {
      guests.answerRequest(deviceId, letIn);
      presence.refresh();
    },
    /** Makes a superseded copy the newest again. Guests then offer it the results that it lacks. */
    reclaim: () => authority.startEpochAbove(authority.localState().supersededBy ?? 0, { isClaiming: true }),
  };
}
