import {MAX_DISJUNCTION_COUNT} from './documents.js';
import {getCoveringCells, getGeohash5} from './geo.js';

export const NEARBY_STREAM_RADIUS_KM = 10;

// A four-character geohash is about 39 km by 20 km at the equator.
const AREA_CELL_LENGTH = 4;

const truncateCell = cell => cell.slice(0, AREA_CELL_LENGTH);

export const getAreaCell = coordinates =>
  truncateCell(getGeohash5(coordinates));

/** Only a circle near a pole has more than MAX_DISJUNCTION_COUNT cells. */
export const getNearbyAreaCells = coordinates => {
  const cells = getCoveringCells(coordinates, NEARBY_STREAM_RADIUS_KM);
  return [...new Set(cells.map(truncateCell))].slice(0, MAX_DISJUNCTION_COUNT);
};
