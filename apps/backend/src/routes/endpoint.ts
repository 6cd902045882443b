import type { Request } from 'express'
import type { Produced, Received, Route, RouteTable } from '@romp/shared'
import type { Context } from '../context'
import type { User } from '../db/schema/accounts'

type Caller<R extends Route> = R['access'] extends 'public'
  ? unknown
  : { user: User; sessionId: string }

type Handler<R extends Route> = (
  ctx: Context,
  call: Received<R> & Caller<R> & { request: Request },
) => Produced<R> | Promise<Produced<R>>

export interface Endpoint {
  name: string
  route: Route
  handle: (ctx: Context, call: object) => unknown
}

/** Pairs a table of routes with its handlers. One that is missing or mistyped does not compile. */
export function implement<Table extends RouteTable>(
  table: Table,
  handlers: { [Name in keyof Table]: Handler<Table[Name]> },
): Endpoint[] {
  return Object.entries(table).map(([name, route]) => ({
    name,
    route,
    handle: handlers[name] as Endpoint['handle'],
  }))
}
