import { dateOf } from '@scorer/core/session/calendar';
import { activePlayers, countedResults } from '@scorer/core/session/state';
import { CONNECTION } from '@scorer/core/sync/connectionStates';
import { unsentIn } from '@scorer/core/sync/guest/guestRecord';
import { hostRecordLike, newHostRecord } from '@scorer/core/sync/host/newRecords';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { hideNames } from '../services/crashScrubbing';
import { env } from '../services/environment';
import { serverFor } from '../services/hostConnection';
import { eraseSaved, readSaved, saveHostRecord, saveName, savedPlaces } from '../services/savedSessions';
import { STORAGE_FAILED, attempt } from './attempt';
import { teacherOnly } from './lock.store';
import { routeOf, setRoute } from './memory.store';
import { done, isRefused, outcomeOf, refused } from './outcome';
import { allRunning, isInFront, onRunningChange, runUntilSent, runningAt, whileRunning } from './running';
import { whileDiscarded } from './sharing';

/** The saved sessions, newest first, for Home. Null until they have been read. */
export const useLibrary = create(() => ({ entries: null, problem: null }));

/** The value is the session's record, or null if it is not saved here. */
const readRecord = (place) =>
  attempt('read a session', 'This saved session cannot be read.', async () => done(await readSaved(place)));

const listPlaces = () => attempt('list sessions', STORAGE_FAILED, async () => done(await savedPlaces()));

/** A session's status, except that only one that is being shared is 'live'. Any other is 'started' or 'readOnly'. */
function standingOf(place, { state, connection }) {
  const { status } = state.session;
  if (connection === CONNECTION.superseded) return 'readOnly';
  return status !== 'live' || (connection === CONNECTION.live && isInFront(place)) ? status : 'started';
}

/** A list entry, from a view or as much of one as a record tells. */
function summaryOf(place, view) {
  const { state, queuedResults = 0, pending = 0, saveFailure = null } = view;
  const { name, createdAt } = state.session;
  const counts = { players: activePlayers(state).length, results: countedResults(state).length };
  const unsent = { queuedResults, pending, saveFailure };
  return { place, name, standing: standingOf(place, view), createdAt: dateOf(state, createdAt), ...unsent, ...counts };
}

async function readSummary(place) {
  const view = runningAt(place)?.tablet.getView();
  if (view?.state) return summaryOf(place, view);
  const { value: record, message: problem } = await readRecord(place);
  if (!record) return { place, problem, createdAt: 0 };
  hideNames(record.state.players);
  const connection = (record.localState.supersededBy ?? null) === null ? null : CONNECTION.superseded;
  return summaryOf(place, { state: record.state, connection, ...(place.role === 'guest' && unsentIn(record)) });
}

onRunningChange((place, view) => {
  const { entries } = useLibrary.getState();
  const listed = view.state && entries?.find((entry) => saveName(entry.place) === saveName(place));
  const summary = listed && summaryOf(listed.place, view);
  if (listed && !shallow(listed, summary)) {
    useLibrary.setState({ entries: entries.map((entry) => (entry === listed ? summary : entry)) });
  }
});

/** Sends whatever this tablet has queued for any session, whichever screen is open. */
export const sendWhatIsQueued = () =>
  attempt('send what is queued', STORAGE_FAILED, async () => {
    const guests = (await savedPlaces()).filter((place) => place.role === 'guest' && !runningAt(place));
    for (const place of guests) if ((await readSummary(place)).pending > 0) await runUntilSent(place);
    return done();
  });

/** Brings the server's copy of each of the teacher's sessions up to date, one after another. */
export async function copySessionsToServer() {
  const { value: places } = await listPlaces();
  for (const place of places ?? []) {
    if (place.role !== 'host' || runningAt(place) || !hasServer(place)) continue;
    const { value: session } = await attempt('copy a session', STORAGE_FAILED, async () =>
      done(await runUntilSent(place)),
    );
    await session?.finished;
  }
}

/** Whether a server keeps a copy of one of the teacher's sessions. */
export const hasServer = (place) => serverFor(routeOf(saveName(place))) !== null;

/** A guest that has joined while its storage was full is in memory only. */
const unsavedPlaces = (saved) =>
  allRunning()
    .filter(({ name, tablet }) => tablet.getView().state && !saved.some((place) => saveName(place) === name))
    .map(({ place }) => place);

export async function refreshLibrary() {
  const { value, message: problem } = await listPlaces();
  const saved = value ?? [];
  const entries = await Promise.all([...saved, ...unsavedPlaces(saved)].map(readSummary));
  useLibrary.setState({ entries: entries.sort((a, b) => b.createdAt - a.createdAt), problem });
}

/** Changes what is saved, then the list. */
export const changeLibrary = teacherOnly(async (where, work) => {
  const outcome = await attempt(where, STORAGE_FAILED, work);
  await refreshLibrary();
  return outcome;
});

export const hostPlace = ({ state }) => ({ role: 'host', sessionId: state.session.id });

/** The value is the new session's place. It is saved whole, with all that `commands` put in it, or not at all. */
export const createSession = (name, commands = []) =>
  changeLibrary('create a session', async () => {
    const { key, record } = newHostRecord(name, env, commands);
    await saveHostRecord(key, record);
    return done(hostPlace(record));
  });

/** `choices` are `{name, withClass}`. The value is the copy's place. */
export const copySession = (place, choices) =>
  changeLibrary('copy a session', async () => {
    const original = runningAt(place)?.tablet.getView() ?? (await readSaved(place));
    if (!original) return refused('This session is no longer on this tablet.');
    const { key, record } = hostRecordLike(original.state, choices, env);
    await saveHostRecord(key, record);
    // Running it once gives the server its copy.
    return whileRunning(hostPlace(record), () => done(hostPlace(record)));
  });

export const renameSession = (place, name) =>
  changeLibrary('rename a session', () =>
    whileRunning(place, async (tablet) => {
      const oldName = tablet.getView().state.session.name;
      const outcome = outcomeOf(tablet.act('settingsChanged', { name }));
      if (isRefused(outcome) || (await tablet.saved())) return outcome;
      tablet.act('settingsChanged', { name: oldName });
      return refused(STORAGE_FAILED, 'failed');
    }),
  );

export const deleteSession = (place) =>
  changeLibrary('delete a session', async () => {
    if ((await readSummary(place)).queuedResults > 0) return refused('This tablet has results still to send.');
    await whileDiscarded(place, () => eraseSaved(place));
    setRoute(saveName(place), undefined);
    return done();
  });
