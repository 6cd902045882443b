import type { InfiniteData, UseInfiniteQueryResult } from '@tanstack/react-query'
import { Inbox } from 'lucide-react'
import type { ReactNode } from 'react'
import type { ListPage } from '../../hooks/use-pages'
import { Button } from './Button'
import { Notice } from './Notice'
import { QueryView } from './QueryView'

export type ListItem = { id: string } | { userId: string }

interface Props<Item> {
  query: UseInfiniteQueryResult<InfiniteData<ListPage<Item>>>
  /** The line of help when there are no items. */
  empty: string
  children: (item: Item) => ReactNode
}

const keyOf = (item: ListItem) => ('id' in item ? item.id : item.userId)

export function PagedList<Item extends ListItem>({ query, empty, children }: Props<Item>) {
  return (
    <QueryView query={query}>
      {({ pages }) => {
        const items = pages.flatMap((page) => page.items)
        if (items.length === 0) return <Notice icon={Inbox} title="Nothing here" help={empty} />
        return (
          <>
            <ul className="flex flex-col gap-4">
              {items.map((item) => (
                <li key={keyOf(item)}>{children(item)}</li>
              ))}
            </ul>
            {query.hasNextPage && (
              <Button
                className="mt-4 w-full"
                disabled={query.isFetchingNextPage}
                onClick={() => query.fetchNextPage()}
              >
                Show more
              </Button>
            )}
          </>
        )
      }}
    </QueryView>
  )
}
