module.exports = {
  testEnvironment: 'node',
  roots: ['<rootDir>/__tests__'],
  testMatch: ['<rootDir>/__tests__/{rules,functions}/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setupServerJest.js'],
  transform: {},
  testTimeout: 120000,
  // A worker spends much of its time waiting for the emulator.
  maxWorkers: 4,
};
