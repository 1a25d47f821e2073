import { moveHomeHub } from '../services/homeHub';
import { done } from './outcome';
import { allRunning } from './running';

/** Sends all that this page holds to the server's new address. A page loaded from there could not read it. */
export function followServerTo(origin) {
  moveHomeHub(origin);
  for (const { link } of allRunning()) link.reroute();
  return done();
}
