import {createRedeemReceiptHandler} from '../../outbox/handlers/redeemReceipt';
import {createAccountRepository} from '../../repositories/account';

export default {
  repositories: {account: createAccountRepository},
  jobHandlers: {redeemReceipt: createRedeemReceiptHandler},
};
