import { useIsFocused } from '@react-navigation/native';
import { courtOf, playersOf } from '@scorer/core/session/state';
import { useCallback, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { ResultSheet } from '../components/scoring/ResultSheet';
import { ScoreZone } from '../components/scoring/ScoreZone';
import { ScoringControls } from '../components/scoring/ScoringControls';
import { ScoringHeader } from '../components/scoring/ScoringHeader';
import { Screen } from '../components/ui/Screen';
import { Row, Stack } from '../components/ui/Stack';
import { useAction } from '../hooks/useAction';
import { ownMatch, scorePoint, undoPoint } from '../stores/match.actions';
import { useStateBetweenTaps, useView } from '../stores/session.store';
import { layout } from '../styles/theme';
import { dotted } from '../text/format';
import { courtLabel } from '../text/labels';

function noteFor(match, side, player) {
  const bonus = match[`bonus${side}`];
  const role = match.challengerId === player.id && 'Challenger';
  return dotted(role, player.rank && `Rank ${player.rank}`, bonus && `${bonus} contract ${match[`contract${side}`]}`);
}

export function ScoringScreen({ navigation, route }) {
  const { matchId } = route.params;
  const { width, height } = useWindowDimensions();
  const state = useStateBetweenTaps();
  const { match, players: keptPlayers, reason } = useView((view) => ownMatch(view, matchId) ?? {});
  const [confirming, setConfirming] = useState(false);
  const { run, problem } = useAction();
  const onPoint = useCallback((side) => run(() => scorePoint(matchId, side)), [run, matchId]);
  const onUndo = useCallback(() => run(() => undoPoint(matchId)), [run, matchId]);
  const over = useIsFocused() && !match;
  useEffect(() => void (over && navigation.popTo('Board')), [over, navigation]);
  if (!match) return <Screen />;

  const { winningScore } = state.session;
  const players = playersOf(state, match, keptPlayers);
  const Zones = width > height ? Row : Stack;
  return (
    <>
      <Screen>
        <ScoringHeader
          label={courtLabel(courtOf(state, match.courtId)?.number ?? null)}
          title={`First to ${winningScore}`}
          reason={reason}
          problem={problem}
          targetReached={Math.max(match.scoreA, match.scoreB) >= winningScore && match.scoreA !== match.scoreB}
        />
        <Zones {...(Zones === Row && { align: 'stretch' })} style={layout.fill}>
          {['A', 'B'].map((side, index) => (
            <ScoreZone
              key={side}
              side={side}
              player={players[index]}
              score={match[`score${side}`]}
              note={noteFor(match, side, players[index])}
              locked={Boolean(reason)}
              onPoint={onPoint}
            />
          ))}
        </Zones>
        <ScoringControls
          matchId={matchId}
          rolledBack={reason ? match : null}
          navigation={navigation}
          onUndo={onUndo}
          onConfirming={setConfirming}
        />
      </Screen>
      {confirming && <ResultSheet match={match} players={players} onClose={() => setConfirming(false)} />}
    </>
  );
}
