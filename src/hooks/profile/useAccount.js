import {useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectJobs} from '../../store/common/outboxSlice';
import {
  deleteAccount,
  getProviderIds,
  linkProvider,
} from '../../store/profile/accountThunks';
import {useAction} from '../common/useAction';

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

/** Publishing the chat identity is not something that the user sent. */
export const useUnsentItemCount = () =>
  useSelector(
    state =>
      selectJobs(state).filter(({type}) => type !== 'publishIdentity').length,
  );
