// A file is saved on one teacher's tablet and opened on another. Nothing that was done since may be undone.
import { newId } from '../../ids.js';
import { activePlayers } from '../../session/state.js';
import { readSaveFile, writeSaveFile } from '../../storage/saveFile.js';
import { createGuest } from '../../sync/guest/guest.js';
import { copyOf, recordFromCopies } from '../../sync/host/newRecords.js';
import { createVisitor } from '../../sync/visit.js';
import { allAgree, createClassroom, player, saveFileOf } from '../support/classroom.js';
import { board, decideAllListed, finish, listed, play, results, score, start } from '../support/moves.js';
import { openLink } from '../support/teachersLink.js';

let room, old, pass, file, deleted, corrected;

async function begin(options) {
  room = await createClassroom(options);
  ({ teacher: old, pass } = room);
  if (old.state().session.status === 'live') [deleted, corrected] = [play(old, 'A>B'), play(old, 'C>D')];
  await pass(1000);
  file = saveFileOf(old);
}
afterEach(() => expect(room.errors).toEqual([]));

const namesOn = (device) =>
  activePlayers(device.state())
    .map(({ lastName }) => lastName)
    .sort();

async function changeEverything() {
  const { act } = old.tablet;
  play(old, 'E>F', 1, 21, 5);
  act('matchDeleted', { matchId: deleted });
  act('matchEdited', { matchId: corrected, scoreA: 12, scoreB: 21 });
  act('rosterChanged', { players: [player('G'), { ...player('A'), lastName: 'Abel' }] });
  act('settingsChanged', { basePoints: 20 });
  score(old, start(old, 'G-B', 3), 7, 4);
  await pass(3000);
}

function expectEverythingOn(device) {
  expect([results(device), listed(device), board(device)]).toEqual([
    ['C 12-21 D', 'E 21-5 F'],
    [],
    ['court-3: G 7-4 B'],
  ]);
  expect(namesOn(device)).toEqual(['Abel', 'Bson', 'Cson', 'Dson', 'Eson', 'Fson', 'Gson']);
  expect(device.state().session.basePoints).toBe(20);
}

async function open(text = file, device = undefined) {
  const spare = await room.openFile(text, device);
  await pass(3000);
  return spare;
}

async function openOffline() {
  const spare = await room.openFile(file);
  spare.transport.cut('reset');
  return spare;
}

async function reconnect(device) {
  device.transport.restore();
  await pass(5000);
}

