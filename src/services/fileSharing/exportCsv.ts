import type {Database} from '../../database/database';
import type {Repositories} from '../../database/repositories';
import {AppError} from '../../domain/AppError';
import type {Entry} from '../../domain/entries/entry';
import type {EntryCursor} from '../../domain/entries/entryFilter';
import {
  formatCsvEntries,
  formatCsvHeader,
  UTF8_BYTE_ORDER_MARK,
} from '../../domain/export/entryCsv';
import {
  type ExportPeriod,
  getExportFileName,
  getExportFilter,
} from '../../domain/export/exportPeriod';
import type {Services} from '../services';
import type {ShareableFile} from './fileSharing';

const PAGE_SIZE = 500;

interface ExportContext {
  database: Database;
  services: Pick<Services, 'fileSharing'>;
  signal: AbortSignal;
}

export interface ExportRequest {
  period: ExportPeriod;
  onProgress(exportedCount: number): void;
}

/** Reads the currency with each page, so that amounts and their scale always match. */
async function readCsvPage(
  repositories: Repositories,
  period: ExportPeriod,
  cursor: EntryCursor | null,
): Promise<{entries: Entry[]; text: string}> {
  const entries = await repositories.entries.listPage(
    getExportFilter(period),
    cursor,
    PAGE_SIZE,
  );
  const settings = await repositories.settings.getSettings();
  const categories = await repositories.categories.listAll();
  return {entries, text: formatCsvEntries(entries, {...settings, categories})};
}

/**
 * Holds one page in memory at a time. The JavaScript thread and the database
 * are both free while a page is being written.
 */
async function writeCsv(
  {database, signal}: ExportContext,
  {period, onProgress}: ExportRequest,
  file: ShareableFile,
): Promise<void> {
  await file.appendText(formatCsvHeader());
  let exportedCount = 0;
  let cursor: EntryCursor | null = null;
  do {
    const {entries, text} = await database.runTransaction(repositories =>
      readCsvPage(repositories, period, cursor),
    );
    await file.appendText(text);
    if (signal.aborted) {
      throw new AppError('cancelled', 'The export request was aborted');
    }
    exportedCount += entries.length;
    onProgress(exportedCount);
    // A page that is not full is the last one.
    cursor = entries[PAGE_SIZE - 1] ?? null;
  } while (cursor);
}

/** Writes the file and opens the share menu. A failure leaves no file. */
export async function exportCsv(
  context: ExportContext,
  request: ExportRequest,
): Promise<void> {
  const {fileSharing} = context.services;
  await fileSharing.deleteAllFiles();
  const file = await fileSharing.createFile(
    getExportFileName(request.period),
    UTF8_BYTE_ORDER_MARK,
  );
  try {
    await writeCsv(context, request, file);
  } catch (error) {
    await file.deleteFile();
    throw error;
  }
  await file.openShareMenu();
}
