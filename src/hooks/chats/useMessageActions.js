import {useServices} from '../../context/ServicesContext';
import {removeJob, retryJob} from '../../store/common/outboxSlice';
import {useAction} from '../common/useAction';
import {useToast} from '../common/useToast';

/** Returns the actions on the queued message messageId. */
export const useQueuedMessageActions = messageId => {
  const [retryMessage] = useAction(() => retryJob(messageId));
  const [cancelMessage] = useAction(() => removeJob(messageId));
  return {retryMessage, cancelMessage};
};

export const useCopyText = () => {
  const {sharing} = useServices();
  const {showToast} = useToast();
  const [copyText] = useAction(text => () => sharing.copyText(text), {
    onSuccess: () => showToast({message: 'Copied', tone: 'success'}),
  });
  return copyText;
};
