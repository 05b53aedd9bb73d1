import {gzipSync} from 'node:zlib';
import {runToCompletion} from '../../../test/backupHelpers';
import {compressText, decompressText} from './gzip';
import {ignoreProgress} from './progress';

describe('decompressText', () => {
  it('keeps characters that span two output chunks', async () => {
    const expectedText = 'é午🍜'.repeat(20_000);

    const text = await runToCompletion(
      decompressText(gzipSync(expectedText), ignoreProgress),
    );

    expect(text).toBe(expectedText);
  });

  it('accepts a file that expands to exactly maxSizeBytes', async () => {
    const text = await runToCompletion(
      decompressText(gzipSync('12345'), ignoreProgress, 5),
    );

    expect(text).toBe('12345');
  });

  it('refuses a file that expands to one byte over 200 MB', async () => {
    const bytes = gzipSync(Buffer.alloc(200_000_001));

    const result = runToCompletion(decompressText(bytes, ignoreProgress));

    await expect(result).rejects.toMatchObject({code: 'tooLarge'});
  });

  it('stops at the byte limit when the trailer understates a size of 50 MB', async () => {
    const bytes = gzipSync(Buffer.alloc(50_000_000, '午'));
    bytes.writeUInt32LE(100, bytes.length - 4);

    const result = runToCompletion(
      decompressText(bytes, ignoreProgress, 1_000_000),
    );

    await expect(result).rejects.toThrow(/at most 1000000 bytes, got 4\d{6}$/);
  });
});

describe('compressText', () => {
  it('refuses text whose UTF-8 size exceeds maxSizeBytes', async () => {
    const result = runToCompletion(compressText(['午', '餐'], 5));

    await expect(result).rejects.toMatchObject({code: 'tooLarge'});
  });
});
