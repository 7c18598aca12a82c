import {useCallback} from 'react';
import {useBlockedUserIds} from '../auth/useBlockedUserIds';
import {useFilteredPagedList} from '../common/useFilteredPagedList';

/** Returns a paged list whose item ids are user ids, without blocked users. */
export const useUserList = (
  endpoint,
  argument,
  {includesBlocked = false} = {},
) => {
  const blockedUserIds = useBlockedUserIds();
  const isVisible = useCallback(
    ({id}) => includesBlocked || !blockedUserIds.has(id),
    [blockedUserIds, includesBlocked],
  );
  return useFilteredPagedList(endpoint, argument, isVisible);
};
