import { and, count, desc, eq, ne } from 'drizzle-orm'
import type { ClaimInput, ClaimStatus } from '@romp/shared'
import { transact, type Context } from '../../context'
import { olderThan, pageOf, type PageRequest } from '../../db/pages'
import { listingClaims as claims } from '../../db/schema/admin'
import { places } from '../../db/schema/places'
import { found, Refusal } from '../../errors'
import { findPlaces } from '../places/search/search'
import { lockPlaces } from '../places/store'
import { logAdminAction } from './log'

const LISTINGS_OF_EACH_KIND = 15

const alreadyClaimed = () => new Refusal('conflict', 'This listing has already been claimed')

const selectClaims = (ctx: Context) =>
  ctx.db
    .select({ claim: claims, listing: places })
    .from(claims)
    .innerJoin(places, eq(places.id, claims.placeId))

export async function searchListings(ctx: Context, q: string) {
  const ofKind = (kind: 'vet' | 'shop') =>
    findPlaces(ctx, { q, kind, limit: LISTINGS_OF_EACH_KIND })
  const listings = [...(await ofKind('vet')), ...(await ofKind('shop'))]
  return { items: listings.sort((a, b) => a.name.localeCompare(b.name)) }
}

export async function claimListing(
  ctx: Context,
  placeId: string,
  input: ClaimInput & { clientId: string },
): Promise<void> {
  const isListing = and(eq(places.id, placeId), ne(places.kind, 'park'))
  const listing = found(await ctx.db.select().from(places).where(isListing), 'listing')
  if (listing.claimed) throw alreadyClaimed()
  await ctx.db
    .insert(claims)
    .values({ ...input, placeId, createdAt: ctx.clock.now() })
    .onConflictDoNothing()
}

export async function listClaims(ctx: Context, query: PageRequest & { status: ClaimStatus }) {
  const rows = await selectClaims(ctx)
    .where(and(eq(claims.status, query.status), olderThan(query, claims.createdAt, claims.id)))
    .orderBy(desc(claims.createdAt), desc(claims.id))
    .limit(query.limit + 1)
  const items = rows.map(({ claim, listing }) => ({ ...claim, listing }))
  const counts = { pending: 0, approved: 0, rejected: 0 }
  const tallies = ctx.db.select({ status: claims.status, total: count() }).from(claims)
  for (const { status, total } of await tallies.groupBy(claims.status)) counts[status] = total
  return { ...pageOf(items, query, (item) => [item.createdAt, item.id]), counts }
}

export function decideClaim(
  ctx: Context,
  adminId: string,
  id: string,
  status: 'approved' | 'rejected',
) {
  return transact(ctx, async (ctx) => {
    // An import rewrites whole rows, and must not write back the mark that it read before this.
    await lockPlaces(ctx)
    const { claim, listing } = found(await selectClaims(ctx).where(eq(claims.id, id)), 'claim')
    if (claim.status === status) return
    const claimed = status === 'approved'
    if (claimed && listing.claimed) throw alreadyClaimed()
    await ctx.db.update(claims).set({ status }).where(eq(claims.id, id))
    if (claimed || claim.status === 'approved') {
      await ctx.db.update(places).set({ claimed }).where(eq(places.id, listing.id))
    }
    const action = claimed ? 'claim.approve' : 'claim.reject'
    await logAdminAction(ctx, adminId, action, { type: 'claim', id }, { name: listing.name })
  })
}
