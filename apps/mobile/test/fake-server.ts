import { ERROR_STATUS, routes, type Answer, type Route, type RouteName } from '@romp/shared'
import { AxiosError, type AxiosAdapter, type InternalAxiosRequestConfig } from 'axios'
import { ApiError } from '@/services/api-error'

export interface Call {
  params: Record<string, string>
  query: Record<string, unknown>
  body: unknown
  token?: string
}

/** An answer, or a function that makes one. It refuses by throwing an `ApiError`. */
export type Answers = {
  [Name in RouteName]?: Answer<Name> | ((call: Call) => Answer<Name> | Promise<Answer<Name>>)
}

const patterns = Object.entries<Route>(routes)
  // `/threads/unread` must be tried before `/threads/:id`.
  .sort(([, a], [, b]) => a.path.split(':').length - b.path.split(':').length)
  .map(([name, route]) => ({
    name,
    route,
    pattern: new RegExp(`^${route.path.replace(/:(\w+)/g, '(?<$1>[^/]+)')}$`),
  }))

function read(config: InternalAxiosRequestConfig<unknown>) {
  const path = decodeURIComponent(config.url ?? '')
  const found = patterns.find(
    ({ route, pattern }) => route.method === config.method?.toUpperCase() && pattern.test(path),
  )
  if (!found) throw new Error(`The contract has no ${config.method} ${path}`)
  const call: Call = {
    params: { ...found.pattern.exec(path)?.groups },
    query: config.params as Call['query'],
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
    token: config.headers.Authorization?.toString().replace('Bearer ', ''),
  }
  return { ...found, call }
}

/** Stands behind axios. A route with no answer here is `unavailable`, unless it answers nothing. */
export function fakeServer(initial: Answers) {
  const answers = new Map<string, unknown>(Object.entries(initial))
  const log: { name: string; call: Call }[] = []

  const adapter: AxiosAdapter = async (config) => {
    const { name, route, call } = read(config)
    const respond = (status: number, data: unknown) => ({
      status,
      data,
      config,
      headers: {},
      statusText: '',
    })
    log.push({ name, call })
    try {
      const answer = answers.get(name)
      if (!answer && route.answer) throw new ApiError('unavailable', `No answer for ${name}`)
      return respond(
        200,
        typeof answer === 'function' ? await (answer as (call: Call) => unknown)(call) : answer,
      )
    } catch (error) {
      if (!(error instanceof ApiError)) throw error
      const { code, message, context } = error
      if (code === 'network') throw new AxiosError(message, AxiosError.ERR_NETWORK, config)
      const refusal = respond(ERROR_STATUS[code], {
        error: { code, message, context, requestId: '' },
      })
      throw new AxiosError(message, undefined, config, undefined, refusal)
    }
  }

  return {
    adapter,
    /** Changes answers from here on. */
    answer: (more: Answers) =>
      Object.entries(more).forEach(([name, each]) => answers.set(name, each)),
    callsTo: (name: RouteName) =>
      log.filter((entry) => entry.name === name).map(({ call }) => call),
  }
}
