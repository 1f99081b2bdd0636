import { createAccountStorage } from '../lib/jsonStorage';

import { createQueryClient } from './queryClient';
import { MAX_CACHE_SIZE_BYTES, persistQueries } from './queryPersistence';

async function openQueryClient() {
  const queryClient = createQueryClient();
  await persistQueries(queryClient, 'account', createAccountStorage('user-hana', 'queries'));
  return queryClient;
}

function cacheData(queryClient, resource, data, meta = { persist: 'account' }) {
  return queryClient.query({ queryKey: [resource], queryFn: () => data, meta });
}

afterEach(() => jest.useRealTimers());

it('restores persisted data after weeks', async () => {
  await cacheData(await openQueryClient(), 'home', { points: 15 });
  jest.useFakeTimers({ now: Date.now() + 50 * 24 * 60 * 60 * 1000 });

  expect((await openQueryClient()).getQueryData(['home'])).toEqual({ points: 15 });
});

it('does not store a query without meta.persist', async () => {
  await cacheData(await openQueryClient(), 'home', { points: 15 }, {});

  expect((await openQueryClient()).getQueryData(['home'])).toBeUndefined();
});

it('evicts the oldest entry when the size limit is exceeded', async () => {
  const largeText = 'x'.repeat(0.6 * MAX_CACHE_SIZE_BYTES);
  const queryClient = await openQueryClient();

  await cacheData(queryClient, 'terms', largeText);
  await cacheData(queryClient, 'records', largeText);

  const restoredQueries = (await openQueryClient()).getQueryCache().getAll();
  expect(restoredQueries.map((query) => query.queryKey)).toEqual([['records']]);
});
