import {
  getProProfile,
  getProProfiles,
  saveProProfile,
} from '../../store/neighborhood/proProfileEndpoints';
import {useAction} from '../common/useAction';
import {useListener} from '../common/useListener';
import {useSearchText} from '../common/useSearchText';
import {useUserList} from '../people/useUserList';

export const useProProfile = userId => useListener(getProProfile, userId);

export const useSaveProProfile = callbacks =>
  useAction(saveProProfile, callbacks);

export const useProProfileSearch = ({inputText, category, center}) => {
  const searchText = useSearchText(inputText);
  return useUserList(getProProfiles, {searchText, category, center});
};
