import {declareBackgroundOperation} from '../../outbox/handlers/backgroundOperation';
import {createAccountRepository} from '../../repositories/account';
import {reportPlanRefusals, signOutOnDeletion} from './profileTasks';

export default {
  repositories: {account: createAccountRepository},
  jobHandlers: {redeemReceipt: declareBackgroundOperation('redeemReceipt')},
  tasks: [signOutOnDeletion, reportPlanRefusals],
};
