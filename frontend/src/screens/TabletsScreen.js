import { courtOf } from '@scorer/core/session/state';
import { ConnectionBanners } from '../components/session/ConnectionBanners';
import { HubCard } from '../components/teacher/HubCard';
import { InviteDialog } from '../components/teacher/InviteDialog';
import { DeclinedTablet, JoinRequest } from '../components/teacher/TeacherAlerts';
import { Banner, Problem } from '../components/ui/Banner';
import { Button } from '../components/ui/Button';
import { Dialog } from '../components/ui/Dialog';
import { EmptyState } from '../components/ui/EmptyState';
import { Header } from '../components/ui/Header';
import { ListCard } from '../components/ui/ListCard';
import { Screen, Scroller } from '../components/ui/Screen';
import { useAction } from '../hooks/useAction';
import { useDialog } from '../hooks/useDialog';
import { toBoard } from '../navigation/moves';
import { useStateBetweenTaps, useView } from '../stores/session.store';
import { setTabletRemoved } from '../stores/teacher.actions';
import { dotted } from '../text/format';

function TabletRow({ state, device, online, open }) {
  const { run, problem } = useAction();
  const courts = state.live
    .filter(({ deviceId }) => deviceId === device.id)
    .map(({ courtId }) => courtOf(state, courtId).number);
  const [standing, tone] = device.removed
    ? ['Removed', 'danger']
    : online
      ? ['Connected', 'success']
      : ['Offline', 'warning'];
  const question = {
    title: `Remove ${device.name}?`,
    message:
      'It stops getting scores, and its results are listed for you to check. From now on every new tablet needs your approval.',
    confirm: { label: 'Remove tablet', kind: 'danger', run: () => setTabletRemoved(device, true) },
  };
  return (
    <>
      <ListCard
        testID="tablet-row"
        icon="tablet"
        tone={tone}
        title={device.name}
        detail={dotted(standing, courts.length > 0 && `scoring court ${courts.join(', ')}`)}
      >
        {device.removed ? (
          <Button label="Let back in" onPress={() => run(() => setTabletRemoved(device, false))} />
        ) : (
          <Button kind="danger" label="Remove" onPress={() => open(Dialog, question)} />
        )}
      </ListCard>
      <Problem message={problem} />
    </>
  );
}

export function TabletsScreen({ navigation }) {
  const state = useStateBetweenTaps();
  const [online, waiting, declined] = useView((view) => [view.online, view.waiting, view.declined]);
  const [dialog, open] = useDialog();
  const isOpen = state.session.status !== 'closed';
  return (
    <Screen narrow>
      <Header label="Tablets" title={state.session.name} back={toBoard(navigation)} />
      <Scroller>
        <ConnectionBanners />
        {waiting.map((deviceId) => (
          <JoinRequest key={deviceId} deviceId={deviceId} />
        ))}
        {state.session.needsApproval && <Banner title="New tablets need your approval, even with the code" />}
        {state.devices.length === 0 && (
          <EmptyState
            icon="tablet"
            title="No tablet has joined yet"
            detail={isOpen && 'Show the class the code or its QR.'}
          />
        )}
        {state.devices.map((device) => (
          <TabletRow key={device.id} state={state} device={device} online={online.includes(device.id)} open={open} />
        ))}
        {declined.map((deviceId) => (
          <DeclinedTablet key={deviceId} deviceId={deviceId} />
        ))}
        <HubCard />
      </Scroller>
      {isOpen && <Button kind="primary" icon="join" label="Show the code and QR" onPress={() => open(InviteDialog)} />}
      {dialog}
    </Screen>
  );
}
