import { router } from 'expo-router';
import { Component, type ReactNode } from 'react';

import { StateMessage } from '@/components/feedback/StateMessage';
import { BareScreen } from '@/components/layout/BareScreen';

interface ScreenErrorBoundaryProps {
  children: ReactNode;
}

/** Confines a rendering error to its screen, so that the navigator still offers a way back. */
export class ScreenErrorBoundary extends Component<ScreenErrorBoundaryProps> {
  state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return (
      <BareScreen>
        <StateMessage
          icon="alert-circle-outline"
          iconColor="danger"
          title="Something went wrong"
          message="This screen could not be shown. Your saved measurements are safe."
          actions={[
            { label: 'Try again', onPress: () => this.setState({ hasError: false }) },
            { label: 'Back to Home', onPress: () => router.dismissTo('/') },
          ]}
        />
      </BareScreen>
    );
  }
}
