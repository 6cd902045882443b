import {
  errorAnswer,
  pathOf,
  routes,
  type Answer,
  type Input,
  type Route,
  type RouteName,
} from '@romp/shared'
import { forgetSession, useSession } from './session'

const NO_ANSWER = 'The server is not answering. Check your connection and try again.'

/** Its message is fit to show. */
export class ApiError extends Error {}

interface Extras {
  /** For an upload route. */
  file?: File
  /** In place of the session's. */
  token?: string
}

type AnyParts = Extras & { params?: object; query?: object; body?: object }

function addressOf(route: Route, { params, query = {} }: AnyParts): string {
  const given = Object.entries(query).filter(([, value]) => value !== undefined)
  const search = new URLSearchParams(given.map(([name, value]) => [name, String(value)]))
  return `${pathOf(route, params)}?${search.toString()}`
}

function contentOf({ file, body }: AnyParts) {
  if (!file) return body && new Blob([JSON.stringify(body)], { type: 'application/json' })
  const form = new FormData()
  form.set('file', file)
  return form
}

/** Calls a route of the contract, and throws an `ApiError` when it is refused. */
export function request<Name extends RouteName>(
  name: Name,
  parts: Input<Name> & Extras,
): Promise<Answer<Name>>
export async function request(name: RouteName, parts: AnyParts): Promise<unknown> {
  const route: Route = routes[name]
  const currentToken = () => useSession.getState().current?.token
  const token = route.access === 'public' ? undefined : (parts.token ?? currentToken())
  const response = await fetch(addressOf(route, parts), {
    method: route.method,
    headers: token ? { Authorization: `Bearer ${token}` } : {},
    body: contentOf(parts),
  }).catch(() => Promise.reject(new ApiError(NO_ANSWER)))
  if (response.status === 204) return undefined
  const answer: unknown = await response.json().catch(() => undefined)
  if (response.ok && answer) return answer
  const refusal = errorAnswer.safeParse(answer).data?.error
  if (refusal?.code === 'unauthorized' && token && token === currentToken()) forgetSession()
  throw new ApiError(refusal?.message ?? NO_ANSWER)
}
