import zlib, {type ZlibError, type ZlibStream} from 'react-zlib-js';
import ZlibBuffer from 'react-zlib-js/buffer.js';
import {BackupError} from './backupError';
import {concatenateBytes} from './bytes';
import type {ProgressListener} from './progress';

const MAX_BACKUP_SIZE_BYTES = 200_000_000;

/** A low memLevel shortens the blocks, each of which is encoded in one step. */
const COMPRESSION_OPTIONS = {level: 3, memLevel: 6};
/** Expands to at most about 4 MB, which bounds the overshoot of the size limit. */
const INPUT_CHUNK_SIZE_BYTES = 4096;
const GZIP_SIGNATURE = [0x1f, 0x8b];
const HEADER_AND_TRAILER_SIZE_BYTES = 18;

/**
 * The library brings its own process.nextTick, built on setTimeout, so each
 * awaited step also yields to the event loop.
 */
function runStreamStep(
  stream: ZlibStream,
  startStep: (onDone: () => void) => void,
): Promise<void> {
  return new Promise((resolve, reject) => {
    const rejectStep = ({code, message}: ZlibError): void =>
      reject(
        new BackupError(
          code === 'Z_BUF_ERROR' ? 'truncated' : 'corrupt',
          `gzip failed with ${code}: ${message}`,
        ),
      );
    stream.on('error', rejectStep);
    startStep(() => {
      stream.removeListener('error', rejectStep);
      resolve();
    });
  });
}

function writeChunk(
  stream: ZlibStream,
  {buffer, byteOffset, length}: Uint8Array,
): Promise<void> {
  const chunk = ZlibBuffer.from(buffer, byteOffset, length);
  return runStreamStep(stream, onDone => stream.write(chunk, onDone));
}

function endStream(stream: ZlibStream): Promise<void> {
  return runStreamStep(stream, onDone => {
    stream.on('end', onDone);
    stream.end();
  });
}

function assertGzipFile(bytes: Uint8Array): void {
  const hasSignature = bytes
    .subarray(0, GZIP_SIGNATURE.length)
    .every((byte, index) => byte === GZIP_SIGNATURE[index]);
  if (!hasSignature) {
    throw new BackupError(
      'notBackup',
      'bytes must start with the gzip signature',
    );
  }
  if (bytes.length < HEADER_AND_TRAILER_SIZE_BYTES) {
    throw new BackupError(
      'truncated',
      `The file has only ${bytes.length} bytes`,
    );
  }
}

/** Reads the expanded size from the trailer. It is arbitrary in a truncated file. */
function readDeclaredSize(bytes: Uint8Array): number {
  return new DataView(bytes.buffer, bytes.byteOffset).getUint32(
    bytes.length - 4,
    true,
  );
}

function assertWithinSizeLimit(sizeBytes: number, maxSizeBytes: number): void {
  if (sizeBytes > maxSizeBytes) {
    throw new BackupError(
      'tooLarge',
      `The expanded size must be at most ${maxSizeBytes} bytes, got ${sizeBytes}`,
    );
  }
}

/** Compresses one chunk at a time. Refuses a result that decompressText would refuse. */
export async function compressText(
  textChunks: Iterable<string>,
  maxSizeBytes: number = MAX_BACKUP_SIZE_BYTES,
): Promise<Uint8Array> {
  const stream = zlib.createGzip(COMPRESSION_OPTIONS);
  const chunks: Uint8Array[] = [];
  stream.on('data', chunk => chunks.push(chunk));
  const encoder = new TextEncoder();
  for (const text of textChunks) {
    await writeChunk(stream, encoder.encode(text));
  }
  await endStream(stream);

  const bytes = concatenateBytes(chunks);
  assertWithinSizeLimit(readDeclaredSize(bytes), maxSizeBytes);
  return bytes;
}

/** Verifies the checksum, and stops feeding the stream once maxSizeBytes is passed. */
export async function decompressText(
  bytes: Uint8Array,
  onProgress: ProgressListener,
  maxSizeBytes: number = MAX_BACKUP_SIZE_BYTES,
): Promise<string> {
  assertGzipFile(bytes);
  const stream = zlib.createGunzip();
  const parts: string[] = [];
  const decoder = new TextDecoder();
  // A file that declares more is oversized or truncated. It is expanded only to
  // tell which, so its output is not kept.
  const isOutputKept = readDeclaredSize(bytes) <= maxSizeBytes;
  let outputSizeBytes = 0;
  stream.on('data', chunk => {
    outputSizeBytes += chunk.length;
    if (isOutputKept) {
      parts.push(decoder.decode(chunk, {stream: true}));
    }
  });

  for (
    let offset = 0;
    offset < bytes.length;
    offset += INPUT_CHUNK_SIZE_BYTES
  ) {
    const chunk = bytes.subarray(offset, offset + INPUT_CHUNK_SIZE_BYTES);
    await writeChunk(stream, chunk);
    assertWithinSizeLimit(outputSizeBytes, maxSizeBytes);
    onProgress((offset + chunk.length) / bytes.length);
  }
  await endStream(stream);
  return parts.join('') + decoder.decode();
}
