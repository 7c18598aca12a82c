import {tokenize} from 'linkifyjs';

/** Returns `{text, url}` segments. Only web and mail links have a url. */
export const splitTextLinks = text =>
  tokenize(text).map(token => {
    const url = token.isLink ? token.toHref('https') : '';
    return {
      text: token.toString(),
      url: /^(https?|mailto):/i.test(url) ? url : null,
    };
  });
