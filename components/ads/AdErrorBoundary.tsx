import { Component, type ReactNode } from 'react';

/** Renders nothing in place of an ad that throws, so that the screen around it keeps working. */
export class AdErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  state = { hasFailed: false };

  static getDerivedStateFromError() {
    return { hasFailed: true };
  }

  render() {
    return this.state.hasFailed ? null : this.props.children;
  }
}
