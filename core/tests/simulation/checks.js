// What must hold at every step of a simulated lesson, and at its end.
import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { nameOrderKey } from '../../rules/names.js';
import { pointsChange } from '../../rules/points.js';

const distinct = (values) => new Set(values).size === values.length;

/** The standings by the slowest and plainest method, sharing only the formulas with the product. */
function plainStandings({ roster, history, session }) {
  const rows = new Map();
  const enter = (player) =>
    rows.set(player.id, { points: 1000, played: 0, ...rows.get(player.id), ...player, key: nameOrderKey(player) });
  const ahead = (a, b) => (a.points - b.points || b.played - a.played || (a.key < b.key ? 1 : -1)) > 0;
  const rank = (row) =>
    1 + [...rows.values()].filter((o) => o !== row && !o.removed && o.poolId === row.poolId && ahead(o, row)).length;
  roster.forEach(enter);
  for (const entry of history) {
    if (entry.player) enter(entry.player);
    if (entry.status !== 'submitted') continue;
    const [a, b] = [rows.get(entry.playerAId), rows.get(entry.playerBId)];
    const { deltaA, deltaB } = pointsChange(entry, rank(a), rank(b), session);
    Object.assign(a, { points: a.points + deltaA, played: a.played + 1 });
    Object.assign(b, { points: b.points + deltaB, played: b.played + (session.format === 'normal' ? 1 : 0) });
  }
  return new Map([...rows].map(([id, row]) => [id, [row.points, row.played, row.removed ? null : rank(row)]]));
}

function checkSound(state) {
  const { live, history } = state;
  const times = history.map((entry) => entry.at ?? entry.endedAt);
  assert(distinct(live.map((match) => match.courtId)), 'two matches share a court');
  assert(distinct(live.flatMap((match) => [match.playerAId, match.playerBId])), 'a player is in two matches');
  assert(distinct([...live, ...history.filter((entry) => entry.id)].map(({ id }) => id)), 'a match is there twice');
  assert(
    times.every((time, index) => index === 0 || times[index - 1] <= time),
    'the history is out of order',
  );
}

const glance = ({ live, players }) =>
  [...live.map((m) => [m.id, m.courtId, m.deviceId, m.scoreA, m.scoreB]), ...players.map((p) => p.points)].join();

function savedVersion({ disk }, sessionId) {
  const whole = disk.entries.get(`host/${sessionId}`);
  const taps = JSON.parse(disk.entries.get(`host/${sessionId}/taps`) ?? '{}');
  const [, stamp, epoch, revision] = whole.match(/"stamp":"(\w+)".*?"epoch":(\d+),"revision":(\d+)/);
  return { epoch: Number(epoch), revision: taps.stamp === stamp ? taps.revision : Number(revision) };
}

export function createChecker({ teacher, guests, sessionId, clock }) {
  const hostStates = new Map();
  const seen = new WeakSet();
  const isNew = (object) => !seen.has(object) && seen.add(object);
  const versionOf = ({ epoch, revision }) => `${epoch}/${revision}`;
  let hostSeenAt = 0;

  function checkHost(state) {
    if (isNew(state.players)) checkSound(state);
    if (!isNew(state.history)) return;
    const standings = new Map(state.players.map((p) => [p.id, [p.points, p.matchesPlayed, p.rank]]));
    assert.deepEqual(standings, plainStandings(state), 'the standings differ from a fresh replay');
  }

  function checkGuest({ state, confirmed, connection }, saved) {
    assert(connection !== 'live' || clock.uptime() - hostSeenAt < 8000, 'a guest looks live with no host');
    if (state && isNew(state.players)) checkSound(state);
    if (!confirmed || !isNew(confirmed)) return;
    assert(
      confirmed.epoch < saved.epoch || confirmed.revision <= saved.revision,
      'a guest was told of an unsaved change',
    );
    assert.equal(
      glance(confirmed),
      glance(hostStates.get(versionOf(confirmed))),
      'a guest differs from the host at its revision',
    );
  }

  return {
    /** Follows a newly started host, so that guests can be compared with each of its revisions. */
    watchHost() {
      const { tablet } = teacher;
      const note = () => hostStates.set(versionOf(tablet.getView().state), tablet.getView().state);
      tablet.subscribe(note);
      note();
    },
    checkStep() {
      if (teacher.tablet) {
        hostSeenAt = clock.uptime();
        checkHost(teacher.state());
      }
      const saved = savedVersion(teacher, sessionId);
      for (const guest of guests) if (guest.tablet) checkGuest(guest.view(), saved);
    },
  };
}

/** Holds the host to the simulation's own ledger of what pupils submitted, and every guest to the host. */
export function finalCounts({ teacher, guests, ledger, touched, openedFile }) {
  const { history, refused } = teacher.state();
  const counts = { lost: 0, doubled: 0, diverged: 0 };
  for (const { ticket, match, excused } of ledger) {
    const listed = refused.filter(({ result }) => result.ticket === ticket);
    const counted = history.filter((entry) => entry.ticket === ticket);
    const found = counted[0] ?? listed[0]?.result;
    // A result that the teacher deleted or decided on is not offered to an older file again.
    const mayBeGone = excused || (openedFile && touched.has(match.id));
    const intact = touched.has(match.id) || (found?.scoreA === match.scoreA && found?.scoreB === match.scoreB);
    if (found ? !intact : !mayBeGone) counts.lost += 1;
    if (listed.length > 1 || counted.length + listed.filter(({ decided }) => !decided).length > 1) counts.doubled += 1;
  }
  for (const guest of guests) {
    const { state, connection, pending } = guest.view();
    if (connection !== 'live' || pending > 0 || !isDeepStrictEqual(state, teacher.state())) counts.diverged += 1;
  }
  return counts;
}
