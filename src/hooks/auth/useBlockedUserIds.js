import {useMemo} from 'react';
import {getBlocks} from '../../store/auth/userEndpoints';
import {useListener} from '../common/useListener';

/** Returns the Set of user ids that the current user has blocked. */
export const useBlockedUserIds = () => {
  const {data: blocks} = useListener(getBlocks);
  return useMemo(() => new Set(blocks?.map(({id}) => id)), [blocks]);
};
