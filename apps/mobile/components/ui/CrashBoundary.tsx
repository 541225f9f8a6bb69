import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { FailureView } from './StatusViews';

/** Keeps one screen's fault from taking the app down. */
export class CrashBoundary extends Component<PropsWithChildren, { error: unknown }> {
  override state = { error: null };

  static getDerivedStateFromError(error: unknown): { error: unknown } {
    return { error };
  }

  override render(): ReactNode {
    const { error } = this.state;
    return error ? (
      <FailureView error={error} onRetry={() => this.setState({ error: null })} />
    ) : (
      this.props.children
    );
  }
}
