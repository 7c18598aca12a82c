import {useSelector} from 'react-redux';
import {getUser} from '../../store/auth/userEndpoints';
import {selectUserId} from '../../store/common/shellSlice';
import {useListener} from '../common/useListener';

const LOADING_USER = {displayName: '', handle: '', avatarUrl: null};
const DELETED_USER = {
  ...LOADING_USER,
  displayName: 'Deleted account',
  isDeleted: true,
};

export const useUserId = () => useSelector(selectUserId);

/** Returns the listener state of a profile. data is null if there is none. */
export const useUserListener = userId =>
  useListener(getUser, userId, {skip: !userId});

/** Returns a profile that is safe to render, also while it loads. */
export const useUser = userId => {
  const {data} = useUserListener(userId);
  return data ?? {...(data === null ? DELETED_USER : LOADING_USER), id: userId};
};

export const useCurrentUser = () => {
  const user = useUser(useUserId());
  // The profile disappears one render before its screens on account deletion.
  return user.plan ? user : {...user, plan: 'free'};
};
