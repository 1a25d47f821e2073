import { useEffect } from 'react';
import { goHome } from '../../navigation/moves';
import { keepAwake } from '../../stores/device';
import { hideSession, isAbout, showSession, useSessionStore } from '../../stores/session.store';
import { NOTICES } from '../../text/connection';
import { requestTag } from '../../text/labels';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

/** 'ready', or why the session cannot be shown: 'opening', 'failed', 'replaced' or a key of NOTICES. */
function stageOf(store, place) {
  const { problem, view } = store;
  if (!isAbout(store, place)) return 'opening';
  if (!view) return problem ? 'failed' : 'opening';
  if (view.connection === 'replaced') return 'replaced';
  if (view.state) return 'ready';
  return ['offline', 'live'].includes(view.connection) || !NOTICES[view.connection] ? 'connecting' : view.connection;
}

/** Opens a session, and shows its screens once there is a state to show. */
export function SessionGate({ role, sessionId, children }) {
  const stage = useSessionStore((store) => stageOf(store, { role, sessionId }));
  const problem = useSessionStore((store) => store.problem);
  const deviceId = useSessionStore((store) => store.view?.deviceId);
  useEffect(() => {
    showSession({ role, sessionId });
    return hideSession;
  }, [role, sessionId]);
  useEffect(() => keepAwake('session'), []);

  if (stage === 'ready') return children;
  if (stage === 'opening') return <Screen />;
  const words = {
    failed: { icon: 'warning', title: 'This session cannot be opened', detail: problem },
    replaced: {
      icon: 'tablet',
      title: 'This session is open in another tab',
      detail: 'This tab has stopped, so that nothing is saved twice.',
    },
    waiting: deviceId && {
      ...NOTICES.waiting,
      detail: `On the teacher’s Live Board it is Tablet ${requestTag(deviceId)}.`,
    },
    unreachable: { ...NOTICES.unreachable, detail: 'This tablet joins as soon as the teacher’s is back.' },
  }[stage];
  return (
    <Screen narrow>
      <EmptyState {...(words ?? NOTICES[stage])} busy={stage === 'connecting' || stage === 'waiting'}>
        <Button label="Home" onPress={goHome} />
        {stage === 'replaced' && (
          <Button kind="primary" label="Use it here" onPress={() => showSession({ role, sessionId })} />
        )}
      </EmptyState>
    </Screen>
  );
}
