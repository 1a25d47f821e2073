import { isReadOnly } from '@scorer/core/sync/connectionStates';
import { courtOf } from '@scorer/core/session/state';
import { useAction } from '../../hooks/useAction';
import { useDialog } from '../../hooks/useDialog';
import { useSessionPart, useStateBetweenTaps, useView } from '../../stores/session.store';
import { setStatus } from '../../stores/teacher.actions';
import { matchLine } from '../../text/labels';
import { Banner, Problem } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Row } from '../ui/Stack';
import { SaveDialog } from './SaveDialog';

function CloseDialog({ onClose }) {
  const state = useStateBetweenTaps();
  const live = useSessionPart((current) => current.live);
  const online = useView((view) => view.online);
  const offline = state.devices.filter(({ id, removed }) => !removed && !online.includes(id));
  const matches = live.map((match) => `Court ${courtOf(state, match.courtId).number}: ${matchLine(state, match)}`);
  return (
    <Dialog
      title="Close the session?"
      message="No more matches can start. You can still correct and export it, and reopen it later."
      confirm={{ label: 'Close session', kind: 'danger', run: () => setStatus('closed') }}
      onClose={onClose}
    >
      {live.length > 0 && (
        <Banner tone="warning" title="These matches will end without a result" detail={matches.join('\n')} />
      )}
      {offline.length > 0 && (
        <Banner
          tone="warning"
          icon="offline"
          title={`Offline: ${offline.map(({ name }) => name).join(', ')}`}
          detail="Any results that they hold are listed for you when they reconnect."
        />
      )}
      {state.session.status === 'paused' && (
        <Banner
          tone="warning"
          title="Sharing is paused"
          detail="Results played during the pause are still on their tablets. Resume first to count them."
        />
      )}
    </Dialog>
  );
}

/** The teacher's less frequent actions. An entry leads to a screen, or `open`s a dialog in this one's place. */
function MoreDialog({ navigation, open, onClose }) {
  const isClosed = useSessionPart(({ session }) => session.status === 'closed');
  const readOnly = useView(({ connection }) => isReadOnly(connection));
  function goTo(screen) {
    onClose();
    navigation.navigate(screen);
  }
  return (
    <Dialog title="More" onClose={onClose}>
      <Button label="Setup" onPress={() => goTo('Setup')} />
      {!isClosed && (
        <Button kind="danger" label="Close the session" disabled={readOnly} onPress={() => open(CloseDialog)} />
      )}
    </Dialog>
  );
}

const STATUS_SWITCH = {
  live: ['Pause sharing', 'paused'],
  paused: ['Resume sharing', 'live'],
  closed: ['Reopen', 'live'],
};

export function TeacherActions({ navigation }) {
  const [dialog, open] = useDialog();
  const { run, problem } = useAction();
  const status = useSessionPart(({ session }) => session.status);
  const readOnly = useView(({ connection }) => isReadOnly(connection));
  const [switchLabel, nextStatus] = STATUS_SWITCH[status];
  return (
    <>
      <Problem message={problem} />
      <Row wrap gap={0.6}>
        <Button grow label="Edit results" onPress={() => navigation.navigate('Results')} />
        <Button grow label={switchLabel} disabled={readOnly} onPress={() => run(() => setStatus(nextStatus))} />
        <Button grow label="Save" onPress={() => open(SaveDialog)} />
        <Button grow label="Export" onPress={() => navigation.navigate('Export')} />
        <Button grow label="More" onPress={() => open(MoreDialog, { navigation, open })} />
        {dialog}
      </Row>
    </>
  );
}
