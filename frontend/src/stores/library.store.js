import { carriesResult } from '@scorer/core/session/decide/index';
import { checkSaveFileSize, readSaveFile } from '@scorer/core/session/saveFile';
import { activePlayers, countedResults } from '@scorer/core/session/state';
import { isNewerThanFile, newHostRecord, recordFromFile } from '@scorer/core/sync/host/record';
import { create } from 'zustand';
import { hideNames } from '../services/crashScrubbing';
import { env } from '../services/environment';
import { pickFile } from '../services/files';
import { eraseSaved, openTablet, readSaved, saveHostRecord, saveName, savedPlaces } from '../services/savedSessions';
import { STORAGE_FAILED, attempt } from './attempt';
import { setRoute } from './memory.store';
import { done, isRefused, outcomeOf, refused } from './outcome';
import { runningAt, whileStopped } from './running';

/** The saved sessions, newest first, for Home. Null until they have been read. */
export const useLibrary = create(() => ({ entries: null, problem: null }));

/** The value is the session's record, or null if it is not saved here. */
const readRecord = (place) =>
  attempt('read a session', 'This saved session cannot be read.', async () => done(await readSaved(place)));

async function summaryOf(place) {
  await runningAt(place)?.tablet.saved();
  const { value: record, message: problem } = await readRecord(place);
  if (!record) return { place, problem, createdAt: 0 };
  const { state, extra } = record;
  const { name, status, createdAt } = state.session;
  hideNames(state.players);
  const queued = extra.queue?.filter(carriesResult).length ?? 0;
  return {
    place,
    name,
    status,
    createdAt,
    queued,
    players: activePlayers(state).length,
    results: countedResults(state).length,
  };
}

export async function refreshLibrary() {
  const { value: places, message: problem } = await attempt('list sessions', STORAGE_FAILED, async () =>
    done(await savedPlaces()),
  );
  const entries = await Promise.all((places ?? []).map(summaryOf));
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
    const { key, record } = newHostRecord(name, env);
    await saveHostRecord(key, record);
    const outcome = await command(hostPlace(record), commands);
    return isRefused(outcome) ? outcome : done(hostPlace(record));
  });

export const renameSession = (place, name) =>
  change('rename a session', () => command(place, [['settingsChanged', { name }]]));

export const deleteSession = (place) =>
  change('delete a session', async () => {
    setRoute(saveName(place), undefined);
    await whileStopped(place, () => eraseSaved(place));
    return done();
  });

/** What opening a file would replace on this tablet: null, 'older', 'newer' or 'damaged'. */
async function replacedBy(file) {
  const held = await readRecord(hostPlace(file));
  if (isRefused(held)) return 'damaged';
  if (!held.value) return null;
  return isNewerThanFile(held.value, file) ? 'newer' : 'older';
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
