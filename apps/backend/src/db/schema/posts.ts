import { sql } from 'drizzle-orm'
import {
  bigint,
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core'
import type { Audience, MediaItem, VisitStatus } from '@romp/shared'
import { moment, primaryId } from '../columns'
import { userRef } from './accounts'
import { dogs } from './dogs'
import { checkIns } from './parks'
import { places } from './places'

/** The order of writing. Unlike a time, it has no ties, and a cursor that holds it tells nothing. */
const sequence = () => bigint({ mode: 'number' }).generatedAlwaysAsIdentity()

export const posts = pgTable(
  'posts',
  {
    id: primaryId(),
    seq: sequence(),
    authorId: userRef(),
    clientId: uuid().notNull(),
    /** A post is its author's, and stays when the dog's profile is deleted. */
    dogId: uuid().references(() => dogs.id, { onDelete: 'set null' }),
    placeId: text().references(() => places.id, { onDelete: 'set null' }),
    /** As it was posted. "Here now" reads "Was here" once the visit is over. */
    visitStatus: text().$type<VisitStatus>(),
    /** While there is a check-in, its audience holds instead. */
    audience: text().$type<Audience>(),
    checkInId: uuid().references(() => checkIns.id, { onDelete: 'set null' }),
    caption: text().notNull(),
    media: jsonb().$type<MediaItem[]>().notNull(),
    edited: boolean().notNull().default(false),
    createdAt: moment().notNull(),
  },
  (table) => [
    uniqueIndex('posts_client_index').on(table.clientId, table.authorId),
    index('posts_author_index').on(table.authorId, table.seq),
    index('posts_dog_index').on(table.dogId, table.seq),
    index('posts_place_index')
      .on(table.placeId, table.createdAt)
      .where(sql`place_id is not null`),
    index('posts_check_in_index')
      .on(table.checkInId)
      .where(sql`check_in_id is not null`),
  ],
)

const postRef = () =>
  uuid()
    .notNull()
    .references(() => posts.id, { onDelete: 'cascade' })

export const likes = pgTable('likes', { postId: postRef(), userId: userRef() }, (table) => [
  primaryKey({ name: 'likes_pkey', columns: [table.postId, table.userId] }),
  index('likes_user_index').on(table.userId),
])

export const comments = pgTable(
  'comments',
  {
    id: primaryId(),
    seq: sequence(),
    postId: postRef(),
    authorId: userRef(),
    clientId: uuid().notNull(),
    body: text().notNull(),
    edited: boolean().notNull().default(false),
    createdAt: moment().notNull(),
  },
  (table) => [
    uniqueIndex('comments_client_index').on(table.authorId, table.clientId),
    index('comments_post_index').on(table.postId, table.seq),
  ],
)

export const stories = pgTable(
  'stories',
  {
    id: primaryId(),
    seq: sequence(),
    authorId: userRef(),
    dogId: uuid()
      .notNull()
      .references(() => dogs.id, { onDelete: 'cascade' }),
    clientId: uuid().notNull(),
    media: jsonb().$type<MediaItem>().notNull(),
    createdAt: moment().notNull(),
    expiresAt: moment().notNull(),
  },
  (table) => [
    uniqueIndex('stories_client_index').on(table.authorId, table.clientId),
    index('stories_dog_index').on(table.dogId),
    index('stories_expiry_index').on(table.expiresAt),
  ],
)

export const storyViews = pgTable(
  'story_views',
  {
    storyId: uuid()
      .notNull()
      .references(() => stories.id, { onDelete: 'cascade' }),
    userId: userRef(),
  },
  (table) => [
    primaryKey({ name: 'story_views_pkey', columns: [table.storyId, table.userId] }),
    index('story_views_user_index').on(table.userId),
  ],
)
