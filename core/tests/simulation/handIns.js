// After a lesson, a teacher's tablet that was superseded during it hands in its copy.
import assert from 'node:assert/strict';
import { createVisitor } from '../../sync/visit.js';
import { allAgree } from '../support/classroom.js';
import { checkStandings } from './checks.js';
import { letClassPlayOn } from './teacher.js';

const MOST_SECONDS = 300;

function checkNothingStayedBehind(old, { history, refused, decided, players }) {
  const known = new Set([...history, ...refused, ...decided].map(({ submissionId }) => submissionId));
  const counted = history.filter(({ status }) => status === 'submitted').map(({ submissionId }) => submissionId);
  assert.equal(new Set(counted).size, counted.length, 'a hand-in doubled a result');
  for (const { status, submissionId } of old.history)
    assert(status !== 'submitted' || known.has(submissionId), 'a result stayed on the old tablet');
  for (const { id, removed } of old.players)
    assert(removed || players.some((player) => player.id === id), 'a pupil stayed on the old tablet');
}

/** Call when all agree. */
export async function checkHandIns(world) {
  const { teacher, hosts, guests, clock, hub, env } = world;
  for (const old of hosts.filter((host) => host !== teacher && host.tablet)) {
    const visitor = createVisitor({ ...old.tablet.toSaved(), handsIn: true }, env);
    visitor.connect(hub.transport());
    for (let seconds = 0; visitor.getView().pending > 0 || !allAgree(teacher, guests); seconds += 1) {
      assert(seconds < MOST_SECONDS, 'the class did not agree after a hand-in');
      await clock.advance(1000);
      world.checkStep();
      letClassPlayOn(world);
    }
    visitor.stop();
    checkStandings(teacher.state());
    checkNothingStayedBehind(old.state(), teacher.state());
  }
}
