import { persisted } from './memory.store';

const TRAILS_KEPT = 20;
const STEPS_KEPT = 200;

/**
 * Undo's history of each recent match: `{scoreA, scoreB, steps}`, a score and the steps that led to it. A step is the
 * side that won a point, 'A' or 'B', or the `{scoreA, scoreB}` that Set the score replaced.
 */
export const useTrails = persisted('trails', { trails: {} });

/** Older versions saved only the sides, from 0-0, as one string. */
function fromSides(sides) {
  const steps = [...sides];
  const scoreA = steps.filter((side) => side === 'A').length;
  return { scoreA, scoreB: steps.length - scoreA, steps };
}

/** The known steps to a match's score. There are none once another tablet or tab has changed it. */
export function stepsTo({ id, scoreA, scoreB }, { trails } = useTrails.getState()) {
  const trail = typeof trails[id] === 'string' ? fromSides(trails[id]) : trails[id];
  return trail?.scoreA === scoreA && trail.scoreB === scoreB ? trail.steps : [];
}

export function setTrail(matchId, trail) {
  const others = Object.entries(useTrails.getState().trails).filter(([id]) => id !== matchId);
  const kept = { ...trail, steps: trail.steps.slice(-STEPS_KEPT) };
  useTrails.setState({ trails: Object.fromEntries([...others.slice(1 - TRAILS_KEPT), [matchId, kept]]) });
}
