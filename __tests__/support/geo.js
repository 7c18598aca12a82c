import fc from 'fast-check';

const RADIANS_PER_DEGREE = Math.PI / 180;
const EARTH_RADIUS_KM = 6371;

const createDegreesArbitrary = limit =>
  fc.integer({min: -limit * 1e5, max: limit * 1e5}).map(value => value / 1e5);

/** Any latitude with a settlement, and any longitude. */
export const coordinatesArbitrary = fc.record({
  lat: createDegreesArbitrary(83),
  lng: createDegreesArbitrary(180),
});

/** Returns the point distanceKm from start along a great circle. */
export const movePoint = (start, distanceKm, bearingDegrees) => {
  const {sin, cos} = Math;
  const distance = distanceKm / EARTH_RADIUS_KM;
  const bearing = bearingDegrees * RADIANS_PER_DEGREE;
  const startLat = start.lat * RADIANS_PER_DEGREE;
  const lat = Math.asin(
    sin(startLat) * cos(distance) +
      cos(startLat) * sin(distance) * cos(bearing),
  );
  const lngOffset = Math.atan2(
    sin(bearing) * sin(distance) * cos(startLat),
    cos(distance) - sin(startLat) * sin(lat),
  );
  return {
    lat: lat / RADIANS_PER_DEGREE,
    lng: ((start.lng + lngOffset / RADIANS_PER_DEGREE + 540) % 360) - 180,
  };
};
