import {Provider} from 'react-redux';
import ErrorBoundary from '../components/common/ErrorBoundary';
import ThemedRoot from '../components/common/ThemedRoot';
import {useServices} from '../context/ServicesContext';
import {useSession} from '../hooks/common/useSession';
import LaunchNavigator from './LaunchNavigator';
import RootNavigator from './RootNavigator';
import SosNavigator from './SosNavigator';

/**
 * A render error leaves the session, and an active SOS, running. The inner
 * boundary offers SOS, and the outer one catches a failure of that fallback.
 */
const SessionRoot = () => {
  const session = useSession(useServices());
  if (!session) {
    return null;
  }
  const {userId, store, storageError, restartSession} = session;
  return (
    <Provider key={userId} store={store}>
      <ErrorBoundary>
        <ThemedRoot>
          <ErrorBoundary FallbackFrame={userId ? SosNavigator : undefined}>
            {userId && storageError ? (
              <LaunchNavigator error={storageError} onRetry={restartSession} />
            ) : (
              <RootNavigator />
            )}
          </ErrorBoundary>
        </ThemedRoot>
      </ErrorBoundary>
    </Provider>
  );
};

export default SessionRoot;
