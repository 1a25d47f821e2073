import { countedResults, playerOf } from '../../session/state.js';
import { submitMatch } from '../../sync/tablet.js';
import { allAgree, createClassroom } from '../support/classroom.js';
import { decideListed, finish, listed, play, results, score, start } from '../support/moves.js';

const nextLesson = ({ tablet }, settings = {}) => tablet.act('lessonStarted', { lesson: 2, settings });

test('a result that waited offline through Next lesson is listed, and counts in its own lesson and mode', async () => {
  const { teacher, addGuest, pass } = await createClassroom({ options: { matchCap: 1 } });
  const guest = await addGuest();
  guest.transport.cut('reset');
  play(guest, 'E>B');
  nextLesson(teacher, { mode: 'style' });
  guest.transport.restore();
  await pass(5000);
  expect(listed(teacher)).toEqual(['E 21-10 B: lessonOver']);

  decideListed(teacher, true);
  await pass();
  expect(countedResults(guest.state())).toMatchObject([{ lesson: 1, options: { mode: 'atp' }, deltaA: 13 }]);
  expect(playerOf(guest.state(), 'E')).toMatchObject({ points: 1013, matchesPlayed: 1, capUsed: 0 });
  expect(allAgree(teacher, [guest])).toBe(true);
});

test('a match counted as it stood counts once when its tablet brings the final score', async () => {
  const { teacher, addGuest, pass } = await createClassroom();
  const guest = await addGuest();
  const match = start(guest, 'E>B');
  score(guest, match, 12, 9);
  await pass();
  guest.transport.cut('reset');
  finish(guest, match, 21, 15);
  submitMatch(teacher.tablet, teacher.state().live[0]);
  nextLesson(teacher);
  guest.transport.restore();
  await pass(5000);
  expect([results(teacher), listed(teacher)]).toEqual([['E 12-9 B'], ['E 21-15 B: lessonOver']]);
  decideListed(teacher, true);
  expect(results(teacher)).toEqual(['E 21-15 B']);
});

test('a pupil marked absent while their result was on its way keeps it', async () => {
  const { teacher, addGuest, pass } = await createClassroom();
  const guest = await addGuest();
  guest.transport.cut('reset');
  play(guest, 'E>B');
  teacher.tablet.act('registerChanged', { playerId: 'E', isAbsent: true });
  guest.transport.restore();
  await pass(5000);
  expect(results(teacher)).toEqual(['E 21-10 B']);
  expect(() => start(guest, 'E>A')).toThrow('playerAbsent');
});
