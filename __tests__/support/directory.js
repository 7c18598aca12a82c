import {createProProfileFields} from '../../functions/src/domain/neighborhood/proProfiles.js';
import {writeDocuments} from './documents.js';
import {movePoint} from './geo.js';
import {createProProfileInput} from './neighborhood.js';

const TRADES = [
  'Plasterer',
  'Plum grower',
  'Electrician',
  'Carpenter',
  'Painter',
  'Roofer',
  'Gardener',
  'Locksmith',
  'Piano teacher',
  'Accountant',
  'Caterer',
];

/** Writes profileCount professional profiles within 400 km of center. */
export const writeProProfiles = (db, {profileCount, center, category}) =>
  writeDocuments(db, profileCount, index => {
    const user = {id: `${category}-${index}`, displayName: `Provider ${index}`};
    const input = createProProfileInput({
      category,
      headline: TRADES[index % TRADES.length],
      location: movePoint(center, (index * 37) % 400, index % 360),
    });
    return [
      `proProfiles/${user.id}`,
      createProProfileFields(user, input, index),
    ];
  });
