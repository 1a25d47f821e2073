import { ErrorBoundary } from '../components/ui/ErrorBoundary';
import { goHome } from './moves';

/** What every navigator shares: our own headers, and an error boundary around each screen. */
export const STACK_PROPS = {
  screenOptions: { headerShown: false },
  screenLayout: ({ children }) => (
    <ErrorBoundary where="screen" onLeave={goHome}>
      {children}
    </ErrorBoundary>
  ),
};
