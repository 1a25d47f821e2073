// Only HTTPS and localhost pages have a wake lock. Any other plays a silent video out of sight, which a browser allows
// only after a tap. A hidden page loses either, so both are asked for again on its return and on every tap.
import { reportError } from './errorReports';

const TAPS = ['touchend', 'click'];
const report = (error) => reportError(error, 'keep awake');

let holders = 0;
let wakeLock = null;
let video = null;
let isAsking = false;
let wasTapped = false;

function release() {
  video?.disable();
  wakeLock?.release().catch(report);
  wakeLock = null;
}

async function takeWakeLock() {
  if (!wakeLock || wakeLock.released) wakeLock = await navigator.wakeLock.request('screen');
  if (holders === 0) release();
}

function playIfWanted() {
  if (holders > 0 && wasTapped && video.noSleepVideo.paused) video.enable();
}

async function fetchVideo() {
  video = new (await import('@zakj/no-sleep')).default();
  // Safari plays a video only within a tap, or later if it was once loaded within one.
  const allowLater = () => holders === 0 && video.noSleepVideo.load();
  document.addEventListener('click', allowLater, { capture: true, once: true });
  playIfWanted();
}

function acquire() {
  if (document.hidden || isAsking) return;
  if (video) return playIfWanted();
  isAsking = true;
  (navigator.wakeLock ? takeWakeLock() : fetchVideo()).catch(report).finally(() => (isAsking = false));
}

function onTapOrReturn({ type }) {
  wasTapped ||= TAPS.includes(type);
  if (holders > 0) acquire();
}

for (const name of ['visibilitychange', ...TAPS]) document.addEventListener(name, onTapOrReturn, true);
// The teacher's last tap may be Start session, so the video has to be here before that.
if (!navigator.wakeLock) acquire();

/** Keeps the screen on until the returned function is called, once, by everybody who asked. */
export function keepAwake() {
  holders += 1;
  acquire();
  return () => {
    holders -= 1;
    if (holders === 0) release();
  };
}
