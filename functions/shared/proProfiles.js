import * as v from 'valibot';
import {coordinatesSchema, createTextSchema} from './schemas.js';

export const MAX_SKILL_COUNT = 15;
export const MAX_DESCRIPTION_LENGTH = 1000;
const MAX_SKILL_LENGTH = 40;

export const CATEGORY_LABELS = {
  home: 'Home and repair',
  events: 'Events',
  care: 'Health and care',
  education: 'Teaching',
  transport: 'Transport',
  technology: 'Technology',
  creative: 'Design and media',
  business: 'Business and legal',
  food: 'Food',
  beauty: 'Beauty and fitness',
  other: 'Other',
};

/** A region is a four-character geohash cell, about 39 by 20 km. */
export const getRegion = geohash5 => geohash5.slice(0, 4);

/** Splits a typed or pasted list, and drops bullets and repeated skills. */
export const parseSkills = text => {
  const skills = text
    .split(/[,;\n\t•·،，、]/)
    .map(skill =>
      skill
        .replace(/^[\s*–-]+/, '')
        .replace(/\s+/g, ' ')
        .trim(),
    )
    .filter(Boolean);
  return skills.filter(
    (skill, index) =>
      skills.findIndex(other => other.toLowerCase() === skill.toLowerCase()) ===
      index,
  );
};

export const proProfileSchema = v.object({
  headline: createTextSchema({
    maxLength: 80,
    requiredMessage: 'Say what you do.',
  }),
  category: v.picklist(Object.keys(CATEGORY_LABELS), 'Choose a category.'),
  skillsText: v.pipe(
    createTextSchema({maxLength: 1000, isMultiline: true}),
    v.transform(parseSkills),
    v.maxLength(MAX_SKILL_COUNT, `List up to ${MAX_SKILL_COUNT} skills.`),
    v.everyItem(
      skill => skill.length <= MAX_SKILL_LENGTH,
      `Keep each skill to ${MAX_SKILL_LENGTH} characters, with commas between.`,
    ),
    v.transform(skills => skills.join(', ')),
  ),
  description: createTextSchema({
    maxLength: MAX_DESCRIPTION_LENGTH,
    isMultiline: true,
  }),
  location: v.nullable(coordinatesSchema),
  visible: v.boolean(),
});

export const getProProfileTexts = profile => [
  profile.headline,
  profile.searchName,
  ...profile.skills,
  CATEGORY_LABELS[profile.category],
];
