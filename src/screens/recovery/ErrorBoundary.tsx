import { Component, type ReactNode } from 'react';
import { Button } from '../../components/shared/Button';
import { ErrorScreen } from './ErrorScreen';

export class ErrorBoundary extends Component<{ children: ReactNode }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return (
      <ErrorScreen
        title="Something went wrong"
        message="Your saved plans and SIPs are safe on this phone."
      >
        <Button label="Try again" onPress={() => this.setState({ hasError: false })} />
      </ErrorScreen>
    );
  }
}
