import {Component, type ReactNode} from 'react';

import {EmptyState} from './EmptyState';
import {Screen, ScreenScrollView} from './Screen';

interface Props {
  message: string;
  actionLabel: string;
  children: ReactNode;
}

/** Replaces children that threw while rendering. Its button mounts them afresh. */
export class ErrorBoundary extends Component<Props, {hasError: boolean}> {
  state = {hasError: false};

  static getDerivedStateFromError() {
    return {hasError: true};
  }

  render() {
    if (!this.state.hasError) {
      return this.props.children;
    }
    return (
      <Screen>
        <ScreenScrollView>
          <EmptyState
            icon="alert-circle-outline"
            title="Something went wrong"
            message={this.props.message}
            action={{
              label: this.props.actionLabel,
              onPress: () => this.setState({hasError: false}),
            }}
          />
        </ScreenScrollView>
      </Screen>
    );
  }
}
