import {FieldValue} from 'firebase-admin/firestore';
import {getOtherMemberIds, MAX_GROUP_SIZE} from '../../../shared/chats.js';
import {DomainError} from '../../../shared/errors.js';
import {GRPC_STATUS} from '../common/documents.js';
import {assertNotBlocked, requireUser} from '../common/users.js';
import {requireActiveUser} from '../moderation/publishing.js';
import {
  addEntryToBatch,
  assertChatMember,
  createChatFields,
  createEventEntry,
  createMemberFields,
  getLastMessageFields,
  getSummaryFields,
  readIdentityKeys,
  requireChat,
  updateChat,
} from './chatDocuments.js';
import {deleteChat, deleteMemberDocuments} from './deletion.js';
import {filterStrangerRecipients} from './requests.js';

/** Validates newIds, and returns those for whom the group is a request. */
const checkInvitees = async (context, userId, newIds, memberCount) => {
  if (memberCount + newIds.length > MAX_GROUP_SIZE) {
    throw new DomainError(
      'group-full',
      `${memberCount} members and ${newIds.length} invitees exceed MAX_GROUP_SIZE ${MAX_GROUP_SIZE}`,
    );
  }
  await Promise.all([
    requireActiveUser(context, userId),
    ...newIds.map(id => requireUser(context, id)),
  ]);
  await Promise.all(newIds.map(id => assertNotBlocked(context, userId, id)));
  return filterStrangerRecipients(context, userId, newIds);
};

const assertGroupMember = (chat, userId) => {
  assertChatMember(chat, userId);
  if (chat.kind !== 'group') {
    throw new DomainError('not-allowed', `chatId "${chat.id}" is not a group`);
  }
};

/** getChange(chat) returns `{fields, event}`, or null for no change. */
const updateGroup = (context, userId, chatId, getChange) =>
  updateChat(context, chatId, async chat => {
    assertGroupMember(chat, userId);
    const change = await getChange(chat);
    if (!change) {
      return null;
    }
    const entry = createEventEntry(context, userId, change.event);
    return {
      entry,
      fields: {...change.fields, ...getSummaryFields(chat, entry)},
    };
  });

/** Applies the edits that were made to the form after a lost response. */
const applyResubmission = async (context, userId, chat, input) => {
  const {chatId, memberIds, submittedAtMs} = input;
  const deselectedIds = getOtherMemberIds(chat, userId).filter(
    id => chat.members[id].inviterId === userId && !memberIds.includes(id),
  );
  for (const memberId of deselectedIds) {
    await removeGroupMember(context, userId, {chatId, memberId});
  }
  await renameGroup(context, userId, input);
  await addGroupMembers(context, userId, input);
  await context.db.doc(`chats/${chatId}`).update({submittedAtMs});
};

export const createGroup = async (context, userId, input) => {
  const {chatId, title, submittedAtMs} = input;
  const memberIds = [...new Set([userId, ...input.memberIds])];
  const fields = await createChatFields(context, {
    kind: 'group',
    title,
    submittedAtMs,
    adminId: userId,
    memberIds,
    pendingIds: await checkInvitees(context, userId, memberIds.slice(1), 1),
  });
  const entry = createEventEntry(context, userId, {name: 'groupCreated'});
  const reference = context.db.doc(`chats/${chatId}`);
  const batch = context.db
    .batch()
    .create(reference, {...fields, ...getLastMessageFields(entry)});
  try {
    await addEntryToBatch(batch, reference, entry).commit();
  } catch (error) {
    if (error.code !== GRPC_STATUS.ALREADY_EXISTS) {
      throw error;
    }
    const chat = await requireChat(context, userId, chatId);
    if (chat.adminId === userId && submittedAtMs > chat.submittedAtMs) {
      await applyResubmission(context, userId, chat, input);
    }
  }
  return {chatId};
};

export const renameGroup = (context, userId, {chatId, title}) =>
  updateGroup(context, userId, chatId, async chat => {
    await requireActiveUser(context, userId);
    return chat.title === title
      ? null
      : {fields: {title}, event: {name: 'groupRenamed', title}};
  });

export const addGroupMembers = (context, userId, {chatId, memberIds}) =>
  updateGroup(context, userId, chatId, async chat => {
    const newIds = [...new Set(memberIds)].filter(
      id => !chat.memberIds.includes(id),
    );
    if (newIds.length === 0) {
      return null;
    }
    const [pendingIds, identityKeys] = await Promise.all([
      checkInvitees(context, userId, newIds, chat.memberIds.length),
      readIdentityKeys(context, newIds),
    ]);
    return {
      event: {name: 'membersAdded', memberIds: newIds},
      fields: {
        memberIds: [...chat.memberIds, ...newIds],
        pendingIds: [...chat.pendingIds, ...pendingIds],
        identityKeys: {...chat.identityKeys, ...identityKeys},
        keyVersion: chat.keyVersion + 1,
        ...Object.fromEntries(
          newIds.map(id => [
            `members.${id}`,
            createMemberFields(context, userId),
          ]),
        ),
      },
    };
  });

/** memberIds is in order of joining, so its first entry succeeds the admin. */
const getRemovalFields = (chat, memberId) => {
  const memberIds = getOtherMemberIds(chat, memberId);
  return {
    memberIds,
    adminId: chat.adminId === memberId ? memberIds[0] : chat.adminId,
    pendingIds: FieldValue.arrayRemove(memberId),
    keyVersion: chat.keyVersion + 1,
    [`members.${memberId}`]: FieldValue.delete(),
    [`identityKeys.${memberId}`]: FieldValue.delete(),
  };
};

export const removeGroupMember = async (context, userId, input) => {
  const {chatId, memberId} = input;
  await updateGroup(context, userId, chatId, chat => {
    if (chat.adminId !== userId || memberId === userId) {
      throw new DomainError(
        'not-allowed',
        `userId "${userId}" cannot remove memberId "${memberId}"`,
      );
    }
    return chat.memberIds.includes(memberId)
      ? {
          fields: getRemovalFields(chat, memberId),
          event: {name: 'memberRemoved', memberIds: [memberId]},
        }
      : null;
  });
  await deleteMemberDocuments(context, chatId, memberId);
};

/** The last member to leave deletes the group. A replay changes nothing. */
export const leaveGroup = (context, userId, {chatId}) =>
  updateChat(context, chatId, async chat => {
    if (!chat?.memberIds.includes(userId)) {
      return null;
    }
    assertGroupMember(chat, userId);
    if (chat.memberIds.length === 1) {
      await deleteChat(context, chatId);
      return null;
    }
    await deleteMemberDocuments(context, chatId, userId);
    const entry = createEventEntry(context, userId, {name: 'memberLeft'});
    const fields = getRemovalFields(chat, userId);
    return {entry, fields: {...fields, ...getSummaryFields(chat, entry)}};
  });
