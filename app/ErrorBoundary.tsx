import { Component, type ReactNode } from 'react';

import { CrashScreen } from './CrashScreen';

interface ErrorBoundaryProps {
  onError: (error: unknown) => void;
  /** `isRecovering` is true when the children are mounted again after a crash. */
  children: (isRecovering: boolean) => ReactNode;
}

interface ErrorBoundaryState {
  status: 'initial' | 'crashed' | 'recovering';
}

export class ErrorBoundary extends Component<ErrorBoundaryProps, ErrorBoundaryState> {
  state: ErrorBoundaryState = { status: 'initial' };

  static getDerivedStateFromError(): ErrorBoundaryState {
    return { status: 'crashed' };
  }

  componentDidCatch(error: unknown): void {
    this.props.onError(error);
  }

  render(): ReactNode {
    const { status } = this.state;
    if (status !== 'crashed') return this.props.children(status === 'recovering');
    return <CrashScreen onRecover={() => this.setState({ status: 'recovering' })} />;
  }
}
