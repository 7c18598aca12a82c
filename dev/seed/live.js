export const seedLive = async () => {};
