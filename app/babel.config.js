const babelRuntime = require('@babel/runtime/package.json');
const { assertFeedUrl } = require('./scripts/assertFeedUrl');

module.exports = api => {
  // Gradle, Xcode and `npm run bundle` all make their release bundle through here.
  if (api.env('production')) {
    assertFeedUrl(process.env.FEED_URL);
  }
  return {
    presets: [
      // Without the version, Babel copies its newer helpers into every module.
      [
        'module:@react-native/babel-preset',
        { enableBabelRuntime: babelRuntime.version },
      ],
    ],
    plugins: [
      // zod uses `export * as`, which the preset does not transform.
      '@babel/plugin-transform-export-namespace-from',
      [
        'transform-inline-environment-variables',
        { include: ['FEED_URL', 'DEV_SERVER_URL'] },
      ],
    ],
    // Metro implements import() itself; Jest does not.
    env: { test: { plugins: ['@babel/plugin-transform-dynamic-import'] } },
  };
};
