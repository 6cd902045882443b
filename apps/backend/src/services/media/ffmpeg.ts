import { execFile } from 'node:child_process'
import { promisify } from 'node:util'
import { SECOND } from '@romp/shared'
import { perServer, type Context } from '../../context'

const TIMEOUT_MS = 30 * SECOND

export const ffmpegCommand = perServer(() => 'ffmpeg')

/** ffmpeg is optional: this gives false when it is not installed, or fails. */
export const tryFfmpeg = (ctx: Context, args: string[]): Promise<boolean> =>
  promisify(execFile)(ffmpegCommand(ctx), ['-nostdin', '-y', '-loglevel', 'fatal', ...args], {
    timeout: TIMEOUT_MS,
    killSignal: 'SIGKILL',
  }).then(
    () => true,
    () => false,
  )
