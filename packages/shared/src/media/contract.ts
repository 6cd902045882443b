import { z } from 'zod'
import type { RouteTable } from '../contract/route'
import { HOUR } from '../time'

/** The `url` that `POST /media` answered with. */
export const uploadUrl = z.string().max(500)

export const mediaItem = z.object({
  url: z.string(),
  type: z.enum(['photo', 'video']),
  /** Null only for a video of which neither the server nor the device could take a frame. */
  thumbUrl: z.string().nullable(),
  bytes: z.int(),
  durationS: z.int().nullable(),
  width: z.int(),
  height: z.int(),
})

export type MediaItem = z.output<typeof mediaItem>

export const mediaRoutes = {
  uploadMedia: {
    method: 'POST',
    path: '/media',
    summary:
      'Stores a photo or video, which is yours alone until you attach it to something. A video may bring a picture in the field `frame`, for a server that cannot take one itself.',
    access: 'user',
    limit: { count: 300, windowMs: HOUR },
    upload: true,
    answer: mediaItem,
  },
} as const satisfies RouteTable
