import {onDocumentCreated} from 'firebase-functions/firestore';
import {emptySchema} from '../../shared/schemas.js';
import {
  requestAccountDeletion,
  resumeAccountDeletions,
  runAccountDeletion,
} from '../domain/profile/accountDeletion.js';

/** areaSteps holds the deleteUserData function of every other controller. */
export const createAccountDeletionController = areaSteps => ({
  operations: {
    deleteAccount: {schema: emptySchema, handler: requestAccountDeletion},
  },
  schedules: {
    resumeAccountDeletions: {
      schedule: 'every 15 minutes',
      handler: context => resumeAccountDeletions(context, areaSteps),
    },
  },
  createFunctions: getContext => ({
    runAccountDeletion: onDocumentCreated(
      {document: 'accountDeletions/{userId}', timeoutSeconds: 540},
      ({params}) => runAccountDeletion(getContext(), params.userId, areaSteps),
    ),
  }),
});
