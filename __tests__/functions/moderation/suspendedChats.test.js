import {ID_TOKEN_LIFETIME_MS} from '../../../functions/src/domain/common/users.js';
import {
  reinstateUser,
  suspendUser,
} from '../../../functions/src/domain/moderation/accounts.js';
import {createIsolatedBackend} from '../../support/backend.js';
import {createCrewGroup} from '../../support/chats.js';

const NEW_ID = 'a'.repeat(24);

const backend = createIsolatedBackend();

/** Returns the result of createCrewGroup, with alex suspended. */
const createSuspendedGroup = async () => {
  const group = await createCrewGroup(backend);
  await suspendUser(backend.context, group.alex.userId);
  return group;
};

const readThrottledUntil = async ({alex, chatId}) =>
  (await backend.readDocument(`chats/${chatId}`)).members[alex.userId]
    .throttledUntil;

test('throttles the messages of a suspended user until their ID token expires', async () => {
  const startMs = backend.clock.now();

  const group = await createSuspendedGroup();

  expect(await readThrottledUntil(group)).toBeGreaterThanOrEqual(
    startMs + ID_TOKEN_LIFETIME_MS,
  );
});

test('removes the throttle of a reinstated user', async () => {
  const group = await createSuspendedGroup();

  await reinstateUser(backend.context, group.alex.userId);

  expect(await readThrottledUntil(group)).toBe(0);
});

describe('a suspended user', () => {
  let group;

  beforeAll(async () => {
    group = await createSuspendedGroup();
  });

  test.each([
    ['checkMessageWrite', ({chatId}) => ({chatId, messageId: NEW_ID})],
    ['openDirectChat', ({maya}) => ({userId: maya.userId})],
    [
      'createGroup',
      ({maya}) => ({chatId: NEW_ID, title: 'Ads', memberIds: [maya.userId]}),
    ],
    ['renameGroup', ({chatId}) => ({chatId, title: 'Ads'})],
    ['startCall', ({chatId}) => ({chatId, callId: NEW_ID, kind: 'audio'})],
    ['addSosUserContact', ({maya}) => ({userId: maya.userId})],
  ])('is refused %s', async (operationName, getInput) => {
    await expect(
      group.alex.call(operationName, getInput(group)),
    ).rejects.toMatchObject({code: 'account-disabled'});
  });
});
