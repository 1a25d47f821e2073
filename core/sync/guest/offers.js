import { missingResultsOf, offerOf, stillMissing } from '../../session/missingResults.js';

const RETRY_MS = 15_000;

/**
 * Owns the results that this guest saw on an earlier host and the present one lacks, and offers them in its turns.
 * They are apart from the queue, so that however many there are, new matches count at once.
 */
export function createOffers(saved, { clock }) {
  let missingResults = saved;
  /** 'idle', 'askedForTurn', or the results of the offer that is on its way. */
  let stage = 'idle';
  let notBefore = 0;

  return {
    missingResults: () => missingResults,
    isAwaitingAnswer: () => stage !== 'idle',
    forgetProgress: () => (stage = 'idle'),

    /** The confirmed state is going from `before` to `after`, which may lack some of its results. */
    collect(before, after) {
      const held = new Set(missingResults.map(({ submissionId }) => submissionId));
      const added = missingResultsOf(before, after).filter(({ submissionId }) => !held.has(submissionId));
      if (added.length > 0) missingResults = missingResults.concat(added);
    },

    /** Forgets those that the host has since got, from this tablet or another. */
    prune: (confirmed) => (missingResults = stillMissing(missingResults, confirmed)),

    /** The message to send now, if any. */
    takeMessage() {
      if (stage !== 'idle' || missingResults.length === 0 || clock.uptime() < notBefore) return null;
      stage = 'askedForTurn';
      return { type: 'wantsTurn' };
    },

    /** An empty offer gives the turn back. */
    takeOffer(confirmed) {
      const { payload } = offerOf(missingResults, confirmed);
      stage = payload.results;
      return { type: 'offer', ...payload };
    },

    noteVerdict({ refusal }) {
      const offered = new Set(Array.isArray(stage) ? stage.map(({ submissionId }) => submissionId) : []);
      stage = 'idle';
      if (refusal) notBefore = clock.uptime() + RETRY_MS;
      else missingResults = missingResults.filter(({ submissionId }) => !offered.has(submissionId));
    },
  };
}
