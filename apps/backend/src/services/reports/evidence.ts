import { lostDogLabel, type ReportTarget } from '@romp/shared'
import type { Context } from '../../context'
import { quoteMessage } from '../chat/reading'
import { getDogProfile, getUserProfile } from '../people/profiles'
import { postEvidence } from '../posts/evidence'
import { getLostReport } from '../rescue/board'

interface Evidence {
  authorId: string
  excerpt: string
  photoUrl: string | null
}

/** Reads a thing as the viewer sees it, and refuses what they cannot see. */
type Reader = (ctx: Context, viewerId: string, id: string) => Promise<Evidence>

export const evidenceOf: Record<ReportTarget['targetType'], Reader> = {
  async user(ctx, viewerId, id) {
    const { displayName, avatarUrl } = await getUserProfile(ctx, viewerId, id)
    return { authorId: id, excerpt: displayName, photoUrl: avatarUrl }
  },
  async dog(ctx, viewerId, id) {
    const { owner, name, breed, photoUrl } = await getDogProfile(ctx, viewerId, id)
    return { authorId: owner.id, excerpt: `${name}, ${breed}`, photoUrl }
  },
  async lost_report(ctx, viewerId, id) {
    const listing = await getLostReport(ctx, viewerId, id)
    const excerpt = `${lostDogLabel(listing)}: ${listing.description}`
    return { authorId: listing.posterId, excerpt, photoUrl: listing.photos[0] ?? null }
  },
  message: quoteMessage,
  ...postEvidence,
}
