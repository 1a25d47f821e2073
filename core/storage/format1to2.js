// Turns what format1.js reads into what format2.js reads. Like them it names its fields itself, and is frozen.

const PARTS = 'session ancestors calendar breaks pointValues pools roster plan devices decided refusedRemoved'.split(
  ' ',
);

const latestTime = ({ session, history, live }) =>
  [...history, ...live].reduce(
    (latest, entry) => Math.max(latest, entry.at ?? entry.endedAt ?? entry.startedAt),
    session.createdAt,
  );

const upgradeResult = ({ ticket, ...result }, reopenCount) => ({
  ...result,
  submissionId: ticket,
  reopenCount,
  isEdited: false,
});

/** Format 1 did not note when each thing changed, so all of it is taken to have changed last. */
function upgradeSource(source) {
  const { revision } = source;
  const { term: reopenCount, ...session } = source.session;
  const stamped = (entry) => ({ ...entry, revision });
  const [decided, undecided] = [true, false].map((wanted) => source.refused.filter((one) => one.decided === wanted));
  const recorded = new Set(source.history.map(({ ticket }) => ticket));
  return {
    ...source,
    session: { ...session, reopenCount },
    ancestors: [],
    breaks: [],
    structureRevision: revision,
    changedAt: Object.fromEntries(PARTS.map((part) => [part, revision])),
    // Its times were dates, and the timeline carries on from them.
    calendar: [{ at: session.createdAt, date: session.createdAt }],
    live: source.live.map((match) => stamped({ ...match, reopenCount })),
    history: source.history.map((entry) => stamped(entry.player ? entry : upgradeResult(entry, reopenCount))),
    refused: undecided.map(({ result, reason, strangers }) =>
      stamped({ ...upgradeResult(result, reopenCount), reason, unknownPlayers: strangers }),
    ),
    decided: decided
      .filter(({ result }) => !recorded.has(result.ticket))
      .map(({ result, reason }) => ({ submissionId: result.ticket, deviceId: result.deviceId, reason })),
    abandoned: source.abandoned.map((id) => stamped({ id })),
  };
}

function upgradeCommand({ type, payload }, reopenCount) {
  if (type === 'matchStarted') return { match: { ...payload.match, reopenCount } };
  if (type !== 'matchSubmitted') return payload;
  const { match, ticket, term, duration, players } = payload;
  return { match: { ...match, reopenCount: term }, submissionId: ticket, duration, players };
}

/** Format 1 kept no names with a rolled-back match, so one whose player the session has lost has none to show. */
function playersOf({ playerAId, playerBId }, { roster, history }) {
  const known = [...roster, ...history.flatMap(({ player }) => player ?? [])];
  const nameless = { lastName: 'Unknown player', firstName: '', poolId: null, removed: false };
  return [playerAId, playerBId].map((id) => known.findLast((player) => player.id === id) ?? { id, ...nameless });
}

function upgradeGuest(source, { queue, stranded, offset, pass, seal }) {
  const reopenCount = source.session.term;
  const payloadsOf = (wanted) => queue.filter(({ type }) => type === wanted).map(({ payload }) => payload);
  const commands = queue
    .filter(({ type }) => type !== 'scoreChanged' && type !== 'resultOffered')
    .map((entry) => ({
      type: entry.type,
      payload: upgradeCommand(entry, reopenCount),
      at: Math.max(0, entry.at + offset),
    }));
  const heardAt = latestTime(source);
  const time = commands.reduce((latest, { at }) => Math.max(latest, at), heardAt);
  const localState = {
    queue: commands,
    rolledBackMatches: stranded.map(({ match, reason }) => {
      return { match: { ...match, reopenCount }, players: playersOf(match, source), reason };
    }),
    missingResults: payloadsOf('resultOffered').map(({ result, players }) => {
      return { ...upgradeResult(result, reopenCount), reason: null, players };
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
