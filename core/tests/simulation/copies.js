// Holds the laptop's copy to the host, and the host to what the copy has held. Every other lesson has a laptop.
import assert from 'node:assert/strict';

export const isCopyCurrent = ({ laptop, teacher }) => !laptop || teacher.view().copyStatus === 'current';

export function noteCopy({ laptop, sessionId, diary }) {
  if (laptop) diary.copies.push(laptop.readCopy(sessionId));
}

/** A corrected result may be counted, or may wait in the teacher's list after a merge, beside another record of its match. */
function showsCorrection({ history, refused }, matchId, score) {
  const counted = history.find(({ id }) => id === matchId);
  if (!score) return counted?.status === 'deleted';
  const candidates = [...(counted ? [counted] : []), ...refused.filter(({ id }) => id === matchId)];
  return candidates.some(({ scoreA, scoreB }) => scoreA === score.scoreA && scoreB === score.scoreB);
}

function showsPupil({ players }, entry) {
  const player = players.find(({ id }) => id === entry.id);
  return Boolean(player) && Object.entries(entry).every(([field, value]) => player[field] === value);
}

/** Call when all is quiet. */
export async function checkCopies(world) {
  const { laptop, sessionId, teacher, diary } = world;
  if (!laptop) return;
  const state = teacher.state();
  assert(isCopyCurrent(world), 'the copy is not current');
  assert.deepEqual((await laptop.readCopy(sessionId)).state, state, 'the copy differs from the host');

  const copies = (await Promise.all(diary.copies)).flatMap((record) => record?.state ?? []);
  for (const [matchId, score] of diary.corrections) {
    if (!copies.some((copy) => showsCorrection(copy, matchId, score))) continue;
    // A deleted result that only one side of a merge knew leaves no trace.
    const isGone = !score && !state.history.some(({ id }) => id === matchId);
    assert(isGone || showsCorrection(state, matchId, score), 'a correction that reached the copy was undone');
  }
  for (const entry of diary.pupils.values()) {
    if (!copies.some((copy) => showsPupil(copy, entry))) continue;
    assert(showsPupil(state, entry), 'a change to a pupil that reached the copy was undone');
  }
}
