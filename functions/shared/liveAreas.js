import {getCoveringCells, getGeohash5} from './geo.js';

export const NEARBY_STREAM_RADIUS_KM = 10;

// A four-character geohash is about 39 km by 20 km at the equator.
const AREA_CELL_LENGTH = 4;
// Firestore's limit for one `in` filter, which only polar circles reach.
const MAX_AREA_CELL_COUNT = 30;

const truncateCell = cell => cell.slice(0, AREA_CELL_LENGTH);

export const getAreaCell = coordinates =>
  truncateCell(getGeohash5(coordinates));

export const getNearbyAreaCells = coordinates => {
  const cells = getCoveringCells(coordinates, NEARBY_STREAM_RADIUS_KM);
  return [...new Set(cells.map(truncateCell))].slice(0, MAX_AREA_CELL_COUNT);
};
