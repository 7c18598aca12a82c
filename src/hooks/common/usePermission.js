import {useCallback} from 'react';
import {useDispatch, useSelector} from 'react-redux';
import {useServices} from '../../context/ServicesContext';
import {
  requestPermission,
  selectPermission,
} from '../../store/common/permissionsSlice';

export const usePermission = name => {
  const dispatch = useDispatch();
  const {permissions} = useServices();
  return {
    status: useSelector(state => selectPermission(state, name)),
    requestPermission: useCallback(
      () => dispatch(requestPermission(name)),
      [dispatch, name],
    ),
    openSettings: () => permissions.openSettings(),
  };
};
