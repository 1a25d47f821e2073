import { useCallback, useState } from 'react';
import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useLoaded } from '../../hooks/useLoaded';
import { appLink, browserLink } from '../../navigation/links';
import { useView } from '../../stores/session.store';
import { sharedOrigins, useHubStatus, useServer } from '../../stores/teacher.actions';
import { lacksPort } from '../../text/connection';
import { Banner } from '../ui/Banner';
import { Dialog } from '../ui/Dialog';
import { Segments } from '../ui/Segments';
import { Type } from '../ui/Type';

const OPENERS = [
  { value: 'browser', label: 'In a browser' },
  { value: 'app', label: 'In the app' },
];
const NO_ADDRESS = {
  server: 'The server is off, is on no network, or listens on this machine only (HOST is loopback).',
  port: 'This tablet is not accepting connections. It keeps trying.',
  tablet: 'Join the Wi-Fi. If this tablet is the hotspot, guests type the router address from their Wi-Fi settings.',
};

const plain = (origin) => origin.replace('http://', '');

export function InviteDialog({ onClose }) {
  const code = useView((view) => view.code);
  const isShut = lacksPort(useHubStatus());
  const loadOrigins = useCallback(async () => (isShut ? [] : sharedOrigins()), [isShut]);
  const origins = useLoaded(loadOrigins, 'invite addresses');
  const [chosen, choose] = useState(null);
  const [opener, setOpener] = useState('browser');
  const server = useServer();
  const unreachable = origins !== undefined && !origins?.length;
  const origin = chosen ?? (unreachable ? server : origins?.[0]);
  const url = origin && (server && opener === 'browser' ? browserLink : appLink)(origin, code);
  return (
    <Dialog title="Join this session" closeLabel="Done" onClose={onClose}>
      <Type variant="figure" centre style={{ fontSize: 44, lineHeight: 52, letterSpacing: 6 }}>
        {code}
      </Type>
      {unreachable && (
        <Banner
          tone="warning"
          title="There is no address that other tablets can reach"
          detail={server ? NO_ADDRESS.server : isShut ? NO_ADDRESS.port : NO_ADDRESS.tablet}
        />
      )}
      {origin && (
        <>
          <View role="img" aria-label={`QR code for ${url}`} style={{ alignSelf: 'center' }}>
            <QRCode value={url} size={260} quietZone={16} />
          </View>
          <Type centre selectable>
            Scan it with the camera, or use the address <Type variant="strong">{plain(origin)}</Type> and the code.
          </Type>
          {server && <Segments label="Open" options={OPENERS} value={opener} onChange={setOpener} />}
          {origins?.length > 1 && (
            <Segments
              label="Address"
              options={origins.map((value) => ({ value, label: plain(value) }))}
              value={origin}
              onChange={choose}
            />
          )}
        </>
      )}
    </Dialog>
  );
}
