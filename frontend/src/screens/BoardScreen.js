import { CONNECTION } from '@scorer/core/sync/connectionStates';
import { BoardHeader } from '../components/board/BoardHeader';
import { CourtPlanCard } from '../components/board/CourtPlanCard';
import { GuestAlerts } from '../components/board/GuestAlerts';
import { RankingCard } from '../components/board/RankingCard';
import { ResultsFeed } from '../components/board/ResultsFeed';
import { ForgottenPinBanner } from '../components/lock/ForgottenPinBanner';
import { HandToPupilsButton, UnlockButton } from '../components/lock/LockButtons';
import { ConnectionBanners } from '../components/session/ConnectionBanners';
import { TeacherActions } from '../components/teacher/TeacherActions';
import { TeacherAlerts } from '../components/teacher/TeacherAlerts';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen, Scroller } from '../components/ui/Screen';
import { Row, Stack } from '../components/ui/Stack';
import { goHome } from '../navigation/moves';
import { useIsLocked } from '../stores/lock.store';
import { mayStartMatch } from '../stores/match.actions';
import { useIsTeacher, useSessionPart, useView } from '../stores/session.store';
import { layout, useTheme } from '../styles/theme';
import { NOTICES } from '../text/connection';

export function BoardScreen({ navigation }) {
  const { wide } = useTheme();
  const teacher = useIsTeacher();
  const locked = useIsLocked();
  const canStart = useView(mayStartMatch);
  const removed = useView(({ connection }) => connection === CONNECTION.removed);
  const manyCourts = useSessionPart(({ plan }) => plan.length > 12);

  if (removed) {
    return (
      <Screen narrow>
        <EmptyState {...NOTICES.removed}>
          <Button label="Home" onPress={goHome} />
        </EmptyState>
      </Screen>
    );
  }

  const alerts = teacher ? <TeacherAlerts navigation={navigation} /> : <GuestAlerts navigation={navigation} />;
  const actions = teacher && !locked && <TeacherActions navigation={navigation} />;
  const newMatch = (
    <Row gap={0.6}>
      {locked ? <UnlockButton /> : teacher && canStart && <HandToPupilsButton />}
      <Button
        grow
        kind="primary"
        label="New match"
        disabled={!canStart}
        onPress={() => navigation.navigate('NewMatch')}
      />
    </Row>
  );

  if (!wide) {
    return (
      <Screen>
        <Scroller>
          <BoardHeader navigation={navigation} />
          {alerts}
          {actions}
          <CourtPlanCard navigation={navigation} />
          <RankingCard />
          <ResultsFeed count={8} />
        </Scroller>
        <ForgottenPinBanner />
        <ConnectionBanners />
        {newMatch}
      </Screen>
    );
  }
  return (
    <Screen>
      <BoardHeader navigation={navigation} />
      <Row align="stretch" style={layout.fill}>
        <Stack style={{ flex: 1.9 }}>
          <CourtPlanCard fill navigation={navigation} />
          <ResultsFeed count={manyCourts ? 2 : 3} />
          {actions}
        </Stack>
        <Stack grow>
          <ForgottenPinBanner />
          <ConnectionBanners />
          {alerts}
          <RankingCard fill />
          {newMatch}
        </Stack>
      </Row>
    </Screen>
  );
}
