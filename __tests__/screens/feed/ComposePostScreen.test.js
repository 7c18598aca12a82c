import {screen, waitFor} from '@testing-library/react-native';
import {DomainError} from '../../../functions/shared/errors';
import {MEGABYTE} from '../../../functions/shared/plans';
import ComposePostScreen from '../../../src/screens/feed/ComposePostScreen';
import {selectPublicationJobs} from '../../../src/store/feed/publicationJobs';
import {pressButton} from '../../support/interactions';
import {renderScreen} from '../../support/renderScreen';
import {emitValue, TEST_USER} from '../../support/testSession';

const createPhotos = uris =>
  [...uris].map(uri => ({type: 'image', uri, sizeBytes: 1}));

const renderComposer = ({
  scope = 'status',
  pickedMedia,
  pickMedia = async () => pickedMedia,
  deviceState,
} = {}) =>
  renderScreen(ComposePostScreen, {
    params: {scope},
    deviceState,
    repositories: {
      users: {subscribeToUser: emitValue({...TEST_USER, rulesAcceptedAt: 1})},
    },
    services: {pickers: {pickMedia}},
  });

test('asks for content when the draft is empty', async () => {
  await renderComposer();

  await pressButton('Post');

  expect(
    screen.getByText('Write something or add an attachment.'),
  ).toBeOnTheScreen();
});

test('refuses a video above the limit of the plan when it is picked', async () => {
  await renderComposer({
    pickedMedia: [{type: 'video', sizeBytes: 30 * MEGABYTE}],
  });

  await pressButton('Video');

  expect(await screen.findByText(/allows files up to 25 MB/)).toBeOnTheScreen();
});

test('explains why the picker refused a video', async () => {
  await renderComposer({
    pickMedia: () =>
      Promise.reject(
        new DomainError('video-unsupported', 'The file has no moov box'),
      ),
  });

  await pressButton('Video');

  expect(
    await screen.findByText(/can’t remove location data/),
  ).toBeOnTheScreen();
});

test('accepts no fifth photo', async () => {
  await renderComposer({pickedMedia: createPhotos('abcd')});

  await pressButton('Photos');

  expect(screen.getByRole('button', {name: 'Photos'})).toBeDisabled();
});

test('queues the same attachments after saving one of them failed', async () => {
  const {services, store} = await renderComposer({
    pickedMedia: createPhotos('ab'),
  });
  services.files.persistFile = jest
    .fn()
    .mockResolvedValueOnce('key-a')
    .mockRejectedValueOnce(new Error('Disk full'))
    .mockResolvedValueOnce('key-a')
    .mockResolvedValueOnce('key-b');
  await pressButton('Photos');
  await pressButton('Post');

  await pressButton('Retry');

  await waitFor(() =>
    expect(selectPublicationJobs(store.getState())).toMatchObject([
      {payload: {files: [{key: 'key-a'}, {key: 'key-b'}]}},
    ]),
  );
});

test('offers neither video nor audio for a neighborhood post', async () => {
  await renderComposer({scope: 'neighborhood'});

  expect(screen.queryByRole('button', {name: /Video|Record/})).toBeNull();
});

test('points to Settings when the microphone is denied', async () => {
  await renderComposer({deviceState: {deniedPermissions: ['microphone']}});

  await pressButton('Record');

  expect(
    await screen.findByText(/Allow microphone access in Settings/),
  ).toBeOnTheScreen();
});
