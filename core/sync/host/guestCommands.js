import { createAllowances } from '../allowance.js';
import { tapsIn, tagOfMatch } from '../wire/messages.js';

/** For each tablet. A long offline queue goes through at once, and a flood does not go on. */
const COMMAND_RATE = { burst: 3000, perSecond: 20 };
const MOST_HELD_MESSAGES = 200;

/**
 * Has guests' taps, commands and offers judged, in order, and answers them. While that cannot be done, as during a
 * pause, they are held, so that no guest need send anything twice.
 */
export function createGuestCommands({ authority, outbox, connections, offerTurns }, { clock }) {
  const allowances = createAllowances(COMMAND_RATE, clock);
  const held = new Map();
  /** For each connection, `{tapNumber, revision}` of its last tap whose outcome is published, and of those since. */
  const judgedTaps = new WeakMap();
  const isPublished = ({ revision }) => revision <= outbox.published().revision;
  const answer = (connection, message) => outbox.afterBroadcast(() => connection.send(message));

  function taps(connection, { numbers }) {
    const actor = connection.deviceId();
    const sent = tapsIn(numbers);
    const commands = [];
    for (const { match: tag, scoreA, scoreB, number } of sent) {
      const match = authority.state().live.find(({ id, deviceId }) => deviceId === actor && tagOfMatch(id) === tag);
      if (match)
        commands.push({ type: 'scoreChanged', payload: { matchId: match.id, scoreA, scoreB }, tapNumber: number });
    }
    const accepted = authority.judge(commands, actor).filter(({ event }) => event);
    const tapNumber = sent.at(-1)?.number ?? 0;
    const earlier = judgedTaps.get(connection) ?? [];
    const kept = earlier.slice(Math.max(0, earlier.findLastIndex(isPublished)));
    judgedTaps.set(connection, [...kept, { tapNumber, revision: authority.state().revision }]);
    if (accepted.length < sent.length) answer(connection, { type: 'tapsJudged', tapNumber });
  }

  function judged(connection, list) {
    authority.noteDate();
    return authority.judge(list, connection.deviceId()).map(({ refusal }) => refusal ?? null);
  }

  function commands(connection, message) {
    const isTooMany = !allowances.take(connection.deviceId(), message.commands.length);
    if (isTooMany || message.commands.some(({ type }) => type === 'resultsOffered'))
      return connections.close(connection);
    const refusals = judged(connection, message.commands);
    answer(connection, { type: 'verdicts', revision: authority.state().revision, refusals });
  }

  function offer(connection, { results, players }) {
    if (!allowances.take(connection.deviceId())) return connections.close(connection);
    const [refusal] = judged(connection, [{ type: 'resultsOffered', payload: { results, players } }]);
    answer(connection, { type: 'offerJudged', refusal });
    offerTurns.end(connection);
  }

  const JUDGES = { taps, commands, offer };

  function canJudge(connection) {
    const { status } = authority.state().session;
    const isAnswered = connection.status() === 'admitted' || connection.status() === 'removed';
    return isAnswered && (status === 'live' || status === 'closed') && !authority.autosave.failure();
  }

  function release(connection) {
    const messages = held.get(connection) ?? [];
    while (messages.length > 0 && canJudge(connection)) {
      const message = messages.shift();
      JUDGES[message.type](connection, message);
    }
    if (messages.length === 0) held.delete(connection);
  }

  return {
    release,
    releaseAll: () => [...held.keys()].forEach(release),
    tapNumberOf: (connection) => judgedTaps.get(connection)?.findLast(isPublished)?.tapNumber ?? 0,
    receive(connection, message) {
      if (!held.has(connection) && canJudge(connection)) return JUDGES[message.type](connection, message);
      held.set(connection, [...(held.get(connection) ?? []), message]);
      if (held.get(connection).length > MOST_HELD_MESSAGES) connections.close(connection);
    },
    forget: (connection) => held.delete(connection),
    sweep: allowances.sweep,
  };
}
