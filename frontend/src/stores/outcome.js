// Every action returns an outcome, or a promise of one: `{status, refusal, message, value}`.
//   status   'done'     it has happened
//            'queued'   a guest shows it, and the host has not confirmed it yet
//            'listed'   a result is kept for the teacher to check, and is not counted
//            'refused'  nothing has changed
//   refusal  a code for why it was refused or listed, or null
//   message  the same for people, or null
//   value    what the action made or found, or null
import { REFUSALS } from '@scorer/core/session/refusals';

/** The text for one of core's refusal codes, or null for none. */
export const explain = (refusal) => (refusal ? REFUSALS[refusal] : null);

export const done = (value = null) => ({ status: 'done', refusal: null, message: null, value });

export const refused = (message, refusal = null) => ({ status: 'refused', refusal, message, value: null });

/** A refusal for one of core's reasons. */
export const refusedAs = (refusal) => refused(explain(refusal), refusal);

/** A form whose fields show their own errors, so that it needs no message. */
export const FIELDS_INVALID = refused(null, 'fieldsInvalid');

export const isRefused = ({ status }) => status === 'refused';

/** The outcome of a tablet's command. The value is the id of the match that it started, if any. */
export function outcomeOf({ status, refusal, matchId = null }) {
  return { status, refusal, message: explain(refusal), value: status === 'refused' ? null : matchId };
}
