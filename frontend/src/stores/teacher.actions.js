import { CODE_PATTERN } from '@scorer/core/ids';
import { writeSaveFile } from '@scorer/core/session/saveFile';
import { deliverFile } from '../services/files';
import { serverFor } from '../services/hostConnection';
import { reserveCode } from '../services/hubApi';
import { fileName } from '../text/format';
import { attempt } from './attempt';
import { routeOf, setRoute, useMemory } from './memory.store';
import { done, outcomeOf } from './outcome';
import { act, currentSession, currentTablet } from './session.store';

export const setStatus = (status) => act('statusChanged', { status });

/** A server hands out a code that is free there. Without one, the session keeps the code that it drew itself. */
export async function startSession() {
  const { name, key, tablet } = currentSession();
  const server = serverFor(routeOf(name));
  const { code } = server ? await reserveCode(server, key) : {};
  if (CODE_PATTERN.test(code)) tablet.setCode(code);
  return outcomeOf(tablet.act('statusChanged', { status: 'live' }));
}

/** Makes this read-only copy the one that runs the session. */
export function reclaimSession() {
  currentTablet().reclaim();
  return done();
}

export function answerJoinRequest(deviceId, letIn) {
  currentTablet().answerRequest(deviceId, letIn);
  return done();
}

export const setTabletRemoved = (device, removed) => act('deviceChanged', { device: { ...device, removed } });

export const handOverMatch = (matchId, deviceId) => act('matchHandedOver', { matchId, deviceId });

export const editResult = (matchId, scoreA, scoreB) => act('matchEdited', { matchId, scoreA, scoreB });

export const deleteResult = (matchId) => act('matchDeleted', { matchId });

/** Counts or dismisses a result that was listed for the teacher. */
export const decideListedResult = (result, counted) => act('refusalDecided', { ticket: result.ticket, counted });

/** The server that the session shares through, or null for the hub inside this tablet. */
export const useServer = () => useMemory(({ routes }) => serverFor(routes[currentSession().name]));

/** Resolves to the addresses at which other tablets reach the session. */
export const sharedOrigins = () => currentSession().link.origins();

/** Shares through this server from now on, or through this tablet if it is null. */
export function shareThrough(origin) {
  const { name, link } = currentSession();
  setRoute(name, { origin });
  link.reroute();
  return done();
}

export function saveToFile() {
  const { key, tablet } = currentSession();
  const { code, state } = tablet.getView();
  const name = fileName(state.session.name, 'scorer.json');
  return attempt('write a save file', 'The file could not be written.', async () => {
    await deliverFile(name, 'application/json', writeSaveFile({ key, code, state }));
    return done();
  });
}
