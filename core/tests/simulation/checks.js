// What must hold at every step of a simulated lesson.
import assert from 'node:assert/strict';
import { nameOrderKey } from '../../rules/names.js';
import { pointsChange } from '../../rules/points.js';
import { expectSound } from '../support/soundness.js';

/** The standings by the slowest and plainest method, sharing only the formulas with the product. */
function plainStandings({ roster, history }) {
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
    const { deltaA, deltaB } = pointsChange(entry, rank(a), rank(b));
    Object.assign(a, { points: a.points + deltaA, played: a.played + 1 });
    Object.assign(b, { points: b.points + deltaB, played: b.played + (entry.options.format === 'normal' ? 1 : 0) });
  }
  return new Map([...rows].map(([id, row]) => [id, [row.points, row.played, row.removed ? null : rank(row)]]));
}

export function checkStandings(state) {
  const standings = new Map(state.players.map((p) => [p.id, [p.points, p.matchesPlayed, p.rank]]));
  assert.deepEqual(standings, plainStandings(state), 'the standings differ from a fresh replay');
}

const glance = ({ live, players, refused }) =>
  [
    ...live.map((m) => [m.id, m.courtId, m.deviceId, m.scoreA, m.scoreB]),
    ...players.map((p) => p.points),
    refused.length,
  ].join();

const versionOf = ({ epoch, revision }) => `${epoch}/${revision}`;

/** Reads a teacher's storage by hand. */
function savedVersion({ disk }, sessionId) {
  const whole = disk.entries.get(`host/${sessionId}`);
  const taps = JSON.parse(disk.entries.get(`host/${sessionId}/taps`) ?? '{}');
  const [, stamp, epoch, revision] = whole.match(
    /"stamp":"(\w+)".*?"epoch":(\d+),"revision":(\d+),"structureRevision"/,
  );
  return { epoch: Number(epoch), revision: taps.stamp === stamp ? taps.revision : Number(revision) };
}

export function createChecker(world) {
  const { guests, hosts, sessionId, clock } = world;
  const hostStates = new Map();
  /** For each epoch, the highest revision that has been in any teacher's storage. */
  const savedRevisions = new Map();
  const seen = new WeakSet();
  const isNew = (object) => !seen.has(object) && seen.add(object);
  let hostSeenAt = 0;

  function checkGuest({ state, confirmed, connection }) {
    assert(
      connection !== 'live' || clock.uptime() - hostSeenAt < 8000 + world.longestDelayMs(),
      'a guest looks live with no host',
    );
    if (state && state !== confirmed && isNew(state.players)) expectSound(state, { lastEntries: 30 });
    if (!confirmed || !isNew(confirmed)) return;
    const hostState = hostStates.get(versionOf(confirmed));
    assert.equal(glance(confirmed), glance(hostState), 'a guest differs from the host at its revision');
    assert(confirmed.revision <= savedRevisions.get(confirmed.epoch), 'a guest was told of an unsaved change');
  }

  return {
    /** Follows a newly started host, so that guests can be compared with each of its revisions. */
    watchHost(device) {
      const { tablet, disk } = device;
      const note = () => hostStates.set(versionOf(tablet.getView().state), tablet.getView().state);
      function noteSaved() {
        const { epoch, revision } = savedVersion({ disk }, sessionId);
        savedRevisions.set(epoch, Math.max(revision, savedRevisions.get(epoch) ?? 0));
      }
      device.onWritten = noteSaved;
      tablet.subscribe(note);
      note();
      noteSaved();
    },
    checkStep() {
      for (const { tablet } of hosts) {
        if (!tablet) continue;
        hostSeenAt = clock.uptime();
        const { state } = tablet.getView();
        if (isNew(state.players)) expectSound(state, { lastEntries: 30 });
        if (isNew(state.history) && state.history.length < 100) checkStandings(state);
      }
      for (const guest of guests) if (guest.tablet) checkGuest(guest.view());
      assert.deepEqual(world.errors, [], 'a fault was reported');
    },
  };
}
