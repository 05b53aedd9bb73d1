import {exportCsv, type ExportRequest} from '../services/fileSharing/exportCsv';
import {createQueryFn} from './queryFn';
import {serviceApi} from './serviceApi';

export const exportApi = serviceApi.injectEndpoints({
  endpoints: build => ({
    exportCsv: build.mutation<void, ExportRequest>({
      queryFn: createQueryFn(exportCsv),
    }),
  }),
});

export const {useExportCsvMutation} = exportApi;
