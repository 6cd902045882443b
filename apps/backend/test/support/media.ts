import sharp from 'sharp'
import { errorAnswer, mediaItem, type MediaItem } from '@romp/shared'
import { Refused } from './client'

interface Server {
  url: string
}

interface Uploader {
  token: string
}

export const smallPhoto = (width = 64, height = 48) =>
  sharp({ create: { width, height, channels: 3, background: 'coral' } })
    .jpeg()
    .toBuffer()

/** Sends multipart fields to `POST /media`. A refusal rejects with `Refused`. */
export async function upload(
  server: Server,
  user: Uploader,
  files: Record<string, Uint8Array>,
): Promise<MediaItem> {
  const body = new FormData()
  for (const [field, bytes] of Object.entries(files)) {
    body.set(field, new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' }), 'photo.jpg')
  }
  const headers = { authorization: `Bearer ${user.token}` }
  const response = await fetch(`${server.url}/media`, { method: 'POST', headers, body })
  const answer: unknown = await response.json()
  if (response.ok) return mediaItem.parse(answer)
  const { code, message, context } = errorAnswer.parse(answer).error
  throw new Refused(response.status, code, message, context)
}

/** Uploads a small photo, and gives the URL to attach. */
export const uploadPhoto = async (server: Server, user: Uploader) =>
  (await upload(server, user, { file: await smallPhoto() })).url

/** The status that a file's URL answers with to anyone. */
export const fileStatus = async (server: Server, url: string) =>
  (await fetch(server.url + url, { method: 'HEAD' })).status
