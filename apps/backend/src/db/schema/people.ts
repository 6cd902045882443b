import { index, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core'
import { moment } from '../columns'
import { userRef } from './accounts'
import { dogs } from './dogs'

export const follows = pgTable(
  'follows',
  {
    followerId: userRef(),
    targetType: text().$type<'user' | 'dog'>().notNull(),
    targetId: uuid().notNull(),
    /** The followed person, or the followed dog's owner. */
    ownerId: userRef(),
    /** The target again when it is a dog, so that the follow goes with it. */
    dogId: uuid().references(() => dogs.id, { onDelete: 'cascade' }),
    createdAt: moment().notNull(),
  },
  (table) => [
    primaryKey({ name: 'follows_pkey', columns: [table.followerId, table.targetId] }),
    index('follows_owner_index').on(table.ownerId, table.followerId),
    index('follows_target_index').on(table.targetId, table.createdAt),
    index('follows_dog_index').on(table.dogId),
  ],
)

export const blocks = pgTable(
  'blocks',
  { blockerId: userRef(), blockedId: userRef(), createdAt: moment().notNull() },
  (table) => [
    primaryKey({ name: 'blocks_pkey', columns: [table.blockerId, table.blockedId] }),
    index('blocks_blocked_index').on(table.blockedId, table.blockerId),
  ],
)
