import type { FetchStatus } from '@tanstack/react-query'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import SearchX from 'lucide-react-native/icons/search-x'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import type { ReactNode } from 'react'
import { isGone, messageOf } from '@/services/api-error'
import { EmptyState } from './EmptyState'
import { SkeletonRows } from './Skeleton'

export interface QueryState {
  error: unknown
  fetchStatus: FetchStatus
  refetch: () => Promise<unknown>
}

interface PendingProps {
  query: QueryState
  skeleton?: ReactNode
}

/** What stands in for an answer that has not come: offline, the error, or a skeleton. */
export function QueryPending({ query, skeleton = <SkeletonRows /> }: PendingProps) {
  const { error, fetchStatus, refetch } = query
  if (isGone(error))
    return <EmptyState icon={SearchX} title="Not available" help={messageOf(error)} />
  if (fetchStatus === 'paused') {
    return (
      <EmptyState
        icon={WifiOff}
        title="No connection"
        help="This loads when you are back online."
      />
    )
  }
  if (!error || fetchStatus === 'fetching') return skeleton
  return (
    <EmptyState
      icon={CircleAlert}
      title="This did not load"
      help={messageOf(error)}
      action={{ label: 'Retry', variant: 'tinted', onPress: () => void refetch() }}
    />
  )
}

interface Props<Data> extends PendingProps {
  query: QueryState & { data: Data | undefined }
  /** Shown when `isEmpty`, which by default means that the answer's `items` are empty. */
  empty?: ReactNode
  isEmpty?: (data: Data) => boolean
  children: (data: Data) => ReactNode
}

const hasNoItems = (data: unknown) =>
  data instanceof Object && 'items' in data && Array.isArray(data.items) && data.items.length === 0

export function QueryView<Data>(props: Props<Data>) {
  const { query, skeleton, empty, isEmpty = hasNoItems, children } = props
  if (query.data === undefined || isGone(query.error)) {
    return <QueryPending query={query} skeleton={skeleton} />
  }
  return empty !== undefined && isEmpty(query.data) ? empty : children(query.data)
}
