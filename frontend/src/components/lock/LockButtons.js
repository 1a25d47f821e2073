import { useDialog } from '../../hooks/useDialog';
import { goHome } from '../../navigation/moves';
import { HandToPupilsDialog, UnlockDialog } from '../../navigation/teacherScreens';
import { useIsLocked } from '../../stores/lock.store';
import { Button } from '../ui/Button';

function DialogButton({ label, shows }) {
  const [dialog, open] = useDialog();
  return (
    <>
      <Button label={label} onPress={() => open(shows)} />
      {dialog}
    </>
  );
}

export const HandToPupilsButton = () => <DialogButton label="Hand to pupils" shows={HandToPupilsDialog} />;

export const UnlockButton = () => <DialogButton label="Unlock" shows={UnlockDialog} />;

/** The way out of a dead end. A locked tablet has no Home, and must never leave the teacher stuck. */
export const HomeOrUnlock = (props) =>
  useIsLocked() ? <UnlockButton /> : <Button label="Home" {...props} onPress={goHome} />;
