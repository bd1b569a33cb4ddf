import { Component, type ReactNode } from 'react';

import { Button, EmptyState, Screen } from '@/components/ui';
import { reportError } from '@/lib/diagnostics/report-error';
import { t } from '@/lib/i18n';
import { closeSheet } from '@/stores/sheet-store';

/** Shows a way back in place of a blank screen. Mounting the screens anew starts at Home. */
export class ErrorBoundary extends Component<{ children: ReactNode }, { crashed: boolean }> {
  state = { crashed: false };

  static getDerivedStateFromError() {
    return { crashed: true };
  }

  componentDidCatch(error: unknown) {
    reportError(error);
    closeSheet();
  }

  render() {
    if (!this.state.crashed) return this.props.children;
    const recover = () => this.setState({ crashed: false });
    return (
      <Screen
        title={t('errors.crashed')}
        footer={<Button label={t('errors.backToHome')} onPress={recover} />}
      >
        <EmptyState icon="alert" message={t('errors.crashedHint')} />
      </Screen>
    );
  }
}
