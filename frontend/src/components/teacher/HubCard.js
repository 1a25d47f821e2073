import { useDialog } from '../../hooks/useDialog';
import { HOME_HUB } from '../../stores/device';
import { shareThrough, useHubStatus, useServer } from '../../stores/teacher.actions';
import { lacksPort } from '../../text/connection';
import { AddressDialog } from '../ui/AddressDialog';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Dialog } from '../ui/Dialog';
import { Type } from '../ui/Type';

const SERVER_QUESTION = {
  title: 'Use a server',
  message: 'Tablets with the app follow by themselves, or scan the QR code again.',
  onUse: shareThrough,
};

const BACK_QUESTION = {
  title: 'Share from this tablet?',
  message: 'Browsers cannot follow. They keep any queued results until you use the server again.',
  confirm: { label: 'Share from here', run: () => shareThrough(null) },
};

/** In the native app, chooses between the hub inside this tablet and a server. A browser has no such choice. */
export function HubCard() {
  const server = useServer();
  const ownTitle = lacksPort(useHubStatus()) ? 'Trying to share from this tablet' : 'Sharing from this tablet';
  const [dialog, open] = useDialog();
  if (HOME_HUB) return null;
  return (
    <Card title={server ? 'Sharing through a server' : ownTitle}>
      <Type color="muted">
        {server ?? 'No laptop is needed. Tablets that use a browser instead of the app need a server.'}
      </Type>
      <Button
        label={server ? 'Use another server' : 'Use a server'}
        onPress={() => open(AddressDialog, SERVER_QUESTION)}
      />
      {server && <Button label="Share from this tablet" onPress={() => open(Dialog, BACK_QUESTION)} />}
      {dialog}
    </Card>
  );
}
