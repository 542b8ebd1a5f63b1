import { Component, type ReactNode } from 'react';
import { ErrorScreen } from './ErrorScreen';

/** Try again remounts `children`, which then start as they do at launch. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasError: boolean }> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <ErrorScreen
        message="Your shows are safe on this device."
        onRetry={() => this.setState({ hasError: false })}
        title="Something went wrong"
      />
    );
  }
}
