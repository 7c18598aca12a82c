import {ENCRYPTED_CONTENT_TYPE} from '../../../functions/shared/media.js';
import {MEGABYTE} from '../../../functions/shared/plans.js';
import {DAY_MS} from '../../../functions/shared/time.js';
import {deleteUnattachedMedia} from '../../../functions/src/domain/media/uploads.js';
import {createIsolatedBackend} from '../../support/backend.js';

const {context, clock, createUser} = createIsolatedBackend();

const uploadPhoto = user => user.upload(Buffer.from('photo'), 'image/jpeg');

const createSignedPut = async () => {
  const user = await createUser();
  const {uploadUrl, headers} = await user.call('createUpload', {
    contentType: 'image/jpeg',
    sizeBytes: 5,
  });
  return async (body, changedHeaders) =>
    (
      await fetch(uploadUrl, {
        method: 'PUT',
        body,
        headers: {...headers, ...changedHeaders},
      })
    ).status;
};

afterEach(clock.reset);

describe.each([
  ['free', 'video/mp4', 25 * MEGABYTE],
  ['plus', 'video/mp4', 100 * MEGABYTE],
  ['free', ENCRYPTED_CONTENT_TYPE, 25 * MEGABYTE + 25 * 16],
])('on the %s plan, a %s upload', (plan, contentType, sizeBytes) => {
  test('is signed at the limit', async () => {
    const user = await createUser({plan});

    const upload = await user.call('createUpload', {contentType, sizeBytes});

    expect(upload.uploadUrl).toContain('X-Amz-Signature');
  });

  test('is refused one byte above the limit', async () => {
    const user = await createUser({plan});

    const upload = user.call('createUpload', {
      contentType,
      sizeBytes: sizeBytes + 1,
    });

    await expect(upload).rejects.toMatchObject({code: 'file-too-large'});
  });
});

test.each([
  ['length', 'longer body', {}],
  ['type', 'photo', {'Content-Type': 'text/html'}],
])('signs the %s of an upload', async (_, body, headers) => {
  const sendPut = await createSignedPut();

  expect(await sendPut(body, headers)).toBe(403);
});

test('does not let an uploaded object be replaced', async () => {
  const sendPut = await createSignedPut();
  await sendPut('first');

  expect(await sendPut('other')).toBe(412);
});

test('removes an upload for its owner, also if the request is repeated', async () => {
  const user = await createUser();
  const url = await uploadPhoto(user);

  await user.call('removeUpload', {url});
  await user.call('removeUpload', {url});

  expect((await fetch(url)).status).toBe(404);
});

test('refuses to remove another user’s upload', async () => {
  const url = await uploadPhoto(await createUser());

  const removal = (await createUser()).call('removeUpload', {url});

  await expect(removal).rejects.toMatchObject({code: 'media-unavailable'});
});

test('deletes only unattached uploads after 30 days, also in overlapping runs', async () => {
  const user = await createUser();
  const urls = [await uploadPhoto(user), await uploadPhoto(user)];
  await user.call('updateProfile', {displayName: 'Sam', avatarUrl: urls[0]});
  clock.advance(31 * DAY_MS);

  await Promise.all([context, context].map(deleteUnattachedMedia));

  const responses = await Promise.all(urls.map(url => fetch(url)));
  expect(responses.map(({status}) => status)).toEqual([200, 404]);
});
