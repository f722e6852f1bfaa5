import axios from 'axios';

const REQUEST_TIMEOUT_MS = 15_000;

export function createApiClient({ baseUrl }) {
  return axios.create({ baseURL: baseUrl, timeout: REQUEST_TIMEOUT_MS });
}
