import {useCallback, useMemo} from 'react';
import {
  getLargestCommunities,
  searchCommunities,
} from '../../store/communities/communityEndpoints';
import {useFilteredPagedList} from '../common/useFilteredPagedList';
import {useRequest} from '../common/useRequest';
import {useIsHidden} from '../moderation/useIsHidden';
import {useJoinedCommunities} from './useCommunities';

const useIsCommunityVisible = () => {
  const isHidden = useIsHidden();
  return useCallback(
    ({id, ownerId}) =>
      !isHidden({targetType: 'community', targetId: id, authorId: ownerId}),
    [isHidden],
  );
};

const prependHeading = (heading, items = []) =>
  items.length > 0 ? [{id: `heading:${heading}`, heading}, ...items] : [];

/** Returns a list of the joined and the suggested communities, with headings. */
export const useCommunityDirectory = () => {
  const isVisible = useIsCommunityVisible();
  const joined = useJoinedCommunities();
  const isSuggested = useMemo(() => {
    const joinedIds = new Set(joined.data?.map(({id}) => id));
    return community => !joinedIds.has(community.id) && isVisible(community);
  }, [isVisible, joined.data]);
  const suggested = useFilteredPagedList(
    getLargestCommunities,
    undefined,
    isSuggested,
  );

  if (!joined.data) {
    return joined;
  }
  return {
    ...suggested,
    data: [
      ...prependHeading('Your communities', joined.data.filter(isVisible)),
      ...prependHeading('Suggested', suggested.data),
    ],
  };
};

export const useCommunitySearch = searchText => {
  const isVisible = useIsCommunityVisible();
  const request = useRequest(searchCommunities, searchText, {
    skip: !searchText,
  });
  return {...request, data: request.data?.filter(isVisible)};
};
