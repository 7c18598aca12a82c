import {useState} from 'react';
import {useSelector} from 'react-redux';
import {
  acceptCommunityRules,
  selectHasAcceptedRules,
} from '../../store/moderation/communityRules';
import {useAction} from '../common/useAction';

/**
 * `runAfterAcceptance(action)` runs action at once if the user has accepted the
 * community rules. Otherwise it opens the CommunityRulesSheet of this gate.
 */
export const useRulesGate = () => {
  const hasAcceptedRules = useSelector(selectHasAcceptedRules);
  const [deferredAction, setDeferredAction] = useState(null);
  const closeGate = () => setDeferredAction(null);
  const [acceptRules, isAccepting] = useAction(acceptCommunityRules, {
    onSuccess: () => {
      closeGate();
      deferredAction?.();
    },
  });

  return {
    runAfterAcceptance: action =>
      hasAcceptedRules ? action() : setDeferredAction(() => action),
    isOpen: deferredAction !== null,
    isAccepting,
    acceptRules,
    closeGate,
  };
};
