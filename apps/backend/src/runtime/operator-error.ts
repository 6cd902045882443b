/** A problem that whoever runs the command can fix. It is printed as it is, without a stack. */
export class OperatorError extends Error {}

/** The system error code or SQLSTATE of an error, or of the error that caused it. */
export function errorCode(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined
  return 'code' in error && typeof error.code === 'string' ? error.code : errorCode(error.cause)
}
