import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { UnlockButton } from '../components/lock/LockButtons';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen } from '../components/ui/Screen';
import { goToSession } from '../navigation/moves';
import { useLock } from '../stores/lock.store';

function toLockedBoard() {
  const { lock } = useLock.getState();
  if (lock) goToSession(lock.place);
}

/**
 * Stands in for whatever a locked tablet may not show, and goes on to the board. A tab that was merely standing by
 * waits for a tap, since opening the session would take it from the tab that the pupils hold.
 */
export function LockedScreen() {
  const standingBy = useLock(({ lockedByOtherTab }) => lockedByOtherTab);
  const focused = useIsFocused();
  useEffect(() => {
    if (!focused || standingBy) return;
    // The navigator cannot be reset while it is still mounting.
    const timer = setTimeout(toLockedBoard);
    return () => clearTimeout(timer);
  }, [focused, standingBy]);
  if (!standingBy) return <Screen />;
  return (
    <Screen narrow>
      <EmptyState icon="tablet" title="This tablet is handed to pupils">
        <UnlockButton />
        <Button kind="primary" label="Live Board" onPress={toLockedBoard} />
      </EmptyState>
    </Screen>
  );
}
