import { absenceRefusal, busyRefusal, courtRefusal, matchupRefusal, sideRefusal } from '@scorer/core/rules/eligibility';
import { fullName } from '@scorer/core/rules/names';
import { courtOf, playerOf } from '@scorer/core/session/state';
import { useState } from 'react';
import { explain } from '../../stores/outcome';
import { useStateBetweenTaps } from '../../stores/session.store';
import { layout } from '../../styles/theme';
import { Banner } from '../ui/Banner';
import { Scroller } from '../ui/Screen';
import { Stack } from '../ui/Stack';
import { Stepper } from '../ui/Stepper';
import { Type } from '../ui/Type';
import { useBets } from './Bets';
import { courtChoices, firstPlayerChoices, opponentChoices, playerTitles } from './choices';
import { MatchSummary } from './MatchSummary';
import { SteadyChoices } from './SteadyChoices';

/** For each of the three picks, why it no longer holds: other tablets take courts and players meanwhile. */
const lapses = (session, court, a, b) => [
  courtRefusal(court),
  sideRefusal(a, 'A', session) ?? absenceRefusal(a) ?? busyRefusal(a),
  matchupRefusal(a, b, session) ?? absenceRefusal(b) ?? busyRefusal(b),
];

/** The steps of New Match, from the court to Start match. It fills its parent, and scrolls. `courtId` is optional. */
export function MatchPicker({ courtId, onStarted }) {
  const state = useStateBetweenTaps();
  const [picks, setPicks] = useState([courtId]);
  const [started, setStarted] = useState(false);
  const { session } = state;
  const bets = useBets(session);
  const [court, a, b] = [courtOf(state, picks[0]), playerOf(state, picks[1]), playerOf(state, picks[2])];
  const reasons = started ? [] : lapses(session, court, a, b);
  const step = [0, 1, 2].find((index) => reasons[index]) ?? 3;

  const titles = ['Choose a court', ...playerTitles(session), 'Ready to play'];
  const labels = [
    step > 0 && court ? `Court ${court.number}` : 'Court',
    step > 1 ? fullName(a) : 'Player 1',
    step > 2 ? fullName(b) : 'Opponent',
    'Start',
  ];
  const choices = [() => courtChoices(state), () => firstPlayerChoices(state), () => opponentChoices(state, a)][
    step
  ]?.();

  function choose(id) {
    const next = [...picks];
    next[step] = id;
    if (step === 1) next[2] = undefined;
    setPicks(next);
  }

  function handOver(matchId) {
    setStarted(true);
    onStarted(matchId);
  }

  return (
    <Stack gap={0.5} style={layout.fill}>
      <Stepper labels={labels} current={step} onBackTo={(index) => setPicks(picks.slice(0, index))} />
      <Scroller key={step}>
        <Type variant="heading">{titles[step]}</Type>
        {picks[step] ? <Banner tone="warning" title={explain(reasons[step])} detail="Choose again." /> : null}
        {choices ? (
          <SteadyChoices choices={choices} keepOrder={step === 0} onChoose={choose} />
        ) : (
          <MatchSummary
            session={session}
            courtId={picks[0]}
            players={[a, b]}
            bets={bets}
            started={started}
            onStarted={handOver}
          />
        )}
      </Scroller>
    </Stack>
  );
}
