import {getErrorMessage} from '../../utils/errorMessages';
import {isTransientError} from '../../utils/errors';
import EmptyState from './EmptyState';

const ErrorState = ({error, onRetry}) => (
  <EmptyState
    icon={
      error.code === 'offline' ? 'cloud-off-outline' : 'alert-circle-outline'
    }
    message={getErrorMessage(error)}
    actionLabel="Try again"
    onAction={isTransientError(error) ? onRetry : undefined}
  />
);

export default ErrorState;
