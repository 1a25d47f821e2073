const LONGEST_TURN_MS = 20_000;

/**
 * Lets one guest at a time offer missing results. Each hears what the last one offered before its own turn comes, so
 * every result crosses the link once, however many tablets hold it.
 */
export function createOfferTurns({ outbox }, { clock }) {
  const waiting = new Set();
  /** `{connection, since}`, or null. */
  let turn = null;

  function passOn() {
    const [connection] = waiting;
    waiting.delete(connection);
    turn = connection ? { connection, since: clock.uptime() } : null;
    if (connection) outbox.afterBroadcast(() => connection.send({ type: 'yourTurn' }));
  }

  return {
    ask(connection) {
      waiting.add(connection);
      if (!turn) passOn();
    },
    end(connection) {
      waiting.delete(connection);
      if (turn?.connection === connection) passOn();
    },
    sweep: () => turn && clock.uptime() - turn.since > LONGEST_TURN_MS && passOn(),
  };
}
