import {useServices} from '../../context/ServicesContext';
import {createInviteMessage, createInviteUrl} from '../../utils/channels';
import {useToast} from '../common/useToast';

export const useInviteSharing = channel => {
  const {sharing} = useServices();
  const {showToast, showError} = useToast();

  const copyText = (text, message) =>
    sharing
      .copyText(text)
      .then(() => showToast({message, tone: 'success'}), showError);

  return {
    copyCode: () => copyText(channel.inviteCode, 'Code copied'),
    copyLink: () =>
      copyText(createInviteUrl(channel.inviteCode), 'Link copied'),
    shareInvite: () =>
      sharing.shareText(createInviteMessage(channel)).catch(showError),
  };
};
