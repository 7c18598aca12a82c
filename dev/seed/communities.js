import {randomUUID} from 'node:crypto';
import {DAY_MS, HOUR_MS, MINUTE_MS} from '../../functions/shared/time.js';
import {publishComment, publishPost, uploadPicture} from './posts.js';

// The first member of a community is its owner.
const COMMUNITIES = [
  {
    name: 'Event Crew Exchange',
    description: 'Shifts, gear and advice for people who build and run events.',
    memberNames: ['alex', 'maya', 'jonas', 'priya', 'theo', 'max'],
    posts: [
      {
        authorName: 'jonas',
        text: 'Does anyone have two spare cable ramps for Saturday? I can pick them up.',
        reply: {authorName: 'alex', text: 'I have four in the van. Take two.'},
      },
      {
        authorName: 'priya',
        text: 'The new rig is up. Thanks to everyone who stayed late.',
        scene: 'stage',
        reply: {authorName: 'maya', text: 'It looks great from the gate.'},
      },
    ],
  },
  {
    name: 'Weekend Hikers',
    description: 'Easy and moderate trails, every Sunday. We carpool.',
    memberNames: ['maya', 'alex', 'layla', 'theo'],
    posts: [
      {
        authorName: 'maya',
        text: 'Ridge trail this Sunday. We meet at the north lot at 8.',
        scene: 'mountains',
        reply: {authorName: 'theo', text: 'I have three free seats.'},
      },
    ],
  },
  {
    name: 'Harbor Photographers',
    description: 'Boats, light and weather. Phone cameras are welcome.',
    memberNames: ['theo', 'priya', 'max'],
    posts: [
      {
        authorName: 'theo',
        text: 'Ten minutes before the fog.',
        scene: 'harbor',
      },
    ],
  },
  {
    name: 'نادي القراءة',
    description: 'نقرأ كتابًا كل شهر ونناقشه معًا.',
    memberNames: ['layla', 'max'],
    posts: [
      {authorName: 'layla', text: 'لقاؤنا القادم يوم الخميس في المكتبة.'},
    ],
  },
];

/** Creates a community that members join, and returns its id. */
export const createCommunity = async (
  owner,
  {members = [], ...fields} = {},
) => {
  const communityId = randomUUID();
  await owner.call('acceptCommunityRules');
  await owner.call('createCommunity', {
    communityId,
    name: 'Gardeners',
    description: '',
    ...fields,
  });
  for (const member of members) {
    await member.call('joinCommunity', {communityId});
  }
  return communityId;
};

const seedPost = async ({clock}, users, communityId, post) => {
  const {authorName, text, scene, reply} = post;
  const author = users[authorName];
  const media = scene ? [await uploadPicture(author, {scene})] : [];
  const postId = await publishPost(author, {
    scope: 'community',
    communityId,
    text,
    media,
  });
  if (reply) {
    clock.advance(12 * MINUTE_MS);
    await publishComment(users[reply.authorName], postId, reply.text);
    await users[reply.authorName].call('setPostLike', {postId, isLiked: true});
  }
};

export const seedCommunities = async (context, users) => {
  context.clock.advance(-DAY_MS);
  for (const {memberNames, posts, ...details} of COMMUNITIES) {
    const [owner, ...members] = memberNames.map(name => users[name]);
    const communityId = await createCommunity(owner, {...details, members});
    for (const post of posts) {
      context.clock.advance(4 * HOUR_MS);
      await seedPost(context, users, communityId, post);
    }
  }
};
