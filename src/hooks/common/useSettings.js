import {useCallback} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {
  selectSettings,
  settingsChanged,
} from '../../store/common/settingsSlice';

/** Returns `{theme, isLeftHanded, talkMode, updateSettings}`. */
export const useSettings = () => {
  const dispatch = useDispatch();
  const updateSettings = useCallback(
    changes => dispatch(settingsChanged(changes)),
    [dispatch],
  );
  return {...useSelector(selectSettings), updateSettings};
};
