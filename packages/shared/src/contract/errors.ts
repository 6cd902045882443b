import { z } from 'zod'

/** Each error code and its HTTP status. `context.reason` tells cases of one code apart. */
export const ERROR_STATUS = {
  invalid_input: 400,
  unauthorized: 401,
  payment_failed: 402,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  unsupported_media: 415,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const

export type ErrorCode = keyof typeof ERROR_STATUS

export const errorCode = z.enum(Object.keys(ERROR_STATUS) as ErrorCode[])

export const errorContext = z.looseObject({
  reason: z.string().optional(),
  /** A message for each field at fault, by its dotted path. */
  fields: z.record(z.string(), z.string()).optional(),
  /** When a rate limit lifts. */
  retryAt: z.string().optional(),
})

export type ErrorContext = z.output<typeof errorContext>

export const errorAnswer = z.object({
  error: z.object({
    /** Fit to show to the user. */
    message: z.string(),
    code: errorCode,
    context: errorContext.optional(),
    requestId: z.string(),
  }),
})
