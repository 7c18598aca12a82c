/**
 * Groups story entries, which arrive newest first, into `{id, entries, isSeen}`
 * per author. The group of userId is first and unseen groups precede seen ones.
 * The entries of a group are oldest first.
 */
export const groupStoryEntries = (entries, userId) => {
  const groupsByAuthorId = new Map();
  for (const entry of entries) {
    const id = entry.authorId;
    const group = groupsByAuthorId.get(id) ?? {id, entries: [], isSeen: true};
    group.entries.unshift(entry);
    group.isSeen &&= Boolean(entry.isSeen);
    groupsByAuthorId.set(id, group);
  }
  const getRank = group => (group.id === userId ? -1 : Number(group.isSeen));
  return [...groupsByAuthorId.values()].sort((a, b) => getRank(a) - getRank(b));
};
