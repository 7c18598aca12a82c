import {useEffect, useRef, useState} from 'react';
import {useServices} from '../../context/ServicesContext';
import {useAudioFocus} from './useAudioFocus';
import {useToast} from './useToast';

export const PLAYBACK_RATES = [1, 1.5, 2];

/**
 * Plays one recording, with pause, seek and speed. loadUri resolves with its
 * URI, and is called on each start.
 */
export const useAudioPlayback = loadUri => {
  const {player} = useServices();
  const {showError} = useToast();
  const [isPlaying, setIsPlaying] = useState(false);
  const [positionMs, setPositionMs] = useState(0);
  const [rate, setRate] = useState(1);
  const requestRef = useRef(null);

  const stopRequest = () => {
    requestRef.current?.playback?.stop();
    requestRef.current = null;
  };

  const pausePlayback = () => {
    stopRequest();
    setIsPlaying(false);
  };

  const startPlayback = async startMs => {
    stopRequest();
    const request = {};
    requestRef.current = request;
    setIsPlaying(true);
    try {
      const uri = await loadUri();
      if (requestRef.current !== request) {
        return;
      }
      request.playback = player.playAudio({
        uri,
        rate,
        startMs,
        onProgress: setPositionMs,
      });
      const result = await request.playback.result;
      if (result === 'failed') {
        showError({code: 'playback-failed'});
      } else if (result === 'ended') {
        setPositionMs(0);
      }
    } catch (error) {
      showError(error);
    }
    if (requestRef.current === request) {
      pausePlayback();
    }
  };

  useEffect(() => stopRequest, []);
  useAudioFocus({
    kind: 'media',
    isActive: isPlaying,
    onInterrupted: pausePlayback,
  });

  return {
    isPlaying,
    positionMs,
    rate,
    togglePlayback: () =>
      isPlaying ? pausePlayback() : startPlayback(positionMs),
    seekTo: nextPositionMs => {
      setPositionMs(nextPositionMs);
      if (isPlaying) {
        startPlayback(nextPositionMs);
      }
    },
    cycleRate: () => {
      const nextIndex = PLAYBACK_RATES.indexOf(rate) + 1;
      const nextRate = PLAYBACK_RATES[nextIndex % PLAYBACK_RATES.length];
      setRate(nextRate);
      requestRef.current?.playback?.setRate(nextRate);
    },
  };
};
