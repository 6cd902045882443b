import type { Post } from '@romp/shared'
import { parseISO } from 'date-fns'
import { formatAgo, formatDate } from '@/lib/format'

/** A post is its dog's, when it names one. */
export const nameOf = ({ dog, author }: Post) => dog?.name ?? author.displayName

export const whenOf = ({ day, createdAt }: Post, now: number) =>
  day ? formatDate(parseISO(day)) : formatAgo(createdAt, now)

/** What a screen reader says of a post's tile. */
export function describePost(post: Post): string {
  const kind = post.media[0]?.type === 'video' ? 'Video' : 'Photo'
  return [`${kind} by ${nameOf(post)}`, post.caption.slice(0, 80)].filter(Boolean).join(': ')
}
