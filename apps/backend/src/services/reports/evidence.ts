import type { ReportTarget } from '@romp/shared'
import type { Context } from '../../context'
import { quoteMessage } from '../chat/reading'
import { getDogProfile, getUserProfile } from '../people/profiles'

export interface Evidence {
  authorId: string
  excerpt: string
  photoUrl: string | null
}

/** Reads a thing as the viewer sees it, and refuses what they cannot see. */
type Reader = (ctx: Context, viewerId: string, id: string) => Promise<Evidence>

export const evidenceOf: Partial<Record<ReportTarget['targetType'], Reader>> = {
  async user(ctx, viewerId, id) {
    const { displayName, avatarUrl } = await getUserProfile(ctx, viewerId, id)
    return { authorId: id, excerpt: displayName, photoUrl: avatarUrl }
  },
  async dog(ctx, viewerId, id) {
    const { owner, name, breed, photoUrl } = await getDogProfile(ctx, viewerId, id)
    return { authorId: owner.id, excerpt: `${name}, ${breed}`, photoUrl }
  },
  message: quoteMessage,
}
