import { useEffect } from 'react';
import { goToSession } from '../navigation/moves';
import { followInvitations, resumeSharing } from '../stores/classChange.actions';
import { onWake } from '../stores/device';
import { copySessionsToServer, sendWhatIsQueued } from '../stores/library.store';

/** What the app sees to from launch, whichever screen it shows. */
export function useBackgroundWork() {
  useEffect(() => followInvitations(goToSession), []);
  useEffect(() => {
    sendWhatIsQueued();
    resumeSharing().then(copySessionsToServer);
    // A tab that was seeing to a queue may have been closed meanwhile.
    return onWake(sendWhatIsQueued);
  }, []);
}
