export const seedChannels = async () => {};
