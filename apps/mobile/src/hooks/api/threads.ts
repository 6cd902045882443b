import { MAX_PAGE_SIZE, MINUTE, THREADS_PAGE_SIZE, type Thread } from '@romp/shared'
import { useMutation, useQuery, type QueryKey } from '@tanstack/react-query'
import { useMemo } from 'react'
import { patchInbox, patchList, type ThreadEvent, type ThreadList } from '@/lib/chat-sync'
import { readOnce, readUntilCaughtUp } from '@/services/chat-events'
import { request } from '@/services/http'
import { CACHE_LIFE_MS, queryClient } from '@/services/query-client'
import { onSessionEnd } from '@/store/session'
import { keyOf } from './keys'

/** Mends whatever the socket missed. */
export const CHAT_REFRESH_MS = MINUTE

export const SAVED = { meta: { persist: true }, gcTime: CACHE_LIFE_MS }

const INBOX = keyOf('listThreads')
const HIGHLIGHTS = keyOf('listThreadHighlights')

const threadsIn = (list: ThreadList) => list.items
const held = (key: QueryKey) => queryClient.getQueryData<ThreadList>(key)

/** A refresh reads as far as someone has scrolled since the app started. */
let depth = THREADS_PAGE_SIZE
onSessionEnd(() => (depth = THREADS_PAGE_SIZE))

const distinct = (threads: Thread[]) => {
  const seen = new Set<string>()
  return threads.filter(({ id }) => !seen.has(id) && seen.add(id))
}

async function loadToDepth(signal: AbortSignal): Promise<ThreadList> {
  const items: Thread[] = []
  let cursor: string | undefined
  do {
    const limit = Math.min(MAX_PAGE_SIZE, depth - items.length)
    const page = await request('listThreads', { query: { limit, cursor } }, { signal })
    items.push(...page.items)
    cursor = page.nextCursor ?? undefined
  } while (cursor && items.length < depth)
  return { items: distinct(items), nextCursor: cursor ?? null }
}

async function loadMoreThreads() {
  const cursor = held(INBOX)?.nextCursor
  if (!cursor) return
  const load = () => request('listThreads', { query: { cursor } })
  const page = await readOnce<ThreadList>({ load, threadsIn, patch: patchList })
  const inbox = held(INBOX)
  if (inbox?.nextCursor !== cursor) return
  const items = distinct([...inbox.items, ...page.items])
  depth = items.length
  queryClient.setQueryData<ThreadList>(INBOX, { ...inbox, items, nextCursor: page.nextCursor })
}

/** Applies an event to a cached answer, and reads it again if that shows it to be behind. */
export function patchCached<Data extends { behind?: boolean }>(
  queryKey: QueryKey,
  patch: (data: Data) => Data,
) {
  const state = queryClient.getQueryState<Data>(queryKey)
  if (state?.data === undefined) return
  const data = patch(state.data)
  queryClient.setQueryData<Data>(queryKey, () => data, { updatedAt: state.dataUpdatedAt })
  if (data.behind) void queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false })
}

export function patchThreadLists(event: ThreadEvent) {
  patchCached<ThreadList>(INBOX, (inbox) => patchInbox(inbox, event))
  patchCached<ThreadList>(HIGHLIGHTS, (list) => patchList(list, event))
}

export const cachedThreadWith = (userId: string) =>
  [INBOX, HIGHLIGHTS].flatMap((key) => held(key)?.items ?? []).find((t) => t.peer.id === userId)

function useInboxQuery() {
  return useQuery({
    queryKey: INBOX,
    queryFn: ({ signal }) =>
      readUntilCaughtUp({ load: () => loadToDepth(signal), threadsIn, patch: patchInbox }),
    ...SAVED,
  })
}

/** The loaded threads, and those further down that are unread or have someone active. */
export function useKnownThreads(): Thread[] {
  const inbox = useInboxQuery().data
  const hasMore = !!inbox?.nextCursor
  const highlights = useQuery({
    queryKey: HIGHLIGHTS,
    queryFn: ({ signal }) =>
      readUntilCaughtUp<ThreadList>({
        load: () => request('listThreadHighlights', {}, { signal }),
        threadsIn,
        patch: patchList,
      }),
    enabled: hasMore,
    ...SAVED,
  }).data
  return useMemo(
    () => distinct([...(inbox?.items ?? []), ...((hasMore && highlights?.items) || [])]),
    [inbox, hasMore, highlights],
  )
}

export function useInbox() {
  const { data, error, fetchStatus, refetch } = useInboxQuery()
  const more = useMutation({ mutationFn: loadMoreThreads })
  return {
    items: data?.items,
    error,
    fetchStatus: more.isPending ? 'fetching' : fetchStatus,
    refetch,
    hasNextPage: !!data?.nextCursor,
    isFetchingNextPage: more.isPending,
    isFetchNextPageError: more.isError,
    fetchNextPage: () => Promise.resolve(more.mutate()),
  }
}
