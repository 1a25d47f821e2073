import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { PIN_LENGTH, handToPupils } from '../../stores/lock.actions';
import { Dialog } from '../ui/Dialog';
import { PinEntry } from './PinEntry';

export function HandToPupilsDialog({ onClose }) {
  const [firstPin, setFirstPin] = useState(null);
  const { run, problem, clear } = useAction();

  function onEntered(pin) {
    clear();
    setFirstPin(firstPin ? null : pin);
    if (firstPin) run(() => handToPupils(firstPin, pin), onClose);
  }

  return (
    <Dialog
      title="Hand to pupils"
      message="The board, New match, Enter a result and scoring stay. Everything else on this tablet needs the PIN."
      onClose={onClose}
    >
      <PinEntry
        prompt={firstPin ? 'Enter the PIN again' : `Choose a PIN of ${PIN_LENGTH} digits`}
        problem={problem}
        onEntered={onEntered}
      />
    </Dialog>
  );
}
