import {runToCompletion} from '../../../test/backupHelpers';
import {areBytesEqual, decodeBase64, encodeBase64} from './bytes';

const bytes = Uint8Array.from({length: 100_001}, (_, index) => index % 251);
const base64 = Buffer.from(bytes).toString('base64');

describe('encodeBase64', () => {
  it('matches Node across chunks', async () => {
    expect(await runToCompletion(encodeBase64(bytes))).toBe(base64);
  });
});

describe('decodeBase64', () => {
  it('matches Node across chunks', async () => {
    const decodedBytes = await runToCompletion(decodeBase64(base64));

    expect(Buffer.compare(decodedBytes, bytes)).toBe(0);
  });
});

describe('areBytesEqual', () => {
  it.each([
    ['a copy', true, bytes.slice()],
    ['a longer copy', false, Buffer.concat([bytes, Buffer.of(0)])],
    ['a copy with another last byte', false, bytes.slice().fill(255, -1)],
  ])('compares with %s as %s', async (_title, expected, otherBytes) => {
    expect(await runToCompletion(areBytesEqual(bytes, otherBytes))).toBe(
      expected,
    );
  });
});
