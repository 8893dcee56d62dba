// RTK Query needs React Native's fetch classes; Expo's replacements have no native module in Jest.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';
process.env.TZ = 'Europe/Lisbon';

const UNTRANSPILED_PACKAGES = [
  'react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@sentry',
  '@shopify/flash-list',
  'nativewind',
  'react-redux',
  'immer',
  '@noble',
];

const sharedOptions = {
  modulePathIgnorePatterns: ['<rootDir>/server/', '<rootDir>/dev/.data/'],
  moduleNameMapper: { '^@/(.*)$': '<rootDir>/$1' },
  fakeTimers: { enableGlobally: true, now: Date.parse('2027-01-11T09:30:00Z') },
};

// The rules import nothing from React Native, so they run once and without its slow setup.
const domainProject = {
  ...sharedOptions,
  displayName: 'domain',
  testMatch: ['<rootDir>/domain/*.test.ts'],
};

const createPlatformProject = (platform) => ({
  ...sharedOptions,
  displayName: platform,
  preset: `jest-expo/${platform}`,
  testMatch: ['**/*.test.ts?(x)'],
  testPathIgnorePatterns: ['/node_modules/', '<rootDir>/domain/'],
  resolver: 'react-native-reanimated/jest/resolver.js',
  setupFiles: ['react-native-gesture-handler/jestSetup.js', '@shopify/flash-list/jestSetup.js'],
  setupFilesAfterEnv: ['<rootDir>/test/setup.ts'],
  transformIgnorePatterns: [
    `/node_modules/(?!(${UNTRANSPILED_PACKAGES.join('|')}))`,
    '/node_modules/react-native-reanimated/plugin/',
    '/node_modules/@react-native/babel-preset/',
    // Large bundles that are compiled already.
    'ReactFabric-dev.js$',
    '/node_modules/expo/virtual/streams.js$',
  ],
});

module.exports = {
  projects: [domainProject, ...['ios', 'android'].map(createPlatformProject)],
  // The default leaves one core idle, which on two cores means a single worker.
  maxWorkers: '100%',
  workerIdleMemoryLimit: '1GB',
  testTimeout: 120_000,
};
