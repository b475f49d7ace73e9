import type { ReactElement } from 'react';
import { EmptyState } from './EmptyState';

interface ErrorStateProps {
  message: string;
  title?: string;
  /** Shows the neutral offline look in place of the error look. */
  isOffline?: boolean;
  onRetry?(): void;
}

export function ErrorState({
  message,
  isOffline = false,
  title = isOffline ? 'You’re offline' : 'That didn’t load',
  onRetry,
}: ErrorStateProps): ReactElement {
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off' : 'error-outline'}
      tone={isOffline ? 'neutral' : 'red'}
      title={title}
      hint={message}
      action={onRetry && { label: 'Try again', icon: 'refresh', onPress: onRetry }}
    />
  );
}
