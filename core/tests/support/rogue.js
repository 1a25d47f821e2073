// A guest that speaks the protocol and obeys none of its manners.
import { deviceIdOf, newKey } from '../../ids.js';
import { connectToHost } from '../../sync/guest/hostConnection.js';

/** Joins with `credentials`, by default a new key, and keeps every message from the host in `heard`. */
export function connectRogue({ transport, sessionId, env, ...given }) {
  const key = newKey(env.randomBytes);
  const credentials = { key, deviceId: deviceIdOf(key), admissionToken: null, ...given };
  const rogue = { id: credentials.deviceId, transport, heard: [], resets: 0 };
  let attempt = 0;
  const handlers = {
    joinMessage: () => ({
      type: 'join',
      instanceId: 'rogue',
      attempt: (attempt += 1),
      time: 0,
      round: 1,
      held: null,
      resume: null,
      taps: [],
    }),
    onMessage: (message) => rogue.heard.push(message),
    onReset: () => (rogue.resets += 1),
    onDenied: (reason) => rogue.heard.push({ type: 'denied', reason }),
    needsBeat: () => true,
    onBroadcast() {},
    onHeard() {},
  };
  const { send, stop } = connectToHost({ transport, sessionId, credentials: () => credentials, handlers }, env);
  return Object.assign(rogue, {
    send,
    stop,
    heardOf: (type) => rogue.heard.filter((message) => message.type === type),
    refusals: () => rogue.heardOf('verdicts').flatMap(({ refusals }) => refusals),
    command: (type, payload, at = env.clock.now()) => send({ type: 'commands', commands: [{ type, payload, at }] }),
  });
}

/** A rogue with the code, in a classroom on the virtual clock. */
export async function addRogue(room, { address, ...credentials } = {}) {
  const { hub, sessionId, env, teacher } = room;
  const rogue = connectRogue({
    transport: hub.transport(address),
    sessionId,
    env,
    code: teacher.view().code,
    ...credentials,
  });
  await room.pass(30);
  return rogue;
}

/** The payload of a submission, made by hand. */
export const madeUpSubmission = (name, fields) => ({
  match: {
    ...{ id: name, courtId: 'court-1', playerAId: 'E', playerBId: 'B', scoreA: 21, scoreB: 0, reopenCount: 0 },
    ...{ bonusA: null, bonusB: null, contractA: null, contractB: null },
    lesson: 1,
    options: { mode: 'atp', format: 'normal', winningScore: 21, basePoints: 10, gapFactor: 1, bonusValue: 5 },
    ...fields,
  },
  submissionId: name,
  duration: 0,
  players: [],
});
