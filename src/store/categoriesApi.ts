import type {Category} from '../domain/entries/category';
import {databaseApi} from './databaseApi';
import {createTransactionFn} from './queryFn';

export const categoriesApi = databaseApi.injectEndpoints({
  endpoints: build => ({
    getCategories: build.query<Category[], void>({
      queryFn: createTransactionFn(({categories}) => categories.listAll()),
      providesTags: ['Categories'],
    }),
  }),
});

export const {useGetCategoriesQuery} = categoriesApi;
