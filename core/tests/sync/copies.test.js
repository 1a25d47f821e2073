// The laptop keeps a copy of every session, and gives it only to the holder of the teacher's link.
import { countedResults } from '../../session/state.js';
import { readSaveFile } from '../../storage/saveFile.js';
import { createSessionStorage } from '../../storage/sessionStorage.js';
import { createHost } from '../../sync/host/host.js';
import { newHostRecord } from '../../sync/host/newRecords.js';
import { createLookup } from '../../sync/lookup.js';
import { allAgree, createClassroom, player } from '../support/classroom.js';
import { createDevice } from '../support/device.js';
import { largeSession } from '../support/largeSession.js';
import { board, listed, play, results, score, start } from '../support/moves.js';
import { openLink } from '../support/teachersLink.js';
import { START } from '../support/virtualClock.js';

let room, teacher, laptop, pass;

async function begin(options) {
  room = await createClassroom({ keepsCopies: true, ...options });
  ({ teacher, laptop, pass } = room);
}
afterEach(() => expect(room.errors).toEqual([]));

const large = (count) => largeSession({ players: 36, results: count, now: START });
const copied = async () => (await laptop.readCopy(room.sessionId))?.state;
const filesOfCopy = () => laptop.disks.get(room.sessionId);
const scoresIn = (state) => countedResults(state).map(({ scoreA, scoreB }) => `${scoreA}-${scoreB}`);
const pairAt = (place) => [teacher.state().roster[place].id, '-', teacher.state().roster[place + 1].id];
const takeErrors = () => [...new Set(room.errors.splice(0).map((text) => text.split('\n')[0]))];

/** Courts of a large session have drawn ids. */
async function nameCourts() {
  const courts = teacher.state().plan.map((court) => ({ ...court, id: `court-${court.number}` }));
  teacher.tablet.act('courtsChanged', { courts });
  await pass(1000);
}

async function restartHub() {
  room.hub.kill();
  await pass(1000);
  room.hub.restart(await laptop.openKeeper());
}

async function hostAnother(name, address) {
  const { key, record } = newHostRecord(name, room.env);
  const { id } = record.state.session;
  const open = (env) => createHost({ key, record, sessionStorage: createSessionStorage('host', id, env), env });
  const device = await createDevice({ env: room.env, hub: room.hub, address, open }).boot();
  await pass(1000);
  return Object.assign(device, { id });
}

describe('keeping', () => {
  test('a session is copied from Setup on: a change within a second, and a tap within three', async () => {
    await begin({ starts: false });
    await pass(1000);
    expect(await copied()).toMatchObject({ session: { status: 'setup' }, roster: { length: 6 } });
    teacher.tablet.act('statusChanged', { status: 'live' });
    const matchId = start(teacher, 'A-B');
    expect(teacher.view().copyStatus).toBe('behind');
    await pass(1000);
    expect((await copied()).live).toMatchObject([{ id: matchId }]);
    score(teacher, matchId, 3, 1);
    await pass(3000);
    expect([await copied(), teacher.view().copyStatus]).toEqual([teacher.state(), 'current']);
  });

  test.each([10, 2000])('after %i results, one more costs under 1,000 bytes', async (count) => {
    await begin({ saved: large(count) });
    await pass(3000);
    await nameCourts();
    room.link.bytes = 0;
    play(teacher, pairAt(0));
    await pass(1000);
    expect(countedResults(await copied())).toHaveLength(count + 1);
    expect(room.link.bytes).toBeLessThan(1000);
  });

  test('a hub that restarts has the copy, knows its code, and is sent only what it missed', async () => {
    await begin({ saved: large(600) });
    await nameCourts();
    teacher.transport.cut('reset');
    await restartHub();
    const lookup = createLookup(room.hub.transport(), room.env);
    lookup.find(teacher.view().code);
    await pass();
    expect(lookup.getView().search.sessionId).toBe(room.sessionId);
    play(teacher, pairAt(0));
    room.link.bytes = 0;
    teacher.transport.restore();
    await pass(3000);
    expect([await copied(), teacher.state().epoch]).toEqual([teacher.state(), 0]);
    expect(room.link.bytes).toBeLessThan(4000);
  });

  test('a connection for the copy alone meets no guest', async () => {
    await begin();
    const guest = await room.addGuest();
    teacher.tablet.disconnect();
    await pass();
    play(guest, 'C>D', 2);
    play(teacher, 'E>B');
    teacher.tablet.connect(room.hub.transport(), { copyOnly: true });
    await pass(20_000);
    expect(teacher.view()).toMatchObject({ copyStatus: 'current', online: [] });
    expect(countedResults(await copied())).toMatchObject([{ playerAId: 'E' }]);
    expect([guest.view().connection, guest.view().queuedResults]).toEqual(['unreachable', 1]);
  });

  test('an update that is lost on its way is made up for', async () => {
    await begin();
    await pass(1000);
    const { faults } = teacher.transport;
    const { tamper } = faults;
    faults.tamper = () => [];
    play(teacher, 'E>B');
    await pass(500);
    faults.tamper = tamper;
    await pass(20_000);
    expect(scoresIn(await copied())).toEqual(['21-10']);
  });
});

