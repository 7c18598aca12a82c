import {useEffect, useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {WAVEFORM_LEVEL_COUNT} from '../../../functions/shared/media';
import {PLAN_LIMITS} from '../../../functions/shared/plans';
import {useServices} from '../../context/ServicesContext';
import {requirePermission} from '../../store/common/permissionsSlice';
import {ignoreError} from '../../utils/promises';
import {createWaveform} from '../../utils/waveform';
import {useCurrentUser} from '../auth/useUser';
import {useAudioFocus} from './useAudioFocus';
import {useEffectEvent} from './useEffectEvent';
import {useToast} from './useToast';

const INITIAL_METER = {
  elapsedMs: 0,
  recentLevels: Array(WAVEFORM_LEVEL_COUNT).fill(0),
};

/**
 * Records a voice note. It ends by stopRecording, at the plan's limit or on an
 * interruption, and then calls onRecorded(file, reason). file is a LocalFile with
 * durationMs and waveform, and reason is `user`, `limit` or `interruption`.
 */
export const useVoiceRecorder = ({onRecorded}) => {
  const {plan} = useCurrentUser();
  const maxDurationMs = PLAN_LIMITS[plan].maxVoiceNoteDurationMs;
  const {recorder} = useServices();
  const dispatch = useDispatch();
  const {showError} = useToast();
  const [isRecording, setIsRecording] = useState(false);
  const [meter, setMeter] = useState(INITIAL_METER);
  const requestRef = useRef(null);

  const detachRecording = () => {
    const recording = requestRef.current?.recording;
    requestRef.current = null;
    setIsRecording(false);
    return recording;
  };

  const cancelRecording = () => detachRecording()?.cancel().catch(ignoreError);

  const finishRecording = async reason => {
    const file = await detachRecording()?.stop().catch(showError);
    if (file) {
      const {levels, ...fields} = file;
      const durationMs = Math.min(file.durationMs, maxDurationMs);
      const waveform = createWaveform(levels);
      onRecorded({...fields, durationMs, waveform}, reason);
    }
  };

  const startRecording = async () => {
    if (requestRef.current) {
      return;
    }
    const request = {};
    requestRef.current = request;
    const handleLevel = level =>
      setMeter(({recentLevels}) => ({
        elapsedMs: Date.now() - request.startedAt,
        recentLevels: [...recentLevels.slice(1), Math.round(level * 100)],
      }));
    try {
      await dispatch(requirePermission('microphone'));
      const recording = await recorder.prepareRecording({onLevel: handleLevel});
      if (requestRef.current !== request) {
        await recording.cancel();
        return;
      }
      Object.assign(request, {recording, startedAt: Date.now()});
      recording.start();
      setMeter(INITIAL_METER);
      setIsRecording(true);
    } catch (error) {
      cancelRecording();
      showError(error);
    }
  };

  const handleLimit = useEffectEvent(() => {
    const details = {maxDurationMs, canUpgrade: plan === 'free'};
    showError({code: 'voice-note-limit', details});
    finishRecording('limit');
  });
  useEffect(() => {
    const timer = isRecording && setTimeout(() => handleLimit(), maxDurationMs);
    return () => clearTimeout(timer);
  }, [isRecording, maxDurationMs]);

  const handleUnmount = useEffectEvent(cancelRecording);
  useEffect(() => () => handleUnmount(), []);

  useAudioFocus({
    kind: 'recording',
    isActive: isRecording,
    onInterrupted: () => finishRecording('interruption'),
  });

  return {
    ...meter,
    isRecording,
    startRecording,
    stopRecording: () => finishRecording('user'),
    cancelRecording,
  };
};
