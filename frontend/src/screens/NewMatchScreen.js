import { MatchPicker } from '../components/match/MatchPicker';
import { ConnectionBanners } from '../components/session/ConnectionBanners';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { toBoard } from '../navigation/moves';
import { useSessionPart } from '../stores/session.store';

export function NewMatchScreen({ navigation, route }) {
  const sessionName = useSessionPart(({ session }) => session.name);
  return (
    <Screen>
      <Header label={sessionName} title="New match" back={toBoard(navigation)} />
      <ConnectionBanners />
      <MatchPicker
        courtId={route.params?.courtId}
        onStarted={(matchId) => navigation.replace('Scoring', { matchId })}
      />
    </Screen>
  );
}
