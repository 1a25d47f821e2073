// The sessions that the server keeps, as the teacher's link shows them.
import { readSaveFile } from '@scorer/core/storage/saveFile';
import { createCopiesClient } from '@scorer/core/sync/copies/copiesClient';
import { create } from 'zustand';
import { env } from '../services/environment';
import { deliverFile } from '../services/files';
import { homeHub } from '../services/homeHub';
import { transportTo } from '../services/transports';
import { fileName } from '../text/format';
import { attempt } from './attempt';
import { done, refused } from './outcome';

const NOT_ASKED = { isConnected: null, copies: null, refusal: null };
const REFUSALS = {
  offline: 'The server cannot be reached. Try again when it is back.',
  gone: 'The server no longer has this copy.',
  unreadable: 'The server cannot read this copy. It may be from a newer version of the app.',
  wrongLink: 'This is not the teacher’s link.',
};

/** The client's view (see core/sync/copies/copiesClient.js). */
export const useCopies = create(() => NOT_ASKED);

let client = null;

/** Keeps the store current until the returned function is called. */
export function watchCopies(secret) {
  const own = createCopiesClient({ transport: transportTo(homeHub()), secret }, env);
  const unsubscribe = own.subscribe(() => useCopies.setState(own.getView()));
  client = own;
  return () => {
    unsubscribe();
    own.stop();
    useCopies.setState(NOT_ASKED);
  };
}

const withAnswer = (request, use) =>
  attempt('use a copy', 'That did not work. Try again.', async () => {
    const answer = await request;
    return answer.type === 'copiesRefused' ? refused(REFUSALS[answer.reason], answer.reason) : done(await use(answer));
  });

/** The value is what a save file holds. */
export const fetchCopy = ({ id }) => withAnswer(client.get(id), ({ text }) => readSaveFile(text));

export const downloadCopy = ({ id, name }) =>
  withAnswer(client.get(id), ({ text }) => deliverFile(fileName(name, 'scorer.json'), 'application/json', text));

export const deleteCopy = ({ id }) => withAnswer(client.delete(id), () => null);
