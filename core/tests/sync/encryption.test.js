// Somebody on the network spoils one frame. It is refused, nothing false is shown, and the lesson carries on.
import { readSaveFile } from '../../storage/saveFile.js';
import { createCopiesClient } from '../../sync/copies/copiesClient.js';
import { createLookup } from '../../sync/lookup.js';
import { DENIALS, FRAME, denialOf, socketPath } from '../../sync/wire/envelope.js';
import { allAgree, createClassroom } from '../support/classroom.js';
import { LINK_SECRET } from '../support/laptop.js';
import { board, finish, listed, play, points, results, score, start } from '../support/moves.js';

let room, teacher, one, two, pass;

beforeEach(async () => {
  room = await createClassroom({ keepsCopies: true });
  ({ teacher, pass } = room);
  [one, two] = [await room.addGuest(), await room.addGuest()];
});
afterEach(() => expect(room.errors).toEqual([]));

/** Each gives what is delivered in place of the frame, and what follows the next one of its kind. */
const FAULTS = {
  altered: (frame) => [[frame.map((byte, place) => (place === frame.length - 1 ? byte ^ 1 : byte))], []],
  'cut short': (frame) => [[frame.subarray(0, -1)], []],
  replayed: (frame) => [[frame, frame], []],
  'replayed later': (frame) => [[frame], [frame]],
  reordered: (frame) => [[], [frame]],
  dropped: () => [[], []],
};
const eachFaultAt = (...places) =>
  test.each(Object.keys(FAULTS).flatMap((fault) => places.map((place) => [place, fault])));

const HANDSHAKES = [FRAME.handshake, FRAME.hubHandshake];

/** Spoils the frame at that `place`, from 1, among those of one kind and direction. */
function spoil(transport, { direction, kind, place = 1, fault }) {
  const watch = { hasStruck: false, handshakesSince: 0 };
  let [seen, held] = [0, []];
  transport.faults.tamper = (frame, way) => {
    if (watch.hasStruck && way === 'down' && HANDSHAKES.includes(frame[0])) watch.handshakesSince += 1;
    if (way !== direction || frame[0] !== kind) return [frame];
    seen += 1;
    if (seen !== place) return [frame, ...held.splice(0)];
    const [now, later] = FAULTS[fault](frame);
    [watch.hasStruck, held] = [true, later];
    return now;
  };
  return watch;
}

/** Everything that `read()` gives, whenever the view of a tablet or a client changes. */
function collect(source, read) {
  const seen = new Set();
  source.subscribe(() => read().forEach((item) => seen.add(item)));
  return seen;
}

const RESULTS = ['E 21-10 B', 'D 21-7 C'];
const TILES = [
  ...['0-0', '5-3', '6-3', '21-10'].map((scores) => `court-1: E ${scores} B`),
  ...['0-0', '21-7'].map((scores) => `court-2: D ${scores} C`),
  'court-3: F 0-0 A',
];

async function expectSoundLesson() {
  const devices = [teacher, one, two];
  const shown = devices.map((device) =>
    collect(device.tablet, () => [...board(device), ...results(device), ...listed(device)]),
  );
  const matchId = start(one, 'E-B', 1);
  for (const scoreA of [5, 6]) {
    await pass(300);
    score(one, matchId, scoreA, 3);
  }
  await pass(300);
  finish(one, matchId);
  await pass(300);
  start(one, 'F-A', 3);
  await pass(300);
  play(two, 'D>C', 2, 21, 7);
  await pass(40_000);

  expect([...RESULTS, ...TILES]).toEqual(expect.arrayContaining(shown.flatMap((seen) => [...seen])));
  for (const device of devices) {
    expect([results(device), points(device)]).toEqual([RESULTS, { E: 1013, B: 987, D: 1011, C: 989 }]);
  }
  expect([allAgree(teacher, [one, two]), teacher.view().connection]).toEqual([true, 'live']);
  const client = openTeachersLink();
  await pass();
  const copy = await answerTo(client.get(room.sessionId));
  expect(readSaveFile(copy.text).state.history).toMatchObject([{ scoreB: 10 }, { scoreB: 7 }]);
}

const openTeachersLink = (transport = room.hub.transport()) =>
  createCopiesClient({ transport, secret: LINK_SECRET }, room.env);

async function answerTo(request) {
  let answer = null;
  request.then((given) => (answer = given));
  await room.clock.until(() => answer, 10_000);
  return answer;
}

function reconnect({ transport }) {
  transport.cut('reset');
  transport.restore();
}

describe.each([
  ['from a guest to the host', () => one, 'up', FRAME.message],
  ['from the host to a guest', () => one, 'down', FRAME.message],
  ["from a guest, on the host's socket", () => teacher, 'down', FRAME.message],
  ["to a guest, on the host's socket", () => teacher, 'up', FRAME.message],
  ['from the host to the hub', () => teacher, 'up', FRAME.hubMessage],
  ['from the hub to the host', () => teacher, 'down', FRAME.hubMessage],
])('a message %s', (_, device, direction, kind) => {
  eachFaultAt(1, 2)('number %i is %s, and the channel is replaced', async (place, fault) => {
    const watch = spoil(device().transport, { direction, kind, place, fault });
    await expectSoundLesson();
    expect(watch.handshakesSince).toBeGreaterThan(0);
  });
});

