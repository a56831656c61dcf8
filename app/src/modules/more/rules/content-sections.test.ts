import { contentSections } from './content-sections';

const NOW = '2027-01-13T08:00:00+09:00';
const item = (id, fields) => ({
  id,
  kind: 'news',
  url: 'https://rail.example/',
  publishedAt: NOW,
  ...fields,
});

test('shows current web links by kind, and nothing else', () => {
  const feed = [
    item('news', { expiresAt: '2027-01-13T08:00:01+09:00' }),
    item('expired', { kind: 'ebook', expiresAt: NOW }),
    item('early', { publishedAt: '2027-01-13T08:00:01+09:00' }),
    item('script', { url: 'javascript:void(0)' }),
    item('tickets', { kind: 'link' }),
  ];
  expect(contentSections(feed, Date.parse(NOW))).toEqual([
    { kind: 'link', items: [feed[4]] },
    { kind: 'news', items: [feed[0]] },
  ]);
});
