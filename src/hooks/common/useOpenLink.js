import {useCallback} from 'react';
import {useDispatch} from 'react-redux';
import {linkRequested} from '../../store/common/shellSlice';

/** Returns a function that navigates to a deep link path. */
export const useOpenLink = () => {
  const dispatch = useDispatch();
  return useCallback(path => dispatch(linkRequested(path)), [dispatch]);
};
