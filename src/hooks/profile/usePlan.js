import {useState} from 'react';
import {acquirePlan, getPlanOffer} from '../../store/profile/plan';
import {useCurrentUser} from '../auth/useUser';
import {useAction} from '../common/useAction';
import {useRequest} from '../common/useRequest';

/** outcome is `{status}` or `{error}` of the latest purchase or restore. */
export const usePlan = () => {
  const {plan} = useCurrentUser();
  const offer = useRequest(getPlanOffer);
  const [outcome, setOutcome] = useState(null);
  const callbacks = {
    onSuccess: status => setOutcome({status}),
    onError: error => {
      setOutcome({error});
      return true;
    },
  };
  const [purchasePlan, isPurchasing] = useAction(
    () => acquirePlan('purchase'),
    callbacks,
  );
  const [restorePlan, isRestoring] = useAction(
    () => acquirePlan('restore'),
    callbacks,
  );
  return {
    plan,
    offer,
    outcome,
    purchasePlan,
    isPurchasing,
    restorePlan,
    isRestoring,
  };
};
