import { create } from 'zustand';

/**
 *   known          the matches that this tablet's users know it is scoring. Any other of its matches is news.
 *   formerScorers  for each match that the teacher took over, the tablet that had it
 */
export const useHandOvers = create(() => ({ known: [], formerScorers: {} }));

export const markKnown = (matchId) =>
  useHandOvers.setState(({ known }) => ({ known: known.includes(matchId) ? known : [...known, matchId] }));

/** A match that leaves this tablet is news again if it comes back. */
export const keepKnown = (matchIds) =>
  useHandOvers.setState(({ known }) => ({ known: known.filter((id) => matchIds.includes(id)) }));

export const noteFormerScorer = (matchId, deviceId) =>
  useHandOvers.setState(({ formerScorers }) => ({ formerScorers: { ...formerScorers, [matchId]: deviceId } }));
