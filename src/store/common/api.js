import {createApi, fakeBaseQuery} from '@reduxjs/toolkit/query/react';

/** Each area adds its endpoints with `api.injectEndpoints`. */
export const api = createApi({
  baseQuery: fakeBaseQuery(),
  keepUnusedDataFor: 30,
  endpoints: () => ({}),
});
