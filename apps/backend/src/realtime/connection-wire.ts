const WHOLE_TEXT = 0x81
/** A length from this up is announced by this value, and follows in two bytes. */
const MEDIUM = 126
/** Announces a length in eight bytes. */
const LONG = 127

/** RFC 6455, section 5.2. A server's frames are not masked, so the same bytes suit every socket. */
function encode(text: string): Buffer {
  const length = Buffer.byteLength(text)
  const lengthBytes = length < MEDIUM ? 0 : length <= 0xffff ? 2 : 8
  const bytes = Buffer.allocUnsafe(2 + lengthBytes + length)
  bytes[0] = WHOLE_TEXT
  bytes[1] = lengthBytes === 0 ? length : lengthBytes === 2 ? MEDIUM : LONG
  if (lengthBytes === 2) bytes.writeUInt16BE(length, 2)
  if (lengthBytes === 8) bytes.writeBigUInt64BE(BigInt(length), 2)
  bytes.write(text, 2 + lengthBytes)
  return bytes
}

let lastText = ''
let lastBytes = encode(lastText)

/**
 * A text frame as one buffer, made once however many sockets in a row are sent it. ws would frame
 * it again for each, and write its header and its text apart.
 */
export function onTheWire(text: string): Buffer {
  if (text !== lastText) {
    lastBytes = encode(text)
    lastText = text
  }
  return lastBytes
}
