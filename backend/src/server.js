import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { InputError } from '@scorer/core/inputError';
import { clockOf } from '@scorer/core/sync/clock';
import { createRelay } from '@scorer/core/sync/relay/relay';
import pino from 'pino';
import { createApp } from './app.js';
import { withoutMessage } from './middleware/errors.middleware.js';
import { announceHub } from './services/announcement.service.js';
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

/** Starts the backend, and resolves to `{port, stop}`. */
export async function startServer(settings, { webRoot, logger = pino({ level: settings.logLevel, base: null }) } = {}) {
  const reportError = (error, where) => logger.error({ where, ...withoutMessage(error) }, 'failed');
  const relay = createRelay({ clock: clockOf(globalThis), randomBytes, reportError });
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
    await Promise.all([once(server, 'close'), withdraw()]);
  }
  return { port, stop };
}
