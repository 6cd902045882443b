import { useNow } from '@/hooks/use-now'
import { formatAgo } from '@/lib/format'

/** The age of cached counts, such as "from 12m ago". Empty when there are none. */
export function useStaleWords(asOf: number | null): string {
  const now = useNow()
  return asOf === null ? '' : `from ${formatAgo(asOf, now).toLowerCase()}`
}
