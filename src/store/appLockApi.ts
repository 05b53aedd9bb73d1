import type {AuthenticationMethod} from '../services/biometrics/biometrics';
import {createQueryFn} from './queryFn';
import {serviceApi} from './serviceApi';

export const appLockApi = serviceApi.injectEndpoints({
  endpoints: build => ({
    getAuthenticationMethod: build.query<AuthenticationMethod, void>({
      queryFn: createQueryFn(({services}) =>
        services.biometrics.getAuthenticationMethod(),
      ),
    }),
  }),
});

export const {useGetAuthenticationMethodQuery} = appLockApi;
