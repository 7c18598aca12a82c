import {Provider} from 'react-redux';
import ErrorBoundary from '../components/common/ErrorBoundary';
import ThemedRoot from '../components/common/ThemedRoot';
import {useServices} from '../context/ServicesContext';
import {useSession} from '../hooks/common/useSession';
import RootNavigator from './RootNavigator';

/** A screen's render error leaves the session, and an active SOS, running. */
const SessionRoot = () => {
  const session = useSession(useServices());
  return (
    session && (
      <Provider key={session.userId} store={session.store}>
        <ErrorBoundary>
          <ThemedRoot>
            <RootNavigator />
          </ThemedRoot>
        </ErrorBoundary>
      </Provider>
    )
  );
};

export default SessionRoot;
