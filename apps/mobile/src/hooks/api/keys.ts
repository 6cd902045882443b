import type { Answer, Input, RouteName } from '@romp/shared'
import type { InfiniteData } from '@tanstack/react-query'
import { queryClient } from '@/services/query-client'

/** Some of a route's parts. It matches every cached answer whose parts include these. */
export type Match<Name extends RouteName> = {
  [Part in keyof Input<Name>]?: Partial<Input<Name>[Part]>
}

export const PAGES = 'pages'

/** The contract is the one key table: an answer is cached under its route's name and parts. */
export const keyOf = <Name extends RouteName>(name: Name, parts?: Match<Name>) =>
  [name, parts ?? {}] as const

/** Marks the answers of these routes as stale, and reads the ones on screen again. */
export async function invalidate(...names: RouteName[]) {
  await Promise.all(names.map((name) => queryClient.invalidateQueries({ queryKey: [name] })))
}

/** Rewrites the matching answers that `useRoute` holds, and each page that `usePages` holds. */
export function updateAnswers<Name extends RouteName>(
  name: Name,
  match: Match<Name>,
  change: (answer: Answer<Name>, pageIndex: number) => Answer<Name>,
) {
  const queryKey = keyOf(name, match)
  queryClient.setQueriesData<Answer<Name>>(
    { queryKey, predicate: (query) => query.queryKey[2] !== PAGES },
    (answer: Answer<Name> | undefined) => (answer === undefined ? undefined : change(answer, 0)),
  )
  queryClient.setQueriesData<InfiniteData<Answer<Name>>>(
    { queryKey, predicate: (query) => query.queryKey[2] === PAGES },
    (data) => data && { ...data, pages: data.pages.map(change) },
  )
}
