import { useEffect } from 'react';
import { onWake } from '../stores/device';
import { copySessionsToServer, sendWhatIsQueued } from '../stores/library.store';

/** What the app sees to from launch, whichever screen it shows. */
export function useBackgroundWork() {
  useEffect(() => {
    sendWhatIsQueued();
    copySessionsToServer();
    // A tab that was seeing to a queue may have been closed meanwhile.
    return onWake(sendWhatIsQueued);
  }, []);
}
