import { date, index, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core'
import type { DogSize, Temperament } from '@romp/shared'
import { moment, primaryId } from '../columns'
import { userRef } from './accounts'

export const dogs = pgTable(
  'dogs',
  {
    id: primaryId(),
    ownerId: userRef(),
    clientId: uuid(),
    name: text().notNull(),
    breed: text().notNull(),
    birthDate: date(),
    photoUrl: text(),
    notes: text().notNull().default(''),
    size: text().$type<DogSize>(),
    temperament: text().$type<Temperament>(),
    createdAt: moment().notNull(),
  },
  (table) => [
    uniqueIndex('dogs_owner_client_index').on(table.ownerId, table.clientId),
    index('dogs_name_index').using('gin', table.name.op('gin_trgm_ops')),
    index('dogs_breed_index').using('gin', table.breed.op('gin_trgm_ops')),
  ],
)

export type DogRow = typeof dogs.$inferSelect
