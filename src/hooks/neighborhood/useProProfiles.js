import {
  getProProfile,
  getProProfiles,
  saveProProfile,
} from '../../store/neighborhood/proProfileEndpoints';
import {useAction} from '../common/useAction';
import {useListener} from '../common/useListener';
import {usePagedList} from '../common/useRequest';
import {useSearchText} from '../common/useSearchText';
import {useIsHidden} from '../moderation/useIsHidden';

export const useProProfile = userId => useListener(getProProfile, userId);

export const useSaveProProfile = callbacks =>
  useAction(saveProProfile, callbacks);

export const useProProfileSearch = ({inputText, category, center}) => {
  const isHidden = useIsHidden();
  const searchText = useSearchText(inputText);
  const list = usePagedList(getProProfiles, {searchText, category, center});
  return {
    ...list,
    data: list.data?.filter(
      ({id}) => !isHidden({targetType: 'user', targetId: id, authorId: id}),
    ),
  };
};
