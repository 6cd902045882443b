import { eq } from 'drizzle-orm'
import type { ReportTarget } from '@romp/shared'
import type { Context } from '../../context'
import { dogs } from '../../db/schema/dogs'
import { updateAccount } from '../accounts/account'
import { deleteMessage } from '../chat/changing'
import { updateDog } from '../dogs/dogs'
import { removeComment, removePost, removeStory } from '../posts/moderation'
import { removeLostReport } from '../rescue/reports'

type Removal = (ctx: Context, id: string, authorId: string) => Promise<unknown>

const BLANK_PERSON = { displayName: 'Dog owner', avatarUrl: null }
const BLANK_DOG = { name: 'Dog', breed: 'Unknown', notes: '', photoUrl: null }

/** A profile is blanked and not deleted, since bookings and history hang on it. */
export const removalOf: Record<ReportTarget['targetType'], Removal> = {
  user: (ctx, id) => updateAccount(ctx, id, BLANK_PERSON),
  async dog(ctx, id, ownerId) {
    if ((await ctx.db.$count(dogs, eq(dogs.id, id))) > 0)
      await updateDog(ctx, ownerId, id, BLANK_DOG)
  },
  message: (ctx, id, senderId) => deleteMessage(ctx, senderId, id),
  post: removePost,
  comment: removeComment,
  story: removeStory,
  lost_report: removeLostReport,
}
