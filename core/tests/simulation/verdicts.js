// Holds the host to the diary: every result is there once, is refused only for a cause that really arose, is counted
// only when none did, and stands in the order in which it was played.
import assert from 'node:assert/strict';
import { pairOf } from './diary.js';

/**
 * Notes the host's first verdict on each submission as it is given: `{reason, tablet}`, the reason being null for
 * one that was counted.
 */
export function watchVerdicts(world, device) {
  const { tablet } = device;
  const { diary, clock } = world;
  let before = tablet.getView().state;
  function look() {
    const { state } = tablet.getView();
    if (state.history !== before.history || state.refused !== before.refused) {
      const fresh = [...state.history, ...state.refused].filter(({ revision }) => revision > before.revision);
      for (const result of fresh) {
        const entry = diary.submissions.find(({ submissionId }) => submissionId === result.submissionId);
        const verdict = { reason: result.reason ?? null, tablet };
        if (entry?.verdict?.tablet !== tablet && entry && !diary.decided.has(entry.submissionId)) {
          Object.assign(entry, { arrivedAt: clock.uptime(), longestDelayMs: world.longestDelayMs(), verdict });
        }
      }
    }
    before = state;
  }
  // A teacher's own submission is in the diary only once `act` has returned.
  tablet.subscribe(() => (world.isActing ? world.afterAct.add(look) : look()));
}

const playersIn = ({ playerAId, playerBId }) => [playerAId, playerBId];
const sameScore = (a, b) =>
  a.playerAId === b.playerAId
    ? a.scoreA === b.scoreA && a.scoreB === b.scoreB
    : a.scoreA === b.scoreB && a.scoreB === b.scoreA;

/** For each reason, whether the diary holds anything that could have caused it. */
function causesOf({ diary, options }, entry) {
  const { match, device, arrivedAt } = entry;
  const did = (kind, subjects) =>
    diary.deeds.some((deed) => deed.kind === kind && deed.at <= arrivedAt && subjects.includes(deed.subject));
  const others = [...diary.matches]
    .filter(([id, other]) => id !== match.id && other.startedAt <= arrivedAt)
    .map(([, other]) => other);
  const pairPlayedElsewhere = others.some(({ pair }) => pair === pairOf(match));
  const wasHandedInTwice = diary.submissions.some((other) => other !== entry && other.match.id === match.id);
  const wasTakenAway = did('ended', [match.id]) || did('closed', [null]) || did('lesson', [null]) || wasHandedInTwice;
  const isAtCap = (id) =>
    options.matchCap !== null && others.filter(({ players }) => players.includes(id)).length >= options.matchCap;
  return {
    closed: did('closed', [null]),
    lessonOver: did('lesson', [null]),
    tabletRemoved: did('tablet', [device.id]),
    matchEnded: wasTakenAway,
    notYourMatch: wasTakenAway,
    playerGone: did('player', playersIn(match)),
    differentPools: did('player', playersIn(match)),
    duplicate: pairPlayedElsewhere,
    stillBeingPlayed: pairPlayedElsewhere,
    playerCapped: playersIn(match).some(isAtCap),
    noChallengesLeft: isAtCap(match.playerAId),
  };
}

/** A result whose stamp no gap can have blurred: neither its tablet nor a host restarted, slept or had its clock set. */
const isTimedExactly = ({ diary, hosts }, { device, arrivedAt }) =>
  hosts.length === 1 && !diary.gaps.some((gap) => gap.at <= arrivedAt && [device, hosts[0]].includes(gap.device));

function checkOrder(world, counted) {
  const slackMs = 2000 + 2 * world.longestDelayMs();
  let latest = -Infinity;
  for (const entry of counted.filter(
    (one) => isTimedExactly(world, one) && !world.diary.decided.has(one.submissionId),
  )) {
    assert(entry.endedAt > latest - slackMs, 'results are not in the order in which they were played');
    latest = Math.max(latest, entry.endedAt);
  }
}

function checkNoneEnteredTwice(world, counted) {
  const marginOf = ({ longestDelayMs }) => 2500 + 2 * longestDelayMs;
  const exact = counted.filter((entry) => isTimedExactly(world, entry) && !world.diary.touched.has(entry.match.id));
  for (const late of exact.filter((entry) => entry.arrivedAt - entry.endedAt > marginOf(entry))) {
    const isRepeat = (other) =>
      other.device !== late.device &&
      pairOf(other.match) === pairOf(late.match) &&
      sameScore(other.match, late.match) &&
      other.endedAt > late.endedAt + marginOf(late) &&
      other.endedAt < late.arrivedAt;
    assert(!exact.some(isRepeat), 'a match that was entered twice counts twice');
  }
}

