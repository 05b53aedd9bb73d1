import type {LocalDate} from '../domain/dates/localDate';
import {databaseApi} from './databaseApi';
import {createTransactionFn} from './queryFn';

export const calendarApi = databaseApi.injectEndpoints({
  endpoints: build => ({
    /** Null when there are no entries. */
    getLastEntryDate: build.query<LocalDate | null, void>({
      queryFn: createTransactionFn(async ({entries}) => {
        const [lastEntry] = await entries.listPage({}, null, 1);
        return lastEntry?.localDate ?? null;
      }),
      providesTags: ['Entries'],
    }),
  }),
});

export const {useGetLastEntryDateQuery} = calendarApi;
