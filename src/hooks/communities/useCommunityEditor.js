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
 * createdCommunity is set if that attempt succeeded, and a save then changes it
 * until resetDraft starts another community.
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
  const [communityId, setCommunityId] = useState(
    () => community?.id ?? restoredId ?? createId(),
  );
  const {data: createdCommunity} = useCommunity(
    communityId === restoredId ? restoredId : null,
  );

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
    createdCommunity,
    isSaving,
    clearDraft,
    resetDraft: () => {
      form.reset();
      updateAttemptedId(() => null);
      setCommunityId(createId());
    },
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
