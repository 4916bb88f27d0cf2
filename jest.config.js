const MODULE_NAME_MAPPER = { '^@/(.*)$': '<rootDir>/$1' };
const LOGIC_TEST_DIRECTORIES = ['lib', 'constants', 'plugins'];

const TRANSFORM_IGNORE_PATTERNS = [
  '/node_modules/(?!(react-native|@react-native|expo|@expo|@react-navigation|standard-navigation|nativewind|@shopify/react-native-skia|victory-native|d3-|internmap|@noble))',
  '/node_modules/react-native-(reanimated|worklets)/plugin/',
  '/node_modules/@react-native/babel-preset/',
];

const createBabelTransform = (platform) => [
  'babel-jest',
  { caller: { name: 'metro', bundler: 'jest', platform, supportsReactCompiler: true } },
];

// Pure TypeScript needs no platform, so its tests run once, in plain Node.
const logicProject = {
  displayName: 'logic',
  testMatch: LOGIC_TEST_DIRECTORIES.map((name) => `<rootDir>/test/${name}/**/*.test.ts`),
  moduleNameMapper: MODULE_NAME_MAPPER,
  transform: { '\\.(m?js|ts)$': createBabelTransform('ios') },
  transformIgnorePatterns: TRANSFORM_IGNORE_PATTERNS,
};

const createPlatformProject = (platform) => ({
  preset: `jest-expo/${platform}`,
  displayName: platform,
  testMatch: ['<rootDir>/test/**/*.test.{ts,tsx}'],
  testPathIgnorePatterns: LOGIC_TEST_DIRECTORIES.map((name) => `<rootDir>/test/${name}/`),
  testEnvironment: '<rootDir>/test/support/environment.js',
  moduleNameMapper: MODULE_NAME_MAPPER,
  resolver: 'react-native-worklets/jest/resolver',
  setupFiles: ['react-native-gesture-handler/jestSetup', '@shopify/react-native-skia/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/support/setup.js'],
  transform: {
    '\\.[jt]sx?$': createBabelTransform(platform),
    '\\.mjs$': 'babel-jest',
    '\\.css$': ['<rootDir>/test/support/cssTransformer.js', { platform }],
  },
  transformIgnorePatterns: TRANSFORM_IGNORE_PATTERNS,
});

// A zone with DST and a negative offset, so that a UTC date used by mistake fails a test.
process.env.TZ = 'America/Los_Angeles';

module.exports = {
  testTimeout: 120_000,
  workerIdleMemoryLimit: '2GB',
  projects: [logicProject, ...['ios', 'android'].map(createPlatformProject)],
};
