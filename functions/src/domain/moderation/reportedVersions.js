export const MAX_REPORTED_VERSION_COUNT = 5;

const hasSameText = (version, content) =>
  version.title === content.title && version.text === content.text;

/**
 * Returns versions with the `{title, text}` of content appended, unless it is
 * empty or present. At the limit, the first and the latest versions stay.
 */
export const addReportedVersion = (versions, content) => {
  const {title, text} = content;
  if (
    !(title || text) ||
    versions.some(version => hasSameText(version, content))
  ) {
    return versions;
  }
  const [firstVersion, ...laterVersions] = [...versions, {title, text}];
  return [firstVersion, ...laterVersions.slice(1 - MAX_REPORTED_VERSION_COUNT)];
};

/** Returns the versions that differ from the current content. */
export const getEarlierVersions = (versions, content) =>
  versions.filter(version => !hasSameText(version, content));
