import {createStackNavigator} from '@react-navigation/stack';
import {act, fireEventAsync, screen} from '@testing-library/react-native';
import Button from '../../../src/components/common/Button';
import CommunityEditorScreen from '../../../src/screens/communities/CommunityEditorScreen';
import ComposePostScreen from '../../../src/screens/feed/ComposePostScreen';
import PostScreen from '../../../src/screens/feed/PostScreen';
import ReportScreen from '../../../src/screens/moderation/ReportScreen';
import ProProfileEditorScreen from '../../../src/screens/neighborhood/ProProfileEditorScreen';
import {draftChanged} from '../../../src/store/common/draftsSlice';
import {selectPublicationJobs} from '../../../src/store/feed/publicationJobs';
import {createPage, createPostFixture} from '../../support/feedScreens';
import {pressButton} from '../../support/interactions';
import {mockOperation, pressControl} from '../../support/operations';
import {renderScreen} from '../../support/renderScreen';
import {killApp} from '../../support/restart';
import {emitValue, TEST_USER} from '../../support/testSession';

const Stack = createStackNavigator();

const TEXT = 'Half a thought';
const POST = createPostFixture();
const PRO_PROFILE = {
  headline: 'Plumber',
  category: 'other',
  skills: [],
  description: '',
};
const PHOTOS = ['a', 'b'].map(uri => ({type: 'image', uri, sizeBytes: 1}));

const createPostForm = params => ({
  Screen: ComposePostScreen,
  params,
  label: 'Post text',
  submitLabel: params.editedPost ? 'Save' : 'Post',
  initialText: params.editedPost?.text,
});

const FORMS = {
  status: createPostForm({scope: 'status'}),
  communityPost: createPostForm({scope: 'community', communityId: 'crew'}),
  neighborhoodPost: createPostForm({scope: 'neighborhood'}),
  editedPost: createPostForm({editedPost: POST}),
  comment: {
    Screen: PostScreen,
    params: {postId: POST.id},
    label: 'Comment',
    submitLabel: 'Send comment',
  },
  proProfile: {
    Screen: ProProfileEditorScreen,
    label: 'Description',
    submitLabel: 'Save',
  },
  community: {
    Screen: CommunityEditorScreen,
    label: 'Description (optional)',
    submitLabel: 'Create community',
    fillRequiredFields: () =>
      fireEventAsync.changeText(screen.getByLabelText('Name'), 'Crew'),
  },
  report: {
    Screen: ReportScreen,
    params: {targetType: 'post', targetId: POST.id},
    label: 'Details (optional)',
    submitLabel: 'Send report',
    fillRequiredFields: () =>
      fireEventAsync.press(screen.getByText('Spam or scam')),
  },
};

const HomeScreen = ({navigation}) => (
  <Button label="Open form" onPress={() => navigation.navigate('Form')} />
);

const openForm = async ({Screen, params}, services, repositories) => {
  const FormStack = () => (
    <Stack.Navigator screenOptions={{headerShown: false, animation: 'none'}}>
      <Stack.Screen name="Home" component={HomeScreen} />
      <Stack.Screen name="Form" component={Screen} initialParams={params} />
    </Stack.Navigator>
  );
  const session = await renderScreen(FormStack, {
    services: {pickers: {pickMedia: async () => PHOTOS}, ...services},
    repositories: {
      callOperation: name =>
        name === 'createPost' ? new Promise(() => {}) : Promise.resolve(null),
      users: {subscribeToUser: emitValue({...TEST_USER, rulesAcceptedAt: 1})},
      posts: {
        subscribeToPost: emitValue(POST),
        fetchComments: async () => createPage([]),
      },
      proProfiles: {subscribeToProProfile: emitValue(PRO_PROFILE)},
      ...repositories,
    },
  });
  await pressButton('Open form');
  return session;
};

const typeDraft = async (form, repositories) => {
  const session = await openForm(form, {}, repositories);
  await form.fillRequiredFields?.();
  await fireEventAsync.changeText(
    await screen.findByLabelText(form.label),
    TEXT,
  );
  return session;
};

const getDraftEntries = ({store}) => store.getState().drafts.entries;

describe.each(Object.entries(FORMS))('the draft of the form %s', (_, form) => {
  test('is restored after the app is killed', async () => {
    const storage = await killApp(await typeDraft(form));

    await openForm(form, storage);

    expect(await screen.findByLabelText(form.label)).toHaveDisplayValue(TEXT);
  });

  test('is removed on send', async () => {
    const session = await typeDraft(form);

    await pressControl(form.submitLabel);
    await screen.unmountAsync();

    expect(getDraftEntries(session)).toEqual([]);
  });

  test('is removed on a discard after it was restored', async () => {
    const session = await openForm(form, await killApp(await typeDraft(form)));

    await pressButton('Back');
    await pressButton('Discard');
    await screen.unmountAsync();

    expect(getDraftEntries(session)).toEqual([]);
  });
});

