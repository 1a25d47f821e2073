import { useView } from '../../stores/session.store';
import { saveToFile } from '../../stores/teacher.actions';
import { Dialog } from '../ui/Dialog';

const KEEP_IT_SAFE = 'It holds the session’s key, so keep it from pupils.';

export function SaveDialog({ onClose }) {
  const cannotSave = useView(({ saveFailure }) => saveFailure !== null);
  const purpose = cannotSave
    ? 'The latest changes are not saved on this tablet. The file holds all of them.'
    : 'Every change is already saved on this tablet. A file lets you carry on from another one.';
  return (
    <Dialog
      title="Save to a file"
      message={`${purpose} ${KEEP_IT_SAFE}`}
      confirm={{ label: 'Save file', run: saveToFile }}
      onClose={onClose}
    />
  );
}
