import {
  channelCodeSchema,
  channelIdSchema,
  channelMemberSchema,
  channelRoleSchema,
  createChannelSchema,
  joinChannelSchema,
  updateChannelSchema,
} from '../../shared/channels.js';
import {HOUR_MS} from '../../shared/time.js';
import {
  createChannel,
  rotateInviteCode,
  updateChannel,
} from '../domain/channels/channels.js';
import {
  deleteChannel,
  resumeChannelDeletions,
} from '../domain/channels/deletion.js';
import {
  acceptChannelInvitation,
  declineChannelInvitation,
  inviteToChannel,
} from '../domain/channels/invitations.js';
import {joinChannel, previewChannel} from '../domain/channels/joining.js';
import {
  approveJoinRequest,
  cancelJoinRequest,
  declineJoinRequest,
} from '../domain/channels/joinRequests.js';
import {
  banChannelMember,
  leaveChannel,
  removeChannelMember,
  unbanChannelMember,
} from '../domain/channels/removal.js';
import {setChannelRole, transferChannel} from '../domain/channels/roles.js';
import {deleteUserData} from '../domain/channels/userData.js';

const rateLimit = {maxCount: 300, windowMs: HOUR_MS};

const declareOperations = (schema, handlersByName) =>
  Object.fromEntries(
    Object.entries(handlersByName).map(([name, handler]) => [
      name,
      {schema, handler, rateLimit},
    ]),
  );

export default {
  operations: {
    ...declareOperations(createChannelSchema, {createChannel}),
    ...declareOperations(updateChannelSchema, {updateChannel}),
    ...declareOperations(channelCodeSchema, {previewChannel}),
    ...declareOperations(joinChannelSchema, {joinChannel}),
    ...declareOperations(channelRoleSchema, {setChannelRole}),
    ...declareOperations(channelIdSchema, {
      acceptChannelInvitation,
      declineChannelInvitation,
      cancelJoinRequest,
      leaveChannel,
      rotateInviteCode,
      deleteChannel,
    }),
    ...declareOperations(channelMemberSchema, {
      inviteToChannel,
      approveJoinRequest,
      declineJoinRequest,
      removeChannelMember,
      banChannelMember,
      unbanChannelMember,
      transferChannel,
    }),
  },
  schedules: {
    resumeChannelDeletions: {
      schedule: 'every 1 hours',
      handler: resumeChannelDeletions,
    },
  },
  deleteUserData,
};
