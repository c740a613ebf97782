import { Component, type ReactNode } from "react";
import { ErrorState } from "./states";

interface ErrorBoundaryState {
  error: Error | null;
}

/** Confines a rendering failure to its children, so that the rest of the app stays usable. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { error: null };

  static getDerivedStateFromError(error: Error): ErrorBoundaryState {
    return { error };
  }

  override render(): ReactNode {
    const { error } = this.state;
    if (!error) return this.props.children;
    return <ErrorState error={error} onRetry={() => this.setState({ error: null })} />;
  }
}
