// npm run test:discovery (Linux, as root): a real mDNS client in one network namespace finds the backend in another.
// The two are joined only to each other, so no packet leaves this machine.
import assert from 'node:assert/strict';
import { execFile, execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { DISCOVERY_SERVICE } from '@scorer/core/sync/origins';
import { Bonjour } from 'bonjour-service';
import { temporaryFolder } from '../e2e/support/backend.js';
import { inRoot } from './lib/run.js';

const [HUB, TABLET] = ['hub', 'tablet'].map((name) => `scorer-${name}-${process.pid}`);
const HUB_ADDRESS = '10.77.0.1';
const SEARCH_MS = 4000;

const ip = (words) => execFileSync('ip', words.split(' '));
const nodeIn = (namespace, ...args) => ['ip', ['netns', 'exec', namespace, process.execPath, ...args]];

/** Runs inside the tablet's namespace, and prints what it found and what each hub answered. */
async function browse() {
  const bonjour = new Bonjour();
  const browser = bonjour.find(DISCOVERY_SERVICE);
  await new Promise((resolve) => setTimeout(resolve, SEARCH_MS));
  const describe = async ({ addresses, port, txt }) => {
    const { status } = await (await fetch(`http://${addresses[0]}:${port}/health`)).json();
    return { addresses, port, txt, status };
  };
  console.log(JSON.stringify(await Promise.all(browser.services.map(describe))));
  bonjour.destroy();
}

async function foundWhenListeningOn(host) {
  const env = { ...process.env, HOST: host, PORT: '3000', DATA_DIR: temporaryFolder() };
  const backend = spawn(...nodeIn(HUB, inRoot('dist/classroom-scorer.js')), {
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  try {
    await once(backend.stdout, 'data');
    const askOrigins = "fetch('http://127.0.0.1:3000/config').then((answer) => answer.text()).then(console.log)";
    const outputs = [nodeIn(TABLET, fileURLToPath(import.meta.url), 'browse'), nodeIn(HUB, '-e', askOrigins)].map(
      (command) => promisify(execFile)(...command),
    );
    const [found, { origins }] = (await Promise.all(outputs)).map(({ stdout }) => JSON.parse(stdout));
    return { found, origins };
  } finally {
    backend.kill();
    await once(backend, 'exit');
  }
}

async function check() {
  try {
    for (const namespace of [HUB, TABLET]) ip(`netns add ${namespace}`);
    ip(`link add wifi netns ${HUB} type veth peer name wifi netns ${TABLET}`);
    for (const [namespace, address] of [
      [HUB, HUB_ADDRESS],
      [TABLET, '10.77.0.2'],
    ]) {
      for (const words of [
        `addr add ${address}/24 dev wifi`,
        'link set wifi up',
        'link set lo up',
        'route add 224.0.0.0/4 dev wifi',
      ])
        ip(`-n ${namespace} ${words}`);
    }
    assert.deepEqual(await foundWhenListeningOn('0.0.0.0'), {
      found: [{ addresses: [HUB_ADDRESS], port: 3000, txt: { v: '4' }, status: 'ok' }],
      origins: [`http://${HUB_ADDRESS}:3000`],
    });
    assert.deepEqual(await foundWhenListeningOn('127.0.0.1'), { found: [], origins: [] });
    console.log('The backend is found and reached from another host, and is silent on loopback.');
  } finally {
    for (const namespace of [HUB, TABLET]) ip(`netns delete ${namespace}`);
  }
}

await (process.argv[2] === 'browse' ? browse() : check());
