import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { SessionGate } from '../components/session/SessionGate';
import { BoardScreen } from '../screens/BoardScreen';
import { NewMatchScreen } from '../screens/NewMatchScreen';
import { ScoringScreen } from '../screens/ScoringScreen';
import { useIsTeacher, useSessionPart } from '../stores/session.store';
import { STACK_PROPS } from './stackOptions';
import { ExportScreen, ResultsScreen, SetupScreen, TabletsScreen, fetchTeacherCode } from './teacherScreens';

const Stack = createNativeStackNavigator();

/** Before the start there is only Setup, and a guest never has the teacher's screens. */
function Screens() {
  const teacher = useIsTeacher();
  const started = useSessionPart(({ session }) => session.status !== 'setup');
  useEffect(() => void (teacher && fetchTeacherCode()), [teacher]);
  return (
    <Stack.Navigator {...STACK_PROPS}>
      {started && (
        <>
          <Stack.Screen name="Board" component={BoardScreen} />
          <Stack.Screen name="NewMatch" component={NewMatchScreen} />
          <Stack.Screen name="Scoring" component={ScoringScreen} options={{ gestureEnabled: false }} />
        </>
      )}
      {started && teacher && (
        <>
          <Stack.Screen name="Results" component={ResultsScreen} />
          <Stack.Screen name="Tablets" component={TabletsScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
        </>
      )}
      {teacher && <Stack.Screen name="Setup" navigationKey={String(started)} component={SetupScreen} />}
    </Stack.Navigator>
  );
}

export function SessionNavigator({ route: { params } }) {
  return (
    <SessionGate role={params.role} sessionId={params.sessionId}>
      <Screens />
    </SessionGate>
  );
}
