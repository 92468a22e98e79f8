import {describeError, getFailure} from '../api/errors';
import {EmptyState} from './EmptyState';

interface Props {
  title: string;
  /** A `Failure` or the `error` of a query. */
  error: unknown;
  onRetry(): void;
}

/** Stands in for content that could not be loaded. */
export function FailureState({title, error, onRetry}: Props) {
  const isOffline = getFailure(error).code === 'offline';
  return (
    <EmptyState
      icon={isOffline ? 'cloud-off-outline' : 'alert-circle-outline'}
      title={title}
      message={describeError(error)}
      action={{label: 'Try again', onPress: onRetry}}
    />
  );
}
