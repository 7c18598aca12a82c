import {useNavigation} from '@react-navigation/native';
import {useRef} from 'react';
import {ROUTES} from '../../navigation/routes';
import {callOperation} from '../../store/common/requestEndpoints';
import {createId} from '../../utils/ids';
import {useAction, useOperation} from '../common/useAction';

const cancelIfScheduled = streamId => async dispatch => {
  try {
    await dispatch(callOperation('cancelStream', {streamId}));
  } catch (error) {
    if (error.code !== 'not-found') {
      throw error;
    }
  }
};

/**
 * Returns `[submitDetails, isSaving]`. submitDetails updates stream, schedules a
 * new one, or opens the camera preview if details.scheduledAt is null.
 */
export const useStreamSubmission = (stream, onSaveError) => {
  const navigation = useNavigation();
  const scheduledIdRef = useRef(stream?.id);
  const [saveStream, isSaving] = useOperation(
    stream ? 'updateStream' : 'scheduleStream',
    {onSuccess: () => navigation.goBack(), onError: onSaveError},
  );

  const openPreview = details =>
    navigation.navigate(ROUTES.LIVE_STREAM, {streamId: createId(), details});

  // An attempt whose response was lost may have scheduled the same stream.
  const [cancelAndPreview, isCancelling] = useAction(
    () => cancelIfScheduled(scheduledIdRef.current),
    {
      onSuccess: (_, details) => {
        scheduledIdRef.current = null;
        openPreview(details);
      },
    },
  );

  const submitDetails = details => {
    if (details.scheduledAt === null) {
      return scheduledIdRef.current
        ? cancelAndPreview(details)
        : openPreview(details);
    }
    scheduledIdRef.current ??= createId();
    return saveStream({
      streamId: scheduledIdRef.current,
      ...details,
      submittedAtMs: Date.now(),
    });
  };

  return [submitDetails, isSaving || isCancelling];
};
