import { describeWhereToLook } from './describeDirection';

test('names the compass point and the height', () => {
  expect(describeWhereToLook({ azimuthDeg: 140, altitudeDeg: 45 }, 'en')).toBe(
    'Look south-east, halfway up',
  );
});

test('puts the Turkish compass point in the dative', () => {
  expect(describeWhereToLook({ azimuthDeg: 270, altitudeDeg: 15 }, 'tr')).toBe(
    'Batıya bak, alçakta',
  );
});

test('omits the compass point near the zenith', () => {
  expect(describeWhereToLook({ azimuthDeg: 10, altitudeDeg: 85 }, 'en')).toBe('Look straight up');
});
