import { MESSAGES_PAGE_SIZE, type Message } from '@romp/shared'
import { useMutation, useQuery } from '@tanstack/react-query'
import { useEffect } from 'react'
import {
  keepHistory,
  patchTranscript,
  threadIdOf,
  type ThreadEvent,
  type Transcript,
} from '@/lib/chat-sync'
import { readOnce, readUntilCaughtUp, threadEvents } from '@/services/chat-events'
import { request } from '@/services/http'
import { queryClient } from '@/services/query-client'
import { keyOf } from './keys'
import { patchCached, SAVED } from './threads'

/** The saved cache must stay small, so it holds one page each of the threads opened last. */
const SAVED_TRANSCRIPTS = 20

const transcriptKey = (id: string) => keyOf('listMessages', { params: { id } })
const held = (id: string) => queryClient.getQueryData<Transcript>(transcriptKey(id))

export const patchTranscripts = (event: ThreadEvent) =>
  patchCached<Transcript>(transcriptKey(threadIdOf(event)), (each) => patchTranscript(each, event))

const pageOf = (id: string, cursor?: string, signal?: AbortSignal) => ({
  load: (): Promise<Transcript> =>
    request('listMessages', { params: { id }, query: { cursor } }, { signal }),
  threadsIn: ({ thread }: Transcript) => [thread],
  patch: patchTranscript,
})

async function loadEarlier(id: string) {
  const cursor = held(id)?.nextCursor
  if (!cursor) return
  const { items, nextCursor } = await readOnce(pageOf(id, cursor))
  const transcript = held(id)
  if (transcript?.nextCursor !== cursor) return
  const earlier = items.filter(({ seq }) => seq < (transcript.items.at(-1)?.seq ?? 0))
  const longer = { ...transcript, items: [...transcript.items, ...earlier], nextCursor }
  queryClient.setQueryData<Transcript>(transcriptKey(id), longer)
}

function shelve(id: string) {
  const transcript = held(id)
  if (transcript && transcript.items.length > MESSAGES_PAGE_SIZE) {
    const items = transcript.items.slice(0, MESSAGES_PAGE_SIZE)
    const cut = { ...transcript, items, nextCursor: null, behind: true }
    queryClient.setQueryData<Transcript>(transcriptKey(id), cut)
  }
  const cache = queryClient.getQueryCache()
  const closed = cache.findAll({ queryKey: ['listMessages'], type: 'inactive' })
  closed.sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
  for (const query of closed.slice(SAVED_TRANSCRIPTS)) cache.remove(query)
}

export function useTranscript(id: string) {
  const query = useQuery({
    queryKey: transcriptKey(id),
    queryFn: async ({ signal }) =>
      keepHistory(await readUntilCaughtUp(pageOf(id, undefined, signal)), held(id)),
    refetchOnMount: 'always',
    ...SAVED,
  })
  const earlier = useMutation({ mutationFn: () => loadEarlier(id) })
  useEffect(() => () => shelve(id), [id])
  return { query, earlier }
}

export const showChange = (message: Message) =>
  threadEvents.emit({ type: 'message.changed', message })
