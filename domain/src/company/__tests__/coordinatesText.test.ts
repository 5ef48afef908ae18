import { centerFormSchema } from '../centerForm';
import { formatLatLng, parseCoordinates } from '../coordinatesText';

test.each([
  '39.4486, -0.3262',
  '39.4486,-0.3262',
  '  39.4486 -0.3262\n',
  '(39.4486, -0.3262)',
  '39,4486; -0,3262',
  '39,4486, -0,3262',
  '39.4486, −0.3262',
  '39.4486° N, 0.3262° W',
  '39,4486° N, 0,3262° O',
])('reads %j', (text) => {
  expect(parseCoordinates(text)).toEqual({ lat: 39.4486, lng: -0.3262 });
});

test('reads the southern hemisphere as a negative latitude', () => {
  expect(parseCoordinates('33.86 s, 151.2 e')).toEqual({ lat: -33.86, lng: 151.2 });
});

test.each(['', '39.4486', '39,44', '91, 0', '0, 181', 'Valencia', '1, 2, 3', '1e1, 2'])(
  'refuses %j',
  (text) => {
    expect(parseCoordinates(text)).toBeNull();
  },
);

test('formats six decimals at most', () => {
  expect(formatLatLng({ lat: 39.44861234, lng: -3 })).toBe('39.448612, -3');
});

test.each([
  ['49', false],
  ['50', true],
  ['2000', true],
  ['2001', false],
  ['100.5', false],
  ['1,000', false],
  ['', false],
])('a radius typed as %j is valid: %s', (radiusM, isValid) => {
  const values = { name: 'Store', coordinates: '40, -3', radiusM };
  expect(centerFormSchema.safeParse(values).success).toBe(isValid);
});
