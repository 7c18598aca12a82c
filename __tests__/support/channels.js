import {createUniqueId} from './backend.js';

export const LONG_CHANNEL_FIELDS = {
  name: 'Main Stage Lighting and Sound Engineers',
  type: 'workplace',
  org: 'International Harbor Festival Productions',
};

/** Adds user to the channel through an invitation from admin. */
const addChannelMember = async (admin, channelId, user) => {
  await admin.call('inviteToChannel', {channelId, memberId: user.userId});
  await user.call('acceptChannelInvitation', {channelId});
};

/** Creates a channel with members, and returns `{channelId, inviteCode}`. */
export const createChannel = async (owner, {members = [], ...fields} = {}) => {
  const channel = await owner.call('createChannel', {
    requestId: createUniqueId(),
    name: 'Crew',
    type: 'private',
    org: 'Harbor Fest',
    videoEnabled: false,
    ...fields,
  });
  for (const member of members) {
    await addChannelMember(owner, channel.channelId, member);
  }
  return channel;
};

/** Returns `{channelId, inviteCode, owner, member}` with two new users. */
export const createChannelWithMember = async (backend, fields) => {
  const [owner, member] = await Promise.all([
    backend.createUser({displayName: 'Alex Kim'}),
    backend.createUser({displayName: 'Maya Okafor'}),
  ]);
  const channel = await createChannel(owner, {...fields, members: [member]});
  return {...channel, owner, member};
};

export const getChannelTile = (phone, name) =>
  phone.getButton(new RegExp(`^${name}, (Public|Private|Workplace),`));
