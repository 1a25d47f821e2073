import { passFor, sealFor } from '../../ids.js';
import { carriesResult } from '../../session/decide/index.js';
import { packSession } from '../../session/packing.js';
import { deviceOf } from '../../session/state.js';
import { PULSE, ROUTE, decodeFromGuest, encode, encodeEvent, toLink } from '../protocol.js';

/** The host's dealings with guests. `post` sends a frame to the relay once everything before it is saved. */
export function createDesk({ key, ledger, door, clock, post, onChange, onSuperseded }) {
  const tell = (visitor, route, type, fields) => post(toLink(route, visitor.link, encode(type, fields)));

  /** Saves what a verdict changed, then broadcasts it. With an `origin`, the broadcast is that guest's answer too. */
  function commit({ event, refusal }, origin) {
    ledger.autosave.changed();
    if (event) post(ROUTE.all + encodeEvent(ledger.state, event, refusal ? null : origin));
    if (event) onChange();
  }

  function register(deviceId) {
    const device = { id: deviceId, name: `Tablet ${ledger.state.devices.length + 1}`, removed: false };
    commit(ledger.fromTeacher({ type: 'deviceChanged', payload: { device } }));
  }

  function admit(visitor) {
    const { deviceId } = visitor;
    const seq = ledger.seqOf(deviceId);
    if (!deviceOf(ledger.state, deviceId)) register(deviceId);
    if (!door.maySnapshot(deviceId)) return;
    const { state } = ledger;
    const proofs = { seal: sealFor(key, state.epoch), pass: passFor(key, deviceId) };
    const session = packSession(state);
    tell(visitor, ROUTE.admit, 'snapshot', { session, now: ledger.now(), seq, away: door.away(state), ...proofs });
  }

  function answer(visitor) {
    const standing = door.standingOf(ledger.state, visitor);
    visitor.standing = standing;
    if (standing === 'admitted') admit(visitor);
    else if (standing === 'waiting') tell(visitor, ROUTE.one, 'awaitingApproval');
    else if (standing === 'removed') tell(visitor, ROUTE.expel, 'removed', { seq: ledger.seqOf(visitor.deviceId) });
    else tell(visitor, ROUTE.one, 'turnedAway', { reason: standing });
  }

  /** Answers a tablet afresh after the teacher has let it in, turned it away or removed it. */
  const reconsider = (deviceId) => door.visitorsOf(deviceId).forEach(answer);

  function onSync(visitor, { epoch, seal, pass }) {
    if (epoch > ledger.state.epoch && seal === sealFor(key, epoch)) return onSuperseded(epoch);
    visitor.pass = pass;
    answer(visitor);
  }

  function onCommand(visitor, command) {
    const { deviceId, standing } = visitor;
    const { seq } = command;
    if (standing === 'removed' && !carriesResult(command)) return;
    if ((standing !== 'admitted' && standing !== 'removed') || ledger.state.session.status === 'paused') return;
    const verdict = ledger.fromGuest(deviceId, command);
    if (!verdict) return;
    commit(verdict, { by: deviceId, seq });
    const { revision } = ledger.state;
    if (verdict.refusal) tell(visitor, ROUTE.one, 'rejected', { seq, revision, reason: verdict.refusal });
    else if (!verdict.event) tell(visitor, ROUTE.one, 'acknowledged', { seq, revision });
  }

  return {
    commit,
    reconsider,
    answerRequest(deviceId, letIn) {
      if (!door.waiting().includes(deviceId)) return;
      if (letIn) register(deviceId);
      else door.decline(deviceId);
      reconsider(deviceId);
    },

    /** Handles a guest's frame, and says whether it may have changed who is there. */
    receive(link, frame) {
      const visitor = door.visitor(link);
      const message = frame === PULSE ? { type: PULSE } : decodeFromGuest(frame);
      if (!visitor || !message) {
        post(toLink(ROUTE.close, link));
        return door.leave(link);
      }
      visitor.heardAt = clock.uptime();
      // While storage fails nothing can be confirmed, and guests keep what they have queued.
      if (message.type === PULSE || ledger.autosave.isFailing()) return true;
      if (message.type === 'sync') onSync(visitor, message);
      else onCommand(visitor, message);
      return message.type === 'sync';
    },
  };
}