describe('with a laptop that keeps copies', () => {
  beforeEach(() => begin({ keepsCopies: true }));

  test.each([
    ['online', () => {}],
    ['gone', () => old.crash()],
  ])('all that was done since the file is there, with the old tablet %s', async (_, leave) => {
    await changeEverything();
    leave();
    const spare = await open();
    expectEverythingOn(spare);
    expect(spare.view()).toMatchObject({ connection: 'live', copyStatus: 'current', origin: null });
  });

  test("the session comes back whole through the teacher's link, and its guests follow", async () => {
    const guest = await room.addGuest();
    await changeEverything();
    old.crash();
    const spare = await open((await (await openLink(room)).get(room.sessionId)).text);
    expectEverythingOn(spare);
    expect(allAgree(spare, [guest])).toBe(true);
  });

  test('a match that was begun after the Save carries on', async () => {
    const guest = await room.addGuest();
    const matchId = start(guest, 'E-F');
    score(guest, matchId, 9, 8);
    await pass(1000);
    const spare = await open();
    expect([board(spare), guest.view().rolledBackMatches]).toEqual([['court-1: E 9-8 F'], []]);
    finish(guest, matchId);
    await pass();
    expect(results(spare).at(-1)).toBe('E 21-10 F');
  });

  test.each(['live', 'closed'])(
    'after a restart of the server, only the new tablet runs a %s class',
    async (status) => {
      old.tablet.act('statusChanged', { status });
      await pass(1000);
      old.crash();
      const spare = await open();
      spare.crash();
      room.hub.kill();
      room.hub.restart(await room.laptop.openKeeper());
      await old.boot();
      await pass(1000);
      expect(old.tablet.act('matchDeleted', { matchId: deleted }).refusal).toBe('superseded');
      await spare.boot();
      await pass(1000);
      expect([spare.view().connection, spare.state().session.status]).toEqual(['live', status]);
    },
  );

  test('the old tablet takes the session back with all that the new one did', async () => {
    const spare = await open();
    play(spare, 'F>A', 1, 21, 2);
    spare.tablet.act('matchDeleted', { matchId: deleted });
    await pass(1000);
    old.tablet.reclaim();
    old.tablet.connect(room.hub.transport());
    await pass(3000);
    expect([results(old), spare.view().connection]).toEqual([['C 21-10 D', 'F 21-2 A'], 'superseded']);
  });

  test('a file that is opened out of reach says how old it is', async () => {
    await pass(60_000);
    const spare = await openOffline();
    expect(spare.view().origin).toEqual({ kind: 'file', date: room.clock.now() - 60_000 });
  });

  test('when both tablets have moved on, the changes of both stand, and the results count in one step', async () => {
    await changeEverything();
    const spare = await openOffline();
    spare.tablet.act('statusChanged', { status: 'paused' });
    spare.tablet.act('statusChanged', { status: 'live' });
    spare.tablet.act('rosterChanged', { players: [player('H')] });
    play(spare, 'H>E', 1, 21, 1);
    start(spare, 'A-F', 2);
    await reconnect(spare);
    expect([listed(spare), spare.view().origin.kind]).toEqual([['E 21-5 F: missingFromCopy'], 'merged']);
    decideAllListed(spare, true);
    expect(results(spare)).toEqual(['C 12-21 D', 'E 21-5 F', 'H 21-1 E']);
    expect(board(spare)).toEqual(['court-2: A 0-0 F', 'court-3: G 7-4 B']);
    expect(namesOn(spare)).toEqual(['Abel', 'Bson', 'Cson', 'Dson', 'Eson', 'Fson', 'Gson', 'Hson']);
    expect(spare.state().session.basePoints).toBe(20);
  });

  test("the teacher's own matches that were ended, moved or handed on stay so, although the new tablet has moved on", async () => {
    const guest = await room.addGuest();
    const { act } = old.tablet;
    act('rosterChanged', { players: [player('G'), player('H')] });
    const [abandoned, struckOut, moved, handed] = ['A-B', 'C-D', 'E-F', 'G-H'].map((pair, n) =>
      start(old, pair, n + 1),
    );
    file = saveFileOf(old);
    act('matchAbandoned', { matchId: abandoned });
    finish(old, struckOut, 3, 0);
    act('matchDeleted', { matchId: struckOut });
    act('matchMoved', { matchId: moved, courtId: 'court-1' });
    score(old, handed, 5, 2);
    act('matchHandedOver', { matchId: handed, deviceId: guest.id });
    await pass(1000);
    const spare = await openOffline();
    spare.tablet.act('settingsChanged', { basePoints: 20 });
    await reconnect(spare);
    expect(board(spare)).toEqual(['court-1: E 0-0 F', 'court-4: G 5-2 H']);
    expect([spare.state().live[1].deviceId, guest.view().rolledBackMatches]).toEqual([guest.id, []]);
  });

  test('closing the session on the old tablet stops no match on the new one', async () => {
    const matchId = start(old, 'E-F');
    file = saveFileOf(old);
    const spare = await openOffline();
    old.tablet.act('statusChanged', { status: 'closed' });
    play(spare, 'A>C', 2);
    score(spare, matchId, 9, 8);
    await pass(1000);
    await reconnect(spare);
    expect(board(spare)).toEqual(['court-1: E 9-8 F']);
  });

  test('a removed pupil and a removed tablet stay removed, although the new tablet has moved on', async () => {
    const guest = await room.addGuest();
    old.tablet.act('deviceChanged', { device: { ...old.state().devices[0], removed: true } });
    old.tablet.act('rosterChanged', { players: [{ ...player('F'), removed: true }] });
    await pass(1000);
    const spare = await openOffline();
    start(spare, 'E-F');
    await reconnect(spare);
    expect([namesOn(spare).length, board(spare), guest.view().connection]).toEqual([5, [], 'removed']);
  });

  test.each([
    ['counted', true, 4],
    ['dismissed', false, 3],
  ])('a listed result that was %s since the file is not listed again', async (_, counted, count) => {
    const guest = await room.addGuest();
    guest.transport.cut('reset');
    play(guest, 'E>F');
    await pass(5000);
    play(old, 'E>F');
    await reconnect(guest);
    file = saveFileOf(old);
    decideAllListed(old, counted);
    await pass(1000);
    const spare = await openOffline();
    expect(listed(spare)).toEqual(['E 21-10 F: duplicate']);
    start(spare, 'A-B');
    await reconnect(spare);
    expect([listed(spare), results(spare).length]).toEqual([[], count]);
  });
});

