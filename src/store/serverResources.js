import { requestJson } from '../api/requestJson';
import { createBoundedCache } from '../services/storage/boundedCache';
import { getApiClient, getUserCache } from './authStore';
import { queryClient } from './queryClient';

export const PAGE_SIZE = 100;

const CACHES = {
  lists: createBoundedCache('lists', 100),
  threads: createBoundedCache('threads', 50),
  traces: createBoundedCache('traces', 20),
};

/** Runs in the background. A full store costs only the offline copy. */
function storeResource(userCache, { cacheName, url }, data) {
  CACHES[cacheName].writeItem(userCache, url, data).catch(() => {});
}

/** Returns the last response that was stored for a resource, or null. */
export function readStoredResource({ cacheName, url }) {
  return CACHES[cacheName].readItem(getUserCache(), url);
}

/** Returns null, which also replaces the stored copy, once the user has no access to `resource`. */
export async function fetchResource(resource, signal) {
  const userCache = getUserCache();
  const data = await requestJson(getApiClient(), { url: resource.url, signal }).catch((error) => {
    if (error.code === 'not_found') return null;
    throw error;
  });
  storeResource(userCache, resource, data);
  return data;
}

/** Returns the page at `offset`. Only the first page is stored. */
export async function fetchResourcePage(resource, offset, signal) {
  const userCache = getUserCache();
  const params = { offset, limit: PAGE_SIZE };
  const items = await requestJson(getApiClient(), { url: resource.url, params, signal });
  if (offset === 0) storeResource(userCache, resource, items);
  return items;
}

/** Sends the axios request `config`, and merges its response into the displayed `resource`. */
export async function updateResource({ queryKey }, config) {
  const response = await requestJson(getApiClient(), config);
  queryClient.setQueryData(queryKey, (data) => data && { ...data, ...response });
  return response;
}
