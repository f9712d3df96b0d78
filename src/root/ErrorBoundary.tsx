import { Component, type ReactNode } from 'react';
import { CrashScreen } from '../screens/startup/CrashScreen';

interface ErrorBoundaryState {
  hasFailed: boolean;
}

/** A retry mounts the children again, which reopens the database. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasFailed: false })} />;
  }
}
