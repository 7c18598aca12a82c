import {deleteMatches, readDocument} from '../common/documents.js';
import {readJoinedChannelIds} from './access.js';
import {getChannelListReference, getChannelReference} from './references.js';
import {leaveChannel} from './removal.js';

const USER_ID_FIELDS = [
  ['channelInvitations', 'userId'],
  ['channelInvitations', 'inviterId'],
  ['channelRequests', 'userId'],
  ['channelBans', 'userId'],
];

export const leavePublicChannels = async (context, userId) => {
  for (const channelId of await readJoinedChannelIds(context, userId)) {
    const channel = await readDocument(getChannelReference(context, channelId));
    if (channel?.type === 'public') {
      await leaveChannel(context, userId, {channelId});
    }
  }
};

export const deleteUserData = async (context, userId) => {
  // Requests go first, so that no approval adds the user to a channel later.
  for (const [name, field] of USER_ID_FIELDS) {
    await deleteMatches(context.db.collection(name).where(field, '==', userId));
  }
  for (const channelId of await readJoinedChannelIds(context, userId)) {
    await leaveChannel(context, userId, {channelId});
  }
  await getChannelListReference(context, userId).delete();
};
