import { moveHomeHub } from '../services/homeHub';
import { transportTo } from '../services/transports';
import { teacherOnly } from './lock.store';
import { done, refused } from './outcome';
import { allRunning } from './running';

const PATIENCE_MS = 10_000;

const isAnswering = (origin) =>
  new Promise((resolve) => {
    const cancel = transportTo(origin).probe((outcome) => resolve(outcome === 'answered'));
    setTimeout(() => (cancel(), resolve(false)), PATIENCE_MS);
  });

/** Sends all that this page holds to the server's new address. A page loaded from there could not read it. */
export const followServerTo = teacherOnly(async (origin) => {
  if (!(await isAnswering(origin))) return refused('No server answers at that address.');
  moveHomeHub(origin);
  for (const { link } of allRunning()) link.reroute();
  return done();
});
