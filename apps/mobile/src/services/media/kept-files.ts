import { v4 as uuid } from 'uuid'
import { outbox } from '@/store/outbox'
import { useSession } from '@/store/session'
import { deviceFiles } from './device-files'
import type { PickedFile } from './picked-file'

const SCHEME = 'kept:'
const MENTION = new RegExp(`${SCHEME}[\\w.-]+`, 'g')

const isKept = (uri: string) => uri.startsWith(SCHEME)

/** Where a picked file can be read now. It rejects when a kept one is gone. */
export const currentUri = (uri: string) =>
  isKept(uri) ? deviceFiles.uriOf(uri.slice(SCHEME.length)) : Promise.resolve(uri)

async function keep(uri: string): Promise<string> {
  if (isKept(uri)) return uri
  // iOS will not open a video that lacks its extension.
  const extension = /\.\w{2,4}$/.exec(uri)?.[0] ?? ''
  const name = `${useSession.getState().session?.accountId}_${uuid()}${extension}`
  try {
    await deviceFiles.keep(name, uri)
    return SCHEME + name
  } catch {
    // On a full disk the file is still sent from where it lies.
    return uri
  }
}

/**
 * Makes a picked file outlast a restart. Put the result in an unsent write's payload and leave it
 * there: the copy is deleted when that write is sent or discarded.
 */
export async function keepFile<File extends PickedFile>(file: File): Promise<File> {
  const frameUri = file.frameUri && (await keep(file.frameUri))
  return { ...file, uri: await keep(file.uri), frameUri }
}

const mentionedIn = (value: unknown): string[] => JSON.stringify(value).match(MENTION) ?? []

const removeQuietly = (matches: (name: string) => boolean) =>
  deviceFiles.remove(matches).catch(() => undefined)

/** Deletes the files of a write that has left the queue, unless another write has taken them on. */
export function dropFilesOf(write: unknown): void {
  const stillNeeded = mentionedIn(outbox.writes.getState())
  const spare = mentionedIn(write).filter((uri) => !stillNeeded.includes(uri))
  if (spare.length > 0) void removeQuietly((name) => spare.includes(SCHEME + name))
}

export const wipeKeptFiles = ({ except }: { except?: string } = {}) =>
  removeQuietly((name) => !except || !name.startsWith(except))
