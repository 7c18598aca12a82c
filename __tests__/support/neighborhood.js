import {publishPost} from '../../dev/seed/posts.js';
import {movePoint} from './geo.js';

export const publishNearbyPost = (user, {center, distanceKm, text}) =>
  publishPost(user, {
    scope: 'neighborhood',
    location: movePoint(center, distanceKm, 70),
    text,
  });

export const createProProfileInput = fields => ({
  headline: 'Licensed plumber',
  category: 'home',
  skillsText: '',
  description: '',
  location: null,
  visible: true,
  ...fields,
});

export const openConnect = async phone => {
  await phone.openTab('Neighborhood');
  await phone.getByRole('radio', 'Connect').click();
};

export const publishProProfile = async (user, fields) => {
  await user.call('acceptCommunityRules');
  await user.call('saveProProfile', createProProfileInput(fields));
};
