import { useState } from 'react';
import { closeSession } from '../../stores/lesson.actions';
import { Dialog } from '../ui/Dialog';
import { UnfinishedPlay } from './UnfinishedPlay';

export function CloseDialog({ onClose }) {
  const [countsMatches, setCountsMatches] = useState(false);
  return (
    <Dialog
      title="Close the session?"
      message="No more matches can start. You can still correct and export it, and reopen it later."
      confirm={{ label: 'Close session', kind: 'danger', run: () => closeSession({ countsMatches }) }}
      onClose={onClose}
    >
      <UnfinishedPlay countsMatches={countsMatches} onChange={setCountsMatches} />
    </Dialog>
  );
}