describe('a large first upload on the slow link', () => {
  let guest;
  beforeEach(async () => {
    await begin({ saved: large(2000) });
    guest = await room.addGuest();
    await nameCourts();
    await room.clock.until(() => allAgree(teacher, [guest]), 10_000);
    room.hub.kill();
    await pass(1000);
    laptop.disks.clear();
    Object.assign(room.link, { kbit: 50, roundTripMs: 300, bytes: 0 });
    room.hub.restart(await laptop.openKeeper());
    await room.clock.until(() => allAgree(teacher, [guest]), 10_000);
  });
  const untilCopied = () => room.clock.until(() => laptop.hasCopy(room.sessionId), 120_000);

  test('does not hold up taps', async () => {
    const matchId = start(guest, pairAt(0));
    await pass(1500);
    for (let points = 1; points <= 8; points += 1) {
      score(guest, matchId, points, 0);
      await room.clock.until(() => teacher.state().live[0].scoreA === points, 1000);
    }
    expect(laptop.hasCopy(room.sessionId)).toBe(false);
    await untilCopied();
    await pass(5000);
    expect(await copied()).toEqual(teacher.state());
  });

  test('carries on after a cut from where it was', async () => {
    await room.clock.until(() => room.link.bytes > 80_000, 60_000);
    expect(laptop.hasCopy(room.sessionId)).toBe(false);
    teacher.transport.cut('reset');
    await pass(3000);
    teacher.transport.restore();
    room.link.bytes = 0;
    await untilCopied();
    expect(room.link.bytes).toBeLessThan(70_000);
    expect(countedResults(await copied())).toHaveLength(2000);
  });
});

describe("the teacher's link", () => {
  beforeEach(async () => {
    await begin();
    play(teacher, 'E>B');
    await pass(1000);
  });

  test('without it nothing is listed, given out or deleted', async () => {
    const link = await openLink(room, 'a-guess');
    const refusal = { type: 'copiesRefused', reason: 'wrongLink' };
    expect([await link.get(room.sessionId), await link.delete(room.sessionId)]).toEqual([refusal, refusal]);
    expect([link.view().copies, link.view().refusal]).toEqual([null, 'wrongLink']);
    expect(laptop.hasCopy(room.sessionId)).toBe(true);
  });

  test('it lists, gives out and deletes', async () => {
    const other = await hostAnother('Year 9');
    const link = await openLink(room);
    expect(link.view().copies).toEqual([
      { id: other.id, name: 'Year 9', players: 0, results: 0, copiedAt: expect.any(Number) },
      { id: room.sessionId, name: 'Year 8', players: 6, results: 1, copiedAt: expect.any(Number) },
    ]);
    const { key, code, state } = readSaveFile((await link.get(room.sessionId)).text);
    expect([key, code, state]).toEqual([room.key, teacher.view().code, teacher.state()]);
    await link.delete(other.id);
    expect(link.view().copies.map(({ name }) => name)).toEqual(['Year 8']);
    expect([laptop.disks.has(other.id), (await link.get(other.id)).reason]).toEqual([false, 'gone']);
  });

  test('requests that overlap each get their own answer', async () => {
    await restartHub();
    teacher.crash();
    const { client } = await openLink(room);
    const [first, second] = await Promise.all([client.get(room.sessionId), client.get('no-such'), pass()]);
    expect([first.type, second.reason]).toEqual(['copyText', 'gone']);
  });

  test('a deletion that fails is answered, and the copy stays listed', async () => {
    const link = await openLink(room);
    laptop.failsWith = 'EACCES';
    expect((await link.delete(room.sessionId)).type).toBe('copiesRefused');
    expect([link.view().copies.length, takeErrors()]).toEqual([1, ['deleting a copy: Error: The disk failed']]);
  });

  test('a copy that is deleted while its session runs comes back whole with the next tap', async () => {
    const matchId = start(teacher, 'A-C');
    await pass(1000);
    await (await openLink(room)).delete(room.sessionId);
    score(teacher, matchId, 1, 0);
    await pass(10_000);
    expect(await copied()).toEqual(teacher.state());
  });
});

