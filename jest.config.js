// These packages ship ES modules or untranspiled source, which Jest has to transform.
const transformOnly = packages => [`node_modules/(?!(${packages.join('|')})/)`];
const NODE_MODULES = ['jose', 'stemmer', 'uuid', 'cookie'];
const APP_MODULES = [
  '@?react-native[^/]*',
  '@kingstinct',
  '@react-navigation',
  'lucide-react-native',
];

const nodeProject = (displayName, testMatch) => ({
  displayName,
  testMatch,
  testEnvironment: 'node',
  transformIgnorePatterns: transformOnly(NODE_MODULES),
  transform: {
    '\\.m?[jt]s$': [
      'babel-jest',
      {
        configFile: false,
        presets: [
          ['@babel/preset-env', { targets: { node: 'current' } }],
          '@babel/preset-typescript',
        ],
      },
    ],
  },
});

module.exports = {
  testTimeout: 60_000,
  projects: [
    nodeProject('core', ['<rootDir>/core/**/*.test.ts']),
    nodeProject('server', ['<rootDir>/(server|dev)/**/*.test.ts']),
    {
      displayName: 'app',
      preset: '@react-native/jest-preset',
      testMatch: ['<rootDir>/src/**/*.test.ts?(x)'],
      setupFiles: ['react-native-gesture-handler/jestSetup'],
      setupFilesAfterEnv: ['<rootDir>/dev/testing/setUpScreenTests.ts'],
      transform: { '\\.mjs$': 'babel-jest' },
      transformIgnorePatterns: transformOnly([...NODE_MODULES, ...APP_MODULES]),
    },
    {
      ...nodeProject('e2e', ['<rootDir>/e2e/**/*.test.ts']),
      globalSetup: '<rootDir>/e2e/support/globalSetup.ts',
    },
  ],
};
