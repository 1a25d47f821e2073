import { CODE_LENGTH, normalizeCode } from '@scorer/core/ids';
import { parseOrigin } from '@scorer/core/sync/origins';
import { useState } from 'react';
import { NearbySessions } from '../components/join/NearbySessions';
import { Banner, Problem } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { Field } from '../components/ui/Field';
import { Header } from '../components/ui/Header';
import { Pill } from '../components/ui/Pill';
import { Screen, Scroller } from '../components/ui/Screen';
import { Segments } from '../components/ui/Segments';
import { useFragment } from '../hooks/useFragment';
import { useJoining } from '../hooks/useJoining';
import { useNearbySessions } from '../hooks/useNearbySessions';
import { TO_HOME } from '../navigation/moves';
import { HOME_HUB } from '../stores/device';
import { JOIN_PROBLEMS } from '../text/connection';

const CODE_STYLE = { fontSize: 32, fontWeight: '800', letterSpacing: 6, textAlign: 'center', minHeight: 64 };

function connectionPill(hubs, busy) {
  if (busy) return { label: 'Connecting…' };
  if (hubs.some(({ sessions }) => sessions)) return { label: 'Connected', tone: 'success' };
  return hubs.some(({ sessions }) => sessions === null)
    ? { label: 'Not connected', tone: 'warning' }
    : { label: 'Searching…' };
}

function JoinForm({ linkedCode = '', linkedHub = '' }) {
  const [code, setCode] = useState(normalizeCode(linkedCode));
  const [address, setAddress] = useState(linkedHub);
  const [picked, pick] = useState(null);
  const [missing, setMissing] = useState({});
  const { hubs, searchAgain } = useNearbySessions();
  // A code goes to one hub only: the one that was typed or picked, or the only one there is.
  const origin = HOME_HUB ?? (address.trim() ? parseOrigin(address) : hubs.length === 1 ? hubs[0].origin : picked);
  const { join, obstacle, problem, busy } = useJoining(code && origin ? { origin, code } : null);

  function submit() {
    const noHub =
      hubs.length > 1 && !address.trim()
        ? 'Pick your class first, or type its address'
        : 'Type the address shown under the teacher’s QR code';
    setMissing({
      code: code.length !== CODE_LENGTH && `The code has ${CODE_LENGTH} characters`,
      hub: !origin && noHub,
    });
    join(code.length === CODE_LENGTH && origin ? { origin, code } : null);
  }

  const hubLabel = (hub) => hub.sessions?.map(({ name }) => name).join(', ') || hub.origin;
  return (
    <Screen narrow>
      <Header
        label="Court tablet"
        title="Join a session"
        back={TO_HOME}
        pills={<Pill {...connectionPill(hubs, busy)} />}
      />
      <Scroller>
        <Card>
          {hubs.length > 1 && (
            <Segments
              label="Class"
              options={hubs.map((hub) => ({ value: hub.origin, label: hubLabel(hub) }))}
              value={picked}
              onChange={pick}
            />
          )}
          <Field
            label="Session code"
            hint="It is at the top of the teacher’s Live Board."
            error={missing.code}
            autoCapitalize="characters"
            inputStyle={CODE_STYLE}
            value={code}
            onChangeText={(text) => setCode(normalizeCode(text).slice(0, CODE_LENGTH))}
            onSubmitEditing={submit}
          />
          {!HOME_HUB && (
            <Field
              label="Teacher’s address"
              hint="Only if no session is found below."
              error={missing.hub}
              placeholder="192.168.1.20:3000"
              inputMode="url"
              autoCapitalize="none"
              value={address}
              onChangeText={setAddress}
            />
          )}
          {obstacle && <Banner {...JOIN_PROBLEMS[obstacle]} />}
          <Problem message={problem} />
          <Button kind="primary" large label="Join" onPress={submit} />
        </Card>
        <NearbySessions hubs={hubs} onSearchAgain={searchAgain} />
      </Scroller>
    </Screen>
  );
}

/** A link, or a second link while the screen is open, fills in a fresh form and joins at once. */
export function JoinScreen({ route: { params: { code: codeInPath, hub } = {} } }) {
  const code = useFragment() || codeInPath;
  return <JoinForm key={`${code} ${hub}`} linkedCode={code} linkedHub={typeof hub === 'string' ? hub : ''} />;
}
