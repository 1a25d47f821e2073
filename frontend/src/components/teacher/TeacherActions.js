import { isReadOnly } from '@scorer/core/sync/connectionStates';
import { useAction } from '../../hooks/useAction';
import { useDialog } from '../../hooks/useDialog';
import { useSessionPart, useView } from '../../stores/session.store';
import { setStatus } from '../../stores/teacher.actions';
import { useTheme } from '../../styles/theme';
import { Problem } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { Row } from '../ui/Stack';
import { CloseDialog } from './CloseDialog';
import { NextLessonDialog } from './NextLessonDialog';
import { SaveDialog } from './SaveDialog';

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
      <Button label="Register" onPress={() => goTo('Register')} />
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

/** Beside the ranking all six share one line, so that the courts keep their height. */
const SNUG = { flexGrow: 1, flexShrink: 1, paddingHorizontal: 6 };

export function TeacherActions({ navigation }) {
  const { wide } = useTheme();
  const [dialog, open] = useDialog();
  const { run, problem } = useAction();
  const status = useSessionPart(({ session }) => session.status);
  const readOnly = useView(({ connection }) => isReadOnly(connection));
  const [switchLabel, nextStatus] = STATUS_SWITCH[status];
  return (
    <>
      <Problem message={problem} />
      <Row wrap={!wide} align="stretch" gap={0.6}>
        <Button style={SNUG} label="Edit results" onPress={() => navigation.navigate('Results')} />
        <Button style={SNUG} label={switchLabel} disabled={readOnly} onPress={() => run(() => setStatus(nextStatus))} />
        <Button style={SNUG} label="Save" onPress={() => open(SaveDialog)} />
        <Button style={SNUG} label="Export" onPress={() => navigation.navigate('Export')} />
        <Button style={SNUG} label="Next lesson" disabled={readOnly} onPress={() => open(NextLessonDialog)} />
        <Button style={SNUG} label="More" onPress={() => open(MoreDialog, { navigation, open })} />
        {dialog}
      </Row>
    </>
  );
}
