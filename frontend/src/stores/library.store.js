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
import { runningAt, whileStopped } from './running';
import { explain } from './session.store';

/** The saved sessions, newest first, for Home. Null until they have been read. */
export const useLibrary = create(() => ({ entries: null, problem: null }));

async function summaryOf(place) {
  await runningAt(place)?.tablet.saved();
  const { value: record, problem } = await attempt(() => readSaved(place), 'This saved session cannot be read.');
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
  const { value: places = [], problem = null } = await attempt(savedPlaces, STORAGE_FAILED);
  const entries = await Promise.all(places.map(summaryOf));
  useLibrary.setState({ entries: entries.sort((a, b) => b.createdAt - a.createdAt), problem });
}

/** Changes what is saved, then the list. Resolves to `{value}` or `{problem}`. */
async function change(work) {
  const outcome = await attempt(work, STORAGE_FAILED);
  await refreshLibrary();
  return outcome;
}

/** Runs commands on a saved session, whether or not it is running, and returns the reason if one is refused. */
async function command(place, commands) {
  async function perform({ tablet }) {
    const refusal = commands.map(([type, payload]) => tablet.act(type, payload)).find(Boolean);
    return (await tablet.saved()) ? explain(refusal) : STORAGE_FAILED;
  }
  if (runningAt(place)) return perform(runningAt(place));
  return whileStopped(place, async () => {
    const opened = await openTablet(place);
    return perform(opened).finally(opened.close);
  });
}

const hostPlace = ({ state }) => ({ role: 'host', sessionId: state.session.id });

export const createSession = (name, commands = []) =>
  change(async () => {
    const { key, record } = newHostRecord(name, env);
    await saveHostRecord(key, record);
    await command(hostPlace(record), commands);
    return hostPlace(record);
  });

export async function renameSession(place, name) {
  const { value, problem } = await change(() => command(place, [['settingsChanged', { name }]]));
  return problem ?? value;
}

export async function deleteSession(place) {
  setRoute(saveName(place), undefined);
  return (await change(() => whileStopped(place, () => eraseSaved(place)))).problem;
}

/** Reads a save file that the user picks. The value is `{file, replaces}`: null, 'older', 'newer' or 'damaged'. */
export const chooseSaveFile = () =>
  attempt(async () => {
    const picked = await pickFile();
    if (!picked) return null;
    checkSaveFileSize(picked.size);
    const file = readSaveFile(await picked.text());
    const { value: held, problem } = await attempt(() => readSaved(hostPlace(file)), STORAGE_FAILED);
    return { file, replaces: problem ? 'damaged' : held && (isNewerThanFile(held, file) ? 'newer' : 'older') };
  }, 'The file could not be read.');

export const openSaveFile = (file) =>
  change(() =>
    whileStopped(hostPlace(file), async () => {
      const held = await readSaved(hostPlace(file)).catch(() => null);
      await saveHostRecord(file.key, recordFromFile(file, held, env));
      return hostPlace(file);
    }),
  );
