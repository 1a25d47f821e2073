// What a tablet says about its connection and its storage.

const notice = (tone, icon, title, detail) => ({ tone, icon, title, detail });

export const NOTICES = {
  storage: notice(
    'danger',
    'danger',
    'This tablet cannot save',
    'Its storage is full or failing. Keep the app open and free some space, or delete an old session on Home.',
  ),
  queued: notice(
    'warning',
    'offline',
    'Offline – result queued',
    'Keep playing. Everything is sent when the connection is back.',
  ),
  offline: notice('warning', 'offline', 'Offline – reconnecting', 'Keep playing. Other courts are shown as last seen.'),
  unreachable: notice(
    'warning',
    'offline',
    'Teacher tablet not reachable',
    'You can keep scoring. Other courts are shown as last seen.',
  ),
  paused: notice(
    'info',
    'paused',
    'Sharing paused',
    'You can finish your match. Its result is sent when the teacher resumes.',
  ),
  closed: notice('info', 'info', 'Session closed', 'These are the final standings.'),
  outdated: notice(
    'danger',
    'danger',
    'The apps are different versions',
    'Update this tablet and the teacher’s, or reload the page.',
  ),
  full: notice('warning', 'tablet', 'No room for another tablet', 'This one joins as soon as there is.'),
  removed: notice(
    'danger',
    'tablet',
    'The teacher removed this tablet',
    'Its finished results go to the teacher. Ask to be let back in.',
  ),
  waiting: notice('info', 'tablet', 'Waiting for the teacher to let this tablet in'),
  declined: notice(
    'danger',
    'tablet',
    'The teacher did not let this tablet in',
    'Ask the teacher for the session code.',
  ),
  connecting: notice('info', 'tablet', 'Connecting…'),
  notSharing: notice(
    'warning',
    'offline',
    'Not sharing: the server cannot be reached',
    'This tablet works on. Other tablets catch up when it is back.',
  ),
  superseded: notice(
    'warning',
    'tablet',
    'This session now runs on another tablet',
    'A save file was opened there, so this copy is read-only.',
  ),
};

function hostNotices({ connection }) {
  if (connection === 'offline' || connection === 'full') return ['notSharing'];
  return connection in NOTICES && connection !== 'connecting' ? [connection] : [];
}

function guestNotices({ connection, pending, state }) {
  const status = state?.session.status;
  if (connection === 'live') return status === 'live' ? [] : [status];
  if (status === 'closed') return pending > 0 ? ['closed', 'queued'] : ['closed'];
  if (connection === 'offline' || connection === 'connecting') return [pending > 0 ? 'queued' : connection];
  if (connection === 'unreachable') return pending > 0 ? ['unreachable', 'queued'] : ['unreachable'];
  return [connection in NOTICES ? connection : 'offline'];
}

/** The keys of NOTICES that apply to a tablet's view, most urgent first. */
export const noticesFor = (view) => [
  ...(view.storageFailing ? ['storage'] : []),
  ...(view.role === 'host' ? hostNotices(view) : guestNotices(view)),
];
