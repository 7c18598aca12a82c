import {createSlice} from '@reduxjs/toolkit';
import {DomainError} from '../../../functions/shared/errors';

const PERMISSION_NAMES = [
  'microphone',
  'camera',
  'location',
  'notifications',
  'contacts',
];

const permissionsSlice = createSlice({
  name: 'permissions',
  initialState: {},
  reducers: {
    permissionChecked: (state, {payload: {name, status}}) => {
      // Android reports a denial only in the result of a request.
      if (status !== 'undetermined' || state[name] !== 'denied') {
        state[name] = status;
      }
    },
  },
});

const {permissionChecked} = permissionsSlice.actions;

export const selectPermission = (state, name) =>
  state.permissions[name] ?? 'undetermined';

export const refreshPermissions =
  () =>
  (dispatch, getState, {services}) =>
    Promise.all(
      PERMISSION_NAMES.map(async name => {
        const status = await services.permissions.checkPermission(name);
        dispatch(permissionChecked({name, status}));
      }),
    );

/** Prompts if necessary, and resolves with true if the permission is granted. */
export const requestPermission =
  name =>
  async (dispatch, getState, {services}) => {
    if (selectPermission(getState(), name) === 'granted') {
      return true;
    }
    const status = await services.permissions.requestPermission(name);
    dispatch(permissionChecked({name, status}));
    return status === 'granted';
  };

/** Like requestPermission, but rejects with an error that offers Settings. */
export const requirePermission = name => async dispatch => {
  if (!(await dispatch(requestPermission(name)))) {
    throw new DomainError(
      'permission-denied',
      `Permission "${name}" is denied`,
      {permission: name},
    );
  }
};

export default permissionsSlice;
