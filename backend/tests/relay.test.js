import { httpContract, overTheNetwork, relayContract } from '@scorer/core/tests/support/relayContract';
import WebSocket from 'ws';
import { removeTemporaryFolders, temporaryFolder } from '../../e2e/support/backend.js';
import { readSettings } from '../src/config/settings.js';
import { startServer } from '../src/server.js';

relayContract(async () => {
  const { port, stop } = await startServer(readSettings({ HOST: '127.0.0.1', PORT: '0', DATA_DIR: temporaryFolder() }));
  return { ...overTheNetwork(`http://127.0.0.1:${port}`, { WebSocket, AbortController, fetch }), stop };
});
httpContract();
afterAll(removeTemporaryFolders);
