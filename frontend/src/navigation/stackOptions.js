import { Button } from '../components/ui/Button';
import { ErrorBoundary } from '../components/ui/ErrorBoundary';
import { goHome } from './moves';

/** What every navigator shares: our own headers, and an error boundary around each screen that offers `WayOut`. */
export const stackProps = (WayOut) => ({
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => (
    <ErrorBoundary where="screen" wayOut={<WayOut kind="primary" label="Back to Home" onPress={goHome} />}>
      {children}
    </ErrorBoundary>
  ),
});

/** For a navigator that a locked tablet never shows. */
export const STACK_PROPS = stackProps(Button);
