import {DomainError} from '../../../functions/shared/errors';
import {applyTimeout} from '../../utils/promises';
import {api} from '../common/api';
import {callOrEnqueueOperation} from '../common/callOrEnqueueOperation';
import {assertOnline, createRequestEndpoint} from '../common/requestEndpoints';

export const {getPlanOffer} = api.injectEndpoints({
  endpoints: build => ({
    getPlanOffer: build.query(
      createRequestEndpoint({
        fetchValue: (_, {services}) => applyTimeout(services.billing.getPlan()),
        keepUnusedDataFor: 0,
      }),
    ),
  }),
}).endpoints;

/**
 * Runs the Billing method `purchase` or `restore`, and resolves with its status.
 * A paid receipt that cannot reach the server goes to the outbox as `pending`.
 */
export const acquirePlan =
  methodName =>
  async (dispatch, getState, {services}) => {
    assertOnline(getState());
    const {status, receipt} = await services.billing[methodName]().catch(
      error => {
        throw new DomainError('purchase-failed', error.message);
      },
    );
    if (status !== 'purchased') {
      return status;
    }
    const isRedeemed = await dispatch(
      callOrEnqueueOperation({type: 'redeemReceipt', payload: {receipt}}),
    );
    return isRedeemed ? status : 'pending';
  };
