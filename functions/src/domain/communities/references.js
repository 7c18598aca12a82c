export const getCommunityReference = ({db}, communityId) =>
  db.doc(`communities/${communityId}`);

export const getMemberReference = ({db}, communityId, userId) =>
  db.doc(`communities/${communityId}/members/${userId}`);

export const getBanReference = ({db}, communityId, userId) =>
  db.doc(`communities/${communityId}/communityBans/${userId}`);

/** The user's copy of a membership, from which the app lists joined communities. */
export const getMembershipReference = ({db}, communityId, userId) =>
  db.doc(`users/${userId}/communityMemberships/${communityId}`);
