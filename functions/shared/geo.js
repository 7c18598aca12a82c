import {distanceBetween, geohashForLocation} from 'geofire-common';
import {clampValue} from './numbers.js';

const EARTH_RADIUS_KM = 6371;
// Covers the difference between the sphere and the ellipsoid.
const RADIUS_MARGIN = 1.006;
// A five-character geohash has 12 bits of latitude and 13 of longitude.
const ROW_COUNT = 2 ** 12;
const COLUMN_COUNT = 2 ** 13;
const CELL_DEGREES = 180 / ROW_COUNT;

const convertToRadians = degrees => (degrees * Math.PI) / 180;
const convertToDegrees = radians => (radians * 180) / Math.PI;

export const getGeohash5 = ({lat, lng}) => geohashForLocation([lat, lng], 5);

export const getDistanceKm = (from, to) =>
  distanceBetween([from.lat, from.lng], [to.lat, to.lng]);

/** Rounds to a grid of about 100 m. The longitude step widens with latitude. */
export const roundCoordinates = ({lat, lng}) => {
  const roundedLat = Math.round(lat * 1000) / 1000;
  const lngStep = Math.round(1 / Math.cos(convertToRadians(roundedLat)));
  const roundedLng = (Math.round((lng * 1000) / lngStep) * lngStep) / 1000;
  // Adding 0 converts negative zero.
  return {lat: roundedLat + 0, lng: clampValue(roundedLng, -180, 180) + 0};
};

/** Returns half the circle's width in longitude at lat. All are in radians. */
const getHalfWidth = (centerLat, radius, lat) =>
  Math.acos(
    clampValue(
      (Math.cos(radius) - Math.sin(centerLat) * Math.sin(lat)) /
        (Math.cos(centerLat) * Math.cos(lat)),
      -1,
      1,
    ),
  );

const getRowIndex = lat =>
  clampValue(Math.floor((lat + 90) / CELL_DEGREES), 0, ROW_COUNT - 1);

const getColumnIndex = lng => Math.floor((lng + 180) / CELL_DEGREES);

const getCell = (rowIndex, columnIndex) =>
  getGeohash5({
    lat: (rowIndex + 0.5) * CELL_DEGREES - 90,
    lng:
      (((columnIndex + COLUMN_COUNT) % COLUMN_COUNT) + 0.5) * CELL_DEGREES -
      180,
  });

const createRange = (first, last) =>
  Array.from({length: last - first + 1}, (_, index) => first + index);

/**
 * Returns the geohash5 cells that the circle touches, also across the
 * antimeridian and at high latitudes.
 */
export const getCoveringCells = ({lat, lng}, radiusKm) => {
  const centerLat = convertToRadians(lat);
  const radius = (radiusKm * RADIUS_MARGIN) / EARTH_RADIUS_KM;
  const widestLat = convertToDegrees(
    Math.asin(clampValue(Math.sin(centerLat) / Math.cos(radius), -1, 1)),
  );

  const getRowCells = rowIndex => {
    const southLat = rowIndex * CELL_DEGREES - 90;
    const rowLat = clampValue(widestLat, southLat, southLat + CELL_DEGREES);
    const halfWidth = convertToDegrees(
      getHalfWidth(centerLat, radius, convertToRadians(rowLat)),
    );
    return createRange(
      getColumnIndex(lng - halfWidth),
      getColumnIndex(lng + halfWidth),
    ).map(columnIndex => getCell(rowIndex, columnIndex));
  };

  const rowIndexes = createRange(
    getRowIndex(lat - convertToDegrees(radius)),
    getRowIndex(lat + convertToDegrees(radius)),
  );
  return [...new Set(rowIndexes.flatMap(getRowCells))];
};
