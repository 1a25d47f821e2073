import { CONNECTION } from '@scorer/core/sync/connectionStates';
import { countedResults } from '@scorer/core/session/state';
import { useDialog } from '../../hooks/useDialog';
import { useTeacherControls } from '../../hooks/useTeacherControls';
import { TO_HOME } from '../../navigation/moves';
import { InviteDialog } from '../../navigation/teacherScreens';
import { useIsLocked } from '../../stores/lock.store';
import { useSessionPart, useView } from '../../stores/session.store';
import { useHubStatus } from '../../stores/teacher.actions';
import { useTheme } from '../../styles/theme';
import { lacksPort } from '../../text/connection';
import { MODE_TEXT, STATUS_TEXT, formatLabel } from '../../text/labels';
import { Header, StatTile, StatTiles } from '../ui/Header';
import { Pill } from '../ui/Pill';

function statusPill({ role, connection, state, saveFailure }, hubStatus) {
  const { status } = state.session;
  if (status !== 'live') return { label: STATUS_TEXT[status], tone: 'warning' };
  // Nothing leaves a teacher's tablet before it is saved.
  const isCutOff = role === 'host' && (saveFailure !== null || lacksPort(hubStatus));
  if (connection === CONNECTION.live && !isCutOff)
    return { label: role === 'host' ? 'Sharing' : 'Live', tone: 'success' };
  return { label: role === 'host' ? 'Not sharing' : 'Not live', tone: 'warning' };
}

function StatusPill() {
  const hubStatus = useHubStatus();
  return <Pill {...useView((view) => statusPill(view, hubStatus))} />;
}

function TeacherTiles({ navigation }) {
  const { phone } = useTheme();
  const [dialog, open] = useDialog();
  const { code, isClosed, online, known } = useView((view) => ({
    code: view.code,
    isClosed: view.state.session.status === 'closed',
    online: view.saveFailure ? 0 : view.online.length,
    known: view.state.devices.filter(({ removed }) => !removed).length,
  }));
  return (
    <>
      {isClosed ? (
        <StatTile label="Code" value="Closed" color="onNavyMuted" />
      ) : (
        <StatTile
          label={phone ? 'Code · QR' : 'Code · tap for QR'}
          value={code}
          valueID="session-code"
          spaced
          onPress={() => open(InviteDialog)}
        />
      )}
      <StatTile
        label="Tablets"
        value={`${online} of ${known}`}
        color={online < known ? 'caution' : 'onNavy'}
        onPress={() => navigation.navigate('Tablets')}
      />
      {dialog}
    </>
  );
}

export function BoardHeader({ navigation }) {
  const { phone } = useTheme();
  const teacher = useTeacherControls();
  const locked = useIsLocked();
  const session = useSessionPart((state) => state.session);
  const results = useSessionPart((state) => countedResults(state).length);
  const ownName = useView(({ state, deviceId }) => state.devices.find(({ id }) => id === deviceId)?.name);
  const pills = (
    <>
      <StatusPill />
      <Pill label={`Lesson ${session.lesson}`} />
      <Pill label={MODE_TEXT[session.mode].label} />
      <Pill label={formatLabel(session)} />
      <Pill label={`To ${session.winningScore}`} />
    </>
  );
  return (
    <Header
      label={teacher ? 'Live Board' : `Live Board · ${locked ? 'Handed to pupils' : ownName}`}
      title={session.name}
      pills={pills}
      back={locked ? null : TO_HOME}
    >
      {(teacher || !phone) && (
        <StatTiles>
          {teacher && <TeacherTiles navigation={navigation} />}
          <StatTile label="Results" value={results} color="good" />
        </StatTiles>
      )}
    </Header>
  );
}
