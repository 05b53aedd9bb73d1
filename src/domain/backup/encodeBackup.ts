import {BACKUP_FORMAT, CURRENT_SCHEMA_VERSION} from './backupSchema';
import {compressText} from './gzip';
import type {Ledger} from './ledger';
import {ignoreProgress, type ProgressListener} from './progress';

/**
 * The work for one chunk, in characters of JSON. iOS fires the timer between two
 * chunks on its next frame, so one should take a good part of a frame, not more.
 */
const MAX_CHUNK_COST = 20_000;
/** A note's character takes up to 3 bytes, and compresses slowly. */
const EXTRA_NOTE_CHARACTER_COST = 3;

/** Yields one JSON document in chunks, so the whole text is never in memory. */
function* serializeLedger(
  {entries, ...otherFields}: Ledger,
  onProgress: ProgressListener,
): Generator<string> {
  const jsonWithoutEntries = JSON.stringify({
    format: BACKUP_FORMAT,
    schemaVersion: CURRENT_SCHEMA_VERSION,
    ...otherFields,
  });
  let chunk = `${jsonWithoutEntries.slice(0, -1)},"entries":[`;
  let noteCost = 0;
  for (const [index, entry] of entries.entries()) {
    chunk += (index === 0 ? '' : ',') + JSON.stringify(entry);
    noteCost += entry.note.length * EXTRA_NOTE_CHARACTER_COST;
    if (chunk.length + noteCost >= MAX_CHUNK_COST) {
      yield chunk;
      chunk = '';
      noteCost = 0;
      onProgress(index / entries.length);
    }
  }
  yield `${chunk}]}`;
  onProgress(1);
}

/** Returns the content of a backup file. */
export function encodeBackup(
  ledger: Ledger,
  onProgress: ProgressListener = ignoreProgress,
): Promise<Uint8Array> {
  return compressText(serializeLedger(ledger, onProgress));
}
