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
