import { Readable } from 'node:stream';
import { describe, expect, test, vi } from 'vitest';
import { InvalidReleaseError } from '../sources/errors';
import { NEWS_SOURCES } from './newsSources';

const readNews = (sourceId: string, body: string, reportDroppedRow = vi.fn()) =>
  NEWS_SOURCES.find(source => source.id === sourceId)!.read({
    download: async () => Readable.from([Buffer.from(body)]),
    reportDroppedRow,
  });

const createRssItem = ({
  title = 'Flu in Norway',
  link = 'https://example.org/1?m=1&amp;c=2',
  description = 'Cases rose.',
  pubDate = 'Fri, 06 Mar 2026 16:00:00 +0200',
} = {}) => `<item>
  <title>${title}</title><link>${link}</link>
  <description>${description}</description><pubDate>${pubDate}</pubDate>
</item>`;

const createRss = (...items: string[]) => `<?xml version="1.0"?>
<rss version="2.0"><channel><title>News</title>${items.join(
  '',
)}</channel></rss>`;

const createAtom = (...paths: string[]) => {
  const entries = paths.map(
    path => `<entry>
  <id>tag:example.org,2005:${path}</id><updated>2026-03-06T15:00:00+01:00</updated>
  <link rel="alternate" href="https://example.org${path}"/>
  <title>Flu rises</title><summary type="html">&lt;p&gt;Cases rose.&lt;/p&gt;</summary>
</entry>`,
  );
  return `<feed xmlns="http://www.w3.org/2005/Atom"><title>News</title>${entries.join(
    '',
  )}</feed>`;
};

const createWhoResponse = (overrides = {}) =>
  JSON.stringify({
    value: [
      {
        Title: 'Measles - Peru',
        ItemDefaultUrl: '/2026-DON001',
        PublicationDate: '2026-03-06T14:00:00Z',
        ...overrides,
      },
    ],
  });

const publishedAt = Date.parse('2026-03-06T14:00:00Z');
const rss = createRss(createRssItem());

describe('RSS', () => {
  test.each([
    ['as written', rss],
    ['with a byte-order mark', `\uFEFF${rss}`],
    ['with CRLF line ends', rss.replaceAll('\n', '\r\n')],
  ])('is read %s', async (_variant, body) => {
    expect(await readNews('news-ecdc', body)).toEqual([
      {
        title: 'Flu in Norway',
        link: 'https://example.org/1?m=1&c=2',
        description: 'Cases rose.',
        publishedAt,
      },
    ]);
  });

  test.each([
    [
      '&lt;p&gt;A &lt;em&gt;b&lt;/em&gt;.&lt;br&gt;&amp;nbsp;&lt;/p&gt;',
      'A b.',
    ],
    [
      '<![CDATA[<h2>One</h2><ul><li>two</li><li>three</li></ul>]]>',
      'One two three',
    ],
    [
      '<![CDATA[<script>x()</script><a href="/a">Link</a><img src="/b">]]>',
      'Link',
    ],
    ['Aged &lt;5 &amp; &gt;65', 'Aged <5 & >65'],
    ['👩‍⚕️ Nurses', '👩‍⚕️ Nurses'],
    ['a\u0000b\u202E', 'a b'],
  ])('the description %j becomes %j', async (description, expected) => {
    const [item] = await readNews(
      'news-ecdc',
      createRss(createRssItem({ description })),
    );
    expect(item.description).toBe(expected);
  });

  test.each([
    [{ link: 'http://example.org/2' }, 'missing or non-https link'],
    [{ link: '/relative' }, 'missing or non-https link'],
    [{ title: ' ' }, 'missing title'],
    [{ pubDate: 'week 1' }, 'missing or invalid publication date'],
  ])('an item with %j is dropped and counted', async (fields, reason) => {
    const reportDroppedRow = vi.fn();
    const body = createRss(createRssItem(), createRssItem(fields));
    expect(await readNews('news-cidrap', body, reportDroppedRow)).toHaveLength(
      1,
    );
    expect(reportDroppedRow.mock.calls).toEqual([[reason]]);
  });

  test("MMWR's stock sentence is an empty description", async () => {
    const description = 'The (MMWR) Series is prepared by the agency.';
    const [item] = await readNews(
      'news-cdc-mmwr',
      createRss(createRssItem({ description })),
    );
    expect(item.description).toBe('');
  });
});

describe('Atom', () => {
  test("UKHSA's entries are read, without its announcements", async () => {
    const body = createAtom(
      '/news/1',
      '/government/statistics/announcements/2',
    );
    expect(await readNews('news-ukhsa', body)).toEqual([
      {
        title: 'Flu rises',
        link: 'https://example.org/news/1',
        description: 'Cases rose.',
        publishedAt,
      },
    ]);
  });

  test('a feed with no entries is valid', async () => {
    expect(await readNews('news-ukhsa', createAtom())).toEqual([]);
  });
});

describe("WHO's JSON", () => {
  test.each([
    [
      {},
      {
        link: 'https://www.who.int/emergencies/disease-outbreak-news/item/2026-DON001',
        publishedAt,
      },
    ],
    [{ UseOverrideTitle: true, OverrideTitle: 'New' }, { title: 'New' }],
    [
      { UseOverrideTitle: true, OverrideTitle: '' },
      { title: 'Measles - Peru' },
    ],
    [
      { UseOverrideTitle: false, OverrideTitle: 'New' },
      { title: 'Measles - Peru' },
    ],
    [
      {
        PublicationDate: undefined,
        PublicationDateAndTime: '2026-03-06T14:00:00',
      },
      { publishedAt },
    ],
  ])('%j gives %j', async (fields, expected) => {
    expect(
      await readNews('news-who-don', createWhoResponse(fields)),
    ).toMatchObject([expected]);
  });
});

test.each([
  ['an empty body', 'news-ecdc', '', 'not a complete RSS'],
  ['an HTML page', 'news-ecdc', '<html>Sign in</html>', 'not a complete RSS'],
  ['truncated XML', 'news-ecdc', rss.slice(0, -16), 'not a complete RSS'],
  ['a renamed element', 'news-ecdc', rss.replaceAll('pubDate', 'day'), 'date'],
  [
    'too many items',
    'news-ecdc',
    createRss(createRssItem().repeat(10_001)),
    'limit of 10000',
  ],
  ['truncated JSON', 'news-who-don', createWhoResponse().slice(0, -2), 'JSON'],
  ['an error object', 'news-who-don', '{"error":{}}', 'at /value'],
])('%s is refused with its cause', async (_case, sourceId, body, cause) => {
  const reading = readNews(sourceId, body);
  await expect(reading).rejects.toThrow(InvalidReleaseError);
  await expect(reading).rejects.toThrow(cause);
});
