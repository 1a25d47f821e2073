import { CONNECTION } from '@scorer/core/sync/connectionStates';
import { useIsLocked } from '../../stores/lock.store';
import { forgetLostChanges, useView } from '../../stores/session.store';
import { reclaimSession } from '../../stores/teacher.actions';
import { NOTICES, noticesFor } from '../../text/connection';
import { useDialog } from '../../hooks/useDialog';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

function Reclaim() {
  const [dialog, open] = useDialog();
  const question = {
    title: 'Run the session on this tablet?',
    message: 'The other teacher’s tablet turns read-only. Results played there are listed for you in Edit results.',
    confirm: { label: 'Run it here', run: reclaimSession },
  };
  return (
    <>
      <Button label="Run it here" onPress={() => open(Dialog, question)} />
      {dialog}
    </>
  );
}

/** The banners about connection and storage. Only the first carries its explanation, to leave room for the rest. */
export function ConnectionBanners() {
  const locked = useIsLocked();
  return useView(noticesFor).map((key, index) => (
    <Banner key={key} {...NOTICES[key]} detail={index === 0 && NOTICES[key].detail}>
      {key === CONNECTION.superseded && !locked && <Reclaim />}
      {key === 'lostRecentChanges' && !locked && <Button label="OK" onPress={forgetLostChanges} />}
    </Banner>
  ));
}
