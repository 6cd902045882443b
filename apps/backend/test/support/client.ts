import {
  errorAnswer,
  pathOf,
  routes,
  type Answer,
  type ErrorCode,
  type ErrorContext,
  type Input,
  type Route,
  type RouteName,
} from '@romp/shared'

export class Refused extends Error {
  constructor(
    readonly status: number,
    readonly code: ErrorCode,
    message: string,
    readonly context?: ErrorContext,
  ) {
    super(message)
  }
}

/** A part whose fields are all optional may be left out. */
type Given<Parts> = Partial<Parts> & {
  [Part in keyof Parts as object extends Parts[Part] ? never : Part]: Parts[Part]
}

export type Call = <Name extends RouteName>(
  name: Name,
  ...input: object extends Given<Input<Name>> ? [Given<Input<Name>>?] : [Given<Input<Name>>]
) => Promise<Answer<Name>>

/** Calls routes by name over real HTTP. A refusal rejects with `Refused`. */
export function httpClient(url: string, token?: string): Call {
  return async (name, ...[input]) => {
    const route: Route = routes[name]
    const { params, query = {}, body } = (input ?? {}) as Record<string, object | undefined>
    const given = Object.entries(query).filter(([, value]) => value !== undefined)
    const search = new URLSearchParams(given.map(([key, value]) => [key, String(value)]))
    const response = await fetch(`${url}${pathOf(route, params)}?${search.toString()}`, {
      method: route.method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(body && { 'content-type': 'application/json' }),
      },
      body: body && JSON.stringify(body),
    })
    const answer: unknown = response.status === 204 ? undefined : await response.json()
    if (response.ok) return answer as Answer<typeof name>
    const { code, message, context } = errorAnswer.parse(answer).error
    throw new Refused(response.status, code, message, context)
  }
}
