import { courtOf } from '@scorer/core/session/state';
import { ownLiveMatches } from '../../stores/match.actions';
import { useView } from '../../stores/session.store';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

/** On the board of a tablet that is scoring two matches or more, the way to the first two side by side. */
export function BothCourtsBanner({ navigation }) {
  const [matchId, first, secondMatchId, second] = useView((view) =>
    ownLiveMatches(view)
      .map(({ id, courtId }) => ({ id, number: courtOf(view.state, courtId).number }))
      .sort((a, b) => a.number - b.number)
      .flatMap(({ id, number }) => [id, number]),
  );
  if (!secondMatchId) return null;
  return (
    <Banner icon="courts" title={`Courts ${first} and ${second} are scored here`}>
      <Button label="Score both" onPress={() => navigation.navigate('Scoring', { matchId, secondMatchId })} />
    </Banner>
  );
}
