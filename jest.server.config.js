module.exports = {
  testEnvironment: 'node',
  roots: ['<rootDir>/__tests__'],
  testMatch: ['<rootDir>/__tests__/{rules,functions}/**/*.test.js'],
  setupFilesAfterEnv: ['<rootDir>/__tests__/support/setupServerJest.js'],
  transform: {},
  testTimeout: 120000,
  maxWorkers: 2,
};
