import {useSelector} from 'react-redux';
import {selectBlockedUserIds} from '../../store/moderation/blockSelectors';

/** Returns the Set of user ids that the current user has blocked. */
export const useBlockedUserIds = () => useSelector(selectBlockedUserIds);
