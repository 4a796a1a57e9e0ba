import { Component } from 'react';
import Button from '../common/Button';
import Screen from '../common/Screen';
import StatusMessage from '../common/StatusMessage';

/** Replaces the app with a recovery screen after a render error. */
export default class ErrorBoundary extends Component {
  state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <StatusMessage
          icon="alert-circle-outline"
          tone="error"
          title="Something went wrong"
          message="Your saved scans and check-ins are still on this phone."
        >
          <Button
            label="Try again"
            onPress={() => this.setState({ hasError: false })}
          />
        </StatusMessage>
      </Screen>
    );
  }
}
