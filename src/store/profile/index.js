import {declareBackgroundOperation} from '../../outbox/handlers/backgroundOperation';
import {createAccountRepository} from '../../repositories/account';
import {removePreviousAccount, removeStoredAccountId} from './previousAccount';
import {reportPlanRefusals, signOutOnDeletion} from './profileTasks';

export default {
  repositories: {account: createAccountRepository},
  jobHandlers: {redeemReceipt: declareBackgroundOperation('redeemReceipt')},
  tasks: [removePreviousAccount, signOutOnDeletion, reportPlanRefusals],
  prepareSignOut: removeStoredAccountId,
};
