import { courtOf } from '@scorer/core/session/state';
import { useWindowDimensions } from 'react-native';
import { useTeacherControls } from '../../hooks/useTeacherControls';
import { ownLiveMatches } from '../../stores/match.actions';
import { useSessionPart, useView } from '../../stores/session.store';
import { layout, useTheme } from '../../styles/theme';
import { courtLabel } from '../../text/labels';
import { Button } from '../ui/Button';
import { Header } from '../ui/Header';
import { Screen } from '../ui/Screen';
import { Row } from '../ui/Stack';
import { MoreDialog, buttonsFor, matchCommands } from './matchCommands';
import { ScoreZones } from './ScoreZones';
import { ScoringMessages } from './ScoringMessages';
import { StoppedControls } from './StoppedControls';
import { UndoButton } from './UndoButton';
import { useShownMatch } from './useShownMatch';

/** The command that adds a second court: another match of this tablet's if it has one, or else a new one. */
function useTwoCourts(matchId, onTwoCourts) {
  const hasTwo = useSessionPart(({ plan }) => plan.length > 1);
  const [otherId, number] = useView((view) => {
    const other = ownLiveMatches(view).find(({ id }) => id !== matchId);
    return other ? [other.id, courtOf(view.state, other.courtId).number] : [];
  });
  const label = otherId ? `Show court ${number} too` : 'Two courts';
  return hasTwo && { label, icon: 'courts', onPress: () => onTwoCourts(otherId) };
}

/** One match on the whole screen. `match` is from `useOwnMatchBetweenTaps`. */
export function OneCourt({ match, onTwoCourts, onBoard }) {
  const { width, height } = useWindowDimensions();
  const { phone } = useTheme();
  const isTeacher = useTeacherControls();
  const winningScore = useSessionPart(({ session }) => session.winningScore);
  const twoCourts = useTwoCourts(match.id, onTwoCourts);
  const { players, courtNumber, stopped, dialog, open } = useShownMatch(match);
  const shared = { matchId: match.id, players, open };
  const { end, setScore, move, handOver, abandon } = matchCommands(shared);
  const board = { label: 'Board', onPress: onBoard };
  const extras = [setScore, isTeacher && handOver];
  const more = {
    label: 'More',
    icon: 'more',
    iconOnly: true,
    onPress: () => open(MoreDialog, { title: courtLabel(courtNumber), commands: [twoCourts, ...extras] }),
  };
  return (
    <>
      <Screen>
        <Header label={courtLabel(courtNumber)} title={stopped ? 'Match stopped' : `First to ${winningScore}`}>
          <ScoringMessages matchId={match.id} />
          {!phone && twoCourts && <Button kind="onNavy" {...twoCourts} />}
        </Header>
        <ScoreZones match={match} players={players} inRow={width > height} />
        {stopped ? (
          <StoppedControls {...shared} large={!phone} stopped={stopped} leave={board} />
        ) : (
          <Row wrap testID="scoring-controls" justify="space-between" align="stretch" style={layout.wrapByContent}>
            <Row wrap gap={0.5} align="stretch" style={{ flexGrow: 1, flexShrink: 1, alignContent: 'stretch' }}>
              {buttonsFor([abandon, move, board, ...(phone ? [more] : extras)], { grow: true })}
            </Row>
            <Row style={{ flexGrow: 20, flexBasis: 260 }}>
              <UndoButton {...shared} large />
              <Button grow large {...end} />
            </Row>
          </Row>
        )}
      </Screen>
      {dialog}
    </>
  );
}
