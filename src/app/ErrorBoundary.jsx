import { Component } from 'react';
import { ErrorState } from '../design-system';

/** Replaces a crashed screen tree with an error state whose button mounts it again. */
export class ErrorBoundary extends Component {
  state = { error: null };

  static getDerivedStateFromError(error) {
    return { error };
  }

  render() {
    if (!this.state.error) {
      return this.props.children;
    }
    return <ErrorState error={this.state.error} onRetry={() => this.setState({ error: null })} />;
  }
}
