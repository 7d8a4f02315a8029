import { reloadAppAsync } from 'expo';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Component, type ReactNode } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import { i18n } from '@/lib/i18n';

/** Replaces a screen that failed to render. A restart loses nothing: outbox and drafts are in SQLite. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { hasFailed: boolean }> {
  override state = { hasFailed: false };

  static getDerivedStateFromError(): { hasFailed: boolean } {
    return { hasFailed: true };
  }

  override componentDidCatch(): void {
    hideSplashScreen();
  }

  override render(): ReactNode {
    if (!this.state.hasFailed) {
      return this.props.children;
    }
    return (
      <EmptyState
        icon={CircleAlert}
        tone="error"
        title={i18n.t('common.crash.title')}
        message={i18n.t('common.crash.message')}
        action={{ label: i18n.t('common.crash.action'), onPress: () => void reloadAppAsync() }}
      />
    );
  }
}
