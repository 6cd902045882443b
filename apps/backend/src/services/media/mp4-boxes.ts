import { open } from 'node:fs/promises'

const HEADER_BYTES = 16
/** A file in fragments has two boxes for each, and at most one fragment a frame. */
const MOST_BOXES = 10_000
/** Some phones append data of their own that is no box, so only these must be whole. */
const ESSENTIAL = ['moov', 'moof', 'mdat']

/** An MP4 or MOV is a row of boxes that state their sizes. A reader plays a cut one without a word. */
export async function isCutShort(file: string): Promise<boolean> {
  const handle = await open(file)
  try {
    const { size } = await handle.stat()
    let start = 0
    for (let boxes = 0; start < size && boxes < MOST_BOXES; boxes++) {
      const { buffer } = await handle.read(Buffer.alloc(HEADER_BYTES), 0, HEADER_BYTES, start)
      const stated = buffer.readUInt32BE(0)
      // 1 means that a 64-bit size follows the name, and 0 that the box runs to the end.
      const length = stated === 1 ? Number(buffer.readBigUInt64BE(8)) : stated
      if (length === 0) return false
      start += length
      if (start > size) return ESSENTIAL.includes(buffer.toString('latin1', 4, 8))
    }
    return false
  } finally {
    await handle.close()
  }
}
