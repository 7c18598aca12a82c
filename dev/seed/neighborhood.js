export const seedNeighborhood = async () => {};
