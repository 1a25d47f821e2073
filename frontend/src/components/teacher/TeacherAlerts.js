import { useAction } from '../../hooks/useAction';
import { useIsLocked } from '../../stores/lock.store';
import { useSessionPart, useView } from '../../stores/session.store';
import { answerJoinRequest } from '../../stores/teacher.actions';
import { plural } from '../../text/format';
import { requestTag } from '../../text/labels';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';

/** A tablet that the teacher turned away, and that is still there. */
export function DeclinedTablet({ deviceId }) {
  const { run, problem } = useAction();
  return (
    <Banner tone="warning" icon="tablet" title={`Tablet ${requestTag(deviceId)} was declined`} detail={problem}>
      <Button label="Let in" onPress={() => run(() => answerJoinRequest(deviceId, true))} />
    </Banner>
  );
}

export function JoinRequest({ deviceId, detail }) {
  const { run, problem } = useAction();
  const locked = useIsLocked();
  const title = `Tablet ${requestTag(deviceId)} asks to join`;
  if (locked) return <Banner icon="tablet" title={title} detail="The teacher can answer after unlocking." />;
  const answer = (letIn) => run(() => answerJoinRequest(deviceId, letIn));
  return (
    <Banner icon="tablet" title={title} detail={problem ?? detail}>
      <Button label="Decline" onPress={() => answer(false)} />
      <Button kind="primary" label="Let in" onPress={() => answer(true)} />
    </Banner>
  );
}

/** What waits for the teacher: tablets at the door, and refused results. */
export function TeacherAlerts({ navigation }) {
  const locked = useIsLocked();
  const waiting = useView((view) => view.waiting);
  const refused = useSessionPart((state) => state.refused.length);
  return (
    <>
      {waiting.length > 0 && (
        <JoinRequest deviceId={waiting[0]} detail={waiting.length > 1 && `${waiting.length - 1} more waiting`} />
      )}
      {refused > 0 && (
        <Banner tone="warning" title={`${plural(refused, 'result')} ${locked ? 'for the teacher ' : ''}to check`}>
          {!locked && <Button label="Review" onPress={() => navigation.navigate('Results')} />}
        </Banner>
      )}
    </>
  );
}
