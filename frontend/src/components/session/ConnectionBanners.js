import { HOME_HUB } from '../../stores/device';
import { useIsLocked } from '../../stores/lock.store';
import { followServerTo } from '../../stores/server.actions';
import { forgetLostChanges, forgetOrigin, useView } from '../../stores/session.store';
import { reclaimSession, useHubStatus } from '../../stores/teacher.actions';
import { isStranded, noticeIn, noticesFor } from '../../text/connection';
import { useDialog } from '../../hooks/useDialog';
import { AddressDialog } from '../ui/AddressDialog';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Dialog } from '../ui/Dialog';

function Reclaim() {
  const [dialog, open] = useDialog();
  const question = {
    title: 'Run the session on this tablet?',
    message:
      'The other teacher’s tablet turns read-only. What was done there comes over, and results that need checking are listed in Edit results.',
    confirm: { label: 'Run it here', run: reclaimSession },
  };
  return (
    <>
      <Button label="Run it here" onPress={() => open(Dialog, question)} />
      {dialog}
    </>
  );
}

const MOVED_QUESTION = {
  title: 'Has the server’s address changed?',
  message: 'Enter the address that it shows now. What this tablet holds is sent there. Do not reload before then.',
  onUse: followServerTo,
};

/** A browser keeps what it has saved under the old address, so only this page can send it. */
function NewAddress() {
  const [dialog, open] = useDialog();
  const isWanted = useView((view) => view.role === 'host' || isStranded(view));
  return (
    <>
      {HOME_HUB && isWanted && <Button label="New address" onPress={() => open(AddressDialog, MOVED_QUESTION)} />}
      {dialog}
    </>
  );
}

/** The button, if any, of each notice. */
const BUTTONS = {
  superseded: <Reclaim />,
  lostRecentChanges: <Button label="OK" onPress={forgetLostChanges} />,
  fromFile: <Button label="OK" onPress={forgetOrigin} />,
  merged: <Button label="OK" onPress={forgetOrigin} />,
  queued: <NewAddress />,
  notSharing: <NewAddress />,
};

function Notice({ name, isExplained }) {
  const locked = useIsLocked();
  const { detail, ...notice } = useView((view) => noticeIn(view, name));
  return (
    <Banner {...notice} detail={isExplained && detail}>
      {!locked && BUTTONS[name]}
    </Banner>
  );
}

/** The banners about connection and storage. To leave room, only the first and a queue's carry their explanation. */
export function ConnectionBanners() {
  const hubStatus = useHubStatus();
  return useView((view) => noticesFor(view, hubStatus)).map((key, index) => (
    <Notice key={key} name={key} isExplained={index === 0 || key === 'queued'} />
  ));
}
