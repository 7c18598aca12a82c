import {MINUTE_MS} from '../../functions/shared/time.js';
import {
  publishComment,
  publishPost,
  publishStory,
  uploadAudio,
  uploadPicture,
  uploadVideo,
} from './posts.js';

const LAST_VISIT_AGE_MINUTES = 150;

// Oldest first. A picture is `[scene, seed]`, and a comment `[author, text]`.
const POSTS = [
  {
    author: 'max',
    ageMinutes: 1700,
    text: 'Volunteer briefing moved to 7:30 on Saturday. Bring gloves, a charged phone and something warm. Radios are on the Crew channel.',
    likers: ['alex', 'jonas'],
  },
  {
    author: 'layla',
    ageMinutes: 900,
    text: 'غروب جميل على الميناء هذا المساء.',
    hasVideo: true,
    likers: ['maya', 'priya', 'max'],
  },
  {
    author: 'alex',
    ageMinutes: 420,
    text: 'Scouted the route for Sunday. There’s signal almost the whole way up.',
    pictures: [
      ['forest', 1],
      ['mountains', 3],
      ['mountains', 4],
    ],
    likers: ['maya', 'jonas', 'theo'],
    comments: [['maya', 'Count me in. What time do we leave?']],
  },
  {
    author: 'maya',
    ageMinutes: 260,
    text: 'The lighting rig is up and every lamp works. First time for everything.',
    pictures: [['stage', 2]],
    likers: ['alex', 'priya', 'theo', 'layla'],
  },
  {
    author: 'theo',
    ageMinutes: 95,
    text: 'Has anyone seen a blue cable crate?',
    comments: [['alex', 'In the van, behind the seat.']],
  },
  {
    author: 'theo',
    ageMinutes: 64,
    text: 'A first try at the walk-in music.',
    audioDurationMs: 9000,
    likers: ['priya'],
  },
  {
    author: 'priya',
    ageMinutes: 12,
    text: 'Sound check done before sunrise.',
    pictures: [['mountains', 0]],
    likers: ['maya', 'jonas', 'theo', 'layla', 'max'],
    comments: [
      ['jonas', 'Worth the early alarm.'],
      ['theo', 'Coffee is on its way to front of house.'],
      ['priya', 'You’re a hero.'],
    ],
  },
];

const STORIES = [
  {author: 'jonas', ageMinutes: 600, pictures: [['forest', 3]]},
  {author: 'theo', ageMinutes: 300, pictures: [['city', 2]], isSensitive: true},
  {author: 'priya', ageMinutes: 120, pictures: [['mountains', 4]]},
  {author: 'priya', ageMinutes: 80, hasVideo: true},
  {author: 'maya', ageMinutes: 25, pictures: [['harbor', 0]]},
];

const uploadDemoMedia = (
  user,
  {pictures = [], hasVideo, audioDurationMs},
  size,
) =>
  Promise.all([
    ...pictures.map(([scene, seed]) =>
      uploadPicture(user, {scene, seed, ...size}),
    ),
    ...(hasVideo ? [uploadVideo(user)] : []),
    ...(audioDurationMs
      ? [uploadAudio(user, {durationMs: audioDurationMs})]
      : []),
  ]);

export const seedFeed = async ({db, clock}, users) => {
  const nowMs = clock.now();
  const setAge = ageMinutes => clock.setTime(nowMs - ageMinutes * MINUTE_MS);

  for (const {author, text, likers = [], comments = [], ...post} of POSTS) {
    setAge(post.ageMinutes);
    const media = await uploadDemoMedia(users[author], post);
    const postId = await publishPost(users[author], {text, media});
    for (const name of likers) {
      await users[name].call('setPostLike', {postId, isLiked: true});
    }
    for (const [name, commentText] of comments) {
      clock.advance(2 * MINUTE_MS);
      await publishComment(users[name], postId, commentText);
    }
  }

  for (const {author, isSensitive, ...story} of STORIES) {
    setAge(story.ageMinutes);
    const size = {width: 810, height: 1440};
    const media = await uploadDemoMedia(users[author], story, size);
    await publishStory(users[author], {media, isSensitive});
  }

  setAge(LAST_VISIT_AGE_MINUTES);
  for (const {userId} of [users.alex, users.maya]) {
    await db.doc(`lastSeen/${userId}`).set({feedSeenAt: new Date(clock.now())});
  }
};
