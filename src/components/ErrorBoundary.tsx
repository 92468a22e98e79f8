import {Component, type ReactNode} from 'react';

import {EmptyState} from './EmptyState';
import {Screen, ScreenScrollView} from './Screen';

interface Props {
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
            message="Awning couldn't show this screen. Your areas and settings are safe."
            action={{
              label: 'Back to the feed',
              onPress: () => this.setState({hasError: false}),
            }}
          />
        </ScreenScrollView>
      </Screen>
    );
  }
}