describe('room on the laptop', () => {
  const limits = (all, perAddress) => ({ all, perAddress, usualBytes: 20_000 });
  const statuses = (devices) => devices.map(({ view }) => view().copyStatus);

  test("a stranger's sessions fill its own share, then the shelf, and never push out the teacher's", async () => {
    await begin({ shelfLimits: limits({ copies: 4, bytes: 1e6 }, { copies: 2, bytes: 1e6 }) });
    await pass(1000);
    const others = [];
    for (const last of [66, 66, 66, 67, 68]) others.push(await hostAnother('Junk', `10.0.0.${last}`));
    expect(statuses(others)).toEqual(['current', 'current', 'full', 'current', 'full']);
    play(teacher, 'E>B');
    await pass(1000);
    expect([laptop.disks.size, scoresIn(await copied())]).toEqual([4, ['21-10']]);
  });

  test('a session that is too large is refused, and is offered again ever more rarely', async () => {
    await begin({ saved: large(600), shelfLimits: limits({ copies: 4, bytes: 50_000 }, { copies: 2, bytes: 1e6 }) });
    await pass(2000);
    const oneUpload = room.link.bytes;
    await pass(180_000);
    expect([teacher.view().copyStatus, laptop.disks.size]).toEqual(['full', 0]);
    expect(room.link.bytes).toBeLessThan(9 * oneUpload);
  });

  test.each([
    ['ENOSPC', 'full'],
    ['EIO', 'failing'],
  ])('a disk that fails with %s is shown as %s, keeps the last copy, and recovers', async (code, status) => {
    await begin();
    play(teacher, 'E>B');
    await pass(1000);
    laptop.failsWith = code;
    play(teacher, 'C>D', 1, 21, 3);
    await pass(1000);
    expect([teacher.view().copyStatus, scoresIn(await copied())]).toEqual([status, ['21-10']]);
    laptop.failsWith = null;
    await pass(6000);
    expect([teacher.view().copyStatus, scoresIn(await copied())]).toEqual(['current', ['21-10', '21-3']]);
    expect(takeErrors()).toEqual(['keeping a copy: Error: The disk failed']);
  });
});

describe('a copy that cannot be read', () => {
  beforeEach(async () => {
    await begin();
    play(teacher, 'E>B');
    await pass(1000);
  });

  test.each([
    ['damaged', (text) => text.slice(0, 200)],
    ['of a newer format', (text) => JSON.stringify({ ...JSON.parse(text), version: 99 })],
  ])('one that is %s is never overwritten, until the teacher deletes it', async (_, spoil) => {
    const head = `host/${room.sessionId}`;
    filesOfCopy().set(head, spoil(filesOfCopy().get(head)));
    const before = new Map(filesOfCopy());
    await restartHub();
    const guest = await room.addGuest();
    await pass(3000);
    play(guest, 'C>D');
    await pass(60_000);
    expect([teacher.view().copyStatus, results(teacher).length, filesOfCopy()]).toEqual(['unreadable', 2, before]);
    const link = await openLink(room);
    expect((await link.get(room.sessionId)).reason).toBe('unreadable');
    await link.delete(room.sessionId);
    await pass(12_000);
    expect(await copied()).toEqual(teacher.state());
  });

  test('one that cannot be read just now is left alone, and is brought up to date afterwards', async () => {
    const before = new Map(filesOfCopy());
    laptop.readsFailWith = 'EIO';
    await restartHub();
    play(teacher, 'C>D', 1, 21, 3);
    await pass(30_000);
    expect([teacher.view().copyStatus, filesOfCopy()]).toEqual(['unreadable', before]);
    laptop.readsFailWith = null;
    await pass(12_000);
    expect(scoresIn(await copied())).toEqual(['21-10', '21-3']);
    expect(takeErrors()).toEqual(['keeping a copy: Error: The disk failed']);
  });
});

describe("when the teacher's storage is full", () => {
  beforeEach(async () => {
    await begin();
    const matchId = play(teacher, 'E>B');
    await pass(1000);
    teacher.full = true;
    teacher.tablet.act('matchEdited', { matchId, scoreA: 21, scoreB: 19 });
    teacher.tablet.act('rosterChanged', { players: [player('G')] });
    play(teacher, 'C>D', 1, 21, 3);
    await pass(3000);
  });

  async function reload() {
    teacher.crash();
    teacher.full = false;
    await teacher.boot();
  }

  test('its changes reach the copy, and come back after a reload', async () => {
    expect(teacher.view()).toMatchObject({ saveFailure: 'storage', copyStatus: 'current' });
    await reload();
    expect(results(teacher)).toEqual(['E 21-10 B']);
    await pass(2000);
    expect([results(teacher), teacher.state().players.length]).toEqual([['E 21-19 B', 'C 21-3 D'], 7]);
  });

  test('they come back even if it first plays on alone, past the revision of the copy', async () => {
    teacher.transport.cut('reset');
    await reload();
    const matchId = start(teacher, 'A-F', 2);
    for (let points = 1; points <= 12; points += 1) score(teacher, matchId, points, 0);
    teacher.transport.restore();
    await pass(5000);
    expect([results(teacher), listed(teacher), board(teacher), teacher.state().players.length]).toEqual([
      ['E 21-19 B'],
      ['C 21-3 D: missingFromCopy'],
      ['court-2: A 12-0 F'],
      7,
    ]);
    expect(await copied()).toEqual(teacher.state());
  });
});
