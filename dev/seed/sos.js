export const seedSos = async () => {};
