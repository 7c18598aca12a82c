import {useEffect, useState} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {selectPermission} from '../../store/common/permissionsSlice';
import {selectIsForeground} from '../../store/common/shellSlice';
import {
  locateDevice,
  selectArea,
  selectCoordinates,
} from '../../store/neighborhood/areaSlice';
import {useAction} from '../common/useAction';

/**
 * Returns `{coordinates, isLocating}`, where coordinates are rounded or null. It
 * reads the phone's position only if the permission is already granted and the
 * user has not chosen an area.
 */
export const useCoarseLocation = () => {
  const dispatch = useDispatch();
  const coordinates = useSelector(selectCoordinates);
  const canLocate = useSelector(
    state =>
      selectIsForeground(state) &&
      !selectArea(state).manualCoordinates &&
      selectPermission(state, 'location') === 'granted',
  );
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (canLocate) {
      dispatch(locateDevice()).catch(() => setHasFailed(true));
    }
  }, [canLocate, dispatch]);

  return {coordinates, isLocating: canLocate && !coordinates && !hasFailed};
};

/** Like useAction: prompts, then passes rounded coordinates to onSuccess. */
export const useLocateDevice = callbacks => useAction(locateDevice, callbacks);
