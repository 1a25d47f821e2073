// Why a rolled-back match is stopped, worked out from the present state. The reason that it stopped may be long gone.
import { capRefusal } from '@scorer/core/rules/eligibility';
import { fullName } from '@scorer/core/rules/names';
import { samePair } from '@scorer/core/session/decide/conflicts';
import { REFUSALS } from '@scorer/core/session/refusals';
import { countedResults, courtOf, matchOnCourt, playersOf } from '@scorer/core/session/state';
import { foreseeResult, restartRefusal } from '@scorer/core/sync/tablet';
import { matchLine } from '../text/labels';
import { currentTablet } from './session.store';

const courtName = (state, courtId) => `court ${courtOf(state, courtId).number}`;

/** What stops the match, leaving its court for last: moving helps only if nothing else does. */
function presentRefusal(state, match) {
  const refusal = restartRefusal(currentTablet(), match);
  const isAboutCourt = refusal === 'courtBusy' || refusal === 'courtGone';
  if (refusal && !isAboutCourt) return refusal;
  if (state.session.status === 'paused') return 'paused';
  const freeCourt = isAboutCourt && state.courts.find((court) => !court.occupiedByMatchId);
  return (freeCourt && restartRefusal(currentTablet(), match, freeCourt.id)) || refusal;
}

/** The same two players in another record of what is probably this match. */
function scoredElsewhere({ state, deviceId }, match) {
  const live = state.live.find((other) => samePair(match, other));
  if (live) {
    const scorer = live.deviceId === deviceId ? 'This tablet' : 'Another tablet';
    const names = playersOf(state, live).map(fullName).join(' and ');
    const refusal = live.id === match.id ? 'notYourMatch' : live.courtId === match.courtId ? 'courtBusy' : 'playerBusy';
    const detail = `${scorer} is scoring ${names} on ${courtName(state, live.courtId)}.`;
    return { title: REFUSALS[refusal], detail, step: 'discard' };
  }
  const isIt = (result) => result.id === match.id || (samePair(match, result) && result.endedAt > match.startedAt);
  const result = countedResults(state).findLast(isIt);
  return result && { title: 'These two have a result', detail: `${matchLine(state, result)} counts.`, step: 'discard' };
}

function obstacle(state, match, players) {
  const refusal = presentRefusal(state, match);
  const says = (step, detail) => ({ title: REFUSALS[refusal], detail, step });
  switch (refusal) {
    case null:
      return {
        title: 'This match can carry on',
        detail: `Both players and ${courtName(state, match.courtId)} are free.`,
        step: 'resume',
      };
    case 'courtBusy': {
      const names = playersOf(state, matchOnCourt(state, match.courtId)).map(fullName).join(' and ');
      return says('move', `${names} are playing on ${courtName(state, match.courtId)}.`);
    }
    case 'courtGone':
      return says('move', 'Carry on at this score on another court.');
    case 'playerBusy': {
      const busy = players.find((player) => player.currentCourtId);
      return says(
        'wait',
        `${fullName(busy)} is playing on ${courtName(state, busy.currentCourtId)}. Wait for that match to end.`,
      );
    }
    case 'paused':
      return says('wait', 'Wait for the teacher to share again.');
    case 'playerCapped':
    case 'noChallengesLeft': {
      const capped = players.find((player, index) => capRefusal(player, 'AB'[index], state.session));
      return says('send', capped ? `${fullName(capped)} cannot start another match.` : 'It cannot carry on.');
    }
    case 'playerAbsent':
      return says('wait', `${fullName(players.find((player) => player.isAbsent))} is marked absent. Ask the teacher.`);
    case 'playerGone':
      return says('send', `${fullName(players.find((player) => player.removed) ?? players[0])} can no longer play.`);
    default:
      return says('send', 'This match cannot carry on.');
  }
}

/**
 * `{title, detail, step, canSend, canEnd}` for one of the view's `rolledBackMatches`.
 *   step     the next step: 'resume', 'move', 'wait', 'send' (to the teacher) or 'discard'
 *   canSend  whether its score would be listed for the teacher, and so not count unseen
 *   canEnd   whether it was played to the end, and would count as it stands
 */
export function stoppedMatchFacts(view, { match, players }) {
  const { state } = view;
  const facts = scoredElsewhere(view, match) ?? obstacle(state, match, playersOf(state, match, players));
  const { refusal, isListed } = foreseeResult(currentTablet(), match);
  const isFinished = Math.max(match.scoreA, match.scoreB) >= state.session.winningScore;
  return {
    ...facts,
    step: facts.step === 'send' && !isListed ? 'discard' : facts.step,
    canSend: isListed,
    canEnd: isFinished && !refusal && facts.step !== 'discard',
  };
}
