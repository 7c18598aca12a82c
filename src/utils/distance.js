import {getDistanceKm} from '../../functions/shared/geo';

export const RADII_KM = [1, 5, 10];

/** Returns items nearest to center first, and those with a null lat last. */
export const sortByDistance = (items, center) => {
  const getSortKey = item =>
    center && item.lat !== null
      ? getDistanceKm(center, item)
      : Number.MAX_VALUE;
  return [...items].sort((a, b) => getSortKey(a) - getSortKey(b));
};

/** Stored coordinates are rounded to 100 m, so no finer distance is shown. */
export const formatDistance = distanceKm => {
  if (distanceKm < 0.15) {
    return 'Nearby';
  }
  if (distanceKm < 0.95) {
    return `${Math.round(distanceKm * 10) * 100}\u00a0m away`;
  }
  return `${Number(distanceKm.toFixed(distanceKm < 10 ? 1 : 0))}\u00a0km away`;
};
