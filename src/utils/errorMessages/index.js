import calls from './calls';
import channels from './channels';
import chats from './chats';
import common from './common';
import communities from './communities';
import feed from './feed';
import live from './live';
import moderation from './moderation';
import neighborhood from './neighborhood';
import people from './people';
import profile from './profile';
import radio from './radio';
import sos from './sos';

const MESSAGES_BY_CODE = {
  ...common,
  ...channels,
  ...radio,
  ...sos,
  ...chats,
  ...calls,
  ...people,
  ...feed,
  ...communities,
  ...neighborhood,
  ...moderation,
  ...live,
  ...profile,
};

/** Returns the text that the user sees for error. */
export const getErrorMessage = ({code, details}) => {
  const message = MESSAGES_BY_CODE[code] ?? MESSAGES_BY_CODE.unknown;
  return typeof message === 'function' ? message(details) : message;
};
