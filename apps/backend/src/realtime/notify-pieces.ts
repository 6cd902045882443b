/** PostgreSQL takes under 8,000 bytes in a notification. */
const PIECE_LENGTH = 7_900

const escaped = (unit: string) => `\\u${unit.charCodeAt(0).toString(16).padStart(4, '0')}`

/**
 * Cuts JSON into notifications. Each starts with the number still to come, which also keeps
 * PostgreSQL from folding two equal pieces into one.
 */
export function toPieces(json: string): string[] {
  // In ASCII, a length is a number of bytes and no cut can split a character.
  const ascii = json.replace(/[\u0080-\uffff]/g, escaped)
  const count = Math.ceil(ascii.length / PIECE_LENGTH)
  return Array.from(
    { length: count },
    (_, at) => `${count - at - 1} ${ascii.slice(at * PIECE_LENGTH, (at + 1) * PIECE_LENGTH)}`,
  )
}

/** Gives the JSON back with its last piece. One transaction's pieces arrive together, in order. */
export function pieceJoiner(): (piece: string) => string | undefined {
  let joined = ''
  return (piece) => {
    joined += piece.slice(piece.indexOf(' ') + 1)
    if (!piece.startsWith('0 ')) return undefined
    const whole = joined
    joined = ''
    return whole
  }
}
