const path = require('node:path');

const nodeAxios = path.join(
  path.dirname(require.resolve('axios/package.json')),
  'dist/node/axios.cjs',
);

// These ship as source or as ES modules, which Jest can't load as they are.
const TRANSFORMED =
  'react-native|@react-native|expo|@expo|@gluestack-ui|@shopify|standard-navigation|uuid|country-to-currency|csv-stringify';

module.exports = {
  testTimeout: 300_000,
  projects: ['ios', 'android'].map((platform) => ({
    displayName: platform,
    preset: `jest-expo/${platform}`,
    testMatch: ['**/*.native.test.tsx'],
    setupFilesAfterEnv: ['<rootDir>/src/testing/phone-stand-ins.ts'],
    moduleNameMapper: {
      '^@/(.*)$': '<rootDir>/src/$1',
      '^axios$': nodeAxios,
      '^ws$': require.resolve('ws', { paths: [path.join(__dirname, '../backend')] }),
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED})`],
  })),
};
