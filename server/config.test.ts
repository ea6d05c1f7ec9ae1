import fc from 'fast-check';

import { parseConfig } from './config';

const REQUIRED = {
  DATABASE_URL: 'postgres://database.example.com/starthread',
  PUBLIC_URL: 'https://sky.example.com/',
  UPSTREAM_CONTACT: 'operator@example.com',
};

test('names every missing variable', () => {
  expect(() => parseConfig({})).toThrow(/DATABASE_URL[^]*PUBLIC_URL[^]*UPSTREAM_CONTACT/);
});

test('listens on loopback and trusts no proxy by default', () => {
  expect(parseConfig(REQUIRED)).toMatchObject({ host: '127.0.0.1', trustedProxies: [] });
});

test('removes the trailing slash of the public URL', () => {
  expect(parseConfig(REQUIRED).publicUrl).toBe('https://sky.example.com');
});

test('treats an empty variable as unset', () => {
  expect(parseConfig({ ...REQUIRED, PORT: '' }).port).toBe(8787);
});

test.each([
  ['PORT', 'eighty'],
  ['PUBLIC_URL', 'https://example.com/sky'],
  ['TRUST_PROXY', 'true'],
  ['DAILY_UPLOAD_QUOTA', '0'],
  ['APP_STORE_URL', 'javascript:void(0)'],
  ['ANDROID_PACKAGE', 'app.without.certificate'],
])('refuses %s=%s', (name, value) => {
  expect(() => parseConfig({ ...REQUIRED, [name]: value })).toThrow(name);
});

test.each(['PUBLIC_URL', 'TRUST_PROXY', 'PORT', 'STORAGE_CAP_MB', 'ANDROID_CERTIFICATE_SHA256'])(
  'accepts any value of %s or refuses it by name',
  (name) => {
    const values = fc.oneof(fc.string(), fc.webUrl(), fc.ipV4(), fc.double().map(String));
    const property = fc.property(values, (value) => {
      try {
        parseConfig({ ...REQUIRED, [name]: value });
      } catch (error) {
        expect(error.message).toContain(name);
      }
    });
    fc.assert(property, { seed: 1 });
  },
);
