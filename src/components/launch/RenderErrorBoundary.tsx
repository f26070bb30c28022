import { Component, type ReactNode } from "react";

import { FailureScreen } from "./FailureScreen";

interface BoundaryState {
  hasError: boolean;
}

/** A layout's `ErrorBoundary` export renders outside the store, theme and language providers, which this one needs. */
export class RenderErrorBoundary extends Component<{ children: ReactNode }, BoundaryState> {
  override state: BoundaryState = { hasError: false };

  static getDerivedStateFromError(): BoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (this.state.hasError) {
      return <FailureScreen failure="renderError" onRetry={() => this.setState({ hasError: false })} />;
    }
    return this.props.children;
  }
}
