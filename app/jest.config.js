const path = require('node:path');

const SUPPORT_DIRECTORY = path.join(__dirname, '../test/app');

/** These packages ship untranspiled sources or ES modules. */
const TRANSFORMED_PACKAGES =
  '@?react-native|@?expo|@react-navigation|@exodus|@hookform|make-plural|nativewind';

function createProject(platform) {
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    roots: ['<rootDir>/src'],
    setupFilesAfterEnv: [`${SUPPORT_DIRECTORY}/nativeModuleMocks.ts`],
    moduleNameMapper: {
      '\\.css$': `${SUPPORT_DIRECTORY}/emptyStylesheet.json`,
      '^@/(.*)$': '<rootDir>/src/$1',
      '^@test/app/(.*)$': `${SUPPORT_DIRECTORY}/$1`,
    },
    transform: {
      '\\.[jt]sx?$': [
        'babel-jest',
        // Jest's CommonJS runtime cannot run the `import()` calls of lazily loaded screens.
        {
          caller: { name: 'metro', bundler: 'jest', platform },
          plugins: ['@babel/plugin-transform-dynamic-import'],
        },
      ],
    },
    transformIgnorePatterns: [`/node_modules/(?!${TRANSFORMED_PACKAGES})`],
  };
}

module.exports = {
  projects: ['ios', 'android'].map(createProject),
  testTimeout: 120_000,
};
