import { pathOf, routes, type Route } from '@romp/shared'

export const everyRoute: [string, Route][] = Object.entries(routes)

interface RawParts {
  params?: unknown
  query?: unknown
  body?: RequestInit['body']
  headers?: Record<string, string>
}

/** As an address carries it. Half a surrogate pair has no encoding. */
const asText = (value: unknown) => Buffer.from(String(value)).toString()

const fieldsOf = (part: unknown) =>
  Object.entries(part ?? {}).map(([name, value]): [string, string] => [name, asText(value)])

/** Calls a route with input that its types would not allow. */
export async function rawRequest(url: string, token: string, route: Route, parts: RawParts) {
  const path = pathOf(route, Object.fromEntries(fieldsOf(parts.params)))
  const response = await fetch(`${url}${path}?${new URLSearchParams(fieldsOf(parts.query))}`, {
    method: route.method,
    headers: {
      authorization: `Bearer ${token}`,
      'content-type': 'application/json',
      ...parts.headers,
    },
    body: route.method === 'GET' ? undefined : parts.body,
  })
  return { status: response.status, text: await response.text() }
}
