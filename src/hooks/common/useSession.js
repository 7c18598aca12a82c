import {useEffect, useState} from 'react';
import {Linking} from 'react-native';
import {linkRequested, selectPendingLink} from '../../store/common/shellSlice';
import {observeSessions} from '../../store/observeSessions';
import {getLinkPath} from '../../utils/links';

/**
 * Returns the current session, or null while the first one loads. Its
 * restartSession stops it and creates a new one with the same pending link.
 */
export const useSession = services => {
  const [session, setSession] = useState(null);
  const [error, setError] = useState(null);
  const [linkPath, setLinkPath] = useState(null);
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    const restartSession = ({store}) => {
      setLinkPath(selectPendingLink(store.getState()));
      setSession(null);
      setRestartCount(restartCount + 1);
    };
    return observeSessions(services, {
      onSession: nextSession =>
        setSession({
          ...nextSession,
          restartSession: () => restartSession(nextSession),
        }),
      onError: setError,
    });
  }, [restartCount, services]);

  useEffect(() => session?.stopSession, [session]);

  useEffect(() => {
    const handleUrl = ({url}) => setLinkPath(path => getLinkPath(url) ?? path);
    Linking.getInitialURL().then(url => handleUrl({url}));
    const subscription = Linking.addEventListener('url', handleUrl);
    return () => subscription.remove();
  }, []);

  useEffect(() => {
    if (session && linkPath) {
      session.store.dispatch(linkRequested(linkPath));
      setLinkPath(null);
    }
  }, [linkPath, session]);

  if (error) {
    throw error;
  }
  return session;
};
