import {useServices} from '../../context/ServicesContext';
import {createLinkUrl} from '../../utils/links';
import {useToast} from './useToast';

/** Returns `shareLink(text, path)`, which opens the share sheet with a deep link. */
export const useShareLink = () => {
  const {sharing} = useServices();
  const {showError} = useToast();
  return (text, path) =>
    sharing
      .shareText(`${text}\n${createLinkUrl(path)}`.trim())
      .catch(showError);
};
