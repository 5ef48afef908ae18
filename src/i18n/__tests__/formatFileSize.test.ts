import { formatFileSize } from '../formatFileSize';

test.each([
  ['en', 1, '1 KB'],
  ['en', 94_208, '92 KB'],
  ['en', 1_572_864, '1.5 MB'],
  ['es', 1_572_864, '1,5 MB'],
  ['en', 10_485_760, '10 MB'],
])('in %s, %d bytes read "%s"', (language, sizeBytes, expected) => {
  expect(formatFileSize(language, sizeBytes)).toBe(expected);
});
