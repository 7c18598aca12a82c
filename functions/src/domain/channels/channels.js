import {createHash, randomInt} from 'node:crypto';
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
} from '../../../shared/channels.js';
import {getSearchKeys} from '../../../shared/search.js';
import {retryOnConflict} from '../common/compareAndSet.js';
import {readDocument} from '../common/documents.js';
import {requireActiveUser} from '../moderation/publishing.js';
import {requireChannel, requireMember} from './access.js';
import {createAdditionBatch} from './membership.js';
import {getChannelReference, getCodeReference} from './references.js';

const generateInviteCode = () =>
  Array.from(
    {length: INVITE_CODE_LENGTH},
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  ).join('');

/** A replay gets the same id, and no user can claim a deleted channel's id. */
const deriveChannelId = (userId, input) =>
  createHash('sha256')
    .update(JSON.stringify([userId, input]))
    .digest('hex')
    .slice(0, 24);

const getChannelSearchKeys = ({name, type}) =>
  type === 'public' ? getSearchKeys([name]) : {};

export const createChannel = async (context, userId, input) => {
  const {name, type, org = null, videoEnabled} = input;
  const channelId = deriveChannelId(userId, input);
  const reference = getChannelReference(context, channelId);
  return retryOnConflict(async () => {
    const existingChannel = await readDocument(reference);
    if (existingChannel) {
      await requireMember(context, channelId, userId);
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
        name,
        type,
        org,
        videoEnabled,
        inviteCode,
        ownerId: userId,
        memberCount: 1,
        searchKeys: getChannelSearchKeys({name, type}),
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
