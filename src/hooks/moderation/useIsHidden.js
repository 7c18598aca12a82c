import {useCallback} from 'react';
import {useSelector} from 'react-redux';
import {
  getTargetKey,
  selectReportedKeys,
} from '../../store/moderation/reportedTargetsSlice';
import {useBlockedUserIds} from '../auth/useBlockedUserIds';

/**
 * Returns `isHidden({targetType, targetId, authorId})`, which is true if the
 * user has reported the target or blocked its author.
 */
export const useIsHidden = () => {
  const reportedKeys = useSelector(selectReportedKeys);
  const blockedUserIds = useBlockedUserIds();
  return useCallback(
    target =>
      blockedUserIds.has(target.authorId) ||
      reportedKeys.has(getTargetKey(target)),
    [blockedUserIds, reportedKeys],
  );
};
