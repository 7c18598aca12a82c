import {useState} from 'react';
import {useDispatch} from 'react-redux';
import {callOperation} from '../../store/common/requestEndpoints';
import {useToast} from '../common/useToast';

/** Sends invitations in parallel. A status is `idle`, `pending` or `invited`. */
export const useInviteUsers = channelId => {
  const dispatch = useDispatch();
  const {showError} = useToast();
  const [statusesByUserId, setStatusesByUserId] = useState({});

  const getStatus = userId => statusesByUserId[userId] ?? 'idle';

  const sendInvitation = async memberId => {
    const setStatus = status =>
      setStatusesByUserId(statuses => ({...statuses, [memberId]: status}));
    setStatus('pending');
    try {
      await dispatch(callOperation('inviteToChannel', {channelId, memberId}));
      setStatus('invited');
    } catch (error) {
      setStatus('idle');
      showError(error, () => sendInvitation(memberId));
    }
  };

  return {
    getStatus,
    inviteUser: userId =>
      getStatus(userId) === 'idle' && sendInvitation(userId),
  };
};
