import { newKey } from '../../ids.js';
import { TEACHER } from '../../session/state.js';
import { createChannel } from '../wire/channel.js';
import { FRAME, PULSE_MS, frameOf } from '../wire/envelope.js';
import { BROADCASTS, idsOf } from '../wire/messages.js';
import { createCipher, keyFrom } from '../wire/noise.js';
import { createPace } from './pace.js';

/** The shortest time between beats. One that goes along with taps costs next to nothing, so a busy class needs no other. */
const BEAT_GAP_MS = { withTaps: 0.5 * PULSE_MS, alone: 0.75 * PULSE_MS };

/** Only the last score of each match, as [place in `live`, scoreA, scoreB, the number of its scorer's tap]. */
function collapsedTaps(events, { live }) {
  const tapNumbers = new Map();
  for (const { type, payload, tapNumber } of events) {
    if (type === 'scoreChanged') tapNumbers.set(payload.matchId, tapNumber ?? tapNumbers.get(payload.matchId) ?? 0);
  }
  const numbers = [];
  live.forEach(({ id, scoreA, scoreB }, place) => {
    if (tapNumbers.has(id)) numbers.push(place, scoreA, scoreB, tapNumbers.get(id));
  });
  return numbers;
}

/**
 * What every subscribed guest hears. It is encrypted once, under the group's key, and the relay copies it to each.
 * `stateToBeat()` gives the published state, or null while guests are not to hear the host.
 */
export function createBroadcasts({ send, connections, now, stateToBeat }, { clock, randomBytes }) {
  /** `{key, cipher, channel}`, made when the first guest needs it. */
  let group = null;
  const pace = createPace();
  let lastBeatAt = -Infinity;
  let owedBeat = null;

  function newGroup() {
    const key = newKey(randomBytes);
    const ciphers = { sending: createCipher(keyFrom('group', key)) };
    const write = (bytes) => send(frameOf(FRAME.broadcast, bytes));
    return { key, cipher: ciphers.sending, channel: createChannel({ ciphers, incoming: BROADCASTS, write }) };
  }

  const subscribers = () => connections.all().filter((connection) => connection.isSubscribed());

  /** One bit for each live match whose tablet is not there. */
  function awayBits({ live }) {
    const online = connections.all().filter((connection) => connection.isOnline());
    const present = new Set([TEACHER, ...online.map((connection) => connection.deviceId())]);
    return live.reduce((bits, { deviceId }, place) => bits + (present.has(deviceId) ? 0 : 2 ** place), 0);
  }

  function beat(state, tapNumbers) {
    clock.clearTimeout(owedBeat);
    lastBeatAt = clock.uptime();
    const time = now();
    const listeners = subscribers().filter((connection) => connection.isOnline());
    const askedId = pace.ask(listeners, time)?.deviceId();
    const askedNumber = state.devices.findIndex(({ id }) => id === askedId) + 1;
    group.channel.send({ type: 'beat', numbers: [time, awayBits(state), askedNumber, ...tapNumbers] });
  }

  function sendTaps(state, numbers) {
    if (clock.uptime() - lastBeatAt >= BEAT_GAP_MS.withTaps) beat(state, numbers);
    else group.channel.send({ type: 'taps', numbers });
  }

  function beatAlone() {
    const state = stateToBeat();
    if (state && subscribers().length > 0) beat(state, []);
  }

  return {
    subscribers,
    gapMs: pace.gapMs,
    /** What a guest needs to follow on from the published `state`. */
    joiningFields(state) {
      group ??= newGroup();
      return { groupKey: group.key, groupCount: group.cipher.count(), away: awayBits(state) };
    },
    /** Nobody can read on until they have been given the new key. */
    changeKey: () => (group = newGroup()),

    sendEvents({ before, after, events }) {
      // A guest that wrongly thinks itself subscribed must not be able to read on past what is left out here.
      if (subscribers().length === 0) return void (group = null);
      const taps = collapsedTaps(events, after);
      const others = events.filter(({ type }) => type !== 'scoreChanged');
      if (others.length === 0) return sendTaps(after, [after.revision - before.revision, ...taps]);
      group.channel.send({ type: 'events', revision: after.revision, now: now(), events: others, taps }, () =>
        idsOf(before),
      );
    },

    /** Each pulse is owed a beat. If one has only just gone, the next waits until it is due, and taps may bring it first. */
    onPulse() {
      const sinceMs = clock.uptime() - lastBeatAt;
      clock.clearTimeout(owedBeat);
      if (sinceMs >= BEAT_GAP_MS.alone) beatAlone();
      else owedBeat = clock.setTimeout(beatAlone, PULSE_MS - sinceMs);
    },
    stop: () => clock.clearTimeout(owedBeat),
    onBeatAnswered: (connection, time) => pace.noteAnswer(connection, time, now()),
  };
}
