import {useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {callPostOperation} from '../../store/feed/postEndpoints';
import {
  enqueuePost,
  enqueueStory,
  pickDraftMedia,
} from '../../store/feed/publishing';
import {createId} from '../../utils/ids';
import {useAction} from '../common/useAction';
import {useRulesGate} from '../moderation/useRulesGate';

/** Returns `[pickMedia({types, maxCount}), isPicking]`. */
export const useMediaPicker = onPicked =>
  useAction(pickDraftMedia, {
    onSuccess: media => media.length > 0 && onPicked(media),
  });

/** Runs createThunk(draft, id) once the rules are accepted, then goes back. */
const useDraftSubmission = (createThunk, onFulfilled) => {
  const navigation = useNavigation();
  const rulesGate = useRulesGate();
  const [id] = useState(createId);
  const [isSubmitted, setIsSubmitted] = useState(false);
  const [runSubmission, isPending] = useAction(
    draft => createThunk(draft, id),
    {onFulfilled, onSuccess: () => setIsSubmitted(true)},
  );

  // An effect runs after the render that releases DiscardChangesDialog.
  useEffect(() => {
    if (isSubmitted) {
      navigation.goBack();
    }
  }, [isSubmitted, navigation]);

  return {
    rulesGate,
    isSubmitting: isPending || isSubmitted,
    submitDraft: draft =>
      rulesGate.runAfterAcceptance(() => runSubmission(draft)),
  };
};

/** Queues a new post for destination, or saves the changes to editedPost. */
export const usePostSubmission = (destination, editedPost, onFulfilled) =>
  useDraftSubmission(
    ({media, ...fields}, postId) =>
      editedPost
        ? callPostOperation('updatePost', {...fields, postId: editedPost.id})
        : enqueuePost({...destination, ...fields, media, postId}),
    onFulfilled,
  );

export const useStorySubmission = () =>
  useDraftSubmission((draft, storyId) => enqueueStory({...draft, storyId}));
