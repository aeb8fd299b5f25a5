const EXAMPLE_FEED_URL = 'https://feed.example.org';

const isValidFeedUrl = feedUrl =>
  /^https:\/\/[^\s?#@]+$/.test(feedUrl) && URL.canParse(feedUrl);

/** Throws unless `feedUrl` can be the base URL of a release build. */
const assertFeedUrl = (feedUrl = '') => {
  if (!isValidFeedUrl(feedUrl)) {
    throw new Error(
      `A release build needs FEED_URL: an https URL with no credentials or query, such as ${EXAMPLE_FEED_URL}. See docs/releasing.md.`,
    );
  }
};

module.exports = { assertFeedUrl };
