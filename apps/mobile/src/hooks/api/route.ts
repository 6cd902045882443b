import type { Answer, RouteName } from '@romp/shared'
import {
  keepPreviousData,
  useInfiniteQuery,
  useMutation,
  useQuery,
  type InfiniteData,
  type UseInfiniteQueryResult,
  type UseQueryResult,
} from '@tanstack/react-query'
import { useMemo } from 'react'
import { toastError } from '@/components/ui/overlays'
import { callRoute, type AnyParts, type Parts, type RouteArgs } from '@/services/http'
import { CACHE_LIFE_MS } from '@/services/query-client'
import { invalidate, PAGES } from './keys'

interface ReadOptions {
  /** Saves the answer on the device, to show offline. */
  persist?: boolean
  /** Keeps the last answer on screen while new parts load, as a search box wants. */
  keepPrevious?: boolean
  enabled?: boolean
  staleTime?: number
  gcTime?: number
  refetchInterval?: number | false
}

const queryOptionsOf = ({ persist, keepPrevious, ...rest }: ReadOptions = {}) => ({
  ...(persist && { meta: { persist }, gcTime: CACHE_LIFE_MS }),
  ...(keepPrevious && { placeholderData: keepPreviousData }),
  ...rest,
})

export function useRoute<Name extends RouteName>(
  name: Name,
  ...args: RouteArgs<Name, ReadOptions>
): UseQueryResult<Answer<Name>>
export function useRoute(
  name: RouteName,
  parts: AnyParts = {},
  options?: ReadOptions,
): UseQueryResult {
  return useQuery({
    queryKey: [name, parts],
    queryFn: ({ signal }) => callRoute(name, parts, { signal }),
    ...queryOptionsOf(options),
  })
}

interface Page {
  items: unknown[]
  nextCursor: string | null
}

type ListName = { [Name in RouteName]: Answer<Name> extends Page ? Name : never }[RouteName]

type Pages<Each extends Page> = UseInfiniteQueryResult<InfiniteData<Each>> & {
  /** Every loaded page's items, or undefined before the first. */
  items: Each['items'] | undefined
}

export function usePages<Name extends ListName>(
  name: Name,
  ...args: RouteArgs<Name, ReadOptions>
): Pages<Extract<Answer<Name>, Page>>
export function usePages(name: ListName, parts: AnyParts = {}, options?: ReadOptions): Pages<Page> {
  const pages = useInfiniteQuery<Page, Error, InfiniteData<Page>, unknown[], string | null>({
    queryKey: [name, parts, PAGES],
    queryFn: ({ pageParam, signal }) =>
      callRoute(
        name,
        { ...parts, query: { ...parts.query, cursor: pageParam ?? undefined } },
        { signal },
      ),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    ...queryOptionsOf(options),
  })
  const { data } = pages
  const items = useMemo(() => data?.pages.flatMap((page) => page.items), [data])
  return { ...pages, items }
}

interface WriteOptions<Name extends RouteName> {
  /** Routes whose answers this write makes stale. */
  invalidates?: RouteName[]
  onSuccess?: (answer: Answer<Name>, parts: Parts<Name>) => unknown
  /** No toast on failure, for a form that shows the error itself. */
  quiet?: boolean
}

/** A write that needs a connection. One that should wait for it is made with `defineWrite`. */
export function useWrite<Name extends RouteName>(name: Name, options: WriteOptions<Name> = {}) {
  const { invalidates = [], onSuccess, quiet } = options
  return useMutation({
    mutationFn: (parts: Parts<Name> & AnyParts) => callRoute(name, parts),
    onSuccess: async (answer, parts) => {
      await onSuccess?.(answer, parts)
      void invalidate(...invalidates)
    },
    onError: quiet ? undefined : toastError,
  })
}
