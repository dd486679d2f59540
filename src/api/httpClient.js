import axios from 'axios';
import { ApiError, convertAxiosError, NETWORK_ERROR_CODE } from './ApiError';

const REQUEST_TIMEOUT_MS = 15_000;

export function createHttpClient(apiUrl) {
  const client = axios.create({ baseURL: apiUrl, timeout: REQUEST_TIMEOUT_MS });

  return {
    /** Returns the `{ data, meta }` body, or throws ApiError. */
    async sendRequest(config, accessToken) {
      const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
      const response = await client
        .request({ ...config, headers: { ...config.headers, ...headers } })
        .catch((error) => Promise.reject(convertAxiosError(error)));

      // A Wi-Fi sign-in page answers every request with status 200 and HTML.
      if (response.data?.data === undefined) {
        throw new ApiError({
          code: NETWORK_ERROR_CODE,
          message: `${config.url} returned no data field`,
        });
      }
      return response.data;
    },

    buildUrl: (url, params) => client.getUri({ url, params }),
  };
}
