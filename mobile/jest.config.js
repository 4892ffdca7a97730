const { dirname, join } = require('node:path');

const inPackage = (name, path) => join(dirname(require.resolve(`${name}/package.json`)), path);

const project = (platform) => ({
  preset: `jest-expo/${platform}`,
  testMatch: ['<rootDir>/tests/**/*.test.{ts,tsx}'],
  setupFilesAfterEnv: ['<rootDir>/tests/support/phone.ts'],
  moduleNameMapper: {
    '^@/(.*)$': '<rootDir>/$1',
    '^uuid$': require.resolve('uuid'),
    // The presets mock React Native's networking away, so calls go through Node's.
    '^axios$': inPackage('axios', 'dist/node/axios.cjs'),
  },
});

module.exports = {
  projects: [project('ios'), project('android')],
  globalSetup: '<rootDir>/tests/support/start-server.js',
  globalTeardown: '<rootDir>/tests/support/stop-server.js',
  testTimeout: 300_000,
};
