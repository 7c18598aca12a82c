const LINK_PREFIX = 'earshot://';

export const createLinkUrl = path => `${LINK_PREFIX}${path}`;

/** Returns the path of an `earshot://` URL, or null for any other value. */
export const getLinkPath = url =>
  url?.toLowerCase().startsWith(LINK_PREFIX)
    ? url.slice(LINK_PREFIX.length)
    : null;
