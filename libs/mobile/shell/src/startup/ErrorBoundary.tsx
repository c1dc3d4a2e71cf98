import { accentColors, EmptyState } from '@covey/mobile/ui';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Component, type PropsWithChildren, type ReactNode } from 'react';
import { StandaloneScreen } from './StandaloneScreen';

interface ErrorBoundaryState {
  hasError: boolean;
}

export class ErrorBoundary extends Component<PropsWithChildren, ErrorBoundaryState> {
  override state: ErrorBoundaryState = { hasError: false };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;

    return (
      <StandaloneScreen>
        <EmptyState
          icon={TriangleAlert}
          color={accentColors.amber}
          title="Something went wrong"
          message="Covey couldn’t show that screen. Everything you saved is still here."
          action={{ label: 'Reopen Covey', onPress: () => this.setState({ hasError: false }) }}
        />
      </StandaloneScreen>
    );
  }
}
