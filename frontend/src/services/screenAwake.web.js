// Only HTTPS and localhost pages have a wake lock. Any other plays a silent video out of sight, which a browser allows
// only after a tap. A hidden page loses either, so both are asked for again on its return and on every tap.
import { reportError } from './errorReports';

const TAPS = ['touchend', 'click'];
const EVENTS = ['visibilitychange', ...TAPS];
const report = (error) => reportError(error, 'keep awake');

let holders = 0;
let wakeLock = null;
let video = null;
let isAsking = false;
let wasTapped = false;
for (const name of TAPS) document.addEventListener(name, () => (wasTapped = true), { capture: true, once: true });

function release() {
  video?.disable();
  wakeLock?.release().catch(report);
  wakeLock = null;
}

async function ask() {
  if (navigator.wakeLock) {
    if (!wakeLock || wakeLock.released) wakeLock = await navigator.wakeLock.request('screen');
  } else if (wasTapped) {
    // The video is fetched no sooner than it could play, which keeps it out of a first load.
    video = new (await import('@zakj/no-sleep')).default();
    video.enable();
  }
  if (holders === 0) release();
}

function acquire() {
  if (document.hidden || isAsking) return;
  // Safari wants the call within the tap itself.
  if (video) return void (video.noSleepVideo.paused && video.enable());
  isAsking = true;
  ask()
    .catch(report)
    .finally(() => (isAsking = false));
}

/** Keeps the screen on until the returned function is called, once, by everybody who asked. */
export function keepAwake() {
  holders += 1;
  for (const name of EVENTS) document.addEventListener(name, acquire, true);
  acquire();
  return () => {
    holders -= 1;
    if (holders > 0) return;
    for (const name of EVENTS) document.removeEventListener(name, acquire, true);
    release();
  };
}
