import {createHash, randomInt} from 'node:crypto';
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
} from '../../../shared/channels.js';
import {DomainError} from '../../../shared/errors.js';
import {getSearchKeys} from '../../../shared/search.js';
import {
  readWithPrecondition,
  retryOnConflict,
} from '../common/compareAndSet.js';
import {requireActiveUser} from '../moderation/publishing.js';
import {requireChannel, requireMember} from './access.js';
import {createAdditionBatch} from './membership.js';
import {getChannelReference, getCodeReference} from './references.js';

const generateInviteCode = () =>
  Array.from(
    {length: INVITE_CODE_LENGTH},
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');

/** A retry gets the same id, and no other user can claim it after a deletion. */
const deriveChannelId = (userId, requestId) =>
  createHash('sha256')
    .update(JSON.stringify([userId, requestId]))
    .digest('hex')
    .slice(0, 24);

const getChannelSearchKeys = ({name, type}) =>
  type === 'public' ? getSearchKeys([name]) : {};

const getSubmittedFields = input => {
  const {name, type, org = null, videoEnabled, submittedAtMs} = input;
  const searchKeys = getChannelSearchKeys(input);
  return {name, type, org, videoEnabled, submittedAtMs, searchKeys};
};

/** Applies the edits that were made to the form after a lost response. */
const applyResubmission = async (context, userId, channel, input) => {
  await requireMember(context, channel.id, userId, 'owner');
  await requireActiveUser(context, userId);
  if (input.type !== channel.type && channel.memberCount > 1) {
    throw new DomainError(
      'channel-type-locked',
      `type "${channel.type}" cannot change at memberCount ${channel.memberCount}`,
    );
  }
  await getChannelReference(context, channel.id).update(
    getSubmittedFields(input),
    channel.precondition,
  );
};

export const createChannel = async (context, userId, input) => {
  const channelId = deriveChannelId(userId, input.requestId);
  const reference = getChannelReference(context, channelId);
  return retryOnConflict(async () => {
    const existingChannel = await readWithPrecondition(reference);
    if (existingChannel) {
      await requireMember(context, channelId, userId);
      if (input.submittedAtMs > existingChannel.submittedAtMs) {
        await applyResubmission(context, userId, existingChannel, input);
      }
      return {channelId, inviteCode: existingChannel.inviteCode};
    }
    const inviteCode = generateInviteCode();
    const batch = await createAdditionBatch(
      context,
      channelId,
      userId,
      'owner',
    );
    await batch
      .create(getCodeReference(context, inviteCode), {channelId})
      .create(reference, {
        ...getSubmittedFields(input),
        inviteCode,
        ownerId: userId,
        memberCount: 1,
        createdAt: new Date(context.clock.now()),
      })
      .commit();
    return {channelId, inviteCode};
  });
};

/** Changes only the given fields. org applies to workplace channels alone. */
export const updateChannel = async (
  context,
  userId,
  {channelId, name, org, videoEnabled},
) => {
  await requireMember(context, channelId, userId, 'admin');
  await requireActiveUser(context, userId);
  const {type} = await requireChannel(context, channelId);
  const changes = {
    ...(name && {name, searchKeys: getChannelSearchKeys({name, type})}),
    ...(org && type === 'workplace' && {org}),
    ...(videoEnabled !== undefined && {videoEnabled}),
  };
  if (Object.keys(changes).length > 0) {
    await getChannelReference(context, channelId).update(changes);
  }
};

export const rotateInviteCode = async (context, userId, {channelId}) => {
  await requireMember(context, channelId, userId, 'admin');
  return retryOnConflict(async () => {
    const channel = await requireChannel(context, channelId);
    const inviteCode = generateInviteCode();
    await context.db
      .batch()
      .delete(getCodeReference(context, channel.inviteCode), {exists: true})
      .create(getCodeReference(context, inviteCode), {channelId})
      .update(getChannelReference(context, channelId), {inviteCode})
      .commit();
    return {inviteCode};
  });
};
