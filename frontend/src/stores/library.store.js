import { dateOf } from '@scorer/core/session/calendar';
import { activePlayers, countedResults } from '@scorer/core/session/state';
import { checkSaveFileSize, readSaveFile } from '@scorer/core/storage/saveFile';
import { unsentIn } from '@scorer/core/sync/guest/guestRecord';
import { newHostRecord, recordFromFile } from '@scorer/core/sync/host/newRecords';
import { create } from 'zustand';
import { shallow } from 'zustand/shallow';
import { hideNames } from '../services/crashScrubbing';
import { env } from '../services/environment';
import { pickFile } from '../services/files';
import { eraseSaved, openTablet, readSaved, saveHostRecord, saveName, savedPlaces } from '../services/savedSessions';
import { STORAGE_FAILED, attempt } from './attempt';
import { setRoute } from './memory.store';
import { done, isRefused, outcomeOf, refused } from './outcome';
import { onRunningChange, runUntilSent, runningAt, whileStopped } from './running';

/** The saved sessions, newest first, for Home. Null until they have been read. */
export const useLibrary = create(() => ({ entries: null, problem: null }));

/** The value is the session's record, or null if it is not saved here. */
const readRecord = (place) =>
  attempt('read a session', 'This saved session cannot be read.', async () => done(await readSaved(place)));

/** A list entry. `queuedResults` and `pending` are a guest's, as in its view. */
function summaryOf(place, { state, queuedResults = 0, pending = 0 }) {
  const { name, status, createdAt } = state.session;
  const counts = { players: activePlayers(state).length, results: countedResults(state).length };
  return { place, name, status, createdAt: dateOf(state, createdAt), queuedResults, pending, ...counts };
}

async function readSummary(place) {
  const view = runningAt(place)?.tablet.getView();
  if (view?.state) return summaryOf(place, view);
  const { value: record, message: problem } = await readRecord(place);
  if (!record) return { place, problem, createdAt: 0 };
  hideNames(record.state.players);
  return summaryOf(place, { state: record.state, ...(place.role === 'guest' && unsentIn(record)) });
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

export async function refreshLibrary() {
  const { value: places, message: problem } = await attempt('list sessions', STORAGE_FAILED, async () =>
    done(await savedPlaces()),
  );
  const entries = await Promise.all((places ?? []).map(readSummary));
  useLibrary.setState({ entries: entries.sort((a, b) => b.createdAt - a.createdAt), problem });
}

/** Changes what is saved, then the list. */
async function change(where, work) {
  const outcome = await attempt(where, STORAGE_FAILED, work);
  await refreshLibrary();
  return outcome;
}

/** Runs commands on a saved session, whether or not it is running, and answers with the first refusal, if any. */
async function command(place, commands) {
  async function perform({ tablet }) {
    const outcomes = commands.map(([type, payload]) => outcomeOf(tablet.act(type, payload)));
    if (!(await tablet.saved())) return refused(STORAGE_FAILED, 'failed');
    return outcomes.find(isRefused) ?? done();
  }
  if (runningAt(place)) return perform(runningAt(place));
  return whileStopped(place, async () => {
    const opened = await openTablet(place);
    return perform(opened).finally(opened.close);
  });
}

const hostPlace = ({ state }) => ({ role: 'host', sessionId: state.session.id });

/** The value is the new session's place. */
export const createSession = (name, commands = []) =>
  change('create a session', async () => {
    const { key, record } = newHostRecord(name, env, commands);
    await saveHostRecord(key, record);
    return done(hostPlace(record));
  });

export const renameSession = (place, name) =>
  change('rename a session', () => command(place, [['settingsChanged', { name }]]));

export const deleteSession = (place) =>
  change('delete a session', async () => {
    setRoute(saveName(place), undefined);
    await whileStopped(place, () => eraseSaved(place));
    return done();
  });

/** What opening a file would replace on this tablet: null for nothing, 'damaged', or 'different' changes. */
async function replacedBy(file) {
  const held = await readRecord(hostPlace(file));
  if (isRefused(held)) return 'damaged';
  return null;
}

/** Reads a save file that the user picks. The value is `{file, replaces}`, or null if they cancel. */
export const chooseSaveFile = () =>
  attempt('read a save file', 'The file could not be read.', async () => {
    const picked = await pickFile();
    if (!picked) return done();
    checkSaveFileSize(picked.size);
    const file = readSaveFile(await picked.text());
    return done({ file, replaces: await replacedBy(file) });
  });

/** The value is the session's place. A copy here that cannot be read is replaced like any other. */
export const openSaveFile = (file) =>
  change('open a save file', () =>
    whileStopped(hostPlace(file), async () => {
      const { value: held } = await readRecord(hostPlace(file));
      await saveHostRecord(file.key, recordFromFile(file, held, env));
      return done(hostPlace(file));
    }),
  );
