import * as v from 'valibot';
import {createTextSchema, idSchema, submittedAtMsSchema} from './schemas.js';

/** Digits and capital letters without 0, O, 1, I and L. */
export const INVITE_CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';
export const INVITE_CODE_LENGTH = 8;

/** A lower rank has more authority. Members are listed in this order. */
export const ROLE_RANKS = {owner: 0, admin: 1, member: 2};

export const hasRole = (role, minimumRole) =>
  ROLE_RANKS[role] <= ROLE_RANKS[minimumRole];

export const canManageRole = (role, targetRole) =>
  ROLE_RANKS[role] < ROLE_RANKS[targetRole];

/** An invitation skips approval, so a workplace channel reserves it for admins. */
export const canInvite = (role, channelType) =>
  hasRole(role, channelType === 'workplace' ? 'admin' : 'member');

const normalizeInviteCode = inputText => {
  const text = inputText
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .toUpperCase();
  // The last link counts, since the channel name before it is user text.
  const linkMatch = [...text.matchAll(/EARSHOT:\/\/JOIN\/(\w+)/g)].pop();
  return linkMatch ? linkMatch[1] : text.replace(/[\s\p{P}]/gu, '');
};

/** Accepts any letter case, separators, and text that contains an invite link. */
export const inviteCodeSchema = v.pipe(
  v.string(),
  v.transform(normalizeInviteCode),
  v.length(
    INVITE_CODE_LENGTH,
    `A code has ${INVITE_CODE_LENGTH} letters and digits.`,
  ),
  v.regex(
    new RegExp(`^[${INVITE_CODE_ALPHABET}]*$`),
    'A code uses A–Z and 2–9, but never I, L or O. Check it again.',
  ),
);

const nameSchema = createTextSchema({
  maxLength: 40,
  requiredMessage: 'Enter a channel name.',
});

const orgSchema = createTextSchema({
  maxLength: 60,
  requiredMessage: 'Enter the organization’s name.',
});

const createChannelFieldsSchema = entries =>
  v.variant('type', [
    v.object({...entries, type: v.picklist(['public', 'private'])}),
    v.object({...entries, type: v.literal('workplace'), org: orgSchema}),
  ]);

const FORM_ENTRIES = {name: nameSchema, videoEnabled: v.boolean()};

export const channelFormSchema = createChannelFieldsSchema(FORM_ENTRIES);

export const createChannelSchema = createChannelFieldsSchema({
  ...FORM_ENTRIES,
  requestId: idSchema,
  submittedAtMs: submittedAtMsSchema,
});

export const updateChannelSchema = v.object({
  channelId: idSchema,
  name: v.exactOptional(nameSchema),
  org: v.exactOptional(orgSchema),
  videoEnabled: v.exactOptional(v.boolean()),
});

export const channelIdSchema = v.object({channelId: idSchema});

export const channelCodeSchema = v.object({code: inviteCodeSchema});

export const joinChannelSchema = v.union([channelCodeSchema, channelIdSchema]);

export const channelMemberSchema = v.object({
  channelId: idSchema,
  memberId: idSchema,
});

export const channelRoleSchema = v.object({
  ...channelMemberSchema.entries,
  role: v.picklist(['admin', 'member']),
});
