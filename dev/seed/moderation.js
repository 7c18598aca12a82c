import {HOUR_MS} from '../../functions/shared/time.js';
import {grantModeratorRole} from '../../functions/src/domain/moderation/accounts.js';
import {publishPost} from './posts.js';

export const seedModeration = async (context, {alex, jonas, priya, max}) => {
  await grantModeratorRole(context, alex.userId);
  context.clock.advance(-50 * HOUR_MS);
  const targetId = await publishPost(max, {
    text: 'Backstage passes at half price, today only. Message me to pay.',
  });
  const report = {targetType: 'post', targetId, reason: 'spam'};
  context.clock.advance(47 * HOUR_MS);
  await jonas.call('reportContent', report);
  await priya.call('reportContent', {
    ...report,
    note: 'The festival doesn’t sell backstage passes.',
  });
};
