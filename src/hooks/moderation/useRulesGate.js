import {useState} from 'react';
import {useCurrentUser} from '../auth/useUser';
import {useOperation} from '../common/useAction';

/**
 * `runAfterAcceptance(action)` runs action at once if the user has accepted the
 * community rules. Otherwise it opens the CommunityRulesSheet of this gate.
 */
export const useRulesGate = () => {
  const {rulesAcceptedAt} = useCurrentUser();
  const [deferredAction, setDeferredAction] = useState(null);
  const closeGate = () => setDeferredAction(null);
  const [acceptRules, isAccepting] = useOperation('acceptCommunityRules', {
    onSuccess: () => {
      closeGate();
      deferredAction?.();
    },
  });

  return {
    runAfterAcceptance: action =>
      rulesAcceptedAt ? action() : setDeferredAction(() => action),
    isOpen: deferredAction !== null,
    isAccepting,
    acceptRules,
    closeGate,
  };
};
