import { httpContract, overTheNetwork, relayContract } from '@scorer/core/tests/support/relayContract';
import { listeningHub, stopOtherTablets } from './support/otherTablets';

relayContract(async () => ({
  ...overTheNetwork((await listeningHub()).origin, { WebSocket, AbortController, fetch }),
  stop: stopOtherTablets,
}));
httpContract();
