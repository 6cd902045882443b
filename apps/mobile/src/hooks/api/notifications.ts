import { id, MAX_PAGE_SIZE } from '@romp/shared'
import { z } from 'zod'
import { request } from '@/services/http'
import { defineWrite } from '@/store/outbox'
import { invalidate } from './keys'
import { usePages } from './route'

const readMarks = defineWrite({
  kind: 'notifications.read',
  payload: z.array(id),
  lane: () => 'notifications',
  async send(ids, { signal }) {
    await request('readNotifications', { body: { ids } }, { signal })
    await invalidate('listNotifications')
  },
  // They stay unread, which needs no telling.
  onRefused: () => undefined,
})

export function markRead(ids: string[]) {
  const marked = new Set(readMarks.list().flatMap(({ payload }) => payload))
  const fresh = ids.filter((each) => !marked.has(each))
  if (fresh.length > 0) readMarks.add(fresh.slice(0, MAX_PAGE_SIZE))
}

export function useNotifications() {
  const pages = usePages('listNotifications', {}, { persist: true })
  const marked = new Set(readMarks.useUnsent().flatMap(({ payload }) => payload))
  const unreadThere = pages.items?.filter(({ read }) => !read) ?? []
  const unread = unreadThere.filter((each) => !marked.has(each.id))
  const unreadCount =
    (pages.data?.pages[0]?.unreadCount ?? 0) - (unreadThere.length - unread.length)
  return { ...pages, unread, unreadCount }
}
