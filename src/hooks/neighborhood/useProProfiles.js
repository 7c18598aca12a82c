import {useCallback} from 'react';
import {
  getProProfile,
  getProProfiles,
  saveProProfile,
} from '../../store/neighborhood/proProfileEndpoints';
import {useBlockerIds} from '../auth/useBlockerIds';
import {useAction} from '../common/useAction';
import {useFilteredPagedList} from '../common/useFilteredPagedList';
import {useListener} from '../common/useListener';
import {useSearchText} from '../common/useSearchText';
import {useIsHidden} from '../moderation/useIsHidden';

export const useProProfile = userId => useListener(getProProfile, userId);

export const useSaveProProfile = callbacks =>
  useAction(saveProProfile, callbacks);

export const useProProfileSearch = ({inputText, category, center}) => {
  const searchText = useSearchText(inputText);
  const isHidden = useIsHidden();
  const blockerIds = useBlockerIds();
  const isVisible = useCallback(
    ({id}) =>
      !blockerIds.has(id) &&
      !isHidden({targetType: 'user', targetId: id, authorId: id}),
    [blockerIds, isHidden],
  );
  return useFilteredPagedList(
    getProProfiles,
    {searchText, category, center},
    isVisible,
  );
};
