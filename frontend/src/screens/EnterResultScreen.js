import { pairRefusal } from '@scorer/core/rules/eligibility';
import { fullName } from '@scorer/core/rules/names';
import { playerOf } from '@scorer/core/session/state';
import { useState } from 'react';
import { PlayerCards, useBets } from '../components/match/Bets';
import { firstPlayerChoices, opponentChoices } from '../components/match/choices';
import { SteadyChoices } from '../components/match/SteadyChoices';
import { TypedScore } from '../components/match/TypedScore';
import { ConnectionBanners } from '../components/session/ConnectionBanners';
import { Banner } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { Header } from '../components/ui/Header';
import { Screen, Scroller } from '../components/ui/Screen';
import { Stepper } from '../components/ui/Stepper';
import { toBoard } from '../navigation/moves';
import { explain } from '../stores/outcome';
import { useStateBetweenTaps } from '../stores/session.store';

/** The match is over, so it does not matter who is on a court now. */
const PLAYED = { isPlayed: true };

const titlesFor = ({ format }) => ({
  first: format === 'challenger' ? 'Who challenged?' : 'Choose player 1',
  second: format === 'challenger' ? 'Who was challenged?' : 'Choose the opponent',
  bonuses: 'Bonuses and contracts',
  score: 'Type the score',
});

/** For a match that was played with no tablet: two players, their bonuses if the mode has them, and the score. */
export function EnterResultScreen({ navigation }) {
  const state = useStateBetweenTaps();
  const { session } = state;
  const [picks, setPicks] = useState([]);
  const [betsAreSet, setBetsAreSet] = useState(false);
  const [scores, setScores] = useState({});
  const [submitted, setSubmitted] = useState(false);
  const bets = useBets(session);
  if (submitted) return <Screen />;

  const [a, b] = [playerOf(state, picks[0]), playerOf(state, picks[1])];
  const lapses = [!a || a.removed ? 'playerGone' : null, pairRefusal(a, b)];
  const steps = [
    { name: 'first', label: lapses[0] ? 'Player 1' : fullName(a), isDone: !lapses[0] },
    { name: 'second', label: lapses[1] ? 'Opponent' : fullName(b), isDone: !lapses[1] },
    ...(bets.areNeeded ? [{ name: 'bonuses', label: 'Bonuses', isDone: betsAreSet }] : []),
    { name: 'score', label: 'Score', isDone: false },
  ];
  const index = steps.findIndex(({ isDone }) => !isDone);
  const step = steps[index].name;

  function pickUpTo(ids) {
    setPicks(ids);
    setBetsAreSet(false);
  }

  function leave() {
    setSubmitted(true);
    navigation.popTo('Board');
  }

  return (
    <Screen>
      <Header label="Enter a result" title={titlesFor(session)[step]} back={toBoard(navigation)} />
      <ConnectionBanners />
      <Stepper
        labels={steps.map(({ label }) => label)}
        current={index}
        onBackTo={(to) => pickUpTo(picks.slice(0, to))}
      />
      {(step === 'first' || step === 'second') && (
        <Scroller key={step}>
          {picks[index] ? <Banner tone="warning" title={explain(lapses[index])} detail="Choose again." /> : null}
          <SteadyChoices
            choices={step === 'first' ? firstPlayerChoices(state, PLAYED) : opponentChoices(state, a, PLAYED)}
            onChoose={(id) => pickUpTo([...picks.slice(0, index), id])}
          />
        </Scroller>
      )}
      {step === 'bonuses' && (
        <Scroller>
          <PlayerCards session={session} players={[a, b]} bets={bets} />
          <Button kind="primary" large label="Next" onPress={() => setBetsAreSet(bets.check([a, b]))} />
        </Scroller>
      )}
      {step === 'score' && (
        <TypedScore
          session={session}
          players={[a, b]}
          bonuses={bets.choicesOf([a, b])}
          scores={scores}
          onScores={setScores}
          onSubmitted={leave}
        />
      )}
    </Screen>
  );
}
