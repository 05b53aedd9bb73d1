import {AppError} from '../domain/AppError';
import type {EntryCursor} from '../domain/entries/entryFilter';
import {
  formatCsvEntries,
  formatCsvHeader,
  UTF8_BYTE_ORDER_MARK,
} from '../domain/export/entryCsv';
import {
  type ExportPeriod,
  getExportFileName,
  getExportFilter,
} from '../domain/export/exportPeriod';
import type {ShareableFile} from '../services/fileSharing/fileSharing';
import {createQueryFn, type TaskContext} from './queryFn';
import {serviceApi} from './serviceApi';

const EXPORT_PAGE_SIZE = 500;

interface ExportRequest {
  period: ExportPeriod;
  onProgress(exportedCount: number): void;
}

/**
 * Holds one page in memory at a time. The JavaScript thread and the database
 * are both free while a page is being written.
 */
async function writeCsv(
  {database, signal}: TaskContext,
  {period, onProgress}: ExportRequest,
  file: ShareableFile,
): Promise<void> {
  const filter = getExportFilter(period);
  const csvContext = await database.runTransaction(async repositories => ({
    ...(await repositories.settings.getSettings()),
    categories: await repositories.categories.listAll(),
  }));
  await file.appendText(formatCsvHeader());

  let exportedCount = 0;
  let cursor: EntryCursor | null = null;
  do {
    const page = await database.runTransaction(({entries}) =>
      entries.listPage(filter, cursor, EXPORT_PAGE_SIZE),
    );
    await file.appendText(formatCsvEntries(page, csvContext));
    if (signal.aborted) {
      throw new AppError('cancelled', 'The export request was aborted');
    }
    exportedCount += page.length;
    onProgress(exportedCount);
    // A page that is not full is the last one.
    cursor = page[EXPORT_PAGE_SIZE - 1] ?? null;
  } while (cursor);
}

export const exportApi = serviceApi.injectEndpoints({
  endpoints: build => ({
    exportCsv: build.mutation<void, ExportRequest>({
      queryFn: createQueryFn(async (context, request) => {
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
      }),
    }),
  }),
});

export const {useExportCsvMutation} = exportApi;
