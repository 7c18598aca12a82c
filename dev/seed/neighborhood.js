import {MINUTE_MS} from '../../functions/shared/time.js';
import {DEFAULT_DEVICE_STATE} from '../fakes/device.js';
import {publishComment, publishPost, uploadPicture} from './posts.js';

// An offset is [north, east] of the phones' position, in thousandths of a degree.
const POSTS = [
  {
    author: 'max',
    ageMinutes: 600,
    offset: [55, -40],
    text: 'Free firewood by the curb on Alder Street. Bring gloves, it’s still a bit damp.',
  },
  {
    author: 'layla',
    ageMinutes: 220,
    offset: [-18, 30],
    text: 'سوق المزارعين مفتوح اليوم حتى الساعة الثانية.',
  },
  {
    author: 'theo',
    ageMinutes: 75,
    offset: [4, -6],
    scenes: ['harbor', 'city'],
    text: 'The waterfront path has reopened, with new lights all the way to the pier.',
  },
  {
    author: 'jonas',
    ageMinutes: 14,
    offset: [12, 9],
    text: 'Found a set of keys with a green tag at the bus stop on Pine. They’re at the bakery counter.',
    reply: 'Those are my neighbor’s. Thank you!',
  },
];

const PRO_PROFILES = [
  {
    owner: 'jonas',
    offset: [8, 5],
    category: 'home',
    headline: 'Licensed plumber, same-day repairs',
    skillsText:
      'Leak repair, Water heaters, Drains, Bathroom fitting, Gas lines',
    description:
      'Twelve years on homes and small restaurants. I quote before I start and clean up when I’m done.',
  },
  {
    owner: 'priya',
    offset: [-14, 11],
    category: 'events',
    headline: 'Live sound engineer for festivals and clubs',
    skillsText: 'Front of house, Monitors, Wireless microphones',
    description:
      'I bring my own desk and can supply a system for up to 800 people.',
  },
  {
    owner: 'layla',
    offset: [25, -20],
    category: 'education',
    headline: 'مدرّسة لغة عربية ومترجمة',
    skillsText: 'Arabic, Translation, ترجمة',
    description: 'دروس للأطفال والكبار، حضورياً أو عن بعد.',
  },
  {
    owner: 'max',
    offset: [60, 45],
    category: 'creative',
    headline:
      'Wedding and portrait photographer with a daylight studio near the old shipyard',
    skillsText: 'Weddings, Portraits, Retouching',
    description: '',
  },
];

export const seedNeighborhood = async (
  {clock},
  users,
  center = DEFAULT_DEVICE_STATE.position,
) => {
  const getLocation = ([north, east]) => ({
    lat: center.lat + north / 1000,
    lng: center.lng + east / 1000,
  });

  for (const {owner, offset, ...profile} of PRO_PROFILES) {
    await users[owner].call('acceptCommunityRules');
    await users[owner].call('saveProProfile', {
      ...profile,
      location: getLocation(offset),
      visible: true,
    });
  }
  for (const {author, ageMinutes, offset, text, scenes = [], reply} of POSTS) {
    clock.setTime(Date.now() - ageMinutes * MINUTE_MS);
    const media = await Promise.all(
      scenes.map(scene => uploadPicture(users[author], {scene})),
    );
    const postId = await publishPost(users[author], {
      scope: 'neighborhood',
      location: getLocation(offset),
      text,
      media,
    });
    if (reply) {
      await publishComment(users.priya, postId, reply);
    }
  }
};
