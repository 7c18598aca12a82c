import {createUniqueId} from './backend.js';

const DISPLAY_NAMES = [
  'Alex Kim',
  'Maya Okafor',
  'Jonas Reyes',
  'Priya Shah',
  'Theo Brandt',
];

/** Returns `{chatId, users}`: an accepted direct chat for two, or else a group. */
export const createCallChat = async (
  backend,
  {userCount = 2, displayNames = DISPLAY_NAMES.slice(0, userCount)} = {},
) => {
  const users = await Promise.all(
    displayNames.map(displayName => backend.createUser({displayName})),
  );
  const [owner, ...members] = users;
  const memberIds = members.map(({userId}) => userId);
  const {chatId} = await (members.length === 1
    ? owner.call('openDirectChat', {userId: memberIds[0]})
    : owner.call('createGroup', {
        chatId: createUniqueId(),
        title: 'Stage Crew',
        memberIds,
      }));
  for (const user of users) {
    await user.call('acceptChat', {chatId});
  }
  return {chatId, users};
};

/** Starts a call as caller, without a phone, and returns its document. */
export const dialChat = (caller, chatId, kind = 'audio') =>
  caller.call('startCall', {callId: createUniqueId(), chatId, kind});
