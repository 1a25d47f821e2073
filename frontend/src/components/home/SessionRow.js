import { CopySessionDialog } from '../../navigation/teacherScreens';
import { classWithTablets } from '../../stores/classChange.actions';
import { deleteSession, hasServer, renameSession } from '../../stores/library.store';
import { day, dotted, plural } from '../../text/format';
import { STATUS_TEXT } from '../../text/labels';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { ListCard } from '../ui/ListCard';
import { NameDialog } from '../ui/NameDialog';

const STANDINGS = { ...STATUS_TEXT, started: 'Started', readOnly: 'Read-only' };
const TONES = { live: 'success', paused: 'warning' };

function tabletsWarning(place) {
  const shared = classWithTablets();
  const isShared = place.role === 'host' && shared?.place.sessionId === place.sessionId;
  return isShared ? `It has ${plural(shared.tablets, 'tablet')} connected, on which scoring stops. ` : '';
}

function whatDeletingDoes({ place, problem, saveFailure }) {
  if (place.role === 'guest') {
    return problem
      ? 'Any results in it that had not reached the teacher are lost. This cannot be undone.'
      : 'This tablet forgets the session. Every finished result has reached the teacher.';
  }
  const erased = `Its players and results are erased from this tablet${saveFailure ? ', with its unsaved changes' : ''}.`;
  return hasServer(place)
    ? `${erased} Any copy on the server stays: open or delete that through the teacher’s link.`
    : `${erased} This cannot be undone.`;
}

export function SessionRow({ entry, open, onEnter }) {
  const { place, problem, standing, queuedResults: queued, name = 'Unreadable session' } = entry;
  const own = place.role === 'host';
  const question = () => ({
    title: `Delete ${name}?`,
    message: tabletsWarning(place) + whatDeletingDoes(entry),
    confirm: { label: 'Delete session', kind: 'danger', run: () => deleteSession(place) },
  });
  const counts = queued
    ? [`${plural(queued, 'result')} still to send`]
    : [plural(entry.players, 'player'), plural(entry.results, 'result')];
  const detail =
    problem ??
    dotted(entry.saveFailure && 'Not saved', own ? STANDINGS[standing] : 'Joined', ...counts, day(entry.createdAt));
  return (
    <ListCard
      testID="session-row"
      title={name}
      detail={detail}
      icon={problem ? 'warning' : own ? null : 'tablet'}
      tone={problem || entry.saveFailure ? 'danger' : queued ? 'warning' : TONES[standing]}
      onPress={problem ? undefined : onEnter}
    >
      {own && !problem && (
        <Button
          kind="plain"
          iconOnly
          icon="edit"
          label={`Rename ${name}`}
          onPress={() =>
            open(NameDialog, { title: 'Rename the session', name, onSave: (text) => renameSession(place, text) })
          }
        />
      )}
      {own && !problem && (
        <Button
          kind="plain"
          iconOnly
          icon="copy"
          label={`Copy ${name}`}
          onPress={() => open(CopySessionDialog, { place, name })}
        />
      )}
      {!queued && (
        <Button kind="plain" iconOnly icon="remove" label={`Delete ${name}`} onPress={() => open(Dialog, question())} />
      )}
    </ListCard>
  );
}
