import {DomainError} from '../../../shared/errors.js';
import {readDocument} from '../common/documents.js';
import {getMemberReference} from './references.js';

const readMember = (context, communityId, userId) =>
  readDocument(getMemberReference(context, communityId, userId));

export const requireCommunityMember = async (context, communityId, userId) => {
  const member = await readMember(context, communityId, userId);
  if (!member) {
    throw new DomainError(
      'not-community-member',
      `userId "${userId}" is not a member of communityId "${communityId}"`,
    );
  }
  return member;
};

export const isCommunityOwner = async (context, communityId, userId) =>
  (await readMember(context, communityId, userId))?.role === 'owner';

export const assertCommunityOwner = async (context, communityId, userId) => {
  if (!(await isCommunityOwner(context, communityId, userId))) {
    throw new DomainError(
      'not-allowed',
      `userId "${userId}" does not own communityId "${communityId}"`,
    );
  }
};