test('a file from Setup is opened; the class list and options that were changed since are kept', async () => {
  await begin({ keepsCopies: true, starts: false });
  const changes = [{ ...player('A'), lastName: 'Abel' }, { ...player('B'), removed: true }, player('G')];
  old.tablet.act('rosterChanged', { players: changes });
  old.tablet.act('settingsChanged', { winningScore: 11, mode: 'bonusRace' });
  await pass(1000);
  const spare = await openOffline();
  spare.tablet.act('courtsChanged', { courts: spare.state().plan.slice(0, 2) });
  await reconnect(spare);
  expect(namesOn(spare)).toEqual(['Abel', 'Cson', 'Dson', 'Eson', 'Fson', 'Gson']);
  expect(spare.state()).toMatchObject({ session: { winningScore: 11, mode: 'bonusRace' }, plan: { length: 2 } });
});

describe('with no laptop', () => {
  beforeEach(() => begin());

  async function visit(copy) {
    const visitor = createVisitor(copy, room.env);
    visitor.connect(room.hub.transport());
    await pass(3000);
    return visitor;
  }

  test.each(['live', 'paused', 'closed'])('a visitor fetches a %s session from the old tablet', async (status) => {
    await changeEverything();
    const wanted = [['C 12-21 D', 'E 21-5 F'], status];
    old.tablet.act('statusChanged', { status });
    const saved = readSaveFile(file);
    const visitor = await visit(saved);
    const { connection, confirmed } = visitor.getView();
    visitor.stop();
    const record = recordFromCopies({ ...saved, state: confirmed }, saved, room.env);
    const spare = await open(writeSaveFile({ key: saved.key, ...copyOf(record) }));
    expect([connection, old.view().connection]).toEqual(['live', 'superseded']);
    expect([results(spare), spare.state().session.status]).toEqual(wanted);
    if (status !== 'closed') expectEverythingOn(spare);
  });

  test('the class never sees a visitor', async () => {
    const guest = await room.addGuest();
    const before = old.state();
    const visitor = await visit(readSaveFile(file));
    expect(visitor.getView().connection).toBe('live');
    expect([old.view().online, old.view().waiting, old.state(), guest.state()]).toEqual([
      [guest.id],
      [],
      before,
      before,
    ]);
  });

  test("a visitor without the session's key gets nothing", async () => {
    await changeEverything();
    const saved = readSaveFile(file);
    const visitor = await visit({ ...saved, key: (await room.addGuest()).key });
    expect(visitor.getView().confirmed).toBe(saved.state);
  });

  test.each(['live', 'closed'])(
    'a visitor with a newer epoch makes the host of a %s class step down',
    async (status) => {
      old.tablet.act('statusChanged', { status });
      const spare = await openOffline();
      await pass(1000);
      expect(old.view().connection).toBe('live');
      await visit(spare.tablet.toSaved());
      expect(old.tablet.act('matchDeleted', { matchId: deleted }).refusal).toBe('superseded');
    },
  );

  test("a superseded host's visitor hands in its results, once, and leaves no tablet behind", async () => {
    const guest = await room.addGuest();
    old.transport.cut('reset');
    old.tablet.act('rosterChanged', { players: [player('G')] });
    play(old, 'G>F', 1, 21, 5);
    const spare = await open();
    await reconnect(old);
    expect(old.view().connection).toBe('superseded');
    for (const visitor of [await visit(old.tablet.toSaved()), await visit(old.tablet.toSaved())])
      expect(visitor.getView()).toMatchObject({ connection: 'live', pending: 0 });
    expect(listed(spare)).toEqual(['G 21-5 F: missingFromCopy']);
    decideAllListed(spare, true);
    await pass();
    expect([results(spare).at(-1), spare.state().devices.map(({ id }) => id)]).toEqual(['G 21-5 F', [guest.id]]);
    expect(allAgree(spare, [guest])).toBe(true);
  });

  test('an older file never replaces what this tablet holds, whatever the dates say', async () => {
    old.skew = 365 * 86_400_000;
    file = saveFileOf(old);
    old.skew = 0;
    await changeEverything();
    expectEverythingOn(await open(file, old));
  });

  test('a match that ended offline does not come back to life on a tablet with an older file', async () => {
    const guest = await room.addGuest();
    const matchId = start(guest, 'E-F');
    for (let points = 1; points <= 20; points += 1) {
      score(guest, matchId, points, 0);
      await pass();
    }
    old.crash();
    guest.transport.cut('reset');
    finish(guest, matchId);
    const spare = await open();
    // With this much to fetch, the verdict arrives before the state that it belongs to.
    const drawn = () => newId(room.random.bytes);
    const players = Array.from({ length: 90 }, () => ({ ...player(drawn()), lastName: drawn(), firstName: drawn() }));
    expect(spare.tablet.act('rosterChanged', { players }).status).toBe('done');
    Object.assign(room.link, { kbit: 50, roundTripMs: 300 });
    const shown = new Set();
    guest.tablet.subscribe(() => shown.add(board(guest).join()));
    await reconnect(guest);
    expect([[...shown], guest.view().rolledBackMatches, results(spare).at(-1)]).toEqual([[''], [], 'E 21-10 F']);
    expect(allAgree(spare, [guest])).toBe(true);
  });
});