/** Only the teacher's own decision can take a player past the cap of a lesson. */
function checkCap({ diary, options }, { history }) {
  if (options.matchCap === null) return;
  const used = new Map();
  for (const result of history.filter(({ status, id }) => status === 'submitted' && !diary.touched.has(id))) {
    for (const id of playersIn(result).slice(0, options.format === 'normal' ? 2 : 1)) {
      const key = `${id} ${result.lesson}`;
      used.set(key, (used.get(key) ?? 0) + 1);
    }
  }
  assert(Math.max(0, ...used.values()) <= options.matchCap, 'a player is over the cap');
}

function checkClose({ diary }, counted) {
  for (const entry of counted.filter(({ submissionId }) => !diary.decided.has(submissionId))) {
    const { startedAt } = diary.matches.get(entry.match.id);
    const wasClosedMeanwhile = diary.deeds.some(
      ({ kind, at }) => ['closed', 'lesson'].includes(kind) && at > startedAt && at < entry.arrivedAt,
    );
    assert(!wasClosedMeanwhile, 'a result that waited through a close or Next lesson counts');
  }
}

/** A match in play shows its last tap, unless the app that took it has died or the teacher has stepped in. */
export function checkLiveScores({ diary, teacher, hosts }) {
  for (const { id, scoreA, scoreB } of teacher.state().live) {
    const tap = diary.lastTaps.get(id);
    if (!tap || tap.tablet !== tap.device.tablet || (tap.device === hosts[0] && tap.device !== teacher)) continue;
    // Both of the teacher's tablets may have scored this one, and a merge keeps the score that is further on.
    if (hosts.length > 1 && diary.matches.get(id)?.device === hosts[0] && tap.device === teacher) continue;
    const wasTouched = diary.deeds.some(({ subject }) => subject === id || subject === tap.device.id);
    assert(
      wasTouched || tap.score.join() === [scoreA, scoreB].join(),
      `a live score is not what was tapped: ${[scoreA, scoreB]} for ${tap.score}`,
    );
  }
}

/** Returns `{lost, doubled}`, and throws if any verdict, or the order, is wrong. */
export function checkResults(world) {
  const { diary, hosts } = world;
  const state = world.teacher.state();
  const counts = { lost: 0, doubled: 0 };
  const counted = [];
  for (const entry of diary.submissions) {
    const { submissionId, match } = entry;
    const found = [...state.history, ...state.refused].filter((result) => result.submissionId === submissionId);
    const isIntact =
      diary.touched.has(match.id) || (found[0]?.scoreA === match.scoreA && found[0]?.scoreB === match.scoreB);
    // What the teacher deleted or dismissed is not offered again, and nor is what only the old tablet ever knew.
    const mayBeGone =
      entry.isExcused ||
      diary.decided.has(submissionId) ||
      (hosts.length > 1 &&
        (diary.touched.has(match.id) ||
          entry.device === hosts[0] ||
          diary.deeds.some(({ subject }) => subject === entry.device.id)));
    if (found.length > 0 ? !isIntact : !mayBeGone) counts.lost += 1;
    if (found.length > 1) counts.doubled += 1;
    const reason = entry.verdict?.reason;
    const hostLostSomething = hosts.length > 1 || diary.gaps.some(({ device }) => device === hosts[0]);
    const isExplained =
      !reason ||
      causesOf(world, entry)[reason] ||
      hosts.length > 1 ||
      (hostLostSomething && reason === 'unknownOptions') ||
      // The teacher's app died before it could save this one, and the laptop's copy brought it back.
      (hostLostSomething && world.laptop !== null && state.ancestors.length > 0 && reason === 'missingFromCopy');
    assert(isExplained, `an honest result was refused for no cause: ${reason}`);
  }
  for (const { submissionId } of state.history) {
    const entry = diary.submissions.find((one) => one.submissionId === submissionId);
    if (entry) counted.push(entry);
  }
  checkOrder(world, counted);
  checkNoneEnteredTwice(world, counted);
  if (hosts.length === 1 && !diary.gaps.some(({ device }) => device === hosts[0])) {
    checkCap(world, state);
    checkClose(world, counted);
  }
  return counts;
}
