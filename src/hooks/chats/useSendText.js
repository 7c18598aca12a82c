import {useRef, useState} from 'react';
import {useDispatch} from 'react-redux';
import {enqueueMessage} from '../../store/chats/messageJobs';
import {useToast} from '../common/useToast';

/**
 * Returns sendText(text), which ignores calls until the previous one has
 * rendered. Unlike useAction, it renders nothing before the next frame, so the
 * message is written first. onQueued runs in that frame.
 */
export const useSendText = ({chatId, replyToId}, onQueued) => {
  const dispatch = useDispatch();
  const {showError} = useToast();
  const [settledCount, setSettledCount] = useState(0);
  const startedCountRef = useRef(0);

  return async text => {
    if (startedCountRef.current > settledCount) {
      return;
    }
    startedCountRef.current += 1;
    try {
      const content = {kind: 'text', text, replyToId};
      await dispatch(enqueueMessage({chatId, content}));
      await new Promise(resolve => requestAnimationFrame(resolve));
      onQueued();
    } catch (error) {
      showError(error);
    }
    setSettledCount(startedCountRef.current);
  };
};
