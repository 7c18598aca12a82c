import {createClient} from '../../../dev/seed/accounts.js';
import {seedDemoData} from '../../../dev/seed/index.js';
import {HOUR_MS} from '../../../functions/shared/time.js';
import {schedules} from '../../../functions/src/controllers/index.js';
import {runAccountDeletion} from '../../../functions/src/domain/profile/accountDeletion.js';
import {createIsolatedBackend} from '../../support/backend.js';
import {readAllDocuments} from '../../support/documents.js';

const {context, db, clock, createUser, readDocument} = createIsolatedBackend();

const resumeDeletions = async () => {
  clock.advance(HOUR_MS);
  await schedules.resumeAccountDeletions.handler(context);
};

const deleteAccount = async user => {
  await user.call('deleteAccount');
  await resumeDeletions();
};

const hasAuthUser = async ({userId}) =>
  (await context.auth.getUsers([{uid: userId}])).users.length === 1;

const interruptDeletion = async () => {
  const user = await createUser();
  await user.call('deleteAccount');
  const failStep = () => Promise.reject(new Error('Interrupted'));
  await expect(
    runAccountDeletion(context, user.userId, [failStep]),
  ).rejects.toThrow('Interrupted');
  return user;
};

test('keeps the Auth user while a step is unfinished', async () => {
  const user = await interruptDeletion();

  expect(await hasAuthUser(user)).toBe(true);
});

test('finishes an interrupted deletion on the schedule', async () => {
  const user = await interruptDeletion();

  await resumeDeletions();

  expect(await hasAuthUser(user)).toBe(false);
});

test('deletes nothing without a request', async () => {
  const {userId} = await createUser();

  await runAccountDeletion(context, userId, []);

  expect(await readDocument(`users/${userId}`)).not.toBeNull();
});

test('refuses a new profile from the deleted user’s ID token', async () => {
  const user = await createUser();
  await deleteAccount(user);

  const request = user.call('createProfile', user);

  await expect(request).rejects.toMatchObject({code: 'account-deleted'});
});

test('removes what another phone wrote before its ID token expired', async () => {
  const user = await createUser();
  await deleteAccount(user);
  await db.doc(`lastSeen/${user.userId}`).set({});

  await resumeDeletions();

  expect(await readDocument(`lastSeen/${user.userId}`)).toBeNull();
});

test('keeps the job when its trigger is delivered twice', async () => {
  const user = await createUser();
  await deleteAccount(user);

  await runAccountDeletion(context, user.userId, []);

  expect(await readDocument(`accountDeletions/${user.userId}`)).not.toBeNull();
});

describe('after the deletion of a user with data in every area', () => {
  const userId = 'uid-maya_o';
  let mediaBefore;
  let documents;

  const findPaths = (candidates, pattern) =>
    candidates
      .filter(document => pattern.test(JSON.stringify(document)))
      .map(({path}) => path);

  beforeAll(async () => {
    await seedDemoData(context);
    mediaBefore = await db
      .collection('media')
      .where('ownerId', '==', userId)
      .get();
    await deleteAccount(createClient(context, userId));
    await resumeDeletions();
    documents = await readAllDocuments(db);
  });

  test('no document holds the name or the handle', () => {
    expect(findPaths(documents, /okafor|(?<!uid-)maya_o/i)).toEqual([]);
  });

  test('only chats and expiring records hold the user id', () => {
    const permanentDocuments = documents.filter(
      ({path, fields}) =>
        !fields.expiresAt && !(fields.attachedTo ?? path).startsWith('chats/'),
    );

    expect(findPaths(permanentDocuments, new RegExp(userId))).toEqual([]);
  });

  test('only chat attachments remain in the media store', async () => {
    const statuses = await Promise.all(
      mediaBefore.docs
        .filter(media => !media.get('attachedTo')?.startsWith('chats/'))
        .map(
          async ({id}) =>
            (await fetch(context.objectStorage.getDownloadUrl(id))).status,
        ),
    );

    expect(new Set(statuses)).toEqual(new Set([404]));
  });
});
