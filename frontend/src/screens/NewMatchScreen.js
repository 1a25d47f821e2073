import { busyRefusal, courtRefusal, matchupRefusal, sideRefusal } from '@scorer/core/rules/eligibility';
import { fullName } from '@scorer/core/rules/names';
import { courtOf, playerOf } from '@scorer/core/session/state';
import { useState } from 'react';
import { courtChoices, firstPlayerChoices, opponentChoices } from '../components/match/choices';
import { MatchSummary } from '../components/match/MatchSummary';
import { ConnectionBanners } from '../components/session/ConnectionBanners';
import { Banner } from '../components/ui/Banner';
import { ChoiceGrid } from '../components/ui/ChoiceGrid';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { Screen, Scroller } from '../components/ui/Screen';
import { Stepper } from '../components/ui/Stepper';
import { toBoard } from '../navigation/moves';
import { explain } from '../stores/outcome';
import { useStateBetweenTaps } from '../stores/session.store';

/** For each of the three picks, why it no longer holds: other tablets take courts and players meanwhile. */
const lapses = (session, court, a, b) => [
  courtRefusal(court),
  sideRefusal(a, 'A', session) ?? busyRefusal(a),
  matchupRefusal(a, b, session) ?? busyRefusal(b),
];

export function NewMatchScreen({ navigation, route }) {
  const state = useStateBetweenTaps();
  const [picks, setPicks] = useState([route.params?.courtId]);
  const [started, setStarted] = useState(false);
  const { session } = state;
  const [court, a, b] = [courtOf(state, picks[0]), playerOf(state, picks[1]), playerOf(state, picks[2])];
  const reasons = started ? [] : lapses(session, court, a, b);
  const step = [0, 1, 2].find((index) => reasons[index]) ?? 3;
  const challenge = session.format === 'challenger';

  const titles = [
    'Choose a court',
    challenge ? 'Who is challenging?' : 'Choose player 1',
    challenge ? 'Challenge a player' : 'Choose the opponent',
    'Ready to play',
  ];
  const labels = [
    step > 0 && court ? `Court ${court.number}` : 'Court',
    step > 1 ? fullName(a) : 'Player 1',
    step > 2 ? fullName(b) : 'Opponent',
    'Start',
  ];
  const choices = [courtChoices, firstPlayerChoices, opponentChoices][step]?.(state, a);
  const choose = (id) => setPicks(Object.assign([...picks], { [step]: id }, step === 1 && { 2: undefined }));

  function onStarted(matchId) {
    setStarted(true);
    navigation.replace('Scoring', { matchId });
  }

  return (
    <Screen>
      <Header label="New match" title={titles[step]} back={toBoard(navigation)} />
      <Stepper labels={labels} current={step} onBackTo={(index) => setPicks(picks.slice(0, index))} />
      <Scroller key={step}>
        <ConnectionBanners />
        {picks[step] ? <Banner tone="warning" title={explain(reasons[step])} detail="Choose again." /> : null}
        {choices && <ChoiceGrid choices={choices} onChoose={choose} />}
        {choices?.length === 0 && (
          <EmptyState icon="players" title="There is nothing to choose" detail="Go back a step, or ask the teacher." />
        )}
        {!choices && <MatchSummary session={session} courtId={picks[0]} players={[a, b]} onStarted={onStarted} />}
      </Scroller>
    </Screen>
  );
}
