import timeZoneAt from '@photostructure/tz-lookup'
import { and, eq, getTableColumns, sql, type SQLWrapper } from 'drizzle-orm'
import type { Person, ProviderInput } from '@romp/shared'
import { transact, type Context } from '../../context'
import { users } from '../../db/schema/accounts'
import { providerProfiles, type ProviderRow } from '../../db/schema/providers'
import { found } from '../../errors'
import { lockAccount } from '../accounts/account'
import { replacePhotos } from '../media/attachments'
import { signedUrl } from '../media/signing'
import { personColumns } from '../people/person'
import { canSeePerson, isListed } from '../visibility/visibility'
import { snappedHome } from './position'

const fromReviews = sql`from reviews r
  where r.provider_id = ${providerProfiles.userId} and ${isListed(sql`r.author_id`)}`

/** For a query that joins `users` to the profiles. */
export const providerColumns = {
  ...getTableColumns(providerProfiles),
  ...snappedHome,
  user: personColumns,
  ratingAvg: sql<number>`(select coalesce(round(avg(stars), 2), 0)::float8 ${fromReviews})`,
  reviewCount: sql<number>`(select count(*)::int ${fromReviews})`,
}

export const selectProviders = (ctx: Context) =>
  ctx.db
    .select(providerColumns)
    .from(providerProfiles)
    .innerJoin(users, eq(users.id, providerProfiles.userId))

/** A provider's calendar is that of their home. */
export const withTimeZone = <Row extends { lat: number | null; lng: number | null }>(row: Row) => ({
  ...row,
  timeZone: row.lat === null || row.lng === null ? 'UTC' : timeZoneAt(row.lat, row.lng),
})

type Selected = ProviderRow & { user: Person; lat: number | null; lng: number | null }

/** Only for the provider and the admins, since it opens the documents. */
export const asApplication = <Row extends Selected>(ctx: Context, row: Row) => ({
  ...withTimeZone(row),
  documents: row.documents.map((url) => signedUrl(ctx, url)),
})

/** The provider is verified, and the two can see each other. */
export const isBookable = (ownerId: string, provider: string | SQLWrapper) =>
  sql`(exists (select from provider_profiles p where p.user_id = ${provider} and p.verified)
    and ${canSeePerson(ownerId, provider)})`

export async function getProvider(ctx: Context, viewerId: string, userId: string) {
  const rows = await selectProviders(ctx).where(
    and(eq(users.id, userId), isBookable(viewerId, userId)),
  )
  return withTimeZone(found(rows, 'provider'))
}

export async function findApplication(ctx: Context, userId: string) {
  const [row] = await selectProviders(ctx).where(eq(users.id, userId))
  return row ? asApplication(ctx, row) : null
}

export async function requireApplication(ctx: Context, userId: string) {
  const rows = await selectProviders(ctx).where(eq(users.id, userId))
  return asApplication(ctx, found(rows, 'provider profile'))
}

/** A verification holds for one kind of work. Without one, saving with documents is applying. */
function verificationAfter(before: ProviderRow | undefined, kind: string, documents: string[]) {
  if (before?.verified && before.kind === kind) return 'verified'
  return documents.length > 0 ? 'pending' : 'draft'
}

export function saveProvider(ctx: Context, userId: string, input: ProviderInput) {
  return transact(ctx, async (ctx) => {
    await lockAccount(ctx, userId)
    const isMine = eq(providerProfiles.userId, userId)
    const [before] = await ctx.db.select().from(providerProfiles).where(isMine)
    const current = before?.documents ?? []
    const next = [...new Set(input.documents ?? current)]
    const documents = await replacePhotos(ctx, userId, { current, next, access: 'private' })
    const verification = verificationAfter(before, input.kind, documents)
    const profile = {
      ...input,
      services: [...new Set(input.services)],
      specialties: input.specialties && [...new Set(input.specialties)],
      packages: input.packages?.toSorted((a, b) => a.sessions - b.sessions),
      documents,
      verification,
      rejectionReason: null,
      verificationChangedAt:
        before?.verification === verification ? before.verificationChangedAt : ctx.clock.now(),
    } satisfies Partial<ProviderRow>
    await ctx.db
      .insert(providerProfiles)
      .values({ userId, ...profile })
      .onConflictDoUpdate({ target: providerProfiles.userId, set: profile })
    return requireApplication(ctx, userId)
  })
}
