// Turns what format1.js reads into what format2.js reads. Like them it names its fields itself, and is frozen.

const PARTS =
  'session ancestors calendar breaks pointValues pools roster absent plan devices decided refusedRemoved'.split(' ');

const latestTime = ({ session, history, live }) =>
  [...history, ...live].reduce(
    (latest, entry) => Math.max(latest, entry.at ?? entry.endedAt ?? entry.startedAt),
    session.createdAt,
  );

/** All of format 1 is lesson 1, and its matches had their mode, format and winning score from the session. */
function upgradesFor({ mode, format, winningScore, term }) {
  const values = (options) => ({ mode, format, winningScore, ...options });
  const match = (old, reopenCount = term) => ({ ...old, options: values(old?.options), lesson: 1, reopenCount });
  const result = ({ ticket, ...old }) => ({ ...match(old), submissionId: ticket, isEdited: false });
  return { values, match, result };
}

/** Format 1 did not note when each thing changed, so all of it is taken to have changed last. */
function upgradeSource(source) {
  const { revision } = source;
  const { term: reopenCount, ...session } = source.session;
  const upgrade = upgradesFor(source.session);
  const stamped = (entry) => ({ ...entry, revision });
  const [decided, undecided] = [true, false].map((wanted) => source.refused.filter((one) => one.decided === wanted));
  const recorded = new Set(source.history.map(({ ticket }) => ticket));
  return {
    ...source,
    session: { ...session, reopenCount, lesson: 1 },
    pointValues: source.pointValues.map(upgrade.values),
    absent: [],
    ancestors: [],
    breaks: [],
    structureRevision: revision,
    changedAt: Object.fromEntries(PARTS.map((part) => [part, revision])),
    // Its times were dates, and the timeline carries on from them.
    calendar: [{ at: session.createdAt, date: session.createdAt }],
    live: source.live.map((match) => stamped(upgrade.match(match))),
    history: source.history.map((entry) => stamped(entry.player ? entry : upgrade.result(entry))),
    refused: undecided.map(({ result, reason, strangers }) =>
      stamped({ ...upgrade.result(result), reason, unknownPlayers: strangers }),
    ),
    decided: decided
      .filter(({ result }) => !recorded.has(result.ticket))
      .map(({ result, reason }) => ({ submissionId: result.ticket, deviceId: result.deviceId, reason })),
    abandoned: source.abandoned.map((id) => stamped({ id })),
  };
}

function upgradeCommand({ type, payload }, upgrade) {
  if (type === 'matchStarted') return { match: upgrade.match(payload.match) };
  if (type !== 'matchSubmitted') return payload;
  const { match, ticket, term, duration, players } = payload;
  return { match: upgrade.match(match, term), submissionId: ticket, duration, players };
}

/** Format 1 kept no names with a rolled-back match, so one whose player the session has lost has none to show. */
function playersOf({ playerAId, playerBId }, { roster, history }) {
  const known = [...roster, ...history.flatMap(({ player }) => player ?? [])];
  const nameless = { lastName: 'Unknown player', firstName: '', poolId: null, removed: false };
  return [playerAId, playerBId].map((id) => known.findLast((player) => player.id === id) ?? { id, ...nameless });
}

function upgradeGuest(source, { queue, stranded, offset, pass, seal }) {
  const upgrade = upgradesFor(source.session);
  const payloadsOf = (wanted) => queue.filter(({ type }) => type === wanted).map(({ payload }) => payload);
  const commands = queue
    .filter(({ type }) => type !== 'scoreChanged' && type !== 'resultOffered')
    .map((entry) => ({
      type: entry.type,
      payload: upgradeCommand(entry, upgrade),
      at: Math.max(0, entry.at + offset),
    }));
  const heardAt = latestTime(source);
  const time = commands.reduce((latest, { at }) => Math.max(latest, at), heardAt);
  const localState = {
    queue: commands,
    rolledBackMatches: stranded.map(({ match, reason }) => {
      return { match: upgrade.match(match), players: playersOf(match, source), reason };
    }),
    missingResults: payloadsOf('resultOffered').map(({ result, players }) => {
      return { ...upgrade.result(result), reason: null, players };
    }),
    admissionToken: pass,
    epochProof: seal,
    lostRecentChanges: false,
  };
  return { localState, tapState: { taps: payloadsOf('scoreChanged'), clock: { time, date: time - offset }, heardAt } };
}

const upgradeHost = (_source, { code, time, supersededBy }) => ({
  localState: { code, supersededBy, isClaiming: false, origin: null, lostRecentChanges: false },
  tapState: { clock: { time, date: time } },
});

export const format1to2 = {
  file({ key, code, source }) {
    const time = latestTime(source);
    return { key, code, source: upgradeSource(source), clock: { time, date: time } };
  },
  stored: ({ source, extra, tapsAreDamaged }, role) => ({
    source: upgradeSource(source),
    ...{ host: upgradeHost, guest: upgradeGuest }[role](source, extra),
    tapsAreDamaged,
  }),
};
