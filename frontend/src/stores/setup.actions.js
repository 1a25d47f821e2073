import { nextCourt, snapped } from '@scorer/core/session/courtPlan';
import { uuid } from '../services/environment';
import { refusedAs } from './outcome';
import { currentState } from './session.store';
import { actAsTeacher } from './teacher.actions';

export const removeCourt = (id) =>
  actAsTeacher('courtsChanged', { courts: currentState().plan.filter((court) => court.id !== id) });

export function addCourt() {
  const { plan } = currentState();
  const court = nextCourt(uuid(), plan);
  return court ? actAsTeacher('courtsChanged', { courts: [...plan, court] }) : refusedAs('courtsOverlap');
}

/** Moves or turns a court. It lands on the nearest free cell. */
export function placeCourt(id, fields) {
  const { plan } = currentState();
  const placed = snapped({ ...plan.find((court) => court.id === id), ...fields }, plan);
  return placed
    ? actAsTeacher('courtsChanged', { courts: plan.map((court) => (court.id === id ? placed : court)) })
    : refusedAs('courtsOverlap');
}

/** If another court has that number, the two swap, so numbers stay unique. */
export function renumberCourt(id, number) {
  const { plan } = currentState();
  const old = plan.find((court) => court.id === id).number;
  const numberOf = (court) => (court.id === id ? number : court.number === number ? old : court.number);
  return actAsTeacher('courtsChanged', { courts: plan.map((court) => ({ ...court, number: numberOf(court) })) });
}
