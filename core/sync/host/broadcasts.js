import { newKey } from '../../ids.js';
import { TEACHER } from '../../session/state.js';
import { createChannel } from '../wire/channel.js';
import { FRAME, frameOf } from '../wire/envelope.js';
import { BROADCASTS, idsOf } from '../wire/messages.js';
import { createCipher, keyFrom } from '../wire/noise.js';

const SHORTEST_BEAT_GAP_MS = 1000;
/** Broadcasts are a sixth of the class's round trip apart, which nobody notices, or not spaced at all on a fast link. */
const GAP = { shareOfRoundTrip: 1 / 6, shortestMs: 10, longestMs: 1500 };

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

/** What every subscribed guest hears. It is encrypted once, under the group's key, and the relay copies it to each. */
export function createBroadcasts({ send, connections, now }, { clock, randomBytes }) {
  /** `{key, cipher, channel}`, made when the first guest needs it. */
  let group = null;
  let gapMs = 0;
  let lastBeatAt = -Infinity;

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

  function adaptGap(listeners) {
    const roundTrips = listeners.flatMap((connection) => connection.roundTripMs() ?? []).sort((a, b) => a - b);
    if (roundTrips.length === 0) return;
    const wanted = roundTrips[(roundTrips.length - 1) >> 1] * GAP.shareOfRoundTrip;
    gapMs = wanted < GAP.shortestMs ? 0 : Math.min(GAP.longestMs, wanted);
  }

  return {
    subscribers,
    gapMs: () => gapMs,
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
      if (others.length === 0)
        return group.channel.send({ type: 'taps', numbers: [after.revision - before.revision, ...taps] });
      group.channel.send({ type: 'events', revision: after.revision, now: now(), events: others, taps }, () =>
        idsOf(before),
      );
    },

    /** Pulses that were held up arrive together, and deserve one beat. */
    sendBeat(state) {
      const listeners = subscribers();
      if (listeners.length === 0 || clock.uptime() - lastBeatAt < SHORTEST_BEAT_GAP_MS) return;
      lastBeatAt = clock.uptime();
      adaptGap(listeners);
      group.channel.send({ type: 'beat', numbers: [now(), awayBits(state)] });
    },
  };
}
