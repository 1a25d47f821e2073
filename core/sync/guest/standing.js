import { CONNECTION, UNREACHABLE_MS } from '../connectionStates.js';
import { SILENCE_MS } from '../wire/envelope.js';

/** Owns what a guest knows of how it stands with the host, and tells it as one of CONNECTION. */
export function createStanding({ clock }) {
  /** The host's answer on the present channel: one of ADMISSION_STATUSES, or null. */
  let admission = null;
  /** What outlasts a channel, until the host next answers: 'removed', 'full', 'outdated' or 'otherTab'. */
  let lasting = null;
  let heardAt = clock.uptime();
  let wasEverAnswered = false;

  return {
    admission: () => admission,
    isStopped: () => lasting === 'otherTab',
    isRemoved: () => lasting === 'removed',
    /** An older host is not the one that this tablet is waiting to hear. */
    noteHeard: () => admission !== null && admission !== 'olderHost' && (heardAt = clock.uptime()),
    noteDenial: (reason) => (lasting = lasting === 'removed' && reason === 'full' ? lasting : reason),
    noteChannelGone: () => (admission = null),
    noteAdmission(status) {
      admission = status;
      if (status === 'olderHost') return;
      [heardAt, wasEverAnswered] = [clock.uptime(), true];
      lasting = status === 'removed' || status === 'otherTab' ? status : null;
    },

    /** `following` is 'subscribed', 'catchingUp' or 'unreadable'. It is live only while the host itself is heard. */
    connection(following, mayHaveSlept) {
      const silentFor = clock.uptime() - heardAt;
      if (lasting) return CONNECTION[lasting];
      if (silentFor > UNREACHABLE_MS) return CONNECTION.unreachable;
      if (admission === 'waiting' || admission === 'declined' || admission === 'full') return CONNECTION[admission];
      const isHeard = admission === 'admitted' && silentFor < SILENCE_MS;
      if (isHeard && following !== 'subscribed') return CONNECTION[following];
      if (isHeard && !mayHaveSlept) return CONNECTION.live;
      return wasEverAnswered ? CONNECTION.offline : CONNECTION.connecting;
    },
  };
}
