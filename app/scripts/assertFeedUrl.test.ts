import { assertFeedUrl } from './assertFeedUrl';

test.each(['https://feed.example.org', 'https://example.org:8443/tidemark/'])(
  'accepts %s',
  feedUrl => {
    expect(() => assertFeedUrl(feedUrl)).not.toThrow();
  },
);

test.each([
  undefined,
  '',
  'feed.example.org',
  'http://feed.example.org',
  'https://',
  'https://feed.example.org:port',
  'https://feed.example.org ',
  'https://feed.example.org?key=1',
  'https://user:password@feed.example.org',
])('rejects %p and names the setting', feedUrl => {
  expect(() => assertFeedUrl(feedUrl)).toThrow('needs FEED_URL');
});
