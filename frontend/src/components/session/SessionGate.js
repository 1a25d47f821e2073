import { CONNECTION } from '@scorer/core/sync/connectionStates';
import { useEffect } from 'react';
import { keepAwake } from '../../stores/device';
import { hideSession, isAbout, showSession, useSessionStore } from '../../stores/session.store';
import { NOTICES } from '../../text/connection';
import { requestTag } from '../../text/labels';
import { HomeOrUnlock } from '../lock/LockButtons';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

const BUSY_STAGES = [CONNECTION.connecting, CONNECTION.catchingUp, CONNECTION.waiting];

/** 'ready', or why the session cannot be shown: 'opening', 'failed', or one of CONNECTION. */
function stageOf(store, place) {
  const { problem, view } = store;
  if (!isAbout(store, place)) return 'opening';
  if (!view) return problem ? 'failed' : 'opening';
  if (view.connection === CONNECTION.otherTab) return view.connection;
  if (view.state) return 'ready';
  return view.connection === CONNECTION.offline ? CONNECTION.connecting : view.connection;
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
    catchingUp: {
      ...NOTICES.catchingUp,
      title: 'Fetching the session…',
      detail: 'This can take a while on weak Wi-Fi.',
    },
    otherTab: {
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
      <EmptyState {...(words ?? NOTICES[stage])} busy={BUSY_STAGES.includes(stage)}>
        <HomeOrUnlock />
        {stage === CONNECTION.otherTab && (
          <Button kind="primary" label="Use it here" onPress={() => showSession({ role, sessionId })} />
        )}
      </EmptyState>
    </Screen>
  );
}
