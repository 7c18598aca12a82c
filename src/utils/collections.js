/** Keeps the first item of each id, in order. */
export const removeDuplicateIds = items => {
  const ids = new Set();
  return items.filter(({id}) => !ids.has(id) && ids.add(id));
};
