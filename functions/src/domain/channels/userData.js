import {deleteMatches} from '../common/documents.js';
import {readJoinedChannelIds} from './access.js';
import {getChannelListReference} from './references.js';
import {leaveChannel} from './removal.js';

const USER_ID_FIELDS = [
  ['channelInvitations', 'userId'],
  ['channelInvitations', 'inviterId'],
  ['channelRequests', 'userId'],
  ['channelBans', 'userId'],
];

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
