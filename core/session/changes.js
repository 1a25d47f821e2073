// What a copy of the session lacks. It is worked out from the revisions that the state itself carries, so it needs no
// log, survives a restart, and holds only the last of each match's taps.
import * as z from '../libraries/zod.js';
import { commonRevision, versionOf } from './epochs.js';
import { latestAbandoned } from './reducer.js';
import { historyIsPlayable, referencesAreValid, soundStateOf } from './references.js';
import { WHOLE_PARTS, checked, count, id, score, sessionSource, wholeParts } from './schemas.js';
import { liveScoresOf, replayed, timeOf, withHistory, withLiveScores, withOccupancy } from './state.js';

const { changedAt, live, history, refused, abandoned } = sessionSource.shape;

const changesSchema = z.object({
  epoch: count,
  revision: count,
  // Missing if nothing has happened.
  scores: z.optional(z.array(score)),
  // Missing if only taps have happened.
  structure: z.optional(
    z.object({
      // The copy keeps the history that it had at this revision. Null for a snapshot, which needs no copy.
      since: z.nullable(count),
      // Whether all else is sent in full, because the copy has changes of its own, or there is none.
      isWhole: z.boolean(),
      structureRevision: count,
      changedAt,
      parts: z.partial(wholeParts),
      // Each list holds only the entries that the copy lacks.
      ...{ live, history, refused, abandoned },
      liveIds: z.array(id),
      // Where each of `history` stands in the whole of it. Empty for a snapshot.
      places: z.array(count),
      fingerprint: count,
    }),
  ),
});

/** Differs between two histories that took different turns, as when a tablet is restored from a backup. */
const fingerprintOf = (entries) => entries.reduce((sum, entry) => (sum * 31 + entry.revision + timeOf(entry)) % 1e9, 0);

function structureSince(state, since, isWhole) {
  const isNews = (revision) => isWhole || revision > since;
  const news = (list) => list.filter((entry) => isNews(entry.revision));
  const places = [];
  if (since !== null) state.history.forEach((entry, place) => entry.revision > since && places.push(place));
  const changedParts = WHOLE_PARTS.filter((part) => isNews(state.changedAt[part]));
  return {
    since,
    isWhole,
    structureRevision: state.structureRevision,
    changedAt: state.changedAt,
    parts: Object.fromEntries(changedParts.map((part) => [part, state[part]])),
    live: news(state.live),
    history: since === null ? state.history : places.map((place) => state.history[place]),
    refused: isNews(state.changedAt.refusedRemoved) ? state.refused : news(state.refused),
    abandoned: news(state.abandoned),
    liveIds: state.live.map((match) => match.id),
    places,
    fingerprint: fingerprintOf(state.history),
  };
}

/** What a copy at version `held` lacks of `state`. With a `held` of null, that is a snapshot. */
export function changesSince(state, held) {
  const since = held && commonRevision(state, held);
  const isWhole = since === null || since < held.revision;
  if (!isWhole && since === state.revision) return versionOf(state);
  const changes = { ...versionOf(state), scores: liveScoresOf(state) };
  if (!isWhole && state.structureRevision <= since) return changes;
  return { ...changes, structure: structureSince(state, since, isWhole) };
}

function mergedHistory(held, { since, history: sent, places }) {
  const sentIds = new Set(sent.map((entry) => entry.id));
  const kept = held.history.filter((entry) => entry.revision <= since && (entry.player || !sentIds.has(entry.id)));
  const merged = [];
  let [nextKept, nextSent] = [0, 0];
  while (nextKept < kept.length || nextSent < sent.length) {
    const takesSent = nextSent < sent.length && (places[nextSent] === merged.length || nextKept === kept.length);
    merged.push(takesSent ? sent[nextSent++] : kept[nextKept++]);
  }
  return merged;
}

function withStructure(held, structure) {
  const { since, isWhole, parts } = structure;
  const kept = isWhole ? { live: [], refused: [], abandoned: [] } : held;
  const matches = [...structure.live, ...kept.live];
  const source = {
    ...held,
    ...parts,
    structureRevision: structure.structureRevision,
    changedAt: structure.changedAt,
    live: structure.liveIds.map((matchId) => matches.find((match) => match.id === matchId)),
    refused: structure.changedAt.refusedRemoved > since ? structure.refused : kept.refused.concat(structure.refused),
    abandoned: latestAbandoned(kept.abandoned.concat(structure.abandoned)),
    history: since === null ? structure.history : mergedHistory(held, structure),
  };
  const isComplete = source.live.every(Boolean) && WHOLE_PARTS.every((part) => source[part]);
  if (!isComplete || fingerprintOf(source.history) !== structure.fingerprint) return null;
  if (since === null) return soundStateOf(source);
  if (!historyIsPlayable(source)) return null;
  const startsAfresh = parts.roster || parts.session;
  const state = startsAfresh ? replayed(source) : withHistory({ ...source, history: held.history }, source.history);
  return referencesAreValid(withOccupancy(state)) ? withOccupancy(state) : null;
}

/** The state that `changes` bring a copy to, or null if they are malformed or do not fit it. `held` may be null. */
export function applyChanges(held, unchecked) {
  const changes = checked(changesSchema, unchecked);
  if (!changes || (!held && !(changes.structure?.since === null && changes.structure.isWhole))) return null;
  const { epoch, revision, scores, structure } = changes;
  if (!scores) return !structure && revision === held.revision ? { ...held, epoch } : null;
  const state = structure ? withStructure(held, structure) : held;
  if (!state || scores.length !== 2 * state.live.length) return null;
  return { ...withLiveScores(state, scores), epoch, revision };
}
