import { Component, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/controls/Button';
import { EmptyState } from '@/components/status/EmptyState';
import type { ReportError } from '@/services/errorLog';

function CrashScreen({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      illustration="warning"
      title={t('storage.crash.title')}
      message={t('storage.crash.message')}
    >
      <Button label={t('common.retry')} icon="refresh" onPress={onRetry} />
    </EmptyState>
  );
}

interface ErrorBoundaryProps {
  reportError: ReportError;
  children: ReactNode;
}

/** An open editor stores its draft as it unmounts, so a render error loses no text. */
export class ErrorBoundary extends Component<ErrorBoundaryProps, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError() {
    return { hasError: true };
  }

  override componentDidCatch(error: unknown) {
    this.props.reportError(error, 'render');
  }

  override render() {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
