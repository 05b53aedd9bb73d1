import type {Entry} from '../entries/entry';
import {assertConsistentLedger} from './assertConsistentLedger';
import {BackupError} from './backupError';
import {documentSchema, entrySchema, parseValue} from './backupSchema';
import {decompressText} from './gzip';
import type {Ledger} from './ledger';
import {mapChunks} from './mapChunks';
import {ignoreProgress, type ProgressListener, scaleProgress} from './progress';
import {upgradeDocument} from './upgradeDocument';

const ENTRIES_PER_CHUNK = 250;

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new BackupError('notBackup', `The content must be JSON: ${error}`);
  }
}

async function parseEntries(
  rows: unknown[],
  onProgress: ProgressListener,
): Promise<Entry[]> {
  const chunks = await mapChunks(
    rows.length,
    ENTRIES_PER_CHUNK,
    (startIndex, endIndex) => {
      onProgress(endIndex / rows.length);
      return rows
        .slice(startIndex, endIndex)
        .map((row, index) =>
          parseValue(entrySchema, row, ['entries', startIndex + index]),
        );
    },
  );
  return chunks.flat();
}

/** Returns the upgraded, fully validated content of a file, or throws a BackupError. */
export async function decodeBackup(
  bytes: Uint8Array,
  onProgress: ProgressListener = ignoreProgress,
): Promise<Ledger> {
  const storedDocument = parseJson(
    await decompressText(bytes, scaleProgress(onProgress, 0, 0.7)),
  );
  const document = parseValue(documentSchema, upgradeDocument(storedDocument));
  const ledger = {
    ...document,
    entries: await parseEntries(
      document.entries,
      scaleProgress(onProgress, 0.7, 1),
    ),
  };
  assertConsistentLedger(ledger);
  return ledger;
}
