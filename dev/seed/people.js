export const seedPeople = async () => {};
