import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { HandedMatchNotice } from '../components/scoring/HandedMatchNotice';
import { SessionGate } from '../components/session/SessionGate';
import { HomeOrUnlock } from '../components/lock/LockButtons';
import { useTeacherControls } from '../hooks/useTeacherControls';
import { BoardScreen } from '../screens/BoardScreen';
import { EnterResultScreen } from '../screens/EnterResultScreen';
import { LockedScreen } from '../screens/LockedScreen';
import { NewMatchScreen } from '../screens/NewMatchScreen';
import { ScoringScreen } from '../screens/ScoringScreen';
import { useLock } from '../stores/lock.store';
import { useSessionPart } from '../stores/session.store';
import { stackProps } from './stackOptions';
import {
  ExportScreen,
  RegisterScreen,
  ResultsScreen,
  SetupScreen,
  TabletsScreen,
  fetchTeacherCode,
} from './teacherScreens';

const Stack = createNativeStackNavigator();
const STACK_PROPS = stackProps(HomeOrUnlock);

/** Before the start there is only Setup, and neither a guest nor a locked tablet has the teacher's screens. */
function Screens() {
  const teacher = useTeacherControls();
  const started = useSessionPart(({ session }) => session.status !== 'setup');
  useEffect(() => void (teacher && fetchTeacherCode()), [teacher]);
  return (
    <Stack.Navigator {...STACK_PROPS}>
      {started && (
        <>
          <Stack.Screen name="Board" component={BoardScreen} />
          <Stack.Screen name="NewMatch" component={NewMatchScreen} />
          <Stack.Screen name="EnterResult" component={EnterResultScreen} />
          <Stack.Screen name="Scoring" component={ScoringScreen} options={{ gestureEnabled: false }} />
        </>
      )}
      {started && teacher && (
        <>
          <Stack.Screen name="Results" component={ResultsScreen} />
          <Stack.Screen name="Register" component={RegisterScreen} />
          <Stack.Screen name="Tablets" component={TabletsScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
        </>
      )}
      {teacher && <Stack.Screen name="Setup" navigationKey={String(started)} component={SetupScreen} />}
    </Stack.Navigator>
  );
}

export function SessionNavigator({ route: { params } }) {
  const shutOut = useLock(
    ({ lock }) => lock !== null && (lock.place.role !== params.role || lock.place.sessionId !== params.sessionId),
  );
  if (shutOut) return <LockedScreen />;
  return (
    <SessionGate role={params.role} sessionId={params.sessionId}>
      <Screens />
      <HandedMatchNotice />
    </SessionGate>
  );
}
