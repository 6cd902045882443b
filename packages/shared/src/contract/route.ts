import type { z } from 'zod'

/** At most `count` uses in each window. */
export interface RateLimit {
  count: number
  windowMs: number
}

export interface Route {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE'
  /** `:name` stands for a field of `params`. */
  path: string
  /** One sentence for the API reference. */
  summary: string
  access: 'public' | 'user' | 'admin'
  /** Counted per account, or per address on a public route. */
  limit?: RateLimit
  params?: z.ZodType
  query?: z.ZodType
  body?: z.ZodType
  /** The body is multipart, with the file in the field `file`. */
  upload?: true
  /** An answer holds only what this lists. Without one, the route answers 204. */
  answer?: z.ZodType
}

export type RouteTable = Record<string, Route>

type Part = 'params' | 'query' | 'body'
type PartsOf<R extends Route> = Part & keyof R

/** What a client passes to a route. */
export type Sent<R extends Route> = { [P in PartsOf<R>]: z.input<R[P]> }

/** The same once the server has validated it. */
export type Received<R extends Route> = { [P in PartsOf<R>]: z.output<R[P]> }

/** What a handler returns: the answer's fields, with times still as dates. */
export type Produced<R extends Route> = R extends { answer: infer A } ? z.input<A> : void

/** What the client gets back. */
export type Answered<R extends Route> = R extends { answer: infer A } ? z.output<A> : void

/** Fills a route's `:name` segments. */
export function pathOf(route: Route, params: object = {}): string {
  const values = new Map(Object.entries(params))
  return route.path.replace(/:(\w+)/g, (_, name: string) =>
    encodeURIComponent(String(values.get(name))),
  )
}
