import { useLock } from '../../stores/lock.store';
import { Banner } from '../ui/Banner';

const minutesLeft = ({ lock }) => (!lock || lock.opensInMs === null ? null : Math.ceil(lock.opensInMs / 60_000));

/** Tells the teacher that somebody has started the wait for a forgotten PIN. */
export function ForgottenPinBanner() {
  const minutes = useLock(minutesLeft);
  if (minutes === null) return null;
  return (
    <Banner
      tone="danger"
      title={minutes > 0 ? `Unlocks without the PIN in ${minutes} min` : 'Unlocking no longer needs the PIN'}
      detail={`Somebody pressed “Forgot the PIN”.${minutes > 0 ? ' The right PIN cancels this.' : ''}`}
    />
  );
}