test.each([
  ['status', 7],
  ['status', {text: 7, media: [null]}],
  ['comment', {text: 7}],
  ['proProfile', {description: null, location: 7}],
])('the form %s ignores the corrupt draft %j', async (name, draft) => {
  const form = FORMS[name];
  const session = await typeDraft(form);
  await screen.unmountAsync();
  const [[key]] = getDraftEntries(session);
  for (const corruptKey of [key, `${key}/media`]) {
    session.store.dispatch(draftChanged({key: corruptKey, draft}));
  }

  await openForm(form, await killApp(session));

  expect(await screen.findByLabelText(form.label)).toHaveDisplayValue('');
});

test('a draft does not appear in the composer of another audience', async () => {
  const storage = await killApp(await typeDraft(FORMS.communityPost));

  await openForm(FORMS.status, storage);

  expect(screen.getByLabelText('Post text')).toHaveDisplayValue('');
});

test('a save that succeeds after its screen has closed removes the draft', async () => {
  const {operation, callOperation} = mockOperation('saveProProfile');
  let resolveRequest;
  operation.mockReturnValue(new Promise(resolve => (resolveRequest = resolve)));
  const session = await typeDraft(FORMS.proProfile, {callOperation});
  await pressControl('Save');
  await screen.unmountAsync();

  await act(async () => resolveRequest(null));

  expect(getDraftEntries(session)).toEqual([]);
});

test('a restored post keeps its sensitive flag and the photos that still exist', async () => {
  const session = await openForm(FORMS.status);
  await pressButton('Photos');
  await fireEventAsync.press(await screen.findByText('Mark as sensitive'));
  const getSize = async uri =>
    uri === 'b' ? 1 : Promise.reject(new Error('ENOENT'));
  const {store} = await openForm(FORMS.status, {
    ...(await killApp(session)),
    files: {getSize},
  });
  await screen.findByText(/attachment of your draft is gone/);

  await pressControl('Post');

  expect(selectPublicationJobs(store.getState())).toMatchObject([
    {payload: {input: {isSensitive: true}, files: [{key: 'b'}]}},
  ]);
  expect(getDraftEntries({store})).toEqual([]);
});

/** Restarts after a createCommunity request that succeeded without a response. */
const restoreCreatedCommunity = async () => {
  const {operation, callOperation} = mockOperation('createCommunity');
  operation.mockRejectedValue({code: 'timeout'});
  const session = await typeDraft(FORMS.community, {callOperation});
  await pressControl('Create community');
  const {store} = await openForm(FORMS.community, await killApp(session), {
    callOperation,
    communities: {subscribeToCommunity: emitValue({name: 'Crew'})},
  });
  return {operation, store};
};

test('a community whose response was lost keeps its id after a restart', async () => {
  const {operation} = await restoreCreatedCommunity();

  await pressControl('Save');

  const [[firstInput], [secondInput]] = operation.mock.calls;
  expect(secondInput.communityId).toBe(firstInput.communityId);
});

test('a community that is started after a restored one has a new id', async () => {
  const {operation} = await restoreCreatedCommunity();
  await pressButton('Start new');
  await fireEventAsync.changeText(screen.getByLabelText('Name'), 'Book club');

  await pressControl('Create community');

  const [[firstInput], [secondInput]] = operation.mock.calls;
  expect(secondInput).toMatchObject({name: 'Book club', description: ''});
  expect(secondInput.communityId).not.toBe(firstInput.communityId);
});

test('starting a new community removes the restored draft', async () => {
  const {store} = await restoreCreatedCommunity();

  await pressButton('Start new');

  expect(getDraftEntries({store})).toEqual([]);
});

test('an edit dismisses the toast whose Retry would send the earlier input', async () => {
  const {operation, callOperation} = mockOperation('saveProProfile');
  operation.mockRejectedValue({code: 'timeout'});
  await typeDraft(FORMS.proProfile, {callOperation});
  await pressControl('Save');
  await screen.findByRole('button', {name: 'Retry'});

  await fireEventAsync.changeText(
    screen.getByLabelText('Description'),
    'Edited',
  );

  expect(screen.queryByRole('button', {name: 'Retry'})).toBeNull();
});
