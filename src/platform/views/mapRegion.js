const EARTH_RADIUS_M = 6378137;
const MARGIN_FACTOR = 1.1;
// A region that is wider than half of the world wraps around to a narrow one.
const MAX_SPAN_DEGREES = 160;
const RADIANS_PER_DEGREE = Math.PI / 180;

// A region's latitude is the mean of its edges. On a Mercator map that is not
// the center of the view: at the widest zoom they differ by over 1,000 km.
const projectLatitude = lat => Math.asinh(Math.tan(lat * RADIANS_PER_DEGREE));
const unprojectLatitude = y => Math.atan(Math.sinh(y)) / RADIANS_PER_DEGREE;

/** Returns the radiusM of a region at lat whose half span is one radian. */
const getUnitRadiusM = lat =>
  (EARTH_RADIUS_M * Math.cos(lat * RADIANS_PER_DEGREE)) / MARGIN_FACTOR;

/** Returns the region that shows radiusM around lat and lng. */
export const convertViewToRegion = ({lat, lng, radiusM}) => {
  const halfSpan = Math.min(
    radiusM / getUnitRadiusM(lat),
    (MAX_SPAN_DEGREES * RADIANS_PER_DEGREE) / 2,
  );
  const north = unprojectLatitude(projectLatitude(lat) + halfSpan);
  const south = unprojectLatitude(projectLatitude(lat) - halfSpan);
  return {
    latitude: (north + south) / 2,
    longitude: lng,
    latitudeDelta: north - south,
    longitudeDelta: (2 * halfSpan) / RADIANS_PER_DEGREE,
  };
};

/** Across the antimeridian, iOS reports a longitude above 180 and Android a negative delta. */
export const convertRegionToView = region => {
  const {latitude, longitude, latitudeDelta, longitudeDelta} = region;
  const top = projectLatitude(latitude + latitudeDelta / 2);
  const bottom = projectLatitude(latitude - latitudeDelta / 2);
  const width = ((longitudeDelta + 360) % 360 || 360) * RADIANS_PER_DEGREE;
  const lat = unprojectLatitude((top + bottom) / 2);
  return {
    lat,
    lng: longitude > 180 ? longitude - 360 : longitude,
    radiusM: (Math.min(top - bottom, width) / 2) * getUnitRadiusM(lat),
  };
};
