import { Tabs } from 'radix-ui'
import { useState, type ReactNode } from 'react'
import { useLocation, useSearchParams } from 'react-router'
import { usePages, type ListPage } from '../../hooks/use-pages'
import { formatCount } from '../../lib/format'
import { PagedList, type ListItem } from './PagedList'

interface Tab<Status> {
  status: Status
  label: string
  empty: string
}

export type QueueTabs<Status> = readonly [Tab<Status>, ...Tab<Status>[]]

interface Props<Status extends string, Item> {
  tabs: QueueTabs<Status>
  load: (query: {
    status: NoInfer<Status>
    cursor?: string
  }) => Promise<ListPage<Item> & { counts: Record<NoInfer<Status>, number> }>
  children: (item: Item, status: Status) => ReactNode
}

/** A list split into status tabs with counts. The address holds the tab, and keys the cache. */
export function Queue<const Status extends string, Item extends ListItem>({
  tabs,
  load,
  children,
}: Props<Status, Item>) {
  const { pathname, search } = useLocation()
  const [params, setParams] = useSearchParams()
  const { status, empty } = tabs.find((tab) => tab.status === params.get('tab')) ?? tabs[0]
  const query = usePages([pathname, search], (cursor) => load({ status, cursor }))

  // The last counts stay up while another tab loads, so that the tabs keep their width.
  const fresh = query.data?.pages[0]?.counts
  const [counts, setCounts] = useState(fresh)
  if (fresh && fresh !== counts) setCounts(fresh)

  const choose = (tab: string) =>
    setParams({ ...Object.fromEntries(params), tab }, { replace: true })

  return (
    <Tabs.Root value={status} onValueChange={choose}>
      <Tabs.List aria-label="Status" className="mb-4 flex w-fit flex-wrap rounded-3xl bg-tint p-1">
        {tabs.map((tab) => (
          <Tabs.Trigger
            key={tab.status}
            value={tab.status}
            className="min-h-11 cursor-pointer rounded-full px-4 text-sm font-semibold text-muted data-[state=active]:bg-card data-[state=active]:text-ink"
          >
            {tab.label}{' '}
            <span className="font-normal">{counts && formatCount(counts[tab.status])}</span>
          </Tabs.Trigger>
        ))}
      </Tabs.List>
      <Tabs.Content value={status} className="rounded-2xl">
        <PagedList query={query} empty={empty}>
          {(item) => children(item, status)}
        </PagedList>
      </Tabs.Content>
    </Tabs.Root>
  )
}
