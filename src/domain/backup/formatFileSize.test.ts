import {formatFileSize} from './formatFileSize';

describe('formatFileSize', () => {
  it.each([
    [640, '.', '1 KB'],
    [999_000, '.', '999 KB'],
    [999_001, '.', '1.0 MB'],
    [4_500_000, ',', '4,5 MB'],
  ])(
    'formats %d bytes with separator "%s" as %s',
    (sizeBytes, separator, expected) => {
      expect(formatFileSize(sizeBytes, separator)).toBe(expected);
    },
  );
});
