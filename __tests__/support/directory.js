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

/** Writes profileCount users with professional profiles within 400 km of center. */
export const writeProProfiles = async (
  db,
  {profileCount, center, category, ...fields},
) => {
  const getUser = index => ({
    id: `${category}-${index}`,
    displayName: `Provider ${index}`,
    handle: `${category}_${index}`,
  });
  await writeDocuments(db, profileCount, index => {
    const {id, ...user} = getUser(index);
    return [`users/${id}`, user];
  });
  await writeDocuments(db, profileCount, index => {
    const user = getUser(index);
    const input = createProProfileInput({
      category,
      headline: TRADES[index % TRADES.length],
      location: movePoint(center, (index * 37) % 400, index % 360),
      ...fields,
    });
    return [
      `proProfiles/${user.id}`,
      createProProfileFields(user, input, index),
    ];
  });
};
