import { useNavigation } from '@react-navigation/native';
import { isLeft } from '@scorer/core/session/breaks';
import { CONNECTION } from '@scorer/core/sync/connectionStates';
import { useEffect } from 'react';
import { keepAwake } from '../../stores/device';
import { useMemory } from '../../stores/memory.store';
import { hideSession, isAbout, showSession, useSessionStore } from '../../stores/session.store';
import { NOTICES } from '../../text/connection';
import { plural } from '../../text/format';
import { requestTag } from '../../text/labels';
import { HomeOrUnlock } from '../lock/LockButtons';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';
import { Screen } from '../ui/Screen';

const BUSY_STAGES = [CONNECTION.connecting, CONNECTION.catchingUp, CONNECTION.waiting];

/** 'ready', or why the session cannot be shown: 'opening', 'failed', 'classLeft', or one of CONNECTION. */
function stageOf(store, place) {
  const { problem, view } = store;
  if (!isAbout(store, place)) return 'opening';
  if (!view) return problem ? 'failed' : 'opening';
  if (view.connection === CONNECTION.otherTab) return view.connection;
  if (view.state) return view.role === 'guest' && isLeft(view.state) ? 'classLeft' : 'ready';
  return view.connection === CONNECTION.offline ? CONNECTION.connecting : view.connection;
}

const INVITED = {
  icon: 'tablet',
  title: 'Waiting for the next class',
  detail: 'This tablet joins by itself once the teacher has started it.',
};

function wordsFor(stage, { problem, deviceId, queuedResults, isInvited }) {
  if (isInvited && [CONNECTION.connecting, CONNECTION.unreachable].includes(stage)) return INVITED;
  const kept = queuedResults > 0 ? ` This tablet keeps ${plural(queuedResults, 'result')} to send.` : '';
  const words = {
    failed: { icon: 'warning', title: 'This session cannot be opened', detail: problem },
    classLeft: {
      icon: 'paused',
      title: 'The teacher has left this class',
      detail: `It carries on when the teacher opens it again.${kept}`,
    },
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
    declined: deviceId && {
      ...NOTICES.declined,
      detail: `${NOTICES.declined.detail} It is Tablet ${requestTag(deviceId)}.`,
    },
    unreachable: { ...NOTICES.unreachable, detail: 'This tablet joins as soon as the teacher’s is back.' },
  };
  return words[stage] ?? NOTICES[stage];
}

/** Opens a session, and shows its screens once there is a state to show. */
export function SessionGate({ role, sessionId, children }) {
  const navigation = useNavigation();
  const stage = useSessionStore((store) => stageOf(store, { role, sessionId }));
  const problem = useSessionStore((store) => store.problem);
  const deviceId = useSessionStore((store) => store.view?.deviceId);
  const queuedResults = useSessionStore((store) => store.view?.queuedResults);
  const name = useSessionStore((store) => store.name);
  const isInvited = useMemory(({ routes }) => routes[name]?.isInvited);
  useEffect(() => {
    showSession({ role, sessionId });
    return hideSession;
  }, [role, sessionId]);
  useEffect(() => keepAwake('session'), []);

  if (stage === 'ready') return children;
  if (stage === 'opening') return <Screen />;
  return (
    <Screen narrow>
      <EmptyState
        {...wordsFor(stage, { problem, deviceId, queuedResults, isInvited })}
        busy={BUSY_STAGES.includes(stage)}
      >
        <HomeOrUnlock />
        {stage === 'classLeft' && (
          <Button kind="primary" label="Join session" onPress={() => navigation.navigate('Join')} />
        )}
        {stage === CONNECTION.otherTab && (
          <Button kind="primary" label="Use it here" onPress={() => showSession({ role, sessionId })} />
        )}
      </EmptyState>
    </Screen>
  );
}
