import {useEffect, useRef, useState} from 'react';
import {Linking} from 'react-native';
import {linkRequested} from '../../store/common/shellSlice';
import {observeSessions} from '../../store/observeSessions';
import {getLinkPath} from '../../utils/links';

/** Returns the current session, or null while the first one loads. */
export const useSession = services => {
  const [session, setSession] = useState(null);
  const [error, setError] = useState(null);
  const hasReadInitialUrl = useRef(false);

  useEffect(
    () => observeSessions(services, {onSession: setSession, onError: setError}),
    [services],
  );

  useEffect(() => session?.stopSession, [session]);

  useEffect(() => {
    if (!session) {
      return undefined;
    }
    const handleUrl = ({url}) => {
      const path = getLinkPath(url);
      if (path) {
        session.store.dispatch(linkRequested(path));
      }
    };
    if (!hasReadInitialUrl.current) {
      hasReadInitialUrl.current = true;
      Linking.getInitialURL().then(url => handleUrl({url}));
    }
    const subscription = Linking.addEventListener('url', handleUrl);
    return () => subscription.remove();
  }, [session]);

  if (error) {
    throw error;
  }
  return session;
};
