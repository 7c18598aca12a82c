import {createCommunity} from '../../../dev/seed/communities.js';
import {suspendUser} from '../../../functions/src/domain/moderation/accounts.js';
import {createChannel} from '../../support/channels.js';
import {
  backend,
  createScenario,
  expectRefusal,
  readChannelIds,
} from '../../support/channelScenario.js';

let scenario;
let privateChannelId;

beforeAll(async () => {
  scenario = await createScenario(['member'], {type: 'public'});
  privateChannelId = (await createChannel(scenario.owner)).channelId;
  await suspendUser(backend.context, scenario.owner.userId);
});

test('removes a suspended user from public channels only', async () => {
  expect(await readChannelIds(scenario.owner)).toEqual([privateChannelId]);
});

test('passes the public channel of a suspended owner to a member', async () => {
  expect(await scenario.readRole(scenario.member)).toBe('owner');
});

test.each([
  [
    'createChannel',
    () => ({requestId: 'a', name: 'Ads', type: 'public', videoEnabled: false}),
  ],
  ['updateChannel', () => ({channelId: privateChannelId, name: 'Ads'})],
  ['joinChannel', ({code}) => ({code})],
  [
    'inviteToChannel',
    ({member}) => ({channelId: privateChannelId, memberId: member.userId}),
  ],
  ['followUser', ({member}) => ({userId: member.userId})],
  [
    'joinCommunity',
    async ({member}) => ({communityId: await createCommunity(member)}),
  ],
])('refuses %s from a suspended user', async (operationName, getInput) => {
  const request = scenario.owner.call(operationName, await getInput(scenario));

  await expectRefusal(request, 'account-disabled');
});
