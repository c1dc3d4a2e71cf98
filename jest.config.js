const { compilerOptions } = require('./tsconfig.base.json');

process.env.TZ = 'UTC';

const moduleNameMapper = Object.fromEntries(
  Object.entries(compilerOptions.paths).map(([alias, [path]]) => [
    `^${alias.replace('*', '(.*)')}$`,
    `<rootDir>/${path.replace('*', '$1')}`,
  ]),
);

const sharedConfig = {
  moduleNameMapper,
  roots: ['<rootDir>/apps', '<rootDir>/dev', '<rootDir>/libs', '<rootDir>/test'],
};

const nodeConfig = {
  ...sharedConfig,
  testEnvironment: '<rootDir>/test/setup/TimeZoneEnvironment.js',
  transform: {
    '\\.m?[jt]s$': [
      'babel-jest',
      {
        presets: ['@babel/preset-typescript'],
        plugins: [
          '@babel/plugin-transform-export-namespace-from',
          '@babel/plugin-transform-dynamic-import',
          '@babel/plugin-transform-modules-commonjs',
        ],
      },
    ],
  },
  // These packages ship only ES modules.
  transformIgnorePatterns: ['/node_modules/(?!(uuid|marked)/|@prisma/client/.*\\.mjs$)'],
};

const UNTRANSPILED_MOBILE_PACKAGES = [
  '.*react-native.*',
  '@?expo.*',
  '@gorhom',
  '@react-navigation',
  '@shopify',
  'marked',
  'standard-navigation',
  'uuid',
];

module.exports = {
  // With an empty cache, the first render in a file also transforms React Native's lazy modules.
  testTimeout: 180_000,
  projects: [
    {
      ...nodeConfig,
      displayName: 'node',
      testMatch: ['**/*.test.ts'],
      testPathIgnorePatterns: ['<rootDir>/(apps|libs)/mobile/'],
    },
    {
      ...nodeConfig,
      displayName: 'realm',
      testMatch: ['<rootDir>/libs/{storage,sync,backup,importers}/**/*.test.ts'],
      setupFilesAfterEnv: ['<rootDir>/test/setup/realmSetup.ts'],
    },
    {
      ...sharedConfig,
      displayName: 'mobile',
      preset: 'jest-expo',
      testMatch: ['<rootDir>/{apps,libs}/mobile/**/*.test.{ts,tsx}'],
      resolver: 'react-native-worklets/jest/resolver.js',
      setupFilesAfterEnv: ['<rootDir>/test/setup/mobileSetup.ts'],
      transform: {
        '\\.m?[jt]sx?$': [
          'babel-jest',
          {
            presets: ['babel-preset-expo'],
            caller: { name: 'metro', bundler: 'metro', platform: 'ios' },
          },
        ],
      },
      transformIgnorePatterns: [`/node_modules/(?!(${UNTRANSPILED_MOBILE_PACKAGES.join('|')})/)`],
    },
  ],
};
