import { Component, type ReactNode } from 'react';

import { Screen } from './Screen';
import { StatusMessage } from './StatusMessage';

type ErrorBoundaryState = { hasFailed: boolean };

/** Replaces children that threw while rendering. The error is not logged, because it can contain record text. */
export class ErrorBoundary extends Component<{ children: ReactNode }, ErrorBoundaryState> {
  state: ErrorBoundaryState = { hasFailed: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasFailed: true };
  }

  render(): ReactNode {
    if (!this.state.hasFailed) return this.props.children;
    return (
      <Screen>
        <StatusMessage
          icon="alert-circle-outline"
          title="Something went wrong"
          message="Your saved records and drafts are still on this phone."
          action={{ label: 'Try again', onPress: () => this.setState({ hasFailed: false }) }}
        />
      </Screen>
    );
  }
}
