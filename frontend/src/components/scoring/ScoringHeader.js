import { REFUSALS } from '@scorer/core/session/refusals';
import { memo, useEffect, useRef, useState } from 'react';
import { View } from 'react-native';
import { useView } from '../../stores/session.store';
import { themedStyles, useTheme } from '../../styles/theme';
import { NOTICES, noticesFor } from '../../text/connection';
import { Header } from '../ui/Header';
import { Pill } from '../ui/Pill';

const NOTICE_MS = 8000;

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

/** Why the host refused this tablet's latest court move, for a few seconds. */
function useRefusedMove() {
  const notice = useView((view) => [view.refusedMove])[0];
  const older = useRef(notice);
  const [shown, setShown] = useState(null);
  useEffect(() => {
    if (notice === older.current) return;
    setShown(notice);
    const timer = setTimeout(() => setShown(null), NOTICE_MS);
    return () => clearTimeout(timer);
  }, [notice]);
  return shown?.reason;
}

/** `reason` is why the host rolled the match back, and `problem` why the last tap or Undo did not count. */
export const ScoringHeader = memo(function ScoringHeader({ label, title, reason, problem, targetReached }) {
  const styles = useStyles();
  const { phone } = useTheme();
  const refusal = useRefusedMove() ?? reason;
  const notices = useView(noticesFor).map((key) => NOTICES[key]);
  const warning = refusal ? REFUSALS[refusal] : problem;
  const saidByNotice = notices.some((notice) => notice.title === warning);
  const messages = [
    ...(warning && !saidByNotice ? [{ tone: 'danger', title: warning }] : []),
    ...notices,
    ...(targetReached ? [{ tone: 'success', title: 'Target reached: tap End match' }] : []),
  ];
  return (
    <Header label={label} title={title}>
      <View role="status" aria-live="polite" style={styles.messages}>
        {messages.slice(0, 2).map((message) => (
          <Pill key={message.title} large={!phone} tone={message.tone} label={message.title} style={styles.pill} />
        ))}
      </View>
    </Header>
  );
});
