import ZlibBuffer from 'react-zlib-js/buffer.js';
import {sumBy} from '../sumBy';
import {mapChunks} from './mapChunks';

/** Base64 maps a group of 3 bytes to 4 characters, so whole groups concatenate. */
const GROUPS_PER_CHUNK = 4096;
const COMPARED_BYTES_PER_CHUNK = 32_768;

/** ZlibBuffer.concat copies byte by byte in JavaScript, which blocks for too long. */
export function concatenateBytes(chunks: readonly Uint8Array[]): Uint8Array {
  const bytes = new Uint8Array(sumBy(chunks, chunk => chunk.length));
  let offset = 0;
  for (const chunk of chunks) {
    bytes.set(chunk, offset);
    offset += chunk.length;
  }
  return bytes;
}

export async function encodeBase64(bytes: Uint8Array): Promise<string> {
  const parts = await mapChunks(
    bytes.length,
    GROUPS_PER_CHUNK * 3,
    (startIndex, endIndex) =>
      ZlibBuffer.from(bytes.subarray(startIndex, endIndex)).toString('base64'),
  );
  return parts.join('');
}

export async function decodeBase64(base64: string): Promise<Uint8Array> {
  const chunks = await mapChunks(
    base64.length,
    GROUPS_PER_CHUNK * 4,
    (startIndex, endIndex) =>
      ZlibBuffer.from(base64.slice(startIndex, endIndex), 'base64'),
  );
  return concatenateBytes(chunks);
}

export async function areBytesEqual(
  first: Uint8Array,
  second: Uint8Array,
): Promise<boolean> {
  if (first.length !== second.length) {
    return false;
  }
  const results = await mapChunks(
    first.length,
    COMPARED_BYTES_PER_CHUNK,
    (startIndex, endIndex) =>
      first
        .subarray(startIndex, endIndex)
        .every((byte, index) => byte === second[startIndex + index]),
  );
  return !results.includes(false);
}
