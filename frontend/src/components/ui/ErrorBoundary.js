import { Component } from 'react';
import { reportError } from '../../stores/device';
import { Button } from './Button';
import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

/**
 * Catches a failure to draw, and reports it under the label `where`. It shows `fallback` if there is one, and
 * otherwise offers the button `wayOut`.
 */
export class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  componentDidCatch(error) {
    reportError(error, this.props.where);
  }

  render() {
    const { fallback, wayOut, children } = this.props;
    if (!this.state.failed) return children;
    if (fallback !== undefined) return fallback;
    return (
      <Screen narrow>
        <EmptyState
          icon="warning"
          title="This screen ran into a problem"
          detail="No score or result is affected. Try again, with no need to reload."
        >
          <Button label="Try again" onPress={() => this.setState({ failed: false })} />
          {wayOut}
        </EmptyState>
      </Screen>
    );
  }
}
