import { createCopiesClient } from '../../sync/copies/copiesClient.js';
import { LINK_SECRET } from './laptop.js';

/** The page behind the teacher's link, in a classroom on the virtual clock. */
export async function openLink({ hub, env, pass }, secret = LINK_SECRET) {
  const client = createCopiesClient({ transport: hub.transport(), secret }, env);
  await pass();
  const answered = (ask) => async (id) => {
    let answer = null;
    ask(id).then((message) => (answer = message));
    await pass();
    return answer;
  };
  return { client, view: client.getView, get: answered(client.get), delete: answered(client.delete) };
}