test('a pool that both tablets added is one pool, with the pupils of both', async () => {
  await begin();
  old.transport.cut('reset');
  const spare = await room.openFile(file);
  const pools = [
    { id: 'old-a', name: 'A' },
    { id: 'old-b', name: 'B' },
  ];
  old.tablet.act('rosterChanged', { pools, players: [player('G', 'old-a'), player('H', 'old-b')] });
  spare.tablet.act('rosterChanged', { pools: [{ id: 'new-a', name: 'Pool A' }], players: [player('I', 'new-a')] });
  const { state } = recordFromCopies(spare.tablet.toSaved(), old.tablet.toSaved(), room.env);
  const pooled = activePlayers(state).filter(({ poolId }) => poolId);
  expect(pooled.map(({ id, poolId }) => `${id} ${poolId}`)).toEqual(['G new-a', 'H old-b', 'I new-a']);
});

describe.each([true, false])('an old tablet that was out of reach, with copies on a laptop: %s', (keepsCopies) => {
  let guest, spare;
  beforeEach(async () => {
    await begin({ keepsCopies });
    guest = await room.addGuest();
    old.transport.cut('reset');
    await changeEverything();
    spare = await open();
  });

  function handIn() {
    const visitor = createVisitor({ ...old.tablet.toSaved(), handsIn: true }, room.env);
    visitor.connect(room.hub.transport());
    return visitor;
  }

  test('hands in all that was done on it, and the class plays on', async () => {
    const matchId = start(guest, 'A-C');
    await reconnect(old);
    const connections = new Set();
    guest.tablet.subscribe(() => connections.add(guest.view().connection));
    const visitor = handIn();
    await pass(3000);
    expect([visitor.getView().pending, spare.view().origin.kind]).toEqual([0, 'merged']);
    expect([listed(spare), board(spare)[0]]).toEqual([['E 21-5 F: missingFromCopy'], 'court-1: A 0-0 C']);
    decideAllListed(spare, true);
    guest.tablet.act('matchAbandoned', { matchId });
    await pass();
    expectEverythingOn(spare);
    expect([allAgree(spare, [guest]), [...connections]]).toEqual([true, ['live']]);
  });

  test('is not done until the new tablet has saved it', async () => {
    spare.full = true;
    const visitor = handIn();
    await pass(3000);
    expect(visitor.getView().pending).toBeGreaterThan(0);
    spare.crash();
    spare.full = false;
    await spare.boot();
    await pass(10_000);
    expect(visitor.getView().pending).toBe(0);
    decideAllListed(spare, true);
    expectEverythingOn(spare);
  });

  test('keeps out a tablet that was removed on it', async () => {
    old.tablet.act('deviceChanged', { device: { ...old.state().devices[0], removed: true } });
    handIn();
    await pass(3000);
    expect(guest.view().connection).toBe('removed');
  });

  test("cannot be imitated by a pupil's tablet", async () => {
    const { sessionId, env } = room;
    const forger = createGuest({
      ...{ key: guest.key, sessionId, code: spare.view().code, env },
      ...{ record: null, sessionStorage: { write: async () => {} }, copyToHandIn: old.state() },
    });
    forger.connect(room.hub.transport());
    await pass(3000);
    expect(forger.getView().confirmed).not.toBeNull();
    expect([results(spare), namesOn(spare).length]).toEqual([['A 21-10 B', 'C 21-10 D'], 6]);
  });
});
