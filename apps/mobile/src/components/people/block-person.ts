import type { Person } from '@romp/shared'
import { confirm, toast } from '@/components/ui'
import { request } from '@/services/http'

/** Asks, blocks, and says whether it did. The server's `refresh` then clears open screens. */
export async function blockPerson({ id, displayName }: Pick<Person, 'id' | 'displayName'>) {
  const agreed = await confirm({
    title: `Block ${displayName}?`,
    message:
      "You will not see each other's dogs, visits, posts or messages. They are not told. You can undo this in Settings.",
    confirmLabel: 'Block',
    danger: true,
  })
  if (!agreed) return false
  await request('block', { params: { userId: id } })
  toast(`${displayName} is blocked`)
  return true
}
