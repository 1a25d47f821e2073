// The session's timeline puts results in order and measures matches. It starts from the date of the session's creation
// and then runs on the host's uptime, so setting a clock never moves it. Each guest follows it on its own uptime, and
// stamps what it does. Uptime cannot see across a restart or a sleep, and those gaps are handled here.

/** The wall clock is only a guess at how long the app was closed, and a longer gap would order nothing differently. */
const LONGEST_GAP_MS = 30 * 86_400_000;
/** How far, in all, guests may push one run of the host forward. */
const MOST_LEAP_MS = 365 * 86_400_000;
const TOLERANCE_MS = 2000;

/** `saved` is a clock reading, `{time, date}`. */
function createTimeline(saved, clock) {
  const gap = Math.min(LONGEST_GAP_MS, Math.max(1, clock.now() - saved.date));
  let lead = saved.time + gap - clock.uptime();
  const now = () => Math.floor(clock.uptime() + lead);
  return { now, shift: (ms) => (lead += ms), reading: () => ({ time: now(), date: clock.now() }) };
}

export function createHostTimeline(saved, clock) {
  const { now, shift, reading } = createTimeline(saved, clock);
  let leapLeft = MOST_LEAP_MS;
  return {
    now,
    reading,
    resumedFrom: saved.time,
    /** A guest that stayed awake knows better how long the host was away. */
    keepUpWith(guestTime) {
      const leap = Math.min(leapLeft, guestTime - now());
      if (leap < TOLERANCE_MS) return;
      leapLeft -= leap;
      shift(leap);
    },
  };
}

export function createGuestTimeline(saved, clock) {
  const timeline = createTimeline(saved.clock, clock);
  let { heardAt } = saved;
  /** The last time before this tablet's latest gap, or null if it has heard the host since. */
  let gapAfter = saved.clock.time;
  let knownHostGap = null;
  let latest = timeline.now();
  let wallLead = clock.now() - clock.uptime();

  /** A wall clock that runs ahead of uptime is a sleep, or was set. Treating both as a gap is right either way. */
  function now() {
    const lead = clock.now() - clock.uptime();
    if (lead - wallLead > TOLERANCE_MS) {
      gapAfter = latest;
      timeline.shift(1);
      wallLead = lead;
    }
    wallLead = Math.min(wallLead, lead);
    return (latest = timeline.now());
  }

  /** The host's time arrives late, never early, so the highest is the best. */
  function hear(hostTime) {
    timeline.shift(Math.max(0, hostTime - now()));
    latest = timeline.now();
    heardAt = hostTime;
    gapAfter = null;
  }

  return {
    now,
    hear,
    /** Whether the tablet may have slept since it last heard the host. */
    hasGap() {
      now();
      return gapAfter !== null;
    },
    toSaved: () => ({ clock: timeline.reading(), heardAt }),
    /** The latest time that the session has surely reached. */
    certainTime() {
      const estimate = now();
      return gapAfter === null ? estimate : heardAt;
    },
    /**
     * Takes the host's time on a new connection. Returns a function that corrects this tablet's stamps, or null if
     * they are right. What happened before the latest gap, on either side, was timed forward from the last contact.
     * What happened after it is timed back from now.
     */
    meet({ now: hostTime, resumedFrom }) {
      const error = hostTime - now();
      const gaps = [gapAfter, resumedFrom === knownHostGap ? null : resumedFrom].filter((time) => time !== null);
      knownHostGap = resumedFrom;
      const [lastContact, exactUntil] = [heardAt, Math.max(heardAt, ...gaps)];
      const needsCorrecting = gaps.length > 0 && Math.abs(error) > TOLERANCE_MS;
      if (needsCorrecting) timeline.shift(error);
      hear(hostTime);
      return needsCorrecting ? (time) => (time > exactUntil ? Math.max(lastContact, time + error) : time) : null;
    },
  };
}
