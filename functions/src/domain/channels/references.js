import {DAY_MS} from '../../../shared/time.js';

export const getChannelReference = ({db}, channelId) =>
  db.doc(`channels/${channelId}`);

export const getMemberReference = ({db}, channelId, userId) =>
  db.doc(`channels/${channelId}/members/${userId}`);

export const getBanReference = ({db}, channelId, userId) =>
  db.doc(`channelBans/${channelId}_${userId}`);

export const getChannelListReference = ({db}, userId) =>
  db.doc(`channelLists/${userId}`);

export const getCodeReference = ({db}, code) => db.doc(`channelCodes/${code}`);

export const getInvitationReference = ({db}, channelId, userId) =>
  db.doc(`channelInvitations/${channelId}_${userId}`);

export const getRequestReference = ({db}, channelId, userId) =>
  db.doc(`channelRequests/${channelId}_${userId}`);

/** Returns the query for the owner, the admins and the members, oldest first. */
export const queryMembersByRank = ({db}, channelId) =>
  db
    .collection(`channels/${channelId}/members`)
    .orderBy('roleRank')
    .orderBy('joinedAt');

/** Limits subject to one notification a day, however often it is repeated. */
export const getDailyNotificationId = (subject, nowMs) =>
  `channel-${subject}-${Math.floor(nowMs / DAY_MS)}`;
