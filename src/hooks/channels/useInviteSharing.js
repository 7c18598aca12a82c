import {useServices} from '../../context/ServicesContext';
import {getInvitePath} from '../../utils/channels';
import {createLinkUrl} from '../../utils/links';
import {useShareLink} from '../common/useShareLink';
import {useToast} from '../common/useToast';

export const useInviteSharing = channel => {
  const {sharing} = useServices();
  const {showToast, showError} = useToast();
  const shareLink = useShareLink();

  const copyText = (text, message) =>
    sharing
      .copyText(text)
      .then(() => showToast({message, tone: 'success'}), showError);

  return {
    copyCode: () => copyText(channel.inviteCode, 'Code copied'),
    copyLink: () =>
      copyText(createLinkUrl(getInvitePath(channel)), 'Link copied'),
    shareInvite: () =>
      shareLink(
        `Join “${channel.name}” on Earshot with the code ${channel.inviteCode}`,
        getInvitePath(channel),
      ),
  };
};
