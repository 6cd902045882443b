import { DAY, SECOND } from '@romp/shared'
import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import {
  QueryClient,
  type InvalidateOptions,
  type InvalidateQueryFilters,
  type Query,
} from '@tanstack/react-query'
import {
  persistQueryClientRestore,
  persistQueryClientSubscribe,
  type PersistedClient,
} from '@tanstack/react-query-persist-client'
import Constants from 'expo-constants'
import { hasCode, isGone } from './api-error'
import type { KeyValues } from './storage-types'

export const CACHE_LIFE_MS = 7 * DAY

/** Android cannot read back a stored value over 2 MB, so long lists are cut. */
const SAVED_PAGES = 3

/**
 * React Query lets a first load that is under way stand as fresh, though its answer may predate
 * the change that invalidated it. Here such a query is read again when that load ends.
 */
class ThoroughClient extends QueryClient {
  override invalidateQueries(filters?: InvalidateQueryFilters, options?: InvalidateOptions) {
    const loading = this.getQueryCache().findAll({ ...filters, fetchStatus: 'fetching' })
    for (const { state, promise, queryKey } of loading) {
      if (state.data !== undefined) continue
      promise?.then(() => super.invalidateQueries({ queryKey, exact: true })).catch(() => undefined)
    }
    return super.invalidateQueries(filters, options)
  }
}

export const queryClient = new ThoroughClient({
  defaultOptions: {
    queries: {
      staleTime: 5 * SECOND,
      retry: (failures, error) => failures < 1 && hasCode(error, 'network'),
    },
    // Offline, a write fails at once. The ones that should wait go through the outbox.
    mutations: { networkMode: 'always' },
    hydrate: { queries: { gcTime: CACHE_LIFE_MS } },
  },
})

const shouldDehydrateQuery = ({ meta, state }: Query) =>
  meta?.persist === true && state.data !== undefined && !isGone(state.error)

const isPageList = (key: string, value: unknown): value is unknown[] =>
  (key === 'pages' || key === 'pageParams') && Array.isArray(value)

/** A query whose last refresh failed is saved as its last good answer. */
function serialize({ clientState, ...client }: PersistedClient) {
  const queries = clientState.queries.map((query) => ({
    ...query,
    state: { ...query.state, status: 'success', error: null, fetchFailureReason: null },
  }))
  return JSON.stringify(
    { ...client, clientState: { mutations: [], queries } },
    (key, value: unknown) => (isPageList(key, value) ? value.slice(0, SAVED_PAGES) : value),
  )
}

/** Loads an account's saved answers, and saves changes until the returned function is called. */
export async function resumeCache(storage: KeyValues) {
  const persister = createAsyncStoragePersister({ storage, key: 'cache', serialize })
  const options = { queryClient, persister, buster: Constants.expoConfig?.version }
  // A cache that cannot be read is dropped, and the server fills it again.
  await persistQueryClientRestore({ ...options, maxAge: CACHE_LIFE_MS }).catch(() => undefined)
  return persistQueryClientSubscribe({ ...options, dehydrateOptions: { shouldDehydrateQuery } })
}
