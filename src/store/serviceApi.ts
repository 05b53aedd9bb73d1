import type {SerializedError} from '@reduxjs/toolkit';
import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';

/**
 * Holds the slow endpoints: the App Store, iCloud, export and scanning. RTK
 * Query delays an API's invalidations until its pending requests finish, so in
 * databaseApi a hung call would leave every screen stale.
 */
export const serviceApi = createApi({
  reducerPath: 'serviceApi',
  baseQuery: fakeBaseQuery<SerializedError>(),
  tagTypes: ['BackupFiles'],
  // By default, a hung App Store call would delay the list of backups.
  invalidationBehavior: 'immediately',
  endpoints: () => ({}),
});
