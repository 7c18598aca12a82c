import {DomainError} from '../../../shared/errors.js';
import {readWithPrecondition, retryOnConflict} from './compareAndSet.js';

export const isStaleSubmission = ({submittedAtMs}, document) =>
  submittedAtMs < (document.submittedAtMs ?? 0);

/**
 * Handles a creation request whose document exists, because the client edited
 * its input after a lost response. Writes fields unless fields.submittedAtMs is
 * before the document's, so a delayed request cannot undo the edit.
 */
export const applyResubmission = (reference, {ownerField, userId}, fields) =>
  retryOnConflict(async () => {
    const document = await readWithPrecondition(reference);
    if (!document) {
      throw new DomainError(
        'not-found',
        `Document "${reference.path}" does not exist`,
      );
    }
    if (document[ownerField] !== userId) {
      throw new DomainError(
        'not-allowed',
        `userId "${userId}" is not the ${ownerField} of "${reference.path}"`,
      );
    }
    if (!isStaleSubmission(fields, document)) {
      await reference.update(fields, document.precondition);
    }
  });
