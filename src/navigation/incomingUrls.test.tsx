import fc from 'fast-check';

import { createActionForUrl } from './incomingUrls';

const LINK_ID = '-k3_'.padEnd(22, 'A');

test.each([
  `starthread://m/${LINK_ID}`,
  `https://sky.example.com/m/${LINK_ID}`,
  `https://sky.example.com/m/${LINK_ID}?town=Berlin&remoteId=other#town`,
])('%s opens the invitation', (url) => {
  expect(createActionForUrl(url)).toMatchObject({
    type: 'NAVIGATE',
    payload: { name: 'MomentInvitation', params: { remoteId: LINK_ID } },
  });
});

test('the URL of a reminder opens its moment', () => {
  expect(createActionForUrl('starthread://moment/1-2').payload).toMatchObject({
    name: 'Moment',
    params: { momentId: '1-2' },
  });
});

test.each([
  '',
  'starthread://',
  'starthread://Settings',
  'starthread://m/%E0%A4%A',
  `https://sky.example.com/s/${LINK_ID}`,
  'exp+starthread://expo-development-client/?url=x',
])('"%s" opens nothing', (url) => {
  expect(createActionForUrl(url)).toBeUndefined();
});

test.each([
  ['passes', { name: 'Passes' }],
  ['nights', { name: 'SavedNights' }],
  ['night/1-2', { name: 'SavedNight', params: { nightId: '1-2' } }],
  ['sun', { name: 'Sun' }],
  ['event/123', { name: 'EventDetail', params: { eventTimeMs: 123 } }],
  [
    'guide/hip-78322',
    { name: 'Tabs', params: { screen: 'Sky', params: { guideTargetId: 'hip-78322' } } },
  ],
])('the alert path %s opens its screen', (path, expected) => {
  expect(createActionForUrl(`starthread://${path}`).payload).toMatchObject(expected);
});

test('any URL opens a linkable screen or nothing', () => {
  const prefixes = fc.constantFrom('', 'starthread://', 'https://sky.example.com/');
  const segments = fc.oneof(
    fc.constantFrom('m', 'moment', 'event', 'guide', 'sun', 'Tabs', 'Settings', '__proto__', ''),
    fc.string({ unit: 'binary' }),
    fc.double().map(String),
  );
  const expected = [
    'MomentInvitation',
    'Moment',
    'Passes',
    'Sun',
    'EventDetail',
    'Tabs',
    undefined,
  ];
  fc.assert(
    fc.property(prefixes, fc.array(segments, { maxLength: 3 }), (prefix, path) => {
      expect(expected).toContain(createActionForUrl(prefix + path.join('/'))?.payload.name);
    }),
    { seed: 1, numRuns: 2000 },
  );
});
