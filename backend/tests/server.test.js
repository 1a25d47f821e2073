import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { newKey, sessionIdOf } from '@scorer/core/ids';
import { connectToHub } from '@scorer/core/sync/hubConnection';
import { createWebSocketTransport } from '@scorer/core/sync/transports/webSocket';
import { FRAME, frameAbout, frameOf, socketPath, splitFrameAbout } from '@scorer/core/sync/wire/envelope';
import { TO_HOST } from '@scorer/core/sync/wire/hubMessages';
import { realEnv, until } from '@scorer/core/tests/support/realTimeClass';
import pino from 'pino';
import request from 'supertest';
import WebSocket from 'ws';
import { readSettings } from '../src/config/settings.js';
import { startServer } from '../src/server.js';
import { clientAddress, tabletOrigins } from '../src/services/network.service.js';

const BUNDLE = `app-${'0'.repeat(32)}.js`;
const onLoopback = (port) => readSettings({ HOST: '127.0.0.1', PORT: String(port), DATA_DIR: join(webRoot, '.data') });
let server, origin, log, webRoot;

beforeEach(async () => {
  webRoot = mkdtempSync(join(tmpdir(), 'web-'));
  for (const name of ['index.html', BUNDLE]) writeFileSync(join(webRoot, name), name);
  log = [];
  server = await startServer(onLoopback(0), {
    webRoot,
    logger: pino({ level: 'info' }, { write: (line) => log.push(line) }),
  });
  origin = `http://127.0.0.1:${server.port}`;
});

afterEach(async () => {
  await server.stop();
  rmSync(webRoot, { recursive: true });
});

test('every page is the app, bundles are cached for good, and nothing demands HTTPS', async () => {
  const page = await request(origin)
    .get('/session/guest/x/board')
    .accept('html')
    .expect(200, 'index.html')
    .expect('Cache-Control', 'no-cache');
  expect(JSON.stringify(page.headers)).not.toMatch(/strict-transport|upgrade-insecure/);
  await request(origin).get('/join/K7MP4X').expect(200, 'index.html');
  await request(origin)
    .get(`/${BUNDLE}`)
    .expect(200)
    .expect('Cache-Control', /immutable/);
  await request(origin).get('/missing.js').accept('html').expect(404);
});

test('no code or key reaches the log', async () => {
  const { code, key } = (await request(origin).post('/sessions')).body;
  await request(origin).get(`/sessions/${code}`).expect(200);
  await request(origin).get(`/join/${code}`).expect(200);
  await request(origin).post('/sessions').send(`{"key":"${key}"`).expect(400);
  await until(() => log.length === 4);
  expect(log.join()).not.toMatch(new RegExp(`${code}|${key}`));
});

test('a log line has the id that the caller was given, the route and the status', async () => {
  const { headers } = await request(origin).get('/sessions/K7MP4X').expect(404);
  await until(() => log.length === 1);
  expect(JSON.parse(log[0])).toMatchObject({
    id: headers['x-request-id'],
    method: 'GET',
    route: '/sessions/:code',
    status: 404,
    ms: expect.any(Number),
  });
});

test('a guest that never reads is dropped before its backlog grows large', async () => {
  const env = realEnv();
  const key = newKey(env.randomBytes);
  const frames = [];
  const greeting = { type: 'host', instanceId: 'one', key, code: 'AAAAAA', name: 'Class', epoch: 0, sharing: 'open' };
  const handlers = {
    onReady: () => host.tell(greeting),
    onMessage() {},
    onDown() {},
    onFrame: (frame) => frames.push(frame),
  };
  const transport = createWebSocketTransport(origin, { WebSocket, AbortController, fetch });
  const host = connectToHub({ transport, role: 'host', incoming: TO_HOST, handlers }, env);
  const guest = new WebSocket(origin + socketPath('guest', sessionIdOf(key)));
  await once(guest, 'open');
  guest.send(frameOf(FRAME.handshake));
  await until(() => frames.length === 1);
  guest.pause();
  const large = frameAbout(splitFrameAbout(frames[0]).socketId, FRAME.message, new Uint8Array(15_000));
  for (let count = 0; count < 2000; count += 1) host.send(large);
  await until(() => frames.length === 2);
  expect(frames[1][0]).toBe(FRAME.left);
  guest.terminate();
  host.stop();
});

test('a socket that announces a huge frame is closed before any of it is kept', async () => {
  const socket = new WebSocket(origin + socketPath('host'));
  await once(socket, 'open');
  // The header of a masked binary frame of 9.9 MB, and nothing more.
  socket._socket.write(Buffer.from('82ff0000000000970fe000000000', 'hex'));
  expect((await once(socket, 'close'))[0]).toBe(1009);
});

test('a probe gets a short answer, from any origin', async () => {
  const { headers } = await request(origin).get('/ping').expect(204).expect('Access-Control-Allow-Origin', '*');
  expect(JSON.stringify(headers).length).toBeLessThan(200);
});

test('a busy port and a bad setting each get a clear message', async () => {
  await expect(startServer(onLoopback(server.port))).rejects.toThrow(`Port ${server.port} is already in use`);
  expect(() => readSettings({ PORT: 'eighty' })).toThrow('PORT cannot be "eighty"');
});

test("tablets are given the machine's real network first, and never loopback", () => {
  const v4 = (address, internal = false) => [{ family: 'IPv4', address, internal }];
  const interfaces = { lo: v4('127.0.0.1', true), docker0: v4('172.17.0.1'), wlan0: v4('192.168.1.20') };
  expect(tabletOrigins('0.0.0.0', 3000, interfaces)).toEqual(['http://192.168.1.20:3000', 'http://172.17.0.1:3000']);
  expect(tabletOrigins('127.0.0.1', 3000, interfaces)).toEqual([]);
});

test('a forwarded address is believed only behind a declared proxy', () => {
  const call = { socket: { remoteAddress: '10.0.0.1' }, headers: { 'x-forwarded-for': 'forged, 198.51.100.7' } };
  expect([0, 1].map((trustedProxies) => clientAddress(call, { trustedProxies }))).toEqual(['10.0.0.1', '198.51.100.7']);
});
