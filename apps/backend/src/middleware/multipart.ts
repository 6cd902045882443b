import type { Request } from 'express'
import multer, { MulterError } from 'multer'
import { MAX_PHOTO_BYTES, MAX_VIDEO_BYTES } from '@romp/shared'
import { invalid, Refusal } from '../errors'

const megabytes = (bytes: number) => `${bytes / 1024 / 1024} MB`

const noFile = () => invalid('file', 'Send one file, as multipart form data in the field `file`')

function refusalFor(error: unknown): unknown {
  // A full or failing disk is our fault, and not the sender's.
  if (error instanceof Error && 'syscall' in error) return error
  if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
    const limits = `${megabytes(MAX_PHOTO_BYTES)} for a photo and ${megabytes(MAX_VIDEO_BYTES)} for a video`
    return new Refusal('too_large', `This file is too large. The limit is ${limits}.`)
  }
  return error instanceof MulterError ? noFile() : invalid('file', 'The upload was cut short')
}

/** Streams a request's files into `folder`, and gives their paths. */
export async function receiveFiles(request: Request, folder: string) {
  const receive = multer({
    dest: folder,
    limits: { fileSize: MAX_VIDEO_BYTES, files: 2, fields: 10, fieldSize: 1024 },
  }).fields([
    { name: 'file', maxCount: 1 },
    { name: 'frame', maxCount: 1 },
  ])
  const response = request.res
  if (!response) throw new Error('The request has no response')
  const failure = await new Promise((resolve) => void receive(request, response, resolve))
  if (failure) throw refusalFor(failure)
  const files = Array.isArray(request.files) ? undefined : request.files
  const file = files?.file?.[0]?.path
  if (!file) throw noFile()
  return { folder, file, frame: files.frame?.[0]?.path }
}
