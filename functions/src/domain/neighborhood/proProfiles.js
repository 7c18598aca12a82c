import {getGeohash5, roundCoordinates} from '../../../shared/geo.js';
import {
  getProProfileTexts,
  getRegion,
  parseSkills,
} from '../../../shared/proProfiles.js';
import {getSearchKeys} from '../../../shared/search.js';
import {readDocument} from '../common/documents.js';
import {requireUser} from '../common/users.js';
import {assertCanPublish} from '../moderation/publishing.js';

const getSearchFields = (profile, searchName) => ({
  searchName,
  searchKeys: getSearchKeys(getProProfileTexts({...profile, searchName})),
});

const getLocationFields = location => {
  if (!location) {
    return {lat: null, lng: null, region: null};
  }
  const coordinates = roundCoordinates(location);
  return {...coordinates, region: getRegion(getGeohash5(coordinates))};
};

/** Returns the stored form of the output of proProfileSchema. */
export const createProProfileFields = (user, input, nowMs) => {
  const {skillsText, location, ...fields} = input;
  const profile = {...fields, skills: parseSkills(skillsText)};
  return {
    ...profile,
    ...getLocationFields(location),
    ...getSearchFields(profile, user.displayName),
    userId: user.id,
    updatedAt: new Date(nowMs),
  };
};

export const saveProProfile = async (context, userId, input) => {
  await assertCanPublish(context, userId);
  const user = await requireUser(context, userId);
  await context.db
    .doc(`proProfiles/${userId}`)
    .set(createProProfileFields(user, input, context.clock.now()));
};

/** Keeps the profile findable by its owner's current display name. */
export const renameProProfile = async ({db}, userId, displayName) => {
  const reference = db.doc(`proProfiles/${userId}`);
  const profile = await readDocument(reference);
  if (profile) {
    await reference.update(getSearchFields(profile, displayName));
  }
};

export const deleteProProfile = async ({db}, userId) => {
  await db.doc(`proProfiles/${userId}`).delete();
};
