import { changesSince } from '../../session/changes.js';
import { hasOwnChanges } from '../../session/merging.js';
import { packChanges } from '../wire/messages.js';

/**
 * A superseded teacher's tablet hands its `copy` of the session to the new host, if anything was done only there.
 * For any other guest the copy is null.
 */
export function createHandIn(copy) {
  /** 'due', 'sent' on the present channel, or 'done'. */
  let stage = copy ? 'due' : 'done';

  return {
    count: () => (stage === 'done' ? 0 : 1),
    noteTaken: () => (stage = 'done'),
    forgetProgress() {
      if (stage === 'sent') stage = 'due';
    },

    /** The message to send now, if any. `confirmed` is the host's state. */
    takeMessage(confirmed) {
      if (stage !== 'due') return null;
      stage = hasOwnChanges(copy, confirmed) ? 'sent' : 'done';
      return stage === 'sent' ? { type: 'handIn', changes: packChanges(changesSince(copy, null)) } : null;
    },
  };
}
