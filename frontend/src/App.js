import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './components/ui/ErrorBoundary';
import { OverlayHost } from './components/ui/Overlay';
import { countFingers } from './components/ui/taps/useTaps';
import { AppNavigator } from './navigation/AppNavigator';
import { ThemeProvider, layout } from './styles/theme';

export function App() {
  return (
    <GestureHandlerRootView style={layout.fill} onTouchStartCapture={countFingers}>
      <SafeAreaProvider>
        <ThemeProvider>
          <StatusBar style="auto" />
          <OverlayHost>
            <ErrorBoundary where="app">
              <AppNavigator />
            </ErrorBoundary>
          </OverlayHost>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
