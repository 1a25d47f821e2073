// What a tablet says about its connection and its storage.
import { CONNECTION } from '@scorer/core/sync/connectionStates';
import { moment, plural } from './format';

const notice = (tone, icon, title, detail) => ({ tone, icon, title, detail });

export const NOTICES = {
  storage: notice(
    'danger',
    'danger',
    'This tablet cannot save',
    'Its storage is full or failing. Keep the app open and free some space, or delete an old session on Home.',
  ),
  bug: notice(
    'danger',
    'danger',
    'This tablet cannot save',
    'The app has failed, not the storage. Keep it open. On the teacher’s tablet, try Save.',
  ),
  lostRecentChanges: notice(
    'danger',
    'danger',
    'Part of this tablet’s save was damaged',
    'Its latest points, and any results that it had not sent, may be missing. Check them with the teacher.',
  ),
  resultIsLate: notice(
    'warning',
    'offline',
    'Result queued – not confirmed yet',
    'Keep playing. It is safe on this tablet until the teacher’s has it.',
  ),
  catchingUp: notice('info', 'tablet', 'Catching up…', 'Keep playing. Other courts are shown as last seen.'),
  unreadable: notice(
    'danger',
    'danger',
    'This tablet cannot read the teacher’s session',
    'Its results still go to the teacher. Update the app, or reload the page.',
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
  closedLastSeen: notice('info', 'info', 'Session closed', 'These are the standings as last seen.'),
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
    'The teacher can still let it in, under Tablets.',
  ),
  connecting: notice('info', 'tablet', 'Connecting…'),
  notSharing: notice(
    'warning',
    'offline',
    'Not sharing: the server cannot be reached',
    'This tablet works on. Other tablets catch up when it is back.',
  ),
  noPort: notice(
    'warning',
    'offline',
    'Not sharing: this tablet cannot accept connections',
    'It works on, and keeps trying. If this lasts, restart the app or use a server.',
  ),
  unannounced: notice(
    'warning',
    'tablet',
    'Other tablets may not find this session by themselves',
    'Have them scan the QR code. On an iPad or iPhone, allow Local Network for this app in Settings.',
  ),
  superseded: notice(
    'warning',
    'tablet',
    'This session now runs on another tablet',
    'A save file or the server’s copy was opened there, so this copy is read-only. Whatever that one lacks goes to it while the session is open on both.',
  ),
  copyFull: notice(
    'warning',
    'warning',
    'The server has no room for its copy',
    'Free some disk space on it, or delete old copies through the teacher’s link.',
  ),
  copyFailing: notice(
    'warning',
    'warning',
    'The server cannot save its copy',
    'Check its data folder. Until then, use Save to keep a file.',
  ),
  copyUnreadable: notice(
    'warning',
    'warning',
    'The server cannot read its copy',
    'It is left as it is. Update the server, or delete the copy through the teacher’s link.',
  ),
  fromFile: notice(
    'warning',
    'file',
    'Opened from a file',
    'No newer copy has been reached. Results that tablets bring back are listed for you to count.',
  ),
  merged: notice(
    'info',
    'file',
    'Two copies of this session were brought together',
    'Both had changes. Any results that only one held are listed for you to count.',
  ),
};

/** Why Join has not got in so far: the lookup's connection, or its refusal of the code. */
export const JOIN_PROBLEMS = {
  notFound: notice(
    'danger',
    'danger',
    'Session not found',
    'Check the code on the teacher’s Live Board, and that the session has started.',
  ),
  tooManyTries: notice('danger', 'danger', 'Too many tries', 'Check the code. This tablet tries it again in a moment.'),
  offline: notice(
    'danger',
    'danger',
    'Cannot reach the teacher’s tablet or the server',
    'Still trying. Check that this tablet is on the same Wi-Fi as the teacher.',
  ),
  full: NOTICES.full,
  outdated: NOTICES.outdated,
};

const COPY_PROBLEMS = { full: 'copyFull', failing: 'copyFailing', unreadable: 'copyUnreadable' };
const ORIGINS = { file: 'fromFile', merged: 'merged' };

function hostNotices({ connection, state, copyStatus, origin }, hubStatus) {
  const isCutOff = connection === CONNECTION.offline || connection === CONNECTION.full;
  const aboutConnection = isCutOff ? state.session.status !== 'setup' && 'notSharing' : connection;
  return [aboutConnection, hubStatus, COPY_PROBLEMS[copyStatus], ORIGINS[origin?.kind]].filter((key) => key in NOTICES);
}

function guestNotices({ connection, pending, resultIsLate, state }) {
  const status = state?.session.status;
  const late = resultIsLate ? ['resultIsLate'] : [];
  const queued = pending > 0 ? ['queued'] : [];
  if (connection === CONNECTION.live) return status === 'live' ? late : [status, ...late];
  if (connection === CONNECTION.otherTab) return [];
  const isOutOfTouch = [CONNECTION.offline, CONNECTION.connecting, CONNECTION.unreachable].includes(connection);
  if (!isOutOfTouch) return [connection, ...late];
  if (status === 'closed') return ['closedLastSeen', ...queued];
  return connection === CONNECTION.unreachable || pending === 0 ? [connection, ...queued] : queued;
}

/** The keys of NOTICES that apply to a tablet's view and to the hub inside it, if any, most urgent first. */
export const noticesFor = (view, hubStatus = null) => [
  ...(view.saveFailure ? [view.saveFailure] : []),
  ...(view.lostRecentChanges ? ['lostRecentChanges'] : []),
  ...(view.role === 'host' ? hostNotices(view, hubStatus) : guestNotices(view)),
];

/** Whether the hub inside this tablet runs with no port open. */
export const lacksPort = (hubStatus) => hubStatus === 'opening' || hubStatus === 'noPort';

/** Whether a guest has had results to send for longer than the Wi-Fi usually drops out. */
export const isStranded = ({ connection, queuedResults }) => connection === CONNECTION.unreachable && queuedResults > 0;

const STRANDED_ADVICE =
  'Keep playing, and do not close the app. If this lasts, ask the teacher whether the address has changed.';

/** One of NOTICES, with the figures that the view adds to it. */
export function noticeIn(view, key) {
  const { origin, queuedResults } = view;
  if (key === 'fromFile' && origin)
    return { ...NOTICES.fromFile, title: `Opened from a file saved ${moment(origin.date)}` };
  if (key !== 'queued' || queuedResults === 0) return NOTICES[key];
  const advice = isStranded(view) ? STRANDED_ADVICE : NOTICES.queued.detail;
  return { ...NOTICES.queued, detail: `${plural(queuedResults, 'result')} to send. ${advice}` };
}
