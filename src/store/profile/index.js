import {declareBackgroundOperation} from '../../outbox/handlers/backgroundOperation';
import {createAccountRepository} from '../../repositories/account';

export default {
  repositories: {account: createAccountRepository},
  jobHandlers: {redeemReceipt: declareBackgroundOperation('redeemReceipt')},
};
