import {useSelector} from 'react-redux';
import {selectBlockerIds} from '../../store/moderation/blockSelectors';

/**
 * Returns the Set of ids of the users who have blocked the current user. A list
 * that shows locations must omit their items.
 */
export const useBlockerIds = () => useSelector(selectBlockerIds);
