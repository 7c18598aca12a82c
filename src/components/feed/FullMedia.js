import {useCallback, useEffect, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {useServices} from '../../context/ServicesContext';
import {useAudioFocus} from '../../hooks/common/useAudioFocus';
import {useIsScreenVisible} from '../../hooks/feed/useIsScreenVisible';
import ZoomableImage from '../common/ZoomableImage';
import MediaStatus from './MediaStatus';

export const MEDIA_LOAD_TIMEOUT_MS = 30000;

/**
 * Fills its parent with a whole photo or a playing video. onLoad is called once
 * either is displayed, and videoProps go to the VideoPlayer. hasControls enables
 * the controls of a video, and the zoom and swipe of a photo.
 */
const FullMedia = ({
  type,
  uri,
  isPaused = false,
  hasControls = false,
  onLoad,
  onSwipe,
  ...videoProps
}) => {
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

  useEffect(() => {
    const timer =
      status === 'loading' && setTimeout(handleError, MEDIA_LOAD_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [handleError, status]);

  if (status === 'failed') {
    return (
      <MediaStatus
        message={`This ${isVideo ? 'video' : 'photo'} didn’t load.`}
        onRetry={() => setStatus('loading')}
      />
    );
  }

  const loadProps = {uri, onLoad: handleLoad, onError: handleError};
  return (
    <>
      <View style={[StyleSheet.absoluteFill, !hasControls && styles.inert]}>
        {isVideo ? (
          <VideoPlayer
            fit="contain"
            hasControls={hasControls}
            isPaused={isPaused || !isScreenVisible}
            style={StyleSheet.absoluteFill}
            {...loadProps}
            {...videoProps}
          />
        ) : (
          <ZoomableImage label="Photo" onSwipe={onSwipe} {...loadProps} />
        )}
      </View>
      {status === 'loading' && <MediaStatus />}
    </>
  );
};

const styles = StyleSheet.create({inert: {pointerEvents: 'none'}});

export default FullMedia;
