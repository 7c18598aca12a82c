export const seedFeed = async () => {};
