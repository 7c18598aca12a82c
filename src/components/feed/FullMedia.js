import {useCallback, useEffect, useState} from 'react';
import {Image, StyleSheet} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {useAudioFocus} from '../../hooks/common/useAudioFocus';
import {useIsScreenVisible} from '../../hooks/feed/useIsScreenVisible';
import MediaStatus from './MediaStatus';

/**
 * Fills its parent with a whole photo or a playing video. onLoad is called once
 * either is displayed, and videoProps go to the VideoPlayer.
 */
const FullMedia = ({type, uri, isPaused = false, onLoad, ...videoProps}) => {
  const {VideoPlayer} = useServices().views;
  const isScreenVisible = useIsScreenVisible();
  const [status, setStatus] = useState('loading');
  const handleLoad = useCallback(() => setStatus('loaded'), []);
  const handleError = useCallback(() => setStatus('failed'), []);
  const isVideo = type === 'video';

  useAudioFocus({
    kind: 'media',
    isActive: isVideo && isScreenVisible && status === 'loaded',
  });

  useEffect(() => {
    if (status === 'loaded') {
      onLoad?.();
    }
  }, [onLoad, status]);

  if (status === 'failed') {
    return (
      <MediaStatus
        message={`This ${isVideo ? 'video' : 'photo'} didn’t load.`}
        onRetry={() => setStatus('loading')}
      />
    );
  }

  const sharedProps = {
    onLoad: handleLoad,
    onError: handleError,
    style: StyleSheet.absoluteFill,
  };
  return (
    <>
      {isVideo ? (
        <VideoPlayer
          uri={uri}
          fit="contain"
          isPaused={isPaused || !isScreenVisible}
          {...sharedProps}
          {...videoProps}
        />
      ) : (
        <Image
          accessible
          aria-label="Photo"
          source={{uri}}
          resizeMode="contain"
          {...sharedProps}
        />
      )}
      {status === 'loading' && <MediaStatus />}
    </>
  );
};

export default FullMedia;
