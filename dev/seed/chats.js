export const seedChats = async () => {};
