import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { OneCourt } from '../components/scoring/OneCourt';
import { TwoCourts } from '../components/scoring/TwoCourts';
import { useOwnMatchBetweenTaps } from '../components/scoring/useOwnMatch';
import { Screen } from '../components/ui/Screen';

/** Stands for the second match until its pair is chosen. */
const NOT_CHOSEN = 'new';

/** With a `secondMatchId` it shows two courts. All of that is in the route, so that it survives a reload. */
export function ScoringScreen({ navigation, route }) {
  const { matchId, courtId, secondMatchId, secondCourtId } = route.params;
  const match = useOwnMatchBetweenTaps(matchId);
  const isOver = useIsFocused() && !match && !secondMatchId;
  useEffect(() => void (isOver && navigation.popTo('Board')), [isOver, navigation]);
  const onBoard = () => navigation.popTo('Board');

  if (secondMatchId) {
    const showOnly = (id) =>
      navigation.setParams({ matchId: id, courtId: undefined, secondMatchId: undefined, secondCourtId: undefined });
    const first = {
      matchId,
      courtId,
      onChange: (pane) => navigation.setParams(pane),
      onClose: () => showOnly(secondMatchId),
    };
    const second = {
      matchId: secondMatchId,
      courtId: secondCourtId,
      onChange: (pane) => navigation.setParams({ secondMatchId: pane.matchId, secondCourtId: pane.courtId }),
      onClose: () => showOnly(matchId),
    };
    return <TwoCourts first={first} second={second} onBoard={onBoard} />;
  }
  if (!match) return <Screen />;
  const onTwoCourts = (otherId = NOT_CHOSEN) => navigation.setParams({ secondMatchId: otherId });
  return <OneCourt key={matchId} match={match} onTwoCourts={onTwoCourts} onBoard={onBoard} />;
}
