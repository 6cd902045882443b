import { readFile, stat } from 'node:fs/promises'
import { errorCode } from '../../../runtime/operator-error'
import { checkFileSize, FileRefused } from './options'

const CAUSES = new Map([
  ['ENOENT', 'There is no such file.'],
  ['ENOTDIR', 'There is no such file.'],
  ['EISDIR', 'This is a folder, not a file.'],
  ['EACCES', 'There is no permission to read it.'],
])

/** Reads a file and hands it to `use`. A refusal from either names the file. */
export async function withFile<Result>(
  file: string,
  use: (bytes: Buffer) => Result,
): Promise<Result> {
  try {
    checkFileSize((await stat(file)).size)
    return use(await readFile(file))
  } catch (error) {
    const cause = error instanceof FileRefused ? error.message : CAUSES.get(errorCode(error) ?? '')
    throw cause ? new FileRefused(`${file}: ${cause}`) : error
  }
}
