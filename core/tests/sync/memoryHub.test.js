import { API_ROUTES } from '../../sync/relay/api.js';
import { createMemoryHub } from '../../sync/transports/memoryHub.js';
import { realEnv } from '../support/realTimeClass.js';
import { relayContract } from '../support/relayContract.js';

relayContract(() => {
  const env = realEnv();
  const { relay, transport, kill } = createMemoryHub(env);
  function request(method, path, body = '{}') {
    const code = path.split('/')[2];
    const route = API_ROUTES.find(
      (candidate) => candidate.method === method && candidate.path.replace(':code', code) === path,
    );
    return route.answer({ ...env, relay: relay() }, { params: { code }, body: JSON.parse(body), address: '127.0.0.1' });
  }
  return { transport, request, stop: kill };
});
