import { useInfiniteQuery } from '@tanstack/react-query'

export interface ListPage<Item> {
  items: Item[]
  nextCursor: string | null
}

export const usePages = <Page extends ListPage<unknown>>(
  queryKey: unknown[],
  load: (cursor?: string) => Promise<Page>,
) =>
  useInfiniteQuery({
    queryKey,
    queryFn: ({ pageParam }) => load(pageParam || undefined),
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
  })
