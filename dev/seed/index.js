import {createFakeClock} from '../fakes/clock.js';
import {createAccount} from './accounts.js';
import {seedChannels} from './channels.js';
import {seedChats} from './chats.js';
import {seedCommunities} from './communities.js';
import {DEMO_USERS} from './demoUsers.js';
import {seedFeed} from './feed.js';
import {seedLive} from './live.js';
import {seedModeration} from './moderation.js';
import {seedNeighborhood} from './neighborhood.js';
import {seedPeople} from './people.js';
import {seedAvatars} from './profile.js';
import {seedSos} from './sos.js';

const AREA_SEEDERS = [
  seedChannels,
  seedSos,
  seedAvatars,
  seedPeople,
  seedChats,
  seedFeed,
  seedCommunities,
  seedModeration,
  seedNeighborhood,
  seedLive,
];

/**
 * Creates the demo data through the real operations. A seeder backdates a
 * record with `context.clock.setTime`.
 */
export const seedDemoData = async devContext => {
  const context = {...devContext, clock: createFakeClock()};
  const users = {};
  for (const [name, profile] of Object.entries(DEMO_USERS)) {
    users[name] = await createAccount(context, profile);
  }
  for (const seedArea of AREA_SEEDERS) {
    context.clock.reset();
    await seedArea(context, users);
  }
};
