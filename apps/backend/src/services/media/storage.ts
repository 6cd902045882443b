import { copyFile, mkdir, mkdtemp, open, readdir, rename, rm, stat } from 'node:fs/promises'
import path from 'node:path'
import type { Response } from 'express'
import { DAY } from '@romp/shared'
import { perServer, type Context } from '../../context'

/** Where finished files are kept. */
export interface Storage {
  /** Takes over a file in a scratch folder. It is durable once this returns. */
  put(name: string, scratchFile: string): Promise<void>
  /** Answers a request with the file, honouring ranges and conditions. */
  send(name: string, response: Response, headers: Record<string, string>): Promise<void>
  /** Copies a stored file into a scratch folder. */
  get(name: string, scratchFile: string): Promise<void>
  /** A missing file is no error. */
  remove(name: string): Promise<void>
}

async function flush(fileOrFolder: string): Promise<void> {
  const handle = await open(fileOrFolder, 'r+').catch(() => open(fileOrFolder, 'r'))
  await handle.sync().finally(() => handle.close())
}

function diskStorage(root: string): Storage {
  const folderOf = (name: string) => path.join(root, name.slice(0, 2))
  return {
    async put(name, scratchFile) {
      await mkdir(folderOf(name), { recursive: true })
      await flush(scratchFile)
      await rename(scratchFile, path.join(folderOf(name), name))
      // Windows cannot flush a folder.
      if (process.platform !== 'win32') await flush(folderOf(name))
    },
    send: (name, response, headers) =>
      new Promise((resolve, reject) => {
        const options = { root: folderOf(name), headers, cacheControl: false }
        response.sendFile(name, options, (error?: Error) => {
          if (error && 'status' in error && error.status === 416) response.status(416).end()
          // A player drops its connection whenever it seeks.
          if (error && !response.headersSent && !response.destroyed) reject(error)
          else resolve()
        })
      }),
    get: (name, scratchFile) => copyFile(path.join(folderOf(name), name), scratchFile),
    remove: (name) => rm(path.join(folderOf(name), name), { force: true }),
  }
}

const mediaFolder = (ctx: Context) => path.resolve(ctx.settings.DATA_DIR, 'media')

export const storageOf = perServer((ctx): Storage => diskStorage(mediaFolder(ctx)))

// Beside the stored files, so that a finished file is moved and not copied.
const scratchRoot = (ctx: Context) => path.join(mediaFolder(ctx), 'scratch')

/** Gives `work` an empty folder, and removes it afterwards. */
export async function withScratch<Result>(ctx: Context, work: (folder: string) => Promise<Result>) {
  await mkdir(scratchRoot(ctx), { recursive: true })
  const folder = await mkdtemp(path.join(scratchRoot(ctx), `${ctx.clock.now().getTime()}-`))
  try {
    return await work(folder)
  } finally {
    await rm(folder, { recursive: true, force: true })
  }
}

/** Removes what a killed process left. Newer folders may be another node's work in hand. */
export async function clearOldScratch(ctx: Context, now: Date): Promise<void> {
  const root = scratchRoot(ctx)
  for (const name of await readdir(root).catch(() => [])) {
    if (Number.parseInt(name) > now.getTime() - DAY) continue
    await rm(path.join(root, name), { recursive: true, force: true })
  }
}

export const sizeOf = async (file: string) => (await stat(file)).size
