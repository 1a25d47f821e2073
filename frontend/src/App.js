import { StatusBar } from 'expo-status-bar';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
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
            <AppNavigator />
          </OverlayHost>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
