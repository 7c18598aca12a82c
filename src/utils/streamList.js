import {getDistanceKm} from '../../functions/shared/geo';
import {NEARBY_STREAM_RADIUS_KM} from '../../functions/shared/liveAreas';
import {removeDuplicateIds} from './collections';

/** Returns null unless the stream is within NEARBY_STREAM_RADIUS_KM. */
const getNearbyDistanceKm = ({location}, coordinates) => {
  const distanceKm =
    location && coordinates ? getDistanceKm(location, coordinates) : Infinity;
  return distanceKm <= NEARBY_STREAM_RADIUS_KM ? distanceKm : null;
};

const getSortDistanceKm = row => row.distanceKm ?? NEARBY_STREAM_RADIUS_KM + 1;

const compareLiveRows = (a, b) =>
  getSortDistanceKm(a) - getSortDistanceKm(b) ||
  b.stream.startsAt - a.stream.startsAt;

const addHeading = (heading, rows) =>
  rows.length > 0 ? [{id: `heading:${heading}`, heading}, ...rows] : [];

/**
 * Returns rows, each `{id, heading}` or `{id, stream, distanceKm}`: live streams
 * (nearby first, then newest), and then scheduled streams by start time.
 */
export const createStreamRows = (streams, coordinates) => {
  const rows = removeDuplicateIds(streams).map(stream => ({
    id: stream.id,
    stream,
    distanceKm: getNearbyDistanceKm(stream, coordinates),
  }));
  const filterByState = state => rows.filter(row => row.stream.state === state);
  return [
    ...addHeading('Live now', filterByState('live').sort(compareLiveRows)),
    ...addHeading(
      'Scheduled',
      filterByState('scheduled').sort(
        (a, b) => a.stream.startsAt - b.stream.startsAt,
      ),
    ),
  ];
};
