import {execFile} from 'node:child_process';
import {promisify} from 'node:util';
import {publishPost} from '../../../dev/seed/posts.js';
import {suspendUser} from '../../../functions/src/domain/moderation/accounts.js';
import {createIsolatedBackend} from '../../support/backend.js';
import {createModerator} from '../../support/people.js';

const backend = createIsolatedBackend();

// The script inherits the emulator addresses from the environment.
const runScript = (...args) =>
  promisify(execFile)(process.execPath, [
    'functions/scripts/manageAccount.js',
    backend.db.projectId,
    ...args,
  ]);

test('grants the moderator role to a handle in any letter case', async () => {
  const user = await backend.createUser();

  await runScript('grant-moderator', `@${user.handle.toUpperCase()}`);

  expect((await user.call('listModerationCases')).items).toEqual([]);
});

test('revokes the moderator role', async () => {
  const user = await createModerator(backend);

  await runScript('revoke-moderator', user.handle);

  await expect(user.call('listModerationCases')).rejects.toMatchObject({
    code: 'not-allowed',
  });
});

test('lets a reinstated user post again', async () => {
  const user = await backend.createUser();
  await suspendUser(backend.context, user.userId);

  await runScript('reinstate', user.handle);

  await expect(publishPost(user, {text: 'Hi'})).resolves.toBeDefined();
});

test('exits with the cause for an unclaimed handle', async () => {
  await expect(runScript('grant-moderator', 'nobody')).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('handle "nobody" is unclaimed'),
  });
});
