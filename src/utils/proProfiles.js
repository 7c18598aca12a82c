import {getDistanceKm} from '../../functions/shared/geo';
import {CATEGORY_LABELS} from '../../functions/shared/proProfiles';
import {formatDistance} from './distance';

/** Returns the category, and the distance from center if both are located. */
export const formatProProfileSummary = (profile, center) => {
  const category = CATEGORY_LABELS[profile.category];
  return center && profile.lat !== null
    ? `${category} · ${formatDistance(getDistanceKm(center, profile))}`
    : category;
};
