import { LIMITS } from '../../limits.js';
import { playerOf } from '../state.js';
import { settingsAfter } from './setup.js';
import { ALREADY_DONE, unlessRefused } from './verdicts.js';

/** `lesson` is the number of the new one, so that a second press starts no third. Any option may change with it. */
export function lessonStarted({ session }, { lesson, settings }) {
  if (session.status === 'setup') return { refusal: 'notStarted' };
  if (lesson <= session.lesson) return ALREADY_DONE;
  if (lesson > session.lesson + 1) return { refusal: 'invalid' };
  const { changes, refusal } = settingsAfter(session, settings);
  return unlessRefused(lesson > LIMITS.lessons ? 'tooManyLessons' : refusal, 'lessonStarted', {
    lesson,
    settings: changes,
  });
}

export function registerChanged(state, payload) {
  const player = playerOf(state, payload.playerId);
  if (!player || player.removed) return { refusal: 'playerGone' };
  if (player.isAbsent === payload.isAbsent) return ALREADY_DONE;
  return unlessRefused(player.currentCourtId && payload.isAbsent ? 'playerBusy' : null, 'registerChanged', payload);
}
