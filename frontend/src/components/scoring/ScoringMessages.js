import { REFUSALS } from '@scorer/core/session/refusals';
import { View } from 'react-native';
import { useBriefly } from '../../hooks/useBriefly';
import { ownMatch } from '../../stores/match.actions';
import { useView } from '../../stores/session.store';
import { useHubStatus } from '../../stores/teacher.actions';
import { themedStyles, useTheme } from '../../styles/theme';
import { NOTICES, noticesFor } from '../../text/connection';
import { Pill } from '../ui/Pill';

// The height is fixed, so that a message never moves the tap zones.
const useStyles = themedStyles(({ phone }) => ({
  messages: {
    height: phone ? 46 : 64,
    gap: 2,
    justifyContent: 'center',
    alignItems: 'flex-end',
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 300,
    overflow: 'hidden',
  },
  pill: { maxWidth: '100%' },
}));

export const useIsTargetReached = (matchId) =>
  useView((view) => {
    const own = ownMatch(view, matchId);
    if (!own || own.reason) return false;
    const { scoreA, scoreB } = own.match;
    return Math.max(scoreA, scoreB) >= view.state.session.winningScore && scoreA !== scoreB;
  });

/** What the tablet has to say while it scores. With a `matchId`, that includes reaching the target. */
export function ScoringMessages({ matchId }) {
  const styles = useStyles();
  const { phone } = useTheme();
  const refusedMove = useBriefly(useView((view) => [view.refusedMove])[0]);
  const hubStatus = useHubStatus();
  const notices = useView((view) => noticesFor(view, hubStatus)).map((key) => NOTICES[key]);
  const isTargetReached = useIsTargetReached(matchId);
  const messages = [
    ...(refusedMove ? [{ tone: 'danger', title: `Not moved: ${REFUSALS[refusedMove.reason]}` }] : []),
    ...notices,
    ...(isTargetReached ? [{ tone: 'success', title: 'Target reached: tap End match' }] : []),
  ];
  return (
    <View role="status" aria-live="polite" style={styles.messages}>
      {messages.slice(0, 2).map((message) => (
        <Pill key={message.title} large={!phone} tone={message.tone} label={message.title} style={styles.pill} />
      ))}
    </View>
  );
}
