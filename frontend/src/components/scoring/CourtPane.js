import { courtOf } from '@scorer/core/session/state';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSize } from '../../hooks/useSize';
import { useTeacherControls } from '../../hooks/useTeacherControls';
import { useSessionPart } from '../../stores/session.store';
import { themedStyles, useTheme } from '../../styles/theme';
import { RADIUS } from '../../styles/tokens';
import { courtLabel } from '../../text/labels';
import { MatchPicker } from '../match/MatchPicker';
import { Button } from '../ui/Button';
import { Pill } from '../ui/Pill';
import { Row, Stack } from '../ui/Stack';
import { Type } from '../ui/Type';
import { MoreDialog, matchCommands } from './matchCommands';
import { PaneHeight } from './PaneDialog';
import { ScoreZones } from './ScoreZones';
import { useIsTargetReached } from './ScoringMessages';
import { StoppedControls } from './StoppedControls';
import { UndoButton } from './UndoButton';
import { useOwnMatchBetweenTaps } from './useOwnMatch';
import { useShownMatch } from './useShownMatch';

const useStyles = themedStyles(({ colors, phone }) => ({
  pane: {
    flex: 1,
    minWidth: 0,
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  bar: { paddingLeft: 14, paddingRight: 6, paddingVertical: phone ? 2 : 6, backgroundColor: colors.navy },
  title: { flexShrink: 1, fontSize: phone ? 26 : 40, lineHeight: phone ? 32 : 48 },
  status: { flexGrow: 1, alignItems: 'flex-end' },
  body: { flex: 1, padding: phone ? 6 : 10 },
}));

function Bar({ title, status, command }) {
  const styles = useStyles();
  return (
    <Row gap={0.6} style={styles.bar}>
      <Type variant="title" color="onNavy" numberOfLines={1} style={styles.title}>
        {title}
      </Type>
      <View role="status" aria-live="polite" style={styles.status}>
        {status}
      </View>
      <Button kind="onNavy" {...command} />
    </Row>
  );
}

function TargetReached({ matchId }) {
  return useIsTargetReached(matchId) && <Pill tone="success" label="Target reached" />;
}

function Match({ match, zonesInRow, onClose }) {
  const styles = useStyles();
  const { phone } = useTheme();
  const isTeacher = useTeacherControls();
  const { players, courtNumber, stopped, dialog, open } = useShownMatch(match);
  const shared = { matchId: match.id, players, open };
  const { end, setScore, move, handOver, abandon } = matchCommands(shared);
  const title = courtLabel(courtNumber);
  const hide = { label: 'Hide this court', onPress: onClose };
  const commands = [setScore, move, isTeacher && handOver, hide, abandon];
  const more = { label: 'More', icon: 'more', onPress: () => open(MoreDialog, { title, commands }) };
  return (
    <>
      <Bar title={title} status={<TargetReached matchId={match.id} />} command={stopped ? hide : more} />
      <Stack gap={0.6} style={styles.body}>
        <ScoreZones match={match} players={players} inRow={zonesInRow} gap={0.6} />
        {stopped ? (
          <StoppedControls {...shared} stopped={stopped} />
        ) : (
          <Row gap={0.6}>
            <UndoButton {...shared} large={!phone} />
            <Button grow large={!phone} {...end} />
          </Row>
        )}
      </Stack>
      {dialog}
    </>
  );
}

function NextPair({ courtId, onStarted, onClose }) {
  const styles = useStyles();
  const court = useSessionPart((state) => courtOf(state, courtId));
  return (
    <>
      <Bar title={court ? 'Next pair' : 'Second court'} command={{ label: 'Close', onPress: onClose }} />
      <Stack gap={0.6} style={styles.body}>
        <MatchPicker courtId={court?.id} onStarted={onStarted} />
      </Stack>
    </>
  );
}

/**
 * One of two courts: its match, and then the choice of its next pair. `onChange({matchId, courtId})` keeps both, since
 * a match that is over no longer says where it was.
 */
export function CourtPane({ testID, matchId, courtId, zonesInRow, onChange, onClose }) {
  const styles = useStyles();
  const [size, onLayout] = useSize();
  const match = useOwnMatchBetweenTaps(matchId);
  const playedOn = match?.courtId ?? courtId;
  useEffect(() => {
    if (playedOn !== courtId) onChange({ matchId, courtId: playedOn });
  }, [playedOn, courtId, matchId, onChange]);
  return (
    <PaneHeight value={size?.height ?? null}>
      <View testID={testID} onLayout={onLayout} style={styles.pane}>
        {match ? (
          <Match key={matchId} match={match} zonesInRow={zonesInRow} onClose={onClose} />
        ) : (
          <NextPair courtId={courtId} onStarted={(id) => onChange({ matchId: id, courtId })} onClose={onClose} />
        )}
      </View>
    </PaneHeight>
  );
}
