import { nextCourt, snapped, withCourtTurned } from '@scorer/core/session/courtPlan';
import { uuid } from '../services/environment';
import { refused, refusedAs } from './outcome';
import { currentState } from './session.store';
import { actAsTeacher } from './teacher.actions';

function setCourts(courts) {
  const outcome = actAsTeacher('courtsChanged', { courts });
  if (outcome.refusal !== 'courtBusy') return outcome;
  return refused('A court in use cannot be changed until its match is over', outcome.refusal);
}

export const removeCourt = (id) => setCourts(currentState().plan.filter((court) => court.id !== id));

export function addCourt() {
  const { plan } = currentState();
  const court = nextCourt(uuid(), plan);
  return court ? setCourts([...plan, court]) : refusedAs('courtsOverlap');
}

/** The court lands on the free cell nearest to `{x, y}`. */
export function placeCourt(id, { x, y }) {
  const { plan } = currentState();
  const placed = snapped({ ...plan.find((court) => court.id === id), x, y }, plan);
  return setCourts(plan.map((court) => (court.id === id ? placed : court)));
}

export function turnCourt(id) {
  const { plan } = currentState();
  const courts = withCourtTurned(id, plan);
  const { number } = plan.find((court) => court.id === id);
  return courts
    ? setCourts(courts)
    : refused(`There is no room to turn court ${number} here. Drag it clear first.`, 'courtsOverlap');
}

/** If another court has that number, the two swap, so numbers stay unique. */
export function renumberCourt(id, number) {
  const { plan } = currentState();
  const old = plan.find((court) => court.id === id).number;
  const numberOf = (court) => (court.id === id ? number : court.number === number ? old : court.number);
  return setCourts(plan.map((court) => ({ ...court, number: numberOf(court) })));
}
