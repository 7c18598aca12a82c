import {searchUsers} from '../../store/auth/userEndpoints';
import {useRequest} from '../common/useRequest';
import {useSearchText} from '../common/useSearchText';
import {useBlockedUserIds} from './useBlockedUserIds';
import {useUserId} from './useUser';

/** Searches by handle or name, without the current user and blocked users. */
export const useUserSearch = inputText => {
  const userId = useUserId();
  const blockedUserIds = useBlockedUserIds();
  const searchText = useSearchText(inputText);
  const request = useRequest(searchUsers, searchText, {skip: !searchText});
  return {
    ...request,
    searchText,
    data: request.data?.filter(
      ({id}) => id !== userId && !blockedUserIds.has(id),
    ),
  };
};
