// What every hub must do: the in-memory one, the Node backend and the one inside the native app.
import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { CODE_PATTERN, sessionIdOf } from '../../ids.js';
import { createWebSocketTransport } from '../../sync/transports/webSocket.js';
import { FRAME, PULSE, denialOf, frameOf, socketPath } from '../../sync/wire/envelope.js';
import { player, setUpSession } from './classroom.js';
import { play, results } from './moves.js';
import { lookUpCode, realGuest, realHost, until } from './realTimeClass.js';

const failed = (status, code) => ({ status, body: { error: { code, message: expect.any(String) } } });
let hub, tablets, teacher;

/** The contract's view of a hub that listens at `origin`. */
export const overTheNetwork = (origin, platform) => ({
  transport: () => createWebSocketTransport(origin, platform),
  async request(method, path, body) {
    const response = await platform.fetch(origin + path, { method, body });
    return { status: response.status, body: await response.json() };
  },
});

function join(overrides) {
  const guest = realGuest({ ...teacher, ...overrides }, hub.transport());
  tablets.push(guest.tablet);
  return guest;
}

/** Returns what it hears: the kinds of events, and of frames only denials. */
async function rawSocket(path, frames) {
  const transport = hub.transport();
  const heard = [];
  transport.onEvent(
    ({ type, frame }) => (!frame || frame[0] === FRAME.denied) && heard.push(frame ? [...frame] : type),
  );
  transport.connect(path);
  tablets.push({ stop: transport.close });
  await until(() => heard.includes('open'));
  frames.forEach(transport.send);
  return heard;
}

function routeTests() {
  test('a created session has an id and a code, and is found by that code in any case', async () => {
    const { status, body } = await hub.request('POST', '/sessions');
    expect([status, body]).toEqual([
      201,
      { id: sessionIdOf(body.key), code: expect.stringMatching(CODE_PATTERN), key: body.key },
    ]);
    expect(await hub.request('GET', `/sessions/${body.code.toLowerCase()}`)).toMatchObject({
      status: 200,
      body: { id: body.id },
    });
    expect((await hub.request('POST', '/sessions', JSON.stringify({ key: body.key }))).body).toEqual({
      id: body.id,
      code: body.code,
    });
  });

  test('the list has names and no codes, and the hub is healthy', async () => {
    expect((await hub.request('GET', '/sessions')).body).toEqual({
      sessions: [{ id: teacher.sessionId, name: 'Année 8' }],
    });
    expect(await hub.request('GET', '/health')).toMatchObject({ status: 200, body: { status: 'ok', sessions: 1 } });
  });

  test('a probe is answered', async () => {
    expect(await new Promise((resolve) => hub.transport().probe(resolve))).toBe('answered');
  });

  test('wrong codes are limited over HTTP and sockets together, and the right one still works', async () => {
    for (let count = 0; count < 20; count += 1)
      expect(await hub.request('GET', '/sessions/AAAAAA')).toEqual(failed(404, 'notFound'));
    for (let count = 0; count < 20; count += 1) await hub.request('GET', '/sessions/AAAAAA');
    expect((await lookUpCode('AAAAAA', hub.transport())).refusal).toBe('tooManyTries');
    expect((await lookUpCode(teacher.code, hub.transport())).sessionId).toBe(teacher.sessionId);
    expect((await hub.request('GET', `/sessions/${teacher.code}`)).status).toBe(200);
  });
}

function socketTests() {
  const asGuest = () => socketPath('guest', teacher.sessionId);
  test.each([
    ['nonsense', asGuest, [frameOf(200)]],
    ['a false handshake', asGuest, [frameOf(FRAME.handshake, new Uint8Array(80).fill(1))]],
    ["a host's broadcast", asGuest, [frameOf(FRAME.broadcast, [1, 2, 3])]],
    ['a broadcast without having greeted', () => socketPath('host'), [frameOf(FRAME.broadcast, [1, 2, 3])]],
    ['an oversized frame', asGuest, [new Uint8Array(16_001)]],
    ['an oversized frame as a host', () => socketPath('host'), [new Uint8Array(16_001)]],
    ['a flood', asGuest, Array(2500).fill(PULSE)],
  ])('a socket that sends %s is closed, and the class plays on', async (_, pathOf, frames) => {
    const guest = join();
    const heard = await rawSocket(pathOf(), frames);
    await until(() => heard.includes('closed') && guest.view().connection === 'live');
    expect(heard).toEqual(['open', 'closed']);
    play(guest, ['p1', '>', 'p0']);
    await until(() => results(teacher).length === 1);
  });

  test('30 guests play a lesson, and a tablet that was not admitted hears none of it', async () => {
    const outsider = join({ code: undefined });
    const guests = Array.from({ length: 30 }, () => join());
    const settled = (count) =>
      guests.every(
        (guest) => guest.view().connection === 'live' && guest.view().pending === 0 && results(guest).length === count,
      );
    await until(() => settled(0));
    for (let round = 0; round < 3; round += 1) {
      guests
        .slice(round * 10, round * 10 + 10)
        .forEach((guest, court) => play(guest, [`p${2 * court}`, '>', `p${2 * court + 1}`], court + 1, 21, round));
      await until(() => settled(10 * (round + 1)));
    }
    for (const guest of guests) expect(guest.state()).toEqual(teacher.state());
    expect(outsider.view()).toMatchObject({ connection: 'waiting', state: null });
  });
}

/** `start` resolves to `{transport(), request(method, path, body), stop()}`. */
export function relayContract(start) {
  beforeEach(async () => {
    hub = await start();
    teacher = realHost();
    tablets = [teacher.tablet];
    const players = Array.from({ length: 30 }, (_, index) => ({ ...player(`p${index}`), firstName: 'Zoé 😀' }));
    setUpSession(teacher.tablet, { options: { name: 'Année 8' }, players, courts: 14 });
    teacher.tablet.connect(hub.transport());
    await until(() => teacher.view().connection === 'live');
  });
  afterEach(async () => {
    tablets.forEach((tablet) => tablet.stop());
    await hub.stop();
  });
  routeTests();
  socketTests();
}

/** What the two hubs that speak HTTP must also do. Call it beside `relayContract`. */
export function httpContract() {
  test.each(['/socket/guest', '/socket/2/host'])(
    'an app of another version, at %s, is told to update',
    async (path) => {
      const heard = await rawSocket(path, []);
      await until(() => heard.includes('closed'));
      expect(heard).toEqual(['open', [...denialOf('outdated')], 'closed']);
    },
  );

  test.each([
    ['POST', '/sessions', '{"key":', 400, 'badRequest'],
    ['POST', '/sessions', '{"key":"short"}', 400, 'badRequest'],
    ['POST', '/sessions', `{"key":"${'x'.repeat(2000)}"}`, 413, 'tooLarge'],
    ['GET', '/sessions/%E0%A4%A', undefined, 400, 'badRequest'],
    ['GET', '/nothing', undefined, 404, 'noRoute'],
  ])('%s %s with bad input %# gets the error envelope', async (method, path, body, status, code) => {
    expect(await hub.request(method, path, body)).toEqual(failed(status, code));
  });
}
