import {useMemo} from 'react';
import {getBlocks} from '../../store/auth/userEndpoints';
import {getModerationCases} from '../../store/moderation/moderationEndpoints';
import {submitReport} from '../../store/moderation/reportedTargetsSlice';
import {useAction} from '../common/useAction';
import {useFilteredPagedList} from '../common/useFilteredPagedList';
import {useListener} from '../common/useListener';

export const useSubmitReport = callbacks => useAction(submitReport, callbacks);

export const useModerationCases = () =>
  useFilteredPagedList(getModerationCases);

/** Returns the listener state of the user's blocks, newest first. */
export const useBlocks = () => {
  const listener = useListener(getBlocks);
  const data = useMemo(
    () => listener.data?.slice().sort((a, b) => b.createdAt - a.createdAt),
    [listener.data],
  );
  return {...listener, data};
};
