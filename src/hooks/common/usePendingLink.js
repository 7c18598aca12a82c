import {useEffect} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {linkHandled, selectPendingLink} from '../../store/common/shellSlice';

/** Passes each requested link path to onLink, once isEnabled is true. */
export const usePendingLink = (onLink, isEnabled) => {
  const dispatch = useDispatch();
  const link = useSelector(selectPendingLink);

  useEffect(() => {
    if (link && isEnabled) {
      dispatch(linkHandled());
      onLink(link);
    }
  }, [dispatch, isEnabled, link, onLink]);
};
