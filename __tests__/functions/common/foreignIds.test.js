import {createCommunity} from '../../../dev/seed/communities.js';
import {
  publishComment,
  publishPost,
  publishStory,
  uploadPicture,
} from '../../../dev/seed/posts.js';
import {addVerifiedUserContact} from '../../../dev/seed/sos.js';
import {DomainError} from '../../../functions/shared/errors.js';
import {HOUR_MS} from '../../../functions/shared/time.js';
import {createIsolatedBackend, createUniqueId} from '../../support/backend.js';
import {dialChat} from '../../support/calls.js';
import {createChannel} from '../../support/channels.js';
import {createCrewGroup} from '../../support/chats.js';
import {readAllDocuments} from '../../support/documents.js';
import {createStreamUser, startStream} from '../../support/live.js';
import {
  ALL_OPERATIONS,
  callAnyOperation,
  listSchemas,
} from '../../support/allOperations.js';
import {POSITION} from '../../support/sos.js';

const backend = createIsolatedBackend();
const {context, clock, db} = backend;

// Anyone may address these to another user, or to public content.
const PUBLIC_OPERATION_NAMES = [
  'addSosUserContact',
  'blockUser',
  'createChannel',
  'followUser',
  'joinCommunity',
  'openDirectChat',
  'reportContent',
  'setPostLike',
];

const hasIdField = name =>
  listSchemas(ALL_OPERATIONS[name].schema).some(({path}) => /Ids?$/.test(path));

const RESTRICTED_OPERATION_NAMES = Object.keys(ALL_OPERATIONS).filter(
  name => hasIdField(name) && !PUBLIC_OPERATION_NAMES.includes(name),
);

/** Creates one document of each kind for alex and maya, and returns their ids. */
const createForeignIds = async () => {
  const {alex, maya, chatId} = await createCrewGroup(backend);
  const {channelId} = await createChannel(alex, {members: [maya]});
  const floorRequest = {action: 'request', channelId};
  const floor = await callAnyOperation(
    context,
    alex,
    'updateFloor',
    floorRequest,
  );
  const postId = await publishPost(alex, {text: 'Hello'});
  const contactId = await addVerifiedUserContact(alex, maya);
  const eventId = createUniqueId();
  await alex.call('startSos', {eventId, startedAt: 0, sentAt: 0});
  await maya.call('reportContent', {
    targetType: 'post',
    targetId: postId,
    reason: 'spam',
  });
  return {
    channelId,
    channelIds: [channelId],
    chatId,
    contactId,
    eventId,
    postId,
    targetId: postId,
    transmissionId: floor.transmissionId,
    userId: maya.userId,
    memberId: maya.userId,
    memberIds: [maya.userId],
    viewerId: maya.userId,
    disconnectedViewerIds: [maya.userId],
    messageId: await alex.sendText(chatId, 'Hello'),
    callId: (await dialChat(alex, chatId)).id,
    commentId: await publishComment(maya, postId, 'Hello'),
    communityId: await createCommunity(alex, {members: [maya]}),
    storyId: await publishStory(alex, {
      media: [await uploadPicture(alex, {width: 300, height: 200})],
    }),
    streamId: await startStream(alex, {audience: 'followers'}),
  };
};

/** Returns a valid value for each required field that is not an id. */
const createOtherFields = async user => ({
  action: 'release',
  audience: 'public',
  audioUrl: await user.upload(Buffer.from('audio'), 'audio/mp4'),
  description: 'Changed',
  durationMs: 900,
  isBusy: false,
  isChatEnabled: false,
  isIncluded: false,
  keyVersion: 1,
  kind: 'audio',
  media: [await uploadPicture(user, {width: 300, height: 200})],
  name: 'Changed',
  position: {...POSITION, measuredAt: clock.now()},
  reminder: false,
  role: 'admin',
  scheduledAt: clock.now() + HOUR_MS,
  scope: 'status',
  sentAt: clock.now(),
  signature: Buffer.alloc(64).toString('base64'),
  startedAt: clock.now(),
  targetType: 'post',
  text: 'Changed',
  title: 'Changed',
  waveform: [40],
  wrappedKeys: {},
});

let stranger;
let input;
let foreignReferences;

const readForeignDocuments = async () =>
  Object.fromEntries(
    (await db.getAll(...foreignReferences)).map(snapshot => [
      snapshot.ref.path,
      snapshot.data(),
    ]),
  );

/** An invalid input would prove nothing, and any other error is a crash. */
const ignoreRefusal = error => {
  if (!(error instanceof DomainError) || error.code === 'invalid-input') {
    throw error;
  }
};

beforeAll(async () => {
  // The floor, the call and the stream must not expire.
  clock.setTime(Date.now());
  const ids = await createForeignIds();
  foreignReferences = (await readAllDocuments(db)).map(({path}) =>
    db.doc(path),
  );
  stranger = await createStreamUser(backend, {plan: 'plus'});
  input = {...ids, ...(await createOtherFields(stranger))};
});

test.each(RESTRICTED_OPERATION_NAMES)(
  '%s changes no document of the users whose ids a stranger passes',
  async name => {
    const expectedDocuments = await readForeignDocuments();

    await callAnyOperation(context, stranger, name, input).catch(ignoreRefusal);

    expect(await readForeignDocuments()).toEqual(expectedDocuments);
  },
);
