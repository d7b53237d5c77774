import { Component, type ReactNode } from 'react';
import ErrorState from '../components/ErrorState';
import Page from '../components/Page';
import { useShellWords } from '../i18n/words/shell';
import { crashes } from '../services/crashes';

/** Keeps a fault inside one screen, so the dock and the way back still work. */
export default class CrashBoundary extends Component<{ children: ReactNode }> {
  override state = { crashed: false };

  static getDerivedStateFromError = () => ({ crashed: true });

  override componentDidCatch(error: Error) {
    crashes.call(error);
  }

  override render() {
    if (!this.state.crashed) return this.props.children;
    return (
      <Page>
        <ErrorState
          message={useShellWords.t('crashed')}
          onRetry={() => this.setState({ crashed: false })}
        />
      </Page>
    );
  }
}
