import {
  errorAnswer,
  pathOf,
  routes,
  SECOND,
  type Answer,
  type Input,
  type Route,
  type RouteName,
} from '@romp/shared'
import axios, { isAxiosError } from 'axios'
import { tokenRefusals, useSession } from '@/store/session'
import { ApiError, networkError } from './api-error'
import { SERVER_URL } from './server-address'

const REQUEST_TIMEOUT_MS = 20 * SECOND

export const http = axios.create({ baseURL: SERVER_URL })

type OptionalParts<Parts> = {
  [Part in keyof Parts]: Record<string, never> extends Parts[Part] ? Part : never
}[keyof Parts]

/** A route's `params`, `query` and `body`. A part with no required field may be left out. */
export type Parts<Name extends RouteName> = Omit<Input<Name>, OptionalParts<Input<Name>>> &
  Partial<Input<Name>>

/** The arguments after a route's name: its parts, if it needs any, and then options. */
export type RouteArgs<Name extends RouteName, Options> =
  Record<string, never> extends Parts<Name>
    ? [parts?: Parts<Name>, options?: Options]
    : [parts: Parts<Name>, options?: Options]

export interface AnyParts {
  params?: object
  query?: object
  body?: unknown
}

interface RequestOptions {
  signal?: AbortSignal
  /** For a call made before there is a session. */
  token?: string
  /** 20 s by default, and none for an upload. */
  timeoutMs?: number
  /** The multipart body of an upload route. */
  form?: FormData
  /** Told the share of the body that has gone, from 0 to 1. */
  onProgress?: (share: number) => void
}

function apiErrorOf(error: unknown): ApiError {
  if (!isAxiosError<unknown>(error) || !error.response) return networkError()
  const refusal = errorAnswer.safeParse(error.response.data).data?.error
  if (refusal) return new ApiError(refusal.code, refusal.message, refusal.context)
  // Not our server's words, so a proxy or a Wi-Fi portal answered.
  if (error.response.status === 413) return new ApiError('too_large', 'This is too large to send.')
  return new ApiError('unavailable', 'The server is not answering. Try again in a moment.')
}

/** `request` for code that is generic over routes, and has checked the parts' types itself. */
export async function callRoute<Name extends RouteName>(
  name: Name,
  { params, query, body }: AnyParts = {},
  { signal, token, timeoutMs, form, onProgress }: RequestOptions = {},
): Promise<Answer<Name>> {
  const route: Route = routes[name]
  const session = route.access === 'public' ? null : useSession.getState().session
  const bearer = token ?? session?.token
  try {
    const { data } = await http.request<Answer<Name>>({
      method: route.method,
      url: pathOf(route, params),
      params: query,
      data: form ?? body,
      headers: {
        ...(bearer && { Authorization: `Bearer ${bearer}` }),
        // Left alone, axios labels a phone's FormData as URL-encoded, which Android refuses.
        ...(form && { 'Content-Type': 'multipart/form-data' }),
      },
      signal,
      timeout: timeoutMs ?? (form ? 0 : REQUEST_TIMEOUT_MS),
      onUploadProgress: onProgress && (({ progress }) => onProgress(progress ?? 0)),
    })
    if (!session || session === useSession.getState().session) return data
  } catch (error) {
    if (signal?.aborted) throw new Error('This took too long, and was stopped.', { cause: error })
    const refusal = apiErrorOf(error)
    if (session && refusal.code === 'unauthorized') tokenRefusals.emit(session.token)
    throw refusal
  }
  // An answer that outlived its session must not reach the next account's screens.
  throw new ApiError('unauthorized', 'You have been signed out.')
}

/** Calls a route of the contract. It throws an `ApiError`, or a plain Error once aborted. */
export function request<Name extends RouteName>(
  name: Name,
  ...args: RouteArgs<Name, RequestOptions>
): Promise<Answer<Name>>
export function request(name: RouteName, parts?: AnyParts, options?: RequestOptions) {
  return callRoute(name, parts, options)
}
