import { writeSaveFile } from '@scorer/core/storage/saveFile';
import { useSyncExternalStore } from 'react';
import { deliverFile } from '../services/files';
import { serverFor } from '../services/hostConnection';
import { fileName } from '../text/format';
import { attempt } from './attempt';
import { teacherOnly } from './lock.store';
import { setRoute, useMemory } from './memory.store';
import { done } from './outcome';
import { act, currentSession, currentTablet, useSessionStore } from './session.store';

/** Tries a command that pupils may not give. */
export const actAsTeacher = teacherOnly(act);

export const setStatus = (status) => actAsTeacher('statusChanged', { status });

export const startSession = () => setStatus('live');

/** Makes this read-only copy the one that runs the session. */
export const reclaimSession = teacherOnly(() => {
  currentTablet().reclaim();
  return done();
});

export const answerJoinRequest = teacherOnly((deviceId, letIn) => {
  currentTablet().answerRequest(deviceId, letIn);
  return done();
});

export const setTabletRemoved = (device, removed) => actAsTeacher('deviceChanged', { device: { ...device, removed } });

export const handOverMatch = (matchId, deviceId) => actAsTeacher('matchHandedOver', { matchId, deviceId });

export const editResult = (edit) => actAsTeacher('matchEdited', edit);

export const deleteResult = (matchId) => actAsTeacher('matchDeleted', { matchId });

export const restoreResult = (matchId) => actAsTeacher('matchRestored', { matchId });

/** Counts or dismisses results that were listed for the teacher. For `clash`, see core/session/schemas.js. */
export const decideListedResults = (results, counted, clash) =>
  actAsTeacher('refusalsDecided', { submissionIds: results.map(({ submissionId }) => submissionId), counted, clash });

/** The server that the session shares through, or null for the hub inside this tablet. */
export const useServer = () => useMemory(({ routes }) => serverFor(routes[currentSession().name]));

const NO_HUB = { subscribe: () => () => {}, getView: () => null };

/** The status of the hub inside this tablet (see services/tabletHub/index.js), or null if the session has none. */
export function useHubStatus() {
  const { subscribe, getView } = useSessionStore(({ session }) => session?.link.hubStatus ?? NO_HUB);
  return useSyncExternalStore(subscribe, getView);
}

/** Resolves to the addresses at which other tablets reach the session. */
export const sharedOrigins = () => currentSession().link.origins();

/** Shares through this server from now on, or through this tablet if it is null. */
export const shareThrough = teacherOnly((origin) => {
  const { name, link } = currentSession();
  setRoute(name, { origin });
  link.reroute();
  return done();
});

export const saveToFile = teacherOnly(() => {
  const saved = currentTablet().toSaved();
  const name = fileName(saved.state.session.name, 'scorer.json');
  return attempt('write a save file', 'The file could not be written.', async () => {
    await deliverFile(name, 'application/json', writeSaveFile(saved));
    return done();
  });
});
