// What every hub must do: the in-memory one, the Node backend and the one inside the native app.
import { afterEach, beforeEach, expect, test } from '@jest/globals';
import { CODE_PATTERN, deviceIdOf, newKey, sessionIdOf } from '../../ids.js';
import { PROTOCOL, encode } from '../../sync/protocol.js';
import { createWebSocketTransport } from '../../sync/transports/webSocket.js';
import { player, setUpSession } from './classroom.js';
import { play, results } from './moves.js';
import { realEnv, realGuest, realHost, until } from './realTimeClass.js';

const { randomBytes } = realEnv();
const failed = (status, code) => ({ status, body: { error: { code, message: expect.any(String) } } });
let hub, tablets, teacher;

/** The contract's view of a hub that listens at `origin`. */
export const overTheNetwork = (origin, { WebSocket, fetch }) => ({
  transport: (role) => createWebSocketTransport({ WebSocket, origin, role }),
  async request(method, path, body) {
    const response = await fetch(origin + path, { method, body });
    return { status: response.status, body: await response.json() };
  },
});

function join(overrides) {
  const guest = realGuest({ ...teacher, ...overrides }, hub.transport('guest'));
  tablets.push(guest.tablet);
  return guest;
}

async function rawSocket(role, ...frames) {
  const transport = hub.transport(role);
  const heard = [];
  transport.onEvent(({ type, frame = type }) => frame === '.' || heard.push(frame));
  transport.connect();
  tablets.push({ stop: transport.close });
  await until(() => heard.includes('open'));
  frames.forEach(transport.send);
  return heard;
}

const greeting = (key, fields) =>
  encode('join', { protocol: PROTOCOL, run: 'run', key, deviceId: deviceIdOf(key), code: teacher.code, ...fields });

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

  test('wrong codes are limited over HTTP and sockets together, and the right one still works', async () => {
    for (let count = 0; count < 20; count += 1)
      expect(await hub.request('GET', '/sessions/AAAAAA')).toEqual(failed(404, 'notFound'));
    const heard = await rawSocket('guest', greeting(newKey(randomBytes), { code: 'AAAAAA' }));
    await until(() => heard.includes('closed'));
    expect(heard[1]).toBe(encode('denied', { reason: 'tooManyTries' }));
    expect((await hub.request('GET', `/sessions/${teacher.code}`)).status).toBe(200);
  });
}

function socketTests() {
  test.each([
    ['nonsense', () => ['nonsense'], null],
    ['a key that is not its own', (key) => [greeting(key, { deviceId: 'teacher' })], 'badKey'],
    ['another version', (key) => [greeting(key, { protocol: PROTOCOL + 1 })], 'outdated'],
    [
      "a host's greeting",
      (key) => [encode('host', { protocol: PROTOCOL, run: 'run', key, code: 'AAAAAA', name: 'X', epoch: 0 })],
      null,
    ],
    ['a malformed command', (key) => [greeting(key), '{"type":"matchStarted"}'], null],
    ['an oversized frame', (key) => [greeting(key), 'x'.repeat(16_001)], null],
    ['a flood', (key) => [greeting(key), ...Array(1500).fill('.')], null],
  ])('a guest that sends %s is closed, and the class plays on', async (_, framesOf, reason) => {
    const guest = join();
    const heard = await rawSocket('guest', ...framesOf(newKey(randomBytes)));
    await until(() => heard.includes('closed') && guest.view().connection === 'live', 4000);
    expect(heard).toEqual(['open', ...(reason ? [encode('denied', { reason })] : []), 'closed']);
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

/** `start` resolves to `{transport(role), request(method, path, body), stop()}`. */
export function relayContract(start) {
  beforeEach(async () => {
    hub = await start();
    teacher = realHost();
    tablets = [teacher.tablet];
    const players = Array.from({ length: 30 }, (_, index) => ({ ...player(`p${index}`), firstName: 'Zoé 😀' }));
    setUpSession(teacher.tablet, { options: { name: 'Année 8' }, players, courts: 14 });
    teacher.tablet.connect(hub.transport('host'));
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
