// Save format 1, frozen. It shares no schema with the rest of the code, so no later change can make it unreadable.
// Its stored forms were:
//   a file's content   {key, code, session}
//   the head key       {version, stamp, session, extra}
//   the taps key       {stamp, revision, scores, extra}, whose `extra` replaces the head's
import * as z from '../libraries/zod.js';

const number = z.number();
const string = z.string();
const maybe = z.nullable;
const list = z.array;
const anyObject = z.looseObject({});

const player = z.object({
  id: string,
  lastName: string,
  firstName: string,
  poolId: maybe(string),
  removed: z.boolean(),
});
// [id, court, a, b, scoreA, scoreB, options, device, startedAt, challenged], then any bonuses and contracts.
// Courts, players, options and devices are places in the session's table.
const matchRow = z.tuple([string, ...Array(9).fill(number)], z.unknown());
// [match, ticket, courtNumber, duration, receivedAt, deleted]
const resultRow = z.tuple([matchRow, string, maybe(number), number, maybe(number), number]);

const packedSession = z.object({
  session: z.looseObject({ createdAt: number, term: number }),
  epoch: number,
  revision: number,
  pointValues: list(anyObject),
  pools: list(anyObject),
  abandoned: list(string),
  table: list(z.unknown()),
  roster: list(z.tuple([number, string, string, number])),
  plan: list(z.tuple([number, number, number, number, number])),
  devices: list(z.tuple([number, string, z.boolean()])),
  live: list(matchRow),
  history: list(z.union([resultRow, z.object({ at: number, player })])),
  refused: list(z.object({ result: resultRow, reason: string, strangers: list(player), decided: z.boolean() })),
});

const EXTRAS = {
  host: z.object({ code: string, time: number, supersededBy: maybe(number) }),
  guest: z.object({
    queue: list(z.object({ type: string, payload: anyObject, at: number })),
    stranded: list(z.object({ match: anyObject, reason: string })),
    offset: number,
    pass: string,
    seal: string,
  }),
};

const tapScores = z.object({ revision: number, scores: list(z.int().check(z.gte(0), z.lte(999))) });

function matchOf(row, table) {
  const [id, court, a, b, scoreA, scoreB, options, device, startedAt, challenged] = row;
  const [bonusA = null, bonusB = null, contractA = null, contractB = null] = row.slice(10);
  return {
    ...{ id, courtId: table[court], playerAId: table[a], playerBId: table[b], scoreA, scoreB },
    ...{ bonusA, bonusB, contractA, contractB, options: table[options], challengerId: challenged ? table[a] : null },
    ...{ deviceId: table[device], startedAt, status: 'inProgress' },
  };
}

function resultOf([row, ticket, courtNumber, duration, receivedAt, deleted], table) {
  const match = matchOf(row, table);
  const status = deleted ? 'deleted' : 'submitted';
  return { ...match, status, ticket, courtNumber, endedAt: match.startedAt + duration, receivedAt };
}

function sessionOf(unchecked) {
  const { success, data } = packedSession.safeParse(unchecked);
  if (!success) return null;
  const { table, ...packed } = data;
  return {
    ...packed,
    roster: packed.roster.map(([id, lastName, firstName, pool]) => {
      return { id: table[id], lastName, firstName, poolId: table[pool], removed: false };
    }),
    plan: packed.plan.map(([id, courtNumber, x, y, rotation]) => {
      return { id: table[id], number: courtNumber, x, y, rotation };
    }),
    devices: packed.devices.map(([id, name, removed]) => ({ id: table[id], name, removed })),
    live: packed.live.map((row) => matchOf(row, table)),
    history: packed.history.map((entry) => (entry.player ? entry : resultOf(entry, table))),
    refused: packed.refused.map((entry) => ({ ...entry, result: resultOf(entry.result, table) })),
  };
}

export const format1 = {
  readFile({ key, code, session }) {
    const source = sessionOf(session);
    return source && { key, code, source };
  },

  readStored({ role, head, taps }) {
    const source = sessionOf(head.session);
    const [headExtra, tapsExtra] = [head, taps].map((stored) => EXTRAS[role].safeParse(stored?.extra).data);
    const extra = tapsExtra ?? headExtra;
    if (!source || !extra) return null;
    const tapped = tapScores.safeParse(taps).data;
    if (tapped?.scores.length !== 2 * source.live.length) return { source, extra, tapsAreDamaged: taps !== null };
    const { revision, scores } = tapped;
    const live = source.live.map((match, i) => ({ ...match, scoreA: scores[2 * i], scoreB: scores[2 * i + 1] }));
    return { source: { ...source, revision, live }, extra, tapsAreDamaged: !tapsExtra };
  },
};
