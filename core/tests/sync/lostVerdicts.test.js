import { createSessionStorage } from '../../storage/sessionStorage.js';
import { createGuestRecord } from '../../sync/guest/guestRecord.js';
import { allAgree, createClassroom } from '../support/classroom.js';
import { board, finish, score, start } from '../support/moves.js';

/** The guest is back for only `contactMs` while another match has its player. Returns its match's score at the end. */
async function scoreAfterBriefContact(contactMs) {
  const { teacher, addGuest, link, clock, pass } = await createClassroom();
  const guest = await addGuest();
  guest.transport.cut('reset');
  const other = start(teacher, 'A-C', 2);
  score(guest, start(guest, 'A-B'), 7, 4);
  Object.assign(link, { kbit: 20, roundTripMs: 40 });
  guest.transport.restore();
  await pass(contactMs);
  guest.transport.cut('reset');
  finish(teacher, other);
  await pass(1000);
  guest.transport.restore();
  await clock.until(() => allAgree(teacher, [guest]), 20_000);
  const kept = guest.view().rolledBackMatches.map(({ match }) => `A ${match.scoreA}-${match.scoreB} B`);
  return [...board(teacher).map((line) => line.replace('court-1: ', '')), ...kept].join();
}

test('a match whose start is refused keeps its points, whenever the link is cut', async () => {
  const scores = new Set();
  for (let contactMs = 100; contactMs < 1500; contactMs += 20) scores.add(await scoreAfterBriefContact(contactMs));
  expect([...scores]).toEqual(['A 7-4 B']);
});

test('a score that was judged before the verdict on its start arrived is sent again with that start', async () => {
  const { teacher, addGuest, pass, sessionId, env } = await createClassroom();
  const guest = await addGuest();
  guest.transport.cut('reset');
  start(teacher, 'A-C', 2);
  const matchId = start(guest, 'A-B');
  score(guest, matchId, 7, 4);
  await pass();
  const sessionStorage = createSessionStorage('guest', sessionId, { ...env, storage: guest.disk });
  const own = createGuestRecord({ record: await sessionStorage.read(), sessionStorage, deviceId: guest.id }, env);

  own.queue.takeMessage(() => true);
  own.taps.takeNumbers(own.queue.hasUnsentFor);
  own.confirm({ state: teacher.state(), confirmedUpTo: 1 });
  own.forgetProgress();
  expect(own.queue.takeMessage(() => true)).toMatchObject([{ type: 'matchStarted' }]);
  expect(own.taps.takeNumbers(own.queue.hasUnsentFor).slice(1, 3)).toEqual([7, 4]);
});
