// A zone far from UTC exposes calendar dates that shift.
process.env.TZ = 'Pacific/Auckland';

module.exports = {
  preset: '@react-native/jest-preset',
  setupFiles: ['../core/test/seedPropertyTests.ts'],
  // The first render compiles React Native, which is slow without a cache.
  testTimeout: 300000,
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|immer|react-redux))',
  ],
};
