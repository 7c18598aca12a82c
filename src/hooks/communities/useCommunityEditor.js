import {useState} from 'react';
import * as v from 'valibot';
import {communityDetailsSchema} from '../../../functions/shared/communities';
import {idSchema} from '../../../functions/shared/schemas';
import {createId} from '../../utils/ids';
import {useOperation} from '../common/useAction';
import {useDraft} from '../common/useDraft';
import {useDraftForm} from '../common/useDraftForm';
import {useCommunity} from './useCommunities';

const attemptedIdSchema = v.fallback(v.nullable(idSchema), null);

/**
 * Edits community, or creates one if it is undefined. The draft of a new one
 * keeps the id of an unconfirmed attempt, so a restart creates no second one.
 */
export const useCommunityEditor = (community, onSaved) => {
  const draftKey = `community/${community?.id ?? 'new'}`;
  const [form, clearFields] = useDraftForm(draftKey, communityDetailsSchema, {
    name: community?.name ?? '',
    description: community?.description ?? '',
  });
  const [attemptedId, updateAttemptedId, flushAttemptedId] = useDraft(
    `${draftKey}/id`,
    attemptedIdSchema,
  );
  const [restoredId] = useState(attemptedId);
  const [communityId] = useState(
    () => community?.id ?? restoredId ?? createId(),
  );
  const {data: createdCommunity} = useCommunity(restoredId);

  const clearDraft = () => {
    clearFields();
    updateAttemptedId(() => null);
  };
  const [saveCommunity, isSaving] = useOperation(
    community ? 'updateCommunity' : 'createCommunity',
    {onFulfilled: clearDraft, onSuccess: () => onSaved(communityId)},
  );

  return {
    form,
    isExisting: Boolean(community ?? createdCommunity),
    isSaving,
    clearDraft,
    saveDetails: details => {
      if (community) {
        saveCommunity({communityId, ...details});
      } else {
        updateAttemptedId(() => communityId);
        flushAttemptedId();
        saveCommunity({communityId, ...details, submittedAtMs: Date.now()});
      }
    },
  };
};
