/**
 * Patterns are regular expressions over the output of `plainWords`, and match whole words.
 * `a ~ b` allows up to four words between the two.
 */
export const anyOf = (patterns: string[], flags?: string) =>
  new RegExp(`\\b(?:${patterns.join('|').replaceAll(' ~ ', ' (?:\\w+ ){0,4}')})\\b`, flags)

/** Both, close together, in either order. */
export const near = (a: string, b: string) => `(${a}) ~ (${b})|(${b}) ~ (${a})`
