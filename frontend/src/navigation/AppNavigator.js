import { DarkTheme, DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect } from 'react';
import { Linking, Platform } from 'react-native';
import { HomeOrUnlock } from '../components/lock/LockButtons';
import { useBackgroundWork } from '../hooks/useBackgroundWork';
import { useLoaded } from '../hooks/useLoaded';
import { HomeScreen } from '../screens/HomeScreen';
import { JoinScreen } from '../screens/JoinScreen';
import { LockedScreen } from '../screens/LockedScreen';
import { loadLock, useIsLocked, watchLock } from '../stores/lock.store';
import { memoryLoaded, useMemory } from '../stores/memory.store';
import { useTheme } from '../styles/theme';
import { followScreen, startAddressBar } from './addressBar';
import { linking } from './links';
import { navigationRef } from './moves';
import { SessionNavigator } from './SessionNavigator';
import { stackProps } from './stackOptions';
import { CopiesScreen, TutorialScreen, fetchTeacherCode } from './teacherScreens';

const Stack = createNativeStackNavigator();
const STACK_PROPS = stackProps(HomeOrUnlock);
const HAS_ADDRESS_BAR = Platform.OS === 'web';
const TITLE = { formatter: () => 'Classroom Scorer' };

const rememberScreen = (screen) => HAS_ADDRESS_BAR || useMemory.setState({ screen });

/**
 * What a browser's address names, or where a native app was when it last ran unless a link opened it. Nothing is drawn
 * before the lock is known.
 */
async function firstScreen() {
  await Promise.all([memoryLoaded, loadLock()]);
  if (HAS_ADDRESS_BAR) return startAddressBar();
  return (await Linking.getInitialURL()) ? null : useMemory.getState().screen;
}

export function AppNavigator() {
  const { dark, colors } = useTheme();
  const locked = useIsLocked();
  useEffect(watchLock, []);
  useEffect(() => void (locked && fetchTeacherCode()), [locked]);
  useBackgroundWork();
  const initialState = useLoaded(firstScreen, 'first screen');
  if (initialState === undefined) return null;
  const base = dark ? DarkTheme : DefaultTheme;
  const theme = { ...base, colors: { ...base.colors, background: colors.background } };
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={theme}
      linking={HAS_ADDRESS_BAR ? undefined : linking}
      documentTitle={TITLE}
      initialState={initialState ?? undefined}
      onReady={HAS_ADDRESS_BAR ? followScreen : undefined}
      onStateChange={rememberScreen}
    >
      <Stack.Navigator {...STACK_PROPS}>
        <Stack.Screen name="Home" component={locked ? LockedScreen : HomeScreen} />
        {!locked && (
          <>
            <Stack.Screen name="Join" component={JoinScreen} />
            <Stack.Screen name="Tutorial" component={TutorialScreen} />
            <Stack.Screen name="Copies" component={CopiesScreen} />
          </>
        )}
        <Stack.Screen name="Session" component={SessionNavigator} options={{ gestureEnabled: false }} />
      </Stack.Navigator>
    </NavigationContainer>
  );
}
