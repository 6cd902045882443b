import type { ErrorCode, ErrorContext } from '@romp/shared'

/** The server's refusal, or `network` when no answer came. The message is fit to show. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode | 'network',
    message: string,
    readonly context: ErrorContext = {},
  ) {
    super(message)
    this.name = 'ApiError'
  }
}

export const networkError = () =>
  new ApiError('network', 'No connection. Check your signal and try again.')

const PASSING: ApiError['code'][] = ['network', 'internal', 'unavailable', 'rate_limited']

/** Whether the same request may succeed later. */
export const isPassing = (error: unknown): error is ApiError =>
  error instanceof ApiError && PASSING.includes(error.code)

export const hasCode = (error: unknown, code: ApiError['code']): error is ApiError =>
  error instanceof ApiError && error.code === code

export const messageOf = (error: unknown) =>
  error instanceof Error ? error.message : 'Something went wrong. Try again.'

/** Deleted or hidden since it was cached, so the cached copy must not show. */
export const isGone = (error: unknown) => hasCode(error, 'not_found') || hasCode(error, 'forbidden')
