import { Component, type ReactNode } from 'react';
import { ErrorState } from '../ui/ErrorState';

interface ErrorBoundaryState {
  failure: { error: unknown } | null;
}

/** Replaces a crashed screen with its error and a retry. Edits are saved at every step, so a retry loses none. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { failure: null };

  static getDerivedStateFromError(error: unknown): ErrorBoundaryState {
    return { failure: { error } };
  }

  render(): ReactNode {
    const { failure } = this.state;
    if (!failure) return this.props.children;
    return <ErrorState error={failure.error} onRetry={() => this.setState({ failure: null })} />;
  }
}
