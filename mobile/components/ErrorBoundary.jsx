/** Keeps a fault in one screen from taking the whole app with it. */
import { Component } from 'react';
import { useText } from '@/locales';
import { EmptyState } from './EmptyState';

/** Says that something could not be shown, and offers another try. */
export function Failure({ onRetry }) {
  const { t } = useText();
  return (
    <EmptyState
      icon="alert-circle-outline"
      tint="pink"
      title={t('common.failedTitle')}
      text={t('common.failedText')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}

export class ErrorBoundary extends Component {
  state = { failed: false };

  static getDerivedStateFromError() {
    return { failed: true };
  }

  render() {
    if (!this.state.failed) return this.props.children;
    return <Failure onRetry={() => this.setState({ failed: false })} />;
  }
}
