import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { InputError } from '@scorer/core/inputError';
import { clockOf } from '@scorer/core/sync/clock';
import { createKeeper } from '@scorer/core/sync/copies/keeper';
import { openShelf } from '@scorer/core/sync/copies/shelf';
import { createRelay } from '@scorer/core/sync/relay/relay';
import pino from 'pino';
import { createApp } from './app.js';
import { withoutMessage } from './middleware/errors.middleware.js';
import { announceHub } from './services/announcement.service.js';
import { openCopyFolders, readLinkSecret } from './services/dataFolder.service.js';
import { serveSockets } from './services/socket.service.js';

function explain(error, { host, port }) {
  const notHere = `HOST is "${host}", which is not an address of this machine.`;
  const message = {
    EADDRINUSE: `Port ${port} is already in use. Stop the program that has it, or set PORT to another, such as ${port + 1}.`,
    EACCES: `Port ${port} needs administrator rights. Set PORT to 1024 or above.`,
    EADDRNOTAVAIL: notHere,
    ENOTFOUND: notHere,
    EAI_AGAIN: notHere,
  }[error.code];
  return message ? new InputError(message) : error;
}

async function openKeeper({ dataDir }, env) {
  try {
    const linkSecret = await readLinkSecret(dataDir);
    const shelf = await openShelf(await openCopyFolders(dataDir), env);
    return { linkSecret, keeper: createKeeper({ shelf, linkSecret }, env) };
  } catch (error) {
    if (!error.syscall) throw error;
    throw new InputError(
      `The data folder "${dataDir}" cannot be used (${error.code}). Set DATA_DIR to one that you can write to.`,
    );
  }
}

/** Starts the backend, and resolves to `{port, linkSecret, stop}`. */
export async function startServer(settings, { webRoot, logger = pino({ level: settings.logLevel, base: null }) } = {}) {
  const reportError = (error, where) => logger.error({ where, code: error.code, ...withoutMessage(error) }, 'failed');
  const env = { clock: clockOf(globalThis), randomBytes, reportError };
  const { keeper, linkSecret } = await openKeeper(settings, env);
  const relay = createRelay(env, keeper);
  const server = createServer(createApp({ hub: { relay, randomBytes }, settings, logger, webRoot }));
  serveSockets(server, relay, settings);
  try {
    await once(server.listen(settings.port, settings.host), 'listening');
  } catch (error) {
    relay.stop();
    throw explain(error, settings);
  }
  const { address, port } = server.address();
  const withdraw = announceHub({ host: address, port }, logger);

  async function stop() {
    relay.stop();
    server.close().closeAllConnections();
    await Promise.all([once(server, 'close'), withdraw(), keeper.stop()]);
  }
  return { port, linkSecret, stop };
}