describe.each([
  ['as one guest gets it', () => one, 'down'],
  ['as the host sends it', () => teacher, 'up'],
])('a broadcast, %s', (_, device, direction) => {
  eachFaultAt(
    1,
    2,
    4,
    5,
  )('number %i is %s, and the guest catches up', async (place, fault) => {
    const connections = collect(one.tablet, () => [one.view().connection]);
    spoil(device().transport, { direction, kind: FRAME.broadcast, place, fault });
    await expectSoundLesson();
    expect(connections).toContain('catchingUp');
  });
});

describe.each([
  ["a guest's handshake", () => one, 'up', FRAME.handshake],
  ["the host's answer to a handshake", () => one, 'down', FRAME.handshake],
  ["the hub's challenge", () => one, 'down', FRAME.challenge],
  ["the hub's handshake", () => teacher, 'down', FRAME.hubHandshake],
  ["the host's answer to the hub", () => teacher, 'up', FRAME.hubHandshake],
  ["the host's greeting", () => teacher, 'up', FRAME.hubMessage],
  ["the hub's answer to a greeting", () => teacher, 'down', FRAME.hubMessage],
])('on reconnecting, %s', (_, device, direction, kind) => {
  test.each(Object.keys(FAULTS))('is %s', async (fault) => {
    reconnect(device());
    const watch = spoil(device().transport, { direction, kind, fault });
    await expectSoundLesson();
    expect(watch.hasStruck).toBe(true);
  });
});

describe.each(['up', 'down'])('a message going %s', (direction) => {
  eachFaultAt(1, 2)('number %i of a lookup is %s, and the session is still found', async (place, fault) => {
    const transport = room.hub.transport();
    const watch = spoil(transport, { direction, kind: FRAME.hubMessage, place, fault });
    const lookup = createLookup(transport, room.env);
    const { code } = teacher.view();
    lookup.find(code);
    const answers = collect(lookup, () => [lookup.getView().search.sessionId, lookup.getView().search.refusal]);
    await pass(10_000);
    expect(lookup.getView()).toEqual({
      connection: 'live',
      sessions: [{ id: room.sessionId, name: 'Year 8' }],
      search: { code, sessionId: room.sessionId, refusal: null },
    });
    expect([answers, watch.handshakesSince]).toEqual([new Set([null, room.sessionId]), 1]);
  });

  eachFaultAt(1, 2)("number %i of the teacher's link is %s, and the copy is still given", async (place, fault) => {
    play(one, 'E>B');
    await pass(5000);
    const transport = room.hub.transport();
    const watch = spoil(transport, { direction, kind: FRAME.hubMessage, place, fault });
    const client = openTeachersLink(transport);
    const rows = collect(client, () => client.getView().copies?.map((copy) => `${copy.name}: ${copy.results}`) ?? []);
    await pass(20);
    const first = await answerTo(client.get(room.sessionId));
    await pass(10_000);
    const second = await answerTo(client.get(room.sessionId));
    expect(readSaveFile(second.text).state.history).toMatchObject([{ playerAId: 'E', scoreA: 21, scoreB: 10 }]);
    expect([second, { type: 'copiesRefused', reason: 'offline' }]).toContainEqual(first);
    expect([[...rows], client.getView().refusal, watch.handshakesSince]).toEqual([['Year 8: 1'], null, 1]);
  });
});

/** Plays back to the hub, on a new socket, what was sent on an earlier one. */
async function playBack(path, frames) {
  const transport = room.hub.transport();
  const events = [];
  transport.onEvent(({ type }) => {
    events.push(type);
    if (type === 'open') frames.forEach(transport.send);
  });
  transport.connect(path);
  await pass(1000);
  return events;
}

function recordSent(transport) {
  const frames = [];
  transport.faults.tamper = (frame, way) => {
    if (way === 'up') frames.push(frame);
    return [frame];
  };
  return frames;
}

test("a guest's whole conversation, played back, opens no channel and does not disturb that guest", async () => {
  reconnect(one);
  const frames = recordSent(one.transport);
  play(one, 'E>B');
  await pass(1000);
  const connections = collect(one.tablet, () => [one.view().connection]);
  const { revision } = teacher.state();
  expect(await playBack(socketPath('guest', room.sessionId), frames.slice())).toEqual(['open', 'frame', 'closed']);
  expect([teacher.state().revision, results(teacher)]).toEqual([revision, ['E 21-10 B']]);
  expect([...connections].filter((connection) => connection !== 'live')).toEqual([]);
});

test('a request to delete a copy, played back, does not delete the next copy', async () => {
  await pass(5000);
  const transport = room.hub.transport();
  const frames = recordSent(transport);
  const client = openTeachersLink(transport);
  await pass();
  const answer = await answerTo(client.delete(room.sessionId));
  expect(answer.copies).toEqual([]);
  play(one, 'E>B');
  await pass(20_000);
  expect(await playBack(socketPath('lookup'), frames.slice())).toEqual(['open', 'frame', 'closed']);
  expect([...room.laptop.disks.keys()]).toEqual([room.sessionId]);
});

describe.each([
  ['the host', () => teacher],
  ['a guest', () => one],
])('a denial, which is not encrypted, is slipped in before %s', (_, device) => {
  test.each(DENIALS)('"%s" stops nothing', async (reason) => {
    const forged = [denialOf(reason)];
    device().transport.faults.tamper = (frame, way) => (way === 'down' ? [...forged.splice(0), frame] : [frame]);
    await expectSoundLesson();
    expect(forged).toEqual([]);
  });
});
