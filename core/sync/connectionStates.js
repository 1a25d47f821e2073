/** Every value of a view's `connection`. Each says whose view can have it. */
export const CONNECTION = Object.freeze({
  /** Both. A guest has all the host's news and is hearing it; a host is hearing its hub. */
  live: 'live',
  /** Both. Out of touch, and trying to get back. */
  offline: 'offline',
  /** Both. The hub, or for a guest the session, has no room. It keeps trying. */
  full: 'full',
  /** Both. The hub speaks another version of the protocol. */
  outdated: 'outdated',
  /** Both. A newer tab has this session. This one has stopped for good. */
  otherTab: 'otherTab',

  /** Host. It has no hub, and wants none. */
  alone: 'alone',
  /** Host. A newer epoch runs elsewhere, so this copy is read-only. */
  superseded: 'superseded',

  /** Guest. The host has not answered since the app started. */
  connecting: 'connecting',
  /** Guest. Admitted and hearing the host, but still fetching what it missed. */
  catchingUp: 'catchingUp',
  /** Guest. No word from the host for UNREACHABLE_MS. */
  unreachable: 'unreachable',
  /** Guest. The teacher has yet to let it in. */
  waiting: 'waiting',
  /** Guest. The teacher did not let it in. */
  declined: 'declined',
  /** Guest. The teacher removed it. It hears nothing, and still hands in its results. */
  removed: 'removed',
  /** Guest. What the host sent could not be understood. It still hands in its results. */
  unreadable: 'unreadable',
});

export const isReadOnly = (connection) => connection === CONNECTION.otherTab || connection === CONNECTION.superseded;

export const UNREACHABLE_MS = 10_000;

/** The host's answers to `join`. 'olderHost' is for a guest that holds a newer epoch, and is to prove it. */
export const ADMISSION_STATUSES = ['admitted', 'waiting', 'declined', 'full', 'removed', 'otherTab', 'olderHost'];
