import { Component } from 'react';

import Button from '../ui/Button.js';
import EmptyState from '../ui/EmptyState.js';

/** Replaces children that threw while rendering with a message and a button that remounts them. */
export default class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  handleRetry = () => {
    this.props.onRetry?.();
    this.setState({ error: null });
  };

  render() {
    const { children, retryLabel = 'Try again' } = this.props;
    if (!this.state.error) return children;
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Something went wrong"
        message={`Your saved overlays and waypoints are safe.\n\n${this.state.error.message}`}
      >
        <Button label={retryLabel} onPress={this.handleRetry} />
      </EmptyState>
    );
  }
}
