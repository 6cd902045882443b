import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list'
import { useState, type ReactNode, type Ref } from 'react'
import { isGone } from '@/services/api-error'
import { isOnline } from '@/services/online'
import { Stack } from './Layout'
import { Notice } from './Notice'
import { QueryPending, type QueryState } from './QueryView'
import { SkeletonRows } from './Skeleton'

interface Pages<Item> extends QueryState {
  /** Undefined until the first page has come. */
  items: readonly Item[] | undefined
  hasNextPage?: boolean
  isFetchingNextPage?: boolean
  isFetchNextPageError?: boolean
  fetchNextPage?: () => Promise<unknown>
}

interface Props<Item> extends Omit<FlashListProps<Item>, 'data'> {
  /** From `usePages`. To show other rows, pass `{ ...query, items }`. */
  query: Pages<Item>
  empty: ReactNode
  skeleton?: ReactNode
  ref?: Ref<FlashListRef<Item>>
}

export function PagedList<Item>({ query, empty, skeleton, ...list }: Props<Item>) {
  const [refreshing, setRefreshing] = useState(false)
  const items = isGone(query.error) ? undefined : query.items

  function refresh() {
    if (!isOnline()) return
    setRefreshing(true)
    void query.refetch().finally(() => setRefreshing(false))
  }
  function loadMore() {
    if (query.hasNextPage && query.fetchStatus === 'idle') void query.fetchNextPage?.()
  }

  const footer = query.isFetchingNextPage ? (
    <SkeletonRows count={1} />
  ) : query.isFetchNextPageError ? (
    <Stack padding="lg">
      <Notice
        tone="warning"
        text="The rest did not load."
        action={{ label: 'Retry', onPress: loadMore }}
      />
    </Stack>
  ) : null

  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      // New rows at the top must push the list down, not hide above it.
      maintainVisibleContentPosition={{ disabled: true }}
      refreshing={refreshing}
      onRefresh={refresh}
      onEndReached={loadMore}
      onEndReachedThreshold={1}
      ListEmptyComponent={<>{items ? empty : <QueryPending query={query} skeleton={skeleton} />}</>}
      ListFooterComponent={footer}
      {...list}
      data={items ?? []}
    />
  )
}
