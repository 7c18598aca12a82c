import {DAY_MS, MINUTE_MS} from '../../functions/shared/time.js';
import {addMember} from '../../functions/src/domain/channels/membership.js';
import {seedClips} from './clips.js';

// The first of memberNames is the owner.
const CHANNELS = [
  {
    fields: {
      name: 'Stage Crew',
      type: 'workplace',
      org: 'Harbor Fest',
      videoEnabled: true,
    },
    memberNames: ['alex', 'maya', 'jonas', 'priya', 'theo'],
    adminName: 'maya',
    requesterName: 'layla',
    clips: {
      speakerNames: ['jonas', 'priya', 'theo'],
      clipCount: 8,
      unreadCount: 0,
    },
  },
  {
    fields: {name: 'Family', type: 'private'},
    memberNames: ['alex', 'jonas', 'layla'],
    clips: {speakerNames: ['jonas', 'layla'], clipCount: 4, unreadCount: 2},
  },
  {
    fields: {name: 'Trail Riders', type: 'public'},
    memberNames: ['theo', 'alex', 'maya', 'priya', 'layla', 'max'],
    clips: {
      speakerNames: ['theo', 'max', 'layla'],
      clipCount: 6,
      unreadCount: 5,
    },
  },
  {
    fields: {name: 'Gate Team', type: 'workplace', org: 'Harbor Fest'},
    memberNames: ['maya', 'alex', 'theo', 'max'],
    clips: {speakerNames: ['theo', 'max'], clipCount: 3, unreadCount: 0},
  },
  {
    fields: {name: 'Sunday Sailing', type: 'private'},
    memberNames: ['priya', 'jonas'],
    inviteeName: 'maya',
  },
  {
    fields: {name: 'Harbor Weather Watch', type: 'public'},
    memberNames: ['jonas', 'priya', 'theo', 'max'],
  },
  {
    fields: {name: 'Harbor Fest Lost and Found', type: 'public'},
    memberNames: ['max', 'layla'],
  },
  {
    fields: {name: 'Trail Runners', type: 'public'},
    memberNames: ['layla', 'priya', 'jonas'],
  },
];

const seedChannel = async (context, users, definition) => {
  const {fields, adminName, requesterName, inviteeName, clips} = definition;
  const [owner, ...members] = definition.memberNames.map(name => users[name]);
  context.clock.setTime(Date.now() - 3 * DAY_MS);
  const {channelId, inviteCode: code} = await owner.call('createChannel', {
    requestId: fields.name.replaceAll(' ', '-'),
    videoEnabled: false,
    ...fields,
  });
  const callAsOwner = (name, user, input) =>
    owner.call(name, {channelId, memberId: user.userId, ...input});

  for (const member of members) {
    context.clock.advance(MINUTE_MS);
    await addMember(context, channelId, member.userId);
  }
  context.clock.reset();
  if (adminName) {
    await callAsOwner('setChannelRole', users[adminName], {role: 'admin'});
  }
  if (requesterName) {
    await users[requesterName].call('joinChannel', {code});
  }
  if (inviteeName) {
    await callAsOwner('inviteToChannel', users[inviteeName]);
  }
  if (clips) {
    const {speakerNames, ...counts} = clips;
    const speakers = speakerNames.map(name => users[name]);
    await seedClips(context, {channelId, speakers, ...counts});
  }
};

export const seedChannels = async (context, users) => {
  for (const definition of CHANNELS) {
    await seedChannel(context, users, definition);
  }
};
