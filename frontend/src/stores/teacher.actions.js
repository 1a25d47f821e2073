import { CODE_PATTERN } from '@scorer/core/ids';
import { writeSaveFile } from '@scorer/core/session/saveFile';
import { deliverFile } from '../services/files';
import { serverFor } from '../services/hostConnection';
import { reserveCode } from '../services/hubApi';
import { fileName } from '../text/format';
import { attempt } from './attempt';
import { routeOf, setRoute } from './memory.store';
import { currentSession } from './session.store';

/** A server hands out a code that is free there. Without one, the session keeps the code that it drew itself. */
export async function startSession() {
  const { name, key, tablet } = currentSession();
  const server = serverFor(routeOf(name));
  const { code } = server ? await reserveCode(server, key) : {};
  if (CODE_PATTERN.test(code)) tablet.setCode(code);
  tablet.act('statusChanged', { status: 'live' });
}

/** Shares through this server from now on, or through this tablet if it is null. */
export function shareThrough(origin) {
  const { name, link } = currentSession();
  setRoute(name, { origin });
  link.reroute();
}

export function saveToFile() {
  const { key, tablet } = currentSession();
  const { code, state } = tablet.getView();
  const name = fileName(state.session.name, 'scorer.json');
  return attempt(
    () => deliverFile(name, 'application/json', writeSaveFile({ key, code, state })),
    'The file could not be written.',
  );
}
