import {createFakePushService} from '../../dev/fakes/push.js';
import {readJoinedChannelIds} from '../../functions/src/domain/channels/access.js';
import {createIsolatedBackend} from './backend.js';
import {createChannel} from './channels.js';

export const backend = createIsolatedBackend();
export const push = createFakePushService();
backend.context.push = push;

export const readChannelIds = user =>
  readJoinedChannelIds(backend.context, user.userId);

export const expectRefusal = (promise, code) =>
  expect(promise).rejects.toMatchObject({code});

/** Writes a channel list that counts as channelCount joined channels. */
export const fillChannelList = (user, channelCount) =>
  backend.db.doc(`channelLists/${user.userId}`).set({
    entries: Array.from({length: channelCount}, (_, index) => ({
      channelId: `channel-${index}`,
    })),
  });

/**
 * Creates a channel with an `owner`, and a user for each of userNames. A name
 * that starts with `admin` or `member` has that role, and others are outside.
 */
export const createScenario = async (userNames, fields) => {
  const users = Object.fromEntries(
    await Promise.all(
      [...new Set(['owner', ...userNames])].map(async name => [
        name,
        await backend.createUser({displayName: name}),
      ]),
    ),
  );
  const selectUsers = pattern =>
    Object.values(users).filter(user => pattern.test(user.displayName));
  const {channelId, inviteCode} = await createChannel(users.owner, {
    ...fields,
    members: selectUsers(/^(admin|member)/),
  });
  const callAs = (user, operationName, target, input) =>
    user.call(operationName, {channelId, memberId: target?.userId, ...input});
  for (const admin of selectUsers(/^admin/)) {
    await callAs(users.owner, 'setChannelRole', admin, {role: 'admin'});
  }

  return {
    ...users,
    channelId,
    code: inviteCode,
    callAs,
    readChannel: () => backend.readDocument(`channels/${channelId}`),
    readRole: async ({userId}) =>
      (await backend.readDocument(`channels/${channelId}/members/${userId}`))
        ?.role ?? null,
  };
};
