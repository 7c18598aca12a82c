import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectJobs} from '../../store/common/outboxSlice';
import {RULES_JOB_TYPE} from '../../store/moderation/communityRules';
import {
  deleteAccount,
  getProviderIds,
  linkProvider,
} from '../../store/profile/accountThunks';
import {useAction} from '../common/useAction';

// These jobs hold no content that the user sent.
const IMPLICIT_JOB_TYPES = ['publishIdentity', RULES_JOB_TYPE];

export const useDeleteAccount = () => useAction(deleteAccount);

export const useProviderLink = () => {
  const dispatch = useDispatch();
  const checkIsLinked = () => dispatch(getProviderIds()).includes('google.com');
  const [isLinked, setIsLinked] = useState(checkIsLinked);
  const [linkAccount, isLinking] = useAction(linkProvider, {
    onSuccess: () => setIsLinked(checkIsLinked()),
  });
  return {isLinked, linkAccount, isLinking};
};

export const useUnsentItemCount = () =>
  useSelector(
    state =>
      selectJobs(state).filter(({type}) => !IMPLICIT_JOB_TYPES.includes(type))
        .length,
  );
