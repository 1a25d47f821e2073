import { moveHomeHub } from '../services/homeHub';
import { teacherOnly } from './lock.store';
import { done } from './outcome';
import { allRunning } from './running';

/** Sends all that this page holds to the server's new address. A page loaded from there could not read it. */
export const followServerTo = teacherOnly((origin) => {
  moveHomeHub(origin);
  for (const { link } of allRunning()) link.reroute();
  return done();
});
