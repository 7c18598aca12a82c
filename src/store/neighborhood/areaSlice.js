import {createSlice} from '@reduxjs/toolkit';
import * as v from 'valibot';
import {DomainError} from '../../../functions/shared/errors';
import {getDistanceKm, roundCoordinates} from '../../../functions/shared/geo';
import {coordinatesSchema} from '../../../functions/shared/schemas';
import {MINUTE_MS} from '../../../functions/shared/time';
import {RADII_KM} from '../../utils/distance';
import {applyTimeout} from '../../utils/promises';
import {requirePermission, selectPermission} from '../common/permissionsSlice';

const MAX_POSITION_AGE_MS = 5 * MINUTE_MS;
const POSITION_TIMEOUT_MS = 10000;
// A new center reloads the lists, which positioning noise must not cause.
const MIN_MOVE_KM = 0.2;

export const areaSchema = v.object({
  deviceCoordinates: v.nullable(coordinatesSchema),
  manualCoordinates: v.nullable(coordinatesSchema),
  radiusKm: v.picklist(RADII_KM),
});

/** The user's rounded location. A manual choice overrides the phone's. */
const areaSlice = createSlice({
  name: 'area',
  initialState: {deviceCoordinates: null, manualCoordinates: null, radiusKm: 5},
  reducers: {
    areaChanged: (state, {payload}) => ({...state, ...payload}),
  },
});

export const {areaChanged} = areaSlice.actions;

export const selectArea = state => state.area;

export const selectCoordinates = state => {
  const {manualCoordinates, deviceCoordinates} = state.area;
  const isGranted = selectPermission(state, 'location') === 'granted';
  return manualCoordinates ?? (isGranted ? deviceCoordinates : null);
};

const readPosition = async location => {
  const lastPosition = await location.getLastKnownPosition();
  return Date.now() - lastPosition?.measuredAt < MAX_POSITION_AGE_MS
    ? lastPosition
    : location.getCurrentPosition();
};

/** Prompts for the permission if necessary, and returns the rounded position. */
export const locateDevice =
  () =>
  async (dispatch, getState, {services}) => {
    await dispatch(requirePermission('location'));
    const position = await applyTimeout(
      readPosition(services.location),
      POSITION_TIMEOUT_MS,
    ).catch(error => {
      throw new DomainError('location-unavailable', error.message);
    });
    const deviceCoordinates = roundCoordinates(position);
    const previousCoordinates = selectArea(getState()).deviceCoordinates;
    if (
      !previousCoordinates ||
      getDistanceKm(previousCoordinates, deviceCoordinates) >= MIN_MOVE_KM
    ) {
      dispatch(areaChanged({deviceCoordinates}));
    }
    return deviceCoordinates;
  };

export default areaSlice;
