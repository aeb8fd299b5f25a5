// A zone far from UTC exposes calendar dates that shift.
process.env.TZ = 'Pacific/Auckland';

module.exports = {
  preset: '@react-native/jest-preset',
  setupFiles: ['../core/test/seedPropertyTests.ts'],
  testTimeout: 60000,
  transformIgnorePatterns: [
    'node_modules/(?!(react-native|@react-native|@react-navigation|immer|react-redux))',
  ],
};
