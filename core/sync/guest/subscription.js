import { applyEvent } from '../../session/reducer.js';
import { referencesAreValid } from '../../session/references.js';
import { sameOr } from '../observable.js';
import { createChannel } from '../wire/channel.js';
import { PULSE_MS } from '../wire/envelope.js';
import { INCOMPLETE } from '../wire/fragments.js';
import { BROADCASTS, idsOf, tapsIn } from '../wire/messages.js';
import { createCipher, keyFrom } from '../wire/noise.js';

/** The host broadcasts about every pulse. A guest that gets this many answers and no broadcast is not being sent them. */
const MOST_ANSWERS_ALONE = 4;

/** The state after a broadcast, and the taps that it confirms, as `{matchId, number}`. Throws if it does not fit. */
function afterBroadcast(before, message) {
  const { numbers, events } = message;
  const revision = numbers ? before.revision + numbers[0] : message.revision;
  const state = numbers ? before : events.reduce(applyEvent, before);
  if (!(revision > before.revision) || (!numbers && !referencesAreValid(state))) {
    throw new Error('A broadcast does not fit the session');
  }
  const live = state.live.slice();
  const confirmedTaps = [];
  for (const { match: place, scoreA, scoreB, number } of tapsIn(numbers ? numbers.slice(1) : message.taps)) {
    if (!live[place]) throw new Error('A tap is for no match');
    live[place] = { ...live[place], scoreA, scoreB };
    confirmedTaps.push({ matchId: live[place].id, number });
  }
  return { state: { ...state, live, revision }, confirmedTaps };
}

/** A guest's reading of the host's broadcasts. `onLost()` is called when it can no longer follow them. */
export function createSubscription({ deviceId, confirmed, timeline, link, onState, onLost }, { clock, reportError }) {
  /** Null while not subscribed. */
  let channel = null;
  let away = [];
  let [answersAlone, answeredAt] = [0, -Infinity];

  function noteAway(bits) {
    const ids = confirmed().live.flatMap(({ deviceId }, place) =>
      Math.floor(bits / 2 ** place) % 2 ? [deviceId] : [],
    );
    away = sameOr(away, [...new Set(ids)]);
  }

  function onBeat([time = 0, awayBits = 0, askedNumber = 0, ...tapNumbers]) {
    timeline.hear(time);
    noteAway(awayBits);
    if (confirmed().devices[askedNumber - 1]?.id === deviceId) link.send({ type: 'beat', numbers: [time] });
    if (tapNumbers.length > 0) onNews({ type: 'taps', numbers: tapNumbers });
  }

  function onNews(message) {
    if (message.now) timeline.hear(message.now);
    try {
      onState(afterBroadcast(confirmed(), message));
    } catch (error) {
      reportError(error, 'following the host');
      onLost();
    }
  }

  return {
    isOn: () => channel !== null,
    away: () => away,
    end: () => (channel = null),
    /** The host has answered this guest's own beat. Answers that were held up arrive together, and count as one. */
    onAnswer() {
      if (!channel || clock.uptime() - answeredAt < PULSE_MS / 2) return;
      [answersAlone, answeredAt] = [answersAlone + 1, clock.uptime()];
      if (answersAlone >= MOST_ANSWERS_ALONE) onLost();
    },
    /** Follows on from a `caughtUp`. */
    begin({ groupKey, groupCount, away: awayBits }) {
      channel = createChannel({
        ciphers: { receiving: createCipher(keyFrom('group', groupKey), groupCount) },
        incoming: BROADCASTS,
      });
      answersAlone = 0;
      noteAway(awayBits);
    },
    receive(fragment) {
      if (!channel) return;
      const message = channel.receive(fragment, () => idsOf(confirmed()));
      if (!message) return onLost();
      link.heard();
      answersAlone = 0;
      if (message === INCOMPLETE) return;
      if (message.type === 'beat') onBeat(message.numbers);
      else onNews(message);
    },
  };
}
