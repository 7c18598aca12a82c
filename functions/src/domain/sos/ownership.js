import {DomainError} from '../../../shared/errors.js';

/** Returns document, or throws `not-allowed` unless its field equals userId. */
export const assertOwner = (document, userId, field = 'ownerId') => {
  if (document[field] !== userId) {
    throw new DomainError(
      'not-allowed',
      `userId "${userId}" is not the ${field} of document "${document.id}"`,
    );
  }
  return document;
};
