export const seedCommunities = async () => {};
