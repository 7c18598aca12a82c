import {getDistanceKm} from '../../functions/shared/geo';
import {CATEGORY_LABELS} from '../../functions/shared/proProfiles';
import {formatDistance} from './distance';

export const CATEGORY_ICONS = {
  home: 'hammer-wrench',
  events: 'party-popper',
  care: 'heart-pulse',
  education: 'school-outline',
  transport: 'truck-outline',
  technology: 'laptop',
  creative: 'palette-outline',
  business: 'scale-balance',
  food: 'silverware-fork-knife',
  beauty: 'content-cut',
  other: 'shape-outline',
};

/**
 * Returns the category, and the distance from center if both are located and
 * profile does not belong to currentUserId.
 */
export const formatProProfileSummary = (profile, center, currentUserId) => {
  const category = CATEGORY_LABELS[profile.category];
  return center && profile.lat !== null && profile.userId !== currentUserId
    ? `${category} · ${formatDistance(getDistanceKm(center, profile))}`
    : category;
};
