import { CONNECTION } from '@scorer/core/sync/connectionStates';
import { BoardHeader } from '../components/board/BoardHeader';
import { CourtPlanCard } from '../components/board/CourtPlanCard';
import { GuestAlerts } from '../components/board/GuestAlerts';
import { MatchButtons } from '../components/board/MatchButtons';
import { RankingCard } from '../components/board/RankingCard';
import { ResultsFeed } from '../components/board/ResultsFeed';
import { ForgottenPinBanner } from '../components/lock/ForgottenPinBanner';
import { BothCourtsBanner } from '../components/scoring/BothCourtsBanner';
import { ConnectionBanners } from '../components/session/ConnectionBanners';
import { TeacherAlerts } from '../components/teacher/TeacherAlerts';
import { Button } from '../components/ui/Button';
import { EmptyState } from '../components/ui/EmptyState';
import { Screen, Scroller } from '../components/ui/Screen';
import { Row, Stack } from '../components/ui/Stack';
import { goHome } from '../navigation/moves';
import { NextLessonOffer, TeacherActions } from '../navigation/teacherScreens';
import { useIsLocked } from '../stores/lock.store';
import { useIsTeacher, useSessionPart, useView } from '../stores/session.store';
import { layout, useTheme } from '../styles/theme';
import { NOTICES } from '../text/connection';

export function BoardScreen({ navigation }) {
  const { wide, gap } = useTheme();
  const teacher = useIsTeacher();
  const locked = useIsLocked();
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
  const offer = teacher && !locked && <NextLessonOffer />;
  const actions = teacher && !locked && <TeacherActions navigation={navigation} />;

  if (!wide) {
    return (
      <Screen>
        <Scroller>
          <BoardHeader navigation={navigation} />
          {alerts}
          {offer}
          <BothCourtsBanner navigation={navigation} />
          {actions}
          <CourtPlanCard navigation={navigation} />
          <RankingCard />
          <ResultsFeed count={8} />
        </Scroller>
        <ForgottenPinBanner />
        <ConnectionBanners />
        <MatchButtons navigation={navigation} />
      </Screen>
    );
  }
  return (
    <Screen>
      <BoardHeader navigation={navigation} />
      <Row align="stretch" style={layout.fill}>
        <Stack style={{ flex: 1.65 }}>
          {/* This scrolls only in a window too short for tiles of the smallest size. */}
          <Scroller contentContainerStyle={[layout.stretch, { gap }]}>
            <CourtPlanCard fill navigation={navigation} />
            <ResultsFeed count={manyCourts ? 2 : 3} />
          </Scroller>
          {actions}
        </Stack>
        <Stack grow>
          <ForgottenPinBanner />
          <ConnectionBanners />
          {alerts}
          {offer}
          <BothCourtsBanner navigation={navigation} />
          <RankingCard fill />
          <MatchButtons navigation={navigation} />
        </Stack>
      </Row>
    </Screen>
  );
}
