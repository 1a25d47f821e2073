import { useState } from 'react';
import { useAction } from '../../hooks/useAction';
import { FORGOTTEN_PIN_WAIT_MS, reportForgottenPin, unlock, unlockWithoutPin } from '../../stores/lock.actions';
import { useLock } from '../../stores/lock.store';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';
import { ForgottenPinBanner } from './ForgottenPinBanner';
import { PinEntry } from './PinEntry';

const FORGOTTEN_QUESTION = {
  title: 'Forgot the PIN?',
  message: `This tablet can be unlocked without it once the app has been open for ${FORGOTTEN_PIN_WAIT_MS / 60_000} more minutes. Nothing is deleted. The wait shows on the board, and the right PIN cancels it.`,
  confirm: { label: 'Start the wait', run: reportForgottenPin },
};

const WAIT_IS_OVER = {
  title: 'Unlock this tablet',
  message: 'The wait for a forgotten PIN is over.',
  confirm: { label: 'Unlock without the PIN', run: unlockWithoutPin },
};

export function UnlockDialog({ onClose }) {
  const lock = useLock((store) => store.lock);
  const [forgot, setForgot] = useState(false);
  const { run, outcome } = useAction();
  if (!lock) return null;
  if (lock.opensInMs === 0) return <Dialog {...WAIT_IS_OVER} onClose={onClose} />;
  if (forgot) return <Dialog {...FORGOTTEN_QUESTION} onClose={() => setForgot(false)} />;

  const seconds = Math.ceil(lock.retryInMs / 1000);
  const refusal = outcome?.refusal === 'tooSoon' ? null : outcome?.message;
  return (
    <Dialog title="Unlock this tablet" onClose={onClose}>
      <PinEntry
        prompt="Enter the teacher’s PIN"
        problem={seconds > 0 ? `Wrong PIN. Try again in ${seconds} s` : refusal}
        disabled={seconds > 0}
        onEntered={(pin) => run(() => unlock(pin), onClose)}
      />
      {lock.opensInMs === null && <Button kind="plain" label="Forgot the PIN" onPress={() => setForgot(true)} />}
      <ForgottenPinBanner />
    </Dialog>
  );
}
